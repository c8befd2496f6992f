import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { MAP_CREDIT, outdoorStyle } from '../style/outdoor';
import { MAP_FONTS, MAP_SOURCE } from '../style/parts';

const GLYPHS = 'file:///glyphs/{fontstack}/{range}.pbf';
const pack = outdoorStyle({ url: 'mbtiles:///packs/route.mbtiles' }, GLYPHS);

test.each([
  ['a pack', pack],
  ['online tiles', outdoorStyle({ tiles: ['https://example.org/{z}/{x}/{y}'], maxzoom: 14 }, GLYPHS)],
  ['no map', outdoorStyle(null, GLYPHS)],
])('the style is valid, with the same layers, for %s', (_, style) => {
  expect(validateStyleMin(style)).toEqual([]);
  expect(style.layers).toEqual(pack.layers);
});

test('the style needs nothing but its one source and the fonts that ship', () => {
  expect(Object.keys(pack.sources)).toEqual([MAP_SOURCE]);
  expect(pack.sources[MAP_SOURCE].attribution).toBe(MAP_CREDIT);
  expect(JSON.stringify(pack)).not.toMatch(/https?:|sprite|icon-image|-pattern/);
  const labels = pack.layers.filter(({ type }) => type === 'symbol');
  expect(new Set(labels.flatMap(({ layout }) => layout['text-font']))).toEqual(
    new Set(Object.values(MAP_FONTS)),
  );
});
