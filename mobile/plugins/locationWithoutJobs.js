// expo-location hands each background fix to an Android job. From Android 16, jobs count against a daily quota even
// beside a foreground service, and guidance would end with the quota. This has the task run directly instead.
// It counts only because package.json has expo-location built from source.
const { readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const CONSUMER = path.join(
  path.dirname(require.resolve('expo-location/package.json')),
  'android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt',
);

/** The text to find, what replaces it, and how many times. */
const EDITS = [
  ['val data: MutableList<PersistableBundle> = ArrayList()', 'val data = ArrayList<Bundle>()', 2],
  ['toBundle(PersistableBundle::class.java)', 'toBundle(Bundle::class.java)', 2],
  [
    'taskManagerUtils.scheduleJob(context, mTask, data)',
    'taskManagerUtils.executeTask(mTask, Bundle().apply { putParcelableArrayList("locations", data) }, null)',
    2,
  ],
  // One fix dated ahead, or a clock set back, would otherwise hold back every fix until the clock had caught up.
  ['timestamp > sLastTimestamp', 'timestamp != sLastTimestamp', 2],
  [
    'return newestLocation.time - oldestLocation.time >=',
    'return abs(newestLocation.time - oldestLocation.time) >=',
    1,
  ],
];

function patchConsumer() {
  let source = readFileSync(CONSUMER, 'utf8');
  for (const [before, after, times] of EDITS) {
    source = source.replaceAll(before, after);
    if (source.split(after).length !== times + 1)
      throw new Error(`expo-location has changed: ${CONSUMER} no longer has "${before}" where expected.`);
  }
  // A new file, since a package manager may share the installed one with other projects.
  writeFileSync(`${CONSUMER}.new`, source);
  renameSync(`${CONSUMER}.new`, CONSUMER);
}

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      patchConsumer();
      return modConfig;
    },
  ]);
