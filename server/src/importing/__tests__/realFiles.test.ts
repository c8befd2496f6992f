import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { selectVersions } from '../../catalog/read';
import { describeImportCounts, importFiles } from '../importFiles';

describe.skipIf(!hasRealData)('published catalogs', () => {
  let server;
  beforeEach(async () => void (server = await startTestServer()));
  afterEach(() => server.close());

  const inFolder = (folder) =>
    readdirSync(folder)
      .filter((name) => name.endsWith('.gpx'))
      .map((name) => path.join(folder, name));
  function filesOf(name) {
    if (name === 'gpx') return inFolder(realData(name));
    if (!name.endsWith('.tar.gz')) return [realData('routes', name)];
    execFileSync('tar', ['xzf', realData('routes', name), '-C', server.sandbox.dir]);
    return inFolder(server.sandbox.dir);
  }
  const load = (files) =>
    importFiles(server.services, files, {
      origin: 'import',
      publish: true,
      professional: false,
      activityFor: () => 'hike',
    });

  test.each([
    ['schema-randonnee-exemple-valide.json', '8 added'],
    ['cevennes-2021.geojson', '180 added, 5 refused'],
    ['ecrins-2014.geojson', '58 added'],
    ['lyon-boucles.geojson', '55 added'],
    ['nice-vtt.geojson', '30 added'],
    ['reunion-osm.geojson', '42 refused'],
    ['grenoble-club-gpx.tar.gz', '227 added, 1 given twice'],
    ['gr-sample-gpx.tar.gz', '34 added, 7 refused'],
    ['gpx', '3 added, 34 refused; 3 files could not be read'],
  ])('%s: %s, and nothing changes the second time', async (name, outcome) => {
    const files = filesOf(name);
    const first = await load(files);
    expect(describeImportCounts(first)).toBe(`Routes: ${outcome}`);
    expect(await load(files)).toEqual({ ...first, added: 0, unchanged: first.added });
    for (const { title, description, gainM } of await selectVersions(server.db).execute()) {
      expect(title + description).not.toMatch(/<\/?\w+>|&\w+;/);
      expect(gainM).toBeGreaterThan(0);
    }
  });

  test('rides whose parts are out of order come to the length that their source states', async () => {
    await load(filesOf('nice-vtt.geojson'));
    const rows = await selectVersions(server.db).execute();
    for (const [title, statedM] of [
      ['La Boucle du Haut Plan', 6200],
      ['Le Férion', 21_800],
      ['Le Calamel', 22_700],
    ]) {
      expect(Math.abs(rows.find((row) => row.title === title).distanceM / statedM - 1)).toBeLessThan(0.03);
    }
  });
});
