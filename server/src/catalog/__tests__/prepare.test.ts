import { planLine } from '@sentier/core/__tests__/plan';
import { afterAll, expect, test } from 'vitest';
import { openPaths } from '../../paths/paths';
import { createWorkers } from '../../workers/pool';
import { isInFrance } from '../france';
import { prepareRoute } from '../prepare';
import { traceFromBytes } from '../traceBytes';

const workers = createWorkers();
afterAll(() => workers.close());

const climbing = async (points) => points.map(({ lat }) => (lat - 45.1) * 11_119.5);
const prepare = (heights, more = {}, heightsAt = async () => null) =>
  prepareRoute(
    {
      workers,
      region: { heightsAt, map: async () => ({ files: {} }) },
      paths: openPaths(null, {}, () => {}),
    },
    {
      line: planLine([0, 0, heights[0]], [0, 10_000, heights[1]]),
      recorded: false,
      title: 'North',
      description: '',
      activity: 'hike',
      difficulty: null,
      ...more,
    },
  );

test('figures follow from the line', async () => {
  expect(await prepare([100, 500])).toMatchObject({
    distanceM: 10_000,
    gainM: 400,
    lossM: 0,
    durationMin: 160,
    difficulty: 'medium',
    difficultyStated: false,
    shape: 'one_way',
  });
});

test.each([
  ["the file's heights before the terrain", [100, 500], {}, climbing, 400],
  ['the terrain for a recording', [100, 500], { recorded: true }, climbing, 1000],
  ['the terrain for one constant height', [80, 80], {}, climbing, 1000],
  ['the terrain before a stated ascent', [], { statedAscentM: 50 }, climbing, 1000],
  ["a recording's own heights without terrain", [100, 500], { recorded: true }, undefined, 400],
  ['a stated ascent before one constant height', [80, 80], { statedAscentM: 50 }, undefined, 50],
  ['one constant height, such as a path round a lake', [1100, 1100], {}, undefined, 0],
])('gain comes from %s', async (_, heights, more, heightsAt, gainM) => {
  expect((await prepare(heights, more, heightsAt)).gainM).toBe(gainM);
});

test('a stated ascent gives no profile', async () => {
  const { line } = await prepare([0, 0], { statedAscentM: 50 });
  expect(traceFromBytes(line.geometry).map((point) => 'ele' in point)).toEqual([false, false]);
});

test.each([
  ['no_elevation', [], {}],
  ['no_elevation', [0, 0], {}],
  ['route_too_short', [], { line: planLine([0, 0, 1], [0, 499, 9]) }],
  ['route_too_short', [], { line: [] }],
  [
    'outside_france',
    [],
    {
      line: [
        { lat: 46.2, lng: 6.14 },
        { lat: 46.1, lng: 6.14 },
      ],
    },
  ],
  ['route_too_long', [], { line: planLine(...Array.from({ length: 100_001 }, (_, i) => [0, i])) }],
])('refuses with %s (%#)', async (code, heights, more) => {
  await expect(prepare(heights, more)).rejects.toMatchObject({ status: 422, code });
});

test('France is the mainland, its islands and the five overseas departments', () => {
  const inside = {
    Chamonix: [45.92, 6.87],
    Corte: [42.3, 9.15],
    Ouessant: [48.46, -5.09],
    Menton: [43.78, 7.5],
    Strasbourg: [48.58, 7.78],
    Guadeloupe: [16.24, -61.53],
    Désirade: [16.31, -61.05],
    Martinique: [14.6, -61.07],
    Cayenne: [4.93, -52.33],
    Réunion: [-21.1, 55.5],
    Mayotte: [-12.8, 45.15],
  };
  const outside = {
    Geneva: [46.2, 6.14],
    Courmayeur: [45.79, 6.97],
    Kehl: [48.57, 7.82],
    Monaco: [43.738, 7.424],
    Andorra: [42.51, 1.52],
    Llívia: [42.464, 1.981],
    Jersey: [49.2, -2.13],
    Dominica: [15.4, -61.35],
    SaintMartin: [18.07, -63.08],
    Tahiti: [-17.6, -149.5],
    Nouméa: [-22.27, 166.45],
    Mauritius: [-20.2, 57.5],
  };
  const places = Object.entries({ ...inside, ...outside });
  expect(places.filter(([, [lat, lng]]) => isInFrance({ lat, lng })).map(([name]) => name)).toEqual(
    Object.keys(inside),
  );
});
