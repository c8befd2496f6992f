import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../__tests__/testServer';
import { selectVersions } from '../../../catalog/read';
import { createExtract } from '../../../osm/__tests__/extractFile';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const load = (extract, ...flags) =>
  server.sandbox.sentier('import', extract.write(path.join(server.sandbox.dir, 'extract')), ...flags);
const versions = () => selectVersions(server.db).orderBy('title').execute();

test('routes are imported as pending, with credit, and each other relation is skipped with its reason', async () => {
  const extract = createExtract();
  const [first, second] = [
    extract.way([
      [0, 0],
      [0, 600],
    ]),
    extract.way([
      [800, 600],
      [0, 600],
    ]),
  ];
  const aside = extract.way([
    [0, 600],
    [-900, 600],
  ]);
  const route = (tags, members = [first, second]) => extract.relation({ ascent: 120, ...tags }, members);
  const besides = ['alternative', 'approach', 'excursion'].map((role) => `${aside}@${role}`);
  const stage = route({ name: 'Étape 1, 100 % crêtes', distance: '1.5' }, [
    first,
    ...besides,
    'w99@connection',
    `${extract.node([5, 5])}@guidepost`,
    second,
  ]);
  route({ ref: 'V 7', route: 'bicycle;mtb', sac_scale: 'alpine_hiking' }, [
    `${second}@forward`,
    `${first}@backward`,
  ]);
  route({ name: 'Bus', route: 'bus' });
  route({ name: 'Parent' }, [stage, first]);
  route({ name: 'Super', type: 'superroute' }, [stage, 'r99']);
  route({ name: 'Cut' }, [first, 'w99']);
  route({ name: 'Cut node' }, [first, extract.way([[0, 600], 'n999'])]);
  route({ name: 'Partial', distance: '4,5 km' });
  route({ ref: '12-34', 'network:type': 'node_network' });
  route({ name: 'Planned', state: 'proposed' });
  route({ name: 'Apart' }, [
    first,
    extract.way([
      [0, 900],
      [0, 1500],
    ]),
  ]);
  route({});

  const { code, stdout, stderr } = await load(extract, '--activity', 'hike');
  expect([code, stdout]).toEqual([0, 'Routes: 2 added, 9 refused\n']);
  for (const line of [
    /"Parent", relation 4 .*its stages/,
    /"Super".*its stages/,
    /"Cut".*edge cuts it: 1 of its 2 ways/,
    /"Cut node".*edge cuts it/,
    /"Partial".*1\.4 km of a stated 4\.5 km/,
    /"12-34".*node network/,
    /"Planned".*proposed/,
    /"Apart".*2 pieces/,
    /Refused relation 12 .*no name or ref/,
  ])
    expect(stderr).toMatch(line);
  const rows = await versions();
  const common = { status: 'pending', distanceM: 1400, credit: '© OpenStreetMap contributors, ODbL' };
  expect(rows.find(({ activity }) => activity === 'hike')).toMatchObject({
    ...common,
    title: 'Étape 1, 100 % crêtes',
    startLat: 45.1,
  });
  const ride = rows.find(({ activity }) => activity === 'cycle');
  expect(ride).toMatchObject({ ...common, title: 'V 7', difficulty: 'hard' });
  expect(ride.startLng).toBeGreaterThan(3.11);
});

test('a newer extract updates a route by its ID, whatever else has changed', async () => {
  const extractOf = (name, eastM) => {
    const extract = createExtract();
    extract.relation({ name, ascent: 50 }, [
      extract.way([
        [eastM, 0],
        [eastM, 700],
      ]),
    ]);
    return extract;
  };
  await load(extractOf('Old', 0));
  expect((await load(extractOf('Old', 0))).stdout).toBe('Routes: 1 unchanged\n');
  expect((await load(extractOf('New', 30_000))).stdout).toBe('Routes: 1 updated\n');
  expect(await versions()).toMatchObject([{ title: 'New' }]);
});

test('an extract with no routes, one that is cut short, and a missing osmium each say so', async () => {
  const extract = createExtract();
  extract.way([
    [0, 0],
    [0, 700],
  ]);
  expect(await load(extract)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no hiking or cycling relations'),
  });
  const file = path.join(server.sandbox.dir, 'extract');
  writeFileSync(file, readFileSync(file).subarray(0, -20));
  expect((await server.sandbox.sentier('import', file)).stderr).toMatch(
    /Cannot read .*osmium failed: PBF error/,
  );
  server.sandbox.env.PATH = server.sandbox.dir;
  expect((await server.sandbox.sentier('import', file)).stderr).toContain('osmium is not installed');
});
