import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { traceLengthM } from '@sentier/core/geo/trace';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { selectVersions } from '../../catalog/read';
import { importFiles } from '../importFiles';
import { describeImportCounts } from '../importLog';
import { joinParts } from '../joinParts';
import { openSourceFile } from '../sourceFile';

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
    ['nice-vtt.geojson', '29 added, 1 refused'],
    ['reunion-osm.geojson', '42 refused'],
    ['grenoble-club-gpx.tar.gz', '227 added, 1 given twice'],
    ['gr-sample-gpx.tar.gz', '34 added, 7 refused'],
    ['gpx', '2 added, 35 refused; 3 files could not be read'],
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

  test('an out-and-back that is drawn one way has its whole length', async () => {
    await load(filesOf('ecrins-2014.geojson'));
    const rows = await selectVersions(server.db).execute();
    expect(rows.find(({ title }) => title.includes('Pissard'))).toMatchObject({
      distanceM: 2 * 4562,
      shape: 'out_and_back',
    });
  });

  test('one-way stages in loose ways keep their length, with a gap of 18 m in the last', async () => {
    const lengthsM = [];
    for await (const { read } of (await openSourceFile(realData('andorra-moved/stage-pieces.geojson')))
      .entries)
      lengthsM.push(Math.round(traceLengthM(joinParts(read().parts))));
    expect(lengthsM).toEqual([7995, 7706, 6570, 6880]);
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
