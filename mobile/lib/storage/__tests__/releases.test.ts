// What each release stored must open whole. A file in `releases/` is a dump of `sentier.db`, with its `user_version`,
// after that version's app was used on the sample as below.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { viewOf } from '@sentier/core/guidance/view';
import Sqlite from 'better-sqlite3';

jest.mock('../../files/fileStore', () => jest.requireActual('../../../__tests__/fileStoreStandIn'));

const FOLDER = path.join(__dirname, 'releases');
const TITLE = 'Ruelles de Saint-Exemple';

test.each(readdirSync(FOLDER))('the database of %s opens whole', async (name) => {
  jest.resetModules();
  globalThis.phoneDatabases = {
    'sentier.db': new Sqlite(':memory:').exec(readFileSync(path.join(FOLDER, name), 'utf8')),
  };
  const user = await require('../keyValueStore').readKept('session/account');
  expect(user.email).toBe('walker@example.org');

  const [favorite] = await require('../../favorites/storedFavorites').readCopy(user.id);
  const downloads = require('../../downloads/store');
  await downloads.loadStoredRoutes();
  expect(downloads.useStoredRoutes.getState().byId[favorite.id]).toMatchObject({
    summary: { title: TITLE },
    download: { routeVersion: favorite.updatedAt },
  });
  expect((await downloads.readStoredDetail(favorite.id)).instructions[0].distanceFromStartM).toBe(455);

  const [activity] = await require('../../activities/uploadResults').listOnPhone(user.id);
  expect(activity).toMatchObject({ title: TITLE, award: { points: 30 } });
  expect((await require('../../walk/activities').readActivityTrack(activity)).entries.length).toBeGreaterThan(
    100,
  );

  const walk = await require('../../walk/LiveWalk').LiveWalk.restore();
  const { paused, alongM, next, totals } = viewOf(walk.course, walk.state);
  expect([paused, Math.round(alongM / 10), next.maneuver, Math.round(totals.distanceM / 50)]).toEqual([
    true,
    30,
    'right',
    6,
  ]);

  const drafts = require('../../drafts/storage');
  const [{ id }] = await drafts.listDrafts(user.id);
  expect((await drafts.readDraft(user.id, id)).legs).toHaveLength(2);

  const [queued] = await require('../../outbox/phoneStore').phoneStore.all();
  expect([queued.kind, JSON.stringify(queued.payload)]).toEqual([
    'review',
    expect.stringContaining('Written offline'),
  ]);
});
