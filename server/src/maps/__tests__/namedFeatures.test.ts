import { readdirSync, statSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { metresBetween } from '@sentier/core/geo/sphere';
import { expect, test } from 'vitest';
import { packageFile } from '../../packageFile';
import { folderWith, readMbtiles, serverOn, VILLAGE, writePmtiles } from './fixtures';

const namesOf = (features) => features.map(({ kind, name }) => `${kind} ${name}`).sort();

test('each named feature of the kinds asked for is read once, in its place', async () => {
  const { region } = await serverOn(folderWith('basemap.mbtiles'));
  const features = await region.namedFeatures(['village', 'pass', 'lake', 'hut']);
  expect(namesOf(features)).toEqual([
    'hut Refuge des Fables',
    'lake Lac des Mirages',
    'pass Col Bobard',
    'pass Col des Chimères',
    'village Saint-Exemple',
  ]);
  expect(
    metresBetween(
      features.find(({ kind }) => kind === 'village'),
      VILLAGE,
    ),
  ).toBeLessThan(2);
  expect((await region.namedFeatures(['summit'])).map(({ eleM }) => eleM > 900)).toEqual(Array(5).fill(true));
});

test('a PMTiles file gives the same, and is scanned once', async () => {
  const [folder, DATA_DIR] = [folderWith(), folderWith()];
  writePmtiles(
    path.join(folder, 'basemap.pmtiles'),
    readMbtiles(packageFile('sample/basemap.mbtiles')).tiles,
  );
  const read = async (server) => namesOf(await (await server).region.namedFeatures(['hamlet', 'summit']));
  const cached = () =>
    readdirSync(path.join(DATA_DIR, 'cache/names')).map(
      (name) => statSync(path.join(DATA_DIR, 'cache/names', name)).ino,
    );
  const expected = await read(serverOn(folderWith('basemap.mbtiles')));
  expect(expected).toHaveLength(9);
  expect(await read(serverOn(folder, { DATA_DIR }))).toEqual(expected);
  const files = cached();
  expect(await read(serverOn(folder, { DATA_DIR }))).toEqual(expected);
  expect(cached()).toEqual(files);
});

test('a region with no base map has none', async () => {
  expect(await (await serverOn(folderWith())).region.namedFeatures(['summit'])).toEqual([]);
});

test.skipIf(!hasRealData)('a base map from another tool is read too', async () => {
  const folder = folderWith();
  symlinkSync(realData('chamonix/basemap.pmtiles'), path.join(folder, 'basemap.pmtiles'));
  const { region } = await serverOn(folder);
  expect(namesOf(await region.namedFeatures(['village', 'summit', 'pass', 'lake', 'hut']))).toEqual(
    expect.arrayContaining([
      'village Vallorcine',
      'summit Le Brévent',
      'pass Col des Montets',
      'lake Lac Blanc',
      'hut Refuge de Bellachat',
    ]),
  );
});
