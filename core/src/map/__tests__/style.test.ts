import { featureFilter, validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { expect, test } from 'vitest';
import { MAP_ICONS } from '../style/icons';
import { MAP_CREDIT, outdoorStyle, withFallback } from '../style/outdoor';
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

test('the style needs nothing but its one source and the fonts and icons that ship', () => {
  expect(Object.keys(pack.sources)).toEqual([MAP_SOURCE]);
  expect(pack.sources[MAP_SOURCE].attribution).toBe(MAP_CREDIT);
  expect(JSON.stringify(pack)).not.toMatch(/https?:|sprite|-pattern/);
  const labels = pack.layers.filter(({ type }) => type === 'symbol');
  expect(MAP_ICONS).toEqual(
    expect.arrayContaining(labels.flatMap(({ layout }) => layout['icon-image'] ?? [])),
  );
  expect(new Set(labels.flatMap(({ layout }) => layout['text-font']))).toEqual(
    new Set(Object.values(MAP_FONTS)),
  );
});

const draws = ({ filter }, zoom, type, properties) =>
  featureFilter(filter, 'filter').filter({ zoom }, { type, properties });

test.each([
  [{}, 'ungraded'],
  [{ sac_scale: 'alpine_hiking' }, 'ungraded'],
  [{ sac_scale: 2 }, 'hiking'],
  [{ sac_scale: 3 }, 'demanding'],
  [{ sac_scale: 6 }, 'alpine'],
  [{ sac_scale: 5, subclass: 'via_ferrata' }, 'via_ferrata'],
  [{ sac_scale: 1, access: 'no' }, 'private'],
  [{ sac_scale: 1, class: 'track' }, 'track'],
])('a path with %j is drawn once, as %s', (properties, kind) => {
  const lines = pack.layers.filter(({ id }) => id.startsWith('path-'));
  const drawn = lines.filter((layer) => draws(layer, 14, 2, { class: 'path', ...properties }));
  expect(drawn.map(({ id }) => id)).toEqual([`path-${kind}`]);
});

test("the server's tiles lie hidden under a pack, and the pack's own area masks them at every zoom", () => {
  const tiles = [13, 14].map((z) => ({ z, x: 1, y: 1 }));
  const style = withFallback(pack, tiles, { tiles: ['https://example.org/{z}/{x}/{y}'] });
  expect(validateStyleMin(style)).toEqual([]);
  const maskAt = style.layers.findIndex(({ id }) => id === 'pack-area');
  expect(style.layers.slice(maskAt + 1)).toEqual(pack.layers.slice(1));
  expect(style.layers.slice(1, maskAt).map(({ layout }) => layout.visibility)).toEqual(
    pack.layers.slice(1).map(() => 'none'),
  );
  const maskedZooms = (zoom) => [13, 14].filter((z) => draws(style.layers[maskAt], zoom, 3, { z }));
  expect([12, 13, 14, 17].map(maskedZooms)).toEqual([[], [13], [14], [14]]);
});
