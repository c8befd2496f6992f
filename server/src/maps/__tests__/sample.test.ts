import { readdirSync, readFileSync, statSync } from 'node:fs';
import { MAP_FONTS } from '@sentier/core/map/style/parts';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { packageFile } from '../../packageFile';
import { layersOf, readMbtiles, serverOn, VILLAGE } from './fixtures';

test('the sample is under 3 MB', () => {
  const sizes = readdirSync(packageFile('sample'), { recursive: true }).map(
    (name) => statSync(packageFile('sample', name)).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);
});

test('the sample serves by default, with a route for every value of every filter', async () => {
  const { guest } = await serverOn('', { TERRAIN_ENCODING: 'terrarium' });
  expect((await guest.get('/api/map')).body.isSample).toBe(true);
  const count = async (filter) =>
    (await guest.get(`/api/routes?lat=${VILLAGE.lat}&lng=${VILLAGE.lng}&${filter}`)).body.total;
  const values = {
    activity: 'hike cycle',
    difficulty: 'easy medium hard',
    length: '0-5 5-10 10-15 15-25 25-50 50-',
    duration: '0-60 60-120 120-240 240-360 360-',
    gain: '0-100 100-300 300-600 600-900 900-',
    loop: 'true',
  };
  expect(await count('')).toBe(13);
  for (const [name, list] of Object.entries(values)) {
    for (const value of list.split(' '))
      expect(await count(`${name}=${value}`), `${name}=${value}`).toSatisfy(
        (total) => total > 0 && total < 13,
      );
  }
});

/** The characters that the app can draw in a font. A glyph file is stacks (1) of glyphs (3), each with a code (1). */
function charactersOf(font) {
  const folder = packageFile('mobile/assets/glyphs');
  const characters = new Set();
  const within = (wanted, read) => (field, _, reader) => field === wanted && reader.readMessage(read, null);
  const readGlyph = (field, _, reader) =>
    field === 1 && characters.add(String.fromCodePoint(reader.readVarint()));
  for (const [, file] of readFileSync(`${folder}/index.ts`, 'utf8').matchAll(
    new RegExp(`'${font}/.*require\\('(.*)'`, 'g'),
  ))
    new PbfReader(readFileSync(`${folder}/${file}`)).readFields(within(1, within(3, readGlyph)), null);
  return characters;
}

test("the app's glyphs can write French and the sample's names", () => {
  const names = readMbtiles(packageFile('sample/basemap.mbtiles'))
    .tiles.flatMap(({ data }) => Object.values(layersOf(data)).flat())
    .map(({ properties }) => properties['name:latin'] ?? '');
  const letters = new Set(`${names.join('')}àâæçéèêëîïôœùûüÿÉŒŸ’–0123456789`);
  function missingFrom(font, wanted) {
    const characters = charactersOf(font);
    return [...wanted].filter((letter) => !characters.has(letter));
  }
  for (const font of Object.values(MAP_FONTS)) expect(missingFrom(font, letters)).toEqual([]);
});
