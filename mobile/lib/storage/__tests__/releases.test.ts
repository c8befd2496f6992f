// What each release stored must open whole. A file in `releases/` is a dump of `sentier.db`, with its `user_version`,
// after that version's app was used on the sample as below. The walk's own tests take its open walk on to arrival.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

jest.mock('../../files/fileStore', () => jest.requireActual('../../../__tests__/fileStoreStandIn'));

const FOLDER = path.join(__dirname, 'releases');
const TITLE = 'Ruelles de Saint-Exemple';
/** An uploaded photo has an ID, and one that is still on the phone a path. */
const REFUSED_PHOTO_KEYS = { '0.1.0.sql': 'id', '0.2.0.sql': 'path' };

test.each(readdirSync(FOLDER))('the database of %s opens whole', async (name) => {
  jest.resetModules();
  globalThis.phoneDatabases = {
    'sentier.db': new Sqlite(':memory:').exec(readFileSync(path.join(FOLDER, name), 'utf8')),
  };
  const user = await require('../keyValueStore').readValue('session/account', require('zod').z.any());
  expect(user.email).toBe('walker@example.org');

  const [favorite] = await require('../../favorites/storedFavorites').readStoredFavorites(user.id);
  const downloads = require('../../downloads/store');
  await downloads.loadStoredRoutes();
  expect(downloads.useStoredRoutes.getState().byId[favorite.id]).toMatchObject({
    summary: { title: TITLE },
    download: { routeVersion: favorite.updatedAt },
  });
  expect((await downloads.readStoredDetail(favorite.id)).instructions[0].distanceFromStartM).toBe(455);

  const activities = await require('../../activities/uploadResults').listOnPhone(user.id);
  const [activity, unsent] = [activities.find(({ award }) => award), activities.find(({ award }) => !award)];
  expect(activity).toMatchObject({ title: TITLE, award: { points: 30 } });
  expect((await require('../../walk/activities').readActivityTrack(activity)).entries.length).toBeGreaterThan(
    100,
  );

  const drafts = require('../../drafts/storage');
  const [{ id }] = await drafts.listDrafts(user.id);
  expect((await drafts.readDraft(user.id, id)).legs).toHaveLength(2);

  expect(await require('../../reviews/refused').readRefused(user.id)).toMatchObject([
    {
      values: { text: 'Refused once', photos: [{ [REFUSED_PHOTO_KEYS[name]]: expect.any(String) }] },
      problem: { code: 'photo_unknown' },
    },
  ]);

  require('../../sync/outboxKinds');
  const { outbox } = require('../../outbox/outbox');
  await outbox.load();
  expect(outbox.writes.getState()).toMatchObject([
    { kind: 'review', payload: { stars: 5, text: 'Written offline' } },
    { kind: 'favorite', payload: { route: { title: TITLE }, favorite: false } },
    { kind: 'activity', payload: unsent.id },
  ]);
});
