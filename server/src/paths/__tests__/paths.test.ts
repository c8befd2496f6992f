import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hairpins, onPlan, planLine, spoken } from '@sentier/core/__tests__/plan';
import { traceLengthM } from '@sentier/core/geo/trace';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { buildPathData } from '../pathData';
import { isValhallaInstalled } from '../pathGraph';
import { openPaths } from '../paths';
import { writeOsmFile } from './osmFile';

const dir = mkdtempSync(path.join(tmpdir(), 'sentier-paths-'));
afterAll(() => rmSync(dir, { recursive: true }));

function pathsOf(name, ways) {
  const file = path.join(dir, `${name}.osm.pbf`);
  if (ways) writeOsmFile(file, ways);
  const reports = [];
  return {
    file,
    reports,
    ...openPaths(file, { DATA_DIR: path.join(dir, name) }, (line) => reports.push(line)),
  };
}

const folderOf = async (paths) => path.dirname((await paths.data()).indexFile);

const from = (eastM, corners) => corners.map(([east, north]) => [east + eastM, north]);
const FORK = [
  [0, 0],
  [0, 500],
  [-171, 970],
];
const STAGGER = from(2000, [
  [0, 0],
  [0, 300],
  [-15, 300],
  [-15, 600],
]);
const BEND = from(4000, [
  [0, 0],
  [0, 400],
  [400, 400],
]);
const SWITCHBACKS = from(6000, hairpins());
const ROUND = from(10_000, [
  [0, 0],
  [0, 280],
  [14, 286],
  [20, 300],
  [14, 314],
  [0, 320],
  [-14, 314],
  [-20, 300],
  [-300, 300],
]);
const WAYS = [
  { corners: FORK },
  {
    corners: [
      [0, 500],
      [171, 970],
    ],
  },
  { corners: STAGGER },
  {
    corners: from(2000, [
      [0, 300],
      [0, 400],
    ]),
  },
  {
    corners: from(2000, [
      [-15, 300],
      [-100, 300],
    ]),
  },
  { corners: BEND },
  { corners: SWITCHBACKS },
  { corners: [...ROUND.slice(1, -1), [9986, 286], ROUND[1]], highway: 'tertiary', junction: 'roundabout' },
  ...[ROUND.slice(0, 2), ROUND.slice(-2), [ROUND[3], [10_300, 300]], [ROUND[5], [10_000, 600]]].map(
    (corners) => ({ corners, highway: 'tertiary' }),
  ),
];

describe.skipIf(!isValhallaInstalled())('with Valhalla', () => {
  const paths = pathsOf('shapes', WAYS);
  const turns = async (corners) => Object.values(await paths.turnsAlong(planLine(...corners))).map(spoken);

  test('a ±20° fork is announced, and is silent as a merge', async () => {
    expect(await turns(FORK)).toEqual([['slight_left 500', 'arrive 1000'], ['arrive 1000']]);
  });

  test('junctions 15 m apart are both announced, in order', async () => {
    expect(await turns(STAGGER)).toEqual([
      ['left 300', 'right 315', 'arrive 615'],
      ['left 300', 'right 315', 'arrive 615'],
    ]);
  });

  test('a square bend and twelve hairpins are silent where there is no junction', async () => {
    expect(await turns(BEND)).toEqual([['arrive 800'], ['arrive 800']]);
    expect((await turns(SWITCHBACKS)).map(({ length }) => length)).toEqual([1, 1]);
  });

  test('a roundabout is one turn, told where each direction enters it', async () => {
    expect(await turns(ROUND)).toEqual([
      ['left 280', 'arrive 650'],
      ['right 280', 'arrive 650'],
    ]);
  });

  test('an out-and-back turns around in mid-path', async () => {
    expect(
      (
        await turns([
          [0, 0],
          [0, 500],
          [-85.5, 735],
          [0, 500],
          [0, 0],
        ])
      )[0],
    ).toEqual(['slight_left 500', 'uturn 750', 'arrive 1500']);
  });

  test('a trace drawn 8 m aside gets the same fork, and clear turns once it leaves the network', async () => {
    const [told] = await turns([...from(8, FORK), [-163, 1400], [300, 1400]]);
    expect(told.map((turn) => turn.split(' ')[0])).toEqual(['slight_left', 'right', 'arrive']);
  });

  test('the graph is built once for all who share the folder, and again when its file changes', async () => {
    const [one, other] = [pathsOf('shared', [{ corners: BEND }]), pathsOf('shared')];
    const line = planLine(...BEND);
    const lists = await Promise.all([one.turnsAlong(line), other.turnsAlong(line)]);
    expect(lists.map(({ instructions }) => instructions.length)).toEqual([1, 1]);
    expect(one.reports.join()).toContain('Building the path graph (5/5)');

    const later = pathsOf('shared');
    await later.turnsAlong(line);
    expect(later.reports).toEqual([]);

    writeOsmFile(one.file, [{ corners: BEND }, { corners: [BEND[1], [4000, 900]] }]);
    expect(spoken((await one.turnsAlong(line)).instructions)).toEqual(['right 400', 'arrive 800']);
    expect(readdirSync(path.dirname(await folderOf(one)))).toHaveLength(1);
  });

  test('a damaged paths file is named, gives no turns, and leaves drawing straight', async () => {
    const damaged = pathsOf('damaged');
    writeFileSync(damaged.file, 'not a PBF file');
    await expect(damaged.turnsAlong(planLine(...BEND))).rejects.toMatchObject({ status: 503 });
    expect(damaged.reports.at(-1)).toContain(damaged.file);
    expect((await damaged.wayBetween(onPlan(BEND[0]), onPlan(BEND[2]), 'hike')).line).toBeNull();
  });

  const T_JUNCTION = [{ corners: BEND }, { corners: [BEND[1], [4000, 900]] }];
  const firstTile = (folder) =>
    path.join(
      folder,
      readdirSync(folder, { recursive: true }).find((file) => file.endsWith('.gph')),
    );

  test.each([
    ['removed', (folder) => rmSync(path.dirname(folder), { recursive: true })],
    ['without its tiles', (folder) => rmSync(path.join(folder, '2'), { recursive: true })],
    ['with a tile cut short', (folder) => truncateSync(firstTile(folder), 100)],
    ['without its index', (folder) => rmSync(path.join(folder, 'ground.sqlite'))],
  ])('a graph that is found %s is built again, while running and at the next start', async (name, damage) => {
    // Only the graph knows that this bend is no turn.
    const ways = [{ corners: BEND }];
    const running = pathsOf(name, ways);
    for (const paths of [running, pathsOf(name)]) {
      damage(await folderOf(running));
      expect(spoken((await paths.turnsAlong(planLine(...BEND))).instructions)).toEqual(['arrive 800']);
    }
    expect(running.reports.join()).toContain('Files are missing');
  });

  test('path data built with a region serves a copy of that region', async () => {
    const [built, copy] = ['built', 'copy'].map((name) => path.join(dir, name));
    mkdirSync(built);
    writeOsmFile(path.join(built, 'paths.osm.pbf'), T_JUNCTION);
    expect(await buildPathData(path.join(built, 'paths.osm.pbf'), built, () => {})).toBe(true);
    cpSync(built, copy, { recursive: true });
    const DATA_DIR = path.join(dir, 'unused');
    const paths = openPaths(path.join(copy, 'paths.osm.pbf'), { DATA_DIR }, () => {});
    expect(spoken((await paths.turnsAlong(planLine(...BEND))).instructions)).toEqual([
      'right 400',
      'arrive 800',
    ]);
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test.each([
    { access: 'no' },
    { access: 'private' },
    { highway: 'bridleway' },
    { highway: 'trunk', oneway: 'yes' },
    { highway: 'primary', motorroad: 'yes' },
  ])('a way tagged %j gives its turns, and is never snapped to', async (tags) => {
    const ways = [FORK, [FORK[1], [171, 970]]].map((corners) => ({ corners, ...tags }));
    const paths = pathsOf(Object.values(tags).join(), ways);
    // The trace's own bend is too slight to give this turn.
    expect(spoken((await paths.turnsAlong(planLine(...FORK))).instructions)).toEqual([
      'slight_left 500',
      'arrive 1000',
    ]);
    for (const activity of ['hike', 'cycle'])
      expect(await paths.wayBetween(onPlan(FORK[0]), onPlan(FORK[2]), activity)).toEqual({
        line: null,
        hazards: [],
      });
  });
});

describe('the snap endpoint', () => {
  const query = (activity, [fromLat, fromLng], [toLat, toLng]) =>
    `/api/paths/snap?${new URLSearchParams({ activity, fromLat, fromLng, toLat, toLng })}`;
  const [village, junction] = [
    [45.456, 1.9253],
    [45.465344, 1.943061],
  ];

  test.skipIf(!isValhallaInstalled())(
    'follows paths with heights, and flags a straight segment outside them',
    async () => {
      const server = await startTestServer({ REGION_DIR: '' });
      const member = await server.member();
      for (const activity of ['hike', 'cycle']) {
        const { body } = await member.get(query(activity, village, junction));
        expect(body.snapped).toBe(true);
        expect(body.points.length).toBeGreaterThan(10);
        expect(body.points.every(({ ele }) => ele > 0)).toBe(true);
      }
      const tap = (await member.get(query('hike', village, village))).body;
      expect([tap.snapped, traceLengthM(tap.points)]).toEqual([true, 0]);
      expect((await member.get(query('hike', village, [48.85, 2.35]))).body).toEqual({
        snapped: false,
        hazards: [],
        points: [
          { lat: 45.456, lng: 1.9253 },
          { lat: 48.85, lng: 2.35 },
        ],
      });
      await server.close();
    },
  );

  test('is straight without a network, names a bad field, and is closed to guests', async () => {
    const server = await startTestServer();
    const member = await server.member();
    expect((await member.get(query('hike', village, junction))).body.snapped).toBe(false);
    for (const lat of ['', 'north', 91]) {
      expect(await member.get(query('hike', [lat, 2], junction))).toMatchObject({
        status: 400,
        body: { field: 'fromLat' },
      });
    }
    expect((await server.guest.get(query('hike', village, junction))).status).toBe(401);
    await server.close();
  });
});
