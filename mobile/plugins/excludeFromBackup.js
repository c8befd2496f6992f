// Keeps packs and glyphs, which can be had again, out of iOS backups. expo-file-system cannot set that flag, and its
// cache folder will not do: iOS empties it when space runs low. The flag on a folder covers all that it holds.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION = `for name in ["packs", "glyphs"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCH_END))
      throw new Error('AppDelegate.swift has changed: packs would be backed up');
    if (!contents.includes(EXCLUSION))
      mod.modResults.contents = contents.replace(LAUNCH_END, `${EXCLUSION}\n\n    ${LAUNCH_END}`);
    return mod;
  });
