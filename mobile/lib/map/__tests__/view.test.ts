import { metresBetween } from '@sentier/core/geo/sphere';
import { fromWorld, tileAt, tileExtent, tileKey, toWorld } from '@sentier/core/map/tiles';
import { groundOverlay } from '../groundOverlay';
import { missingMapAt, reachesPastPack, scaleOf, viewOf } from '../view';

const HERE = { lat: 45.92, lng: 6.87 };
const TILE = tileAt(HERE, 14);
const pack = { maxZoom: 14, tileKeys: new Set([tileKey(TILE)]) };
/** A view a fifth as wide as the tile, `eastward` tiles from its middle. */
function viewAt(eastward, zoom = 16) {
  const [west, south, east, north] = tileExtent(TILE);
  const lngAt = (share) => west + (eastward + share) * (east - west);
  return viewOf([lngAt(0.4), south + 0.001, lngAt(0.6), north - 0.001], zoom, 0);
}

test("the server's tiles are wanted only once part of the view is off the pack", () => {
  const views = [viewAt(0), viewAt(0.35), viewAt(0.45), viewAt(0, 13.9)];
  expect(views.map((view) => reachesPastPack(view, pack))).toEqual([false, false, true, true]);
});

test.each([
  ['on the pack, offline', viewAt(0), null, false, null],
  ['off the pack, online', viewAt(1), [6, 45, 7, 46], true, null],
  ['off the pack, offline', viewAt(1), [6, 45, 7, 46], false, 'no_network'],
  ['off the pack and the region', viewAt(1), [1, 45, 2, 46], true, 'no_map'],
  ['off the pack, from a server with no map', viewAt(1), null, true, 'no_map'],
  ['off the pack, before the server has answered', viewAt(1), undefined, true, null],
])('a view %s', (_, view, serverBounds, isOnline, missing) => {
  expect(missingMapAt(view, { pack, serverBounds }, isOnline)).toBe(missing);
});

test.each([
  [45.92, 12, 1000],
  [45.92, 16, 50],
  [-21.1, 14.5, 200],
])('at latitude %d and zoom %d, the scale is %d m on the ground', (lat, zoom, distanceM) => {
  const center = { lat, lng: 6 };
  const scale = scaleOf({ center, zoom });
  const { x, y } = toWorld(center);
  const groundM = metresBetween(center, fromWorld({ x: x + scale.widthPt / (512 * 2 ** zoom), y }));
  expect(scale.distanceM).toBe(distanceM);
  expect(Math.abs(groundM / distanceM - 1)).toBeLessThan(0.01);
});

test('a hazard follows the trace between its ends, and only drinkable water gets that icon', () => {
  const trace = [0, 1, 2, 3].map((i) => ({ lat: 45 + i / 1000, lng: 6 }));
  const water = (drinkable) => ({ kind: 'water', name: null, atM: 0, drinkable });
  const { features } = groundOverlay(trace, [{ fromM: 55.6, toM: 278 }], [water(true), water(false)]).data;
  expect(features[0].geometry.coordinates.map(([, lat]) => lat.toFixed(4))).toEqual([
    '45.0005',
    '45.0010',
    '45.0020',
    '45.0025',
  ]);
  expect(features.slice(2).map(({ properties }) => properties.icon)).toEqual(['drinking_water', 'spring']);
});
