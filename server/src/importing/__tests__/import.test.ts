import { utimesSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { selectVersions } from '../../catalog/read';
import { importFiles } from '../importFiles';
import { describeImportCounts } from '../importLog';
import { loadRegionRoutes } from '../regionRoutes';
import { CLIMB, collection, feature, gpx, write } from './files';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const moved = (eastM) => CLIMB.map(([east, ...rest]) => [east + eastM, ...rest]);
const versions = () => selectVersions(server.db).orderBy('slot').orderBy('title').execute();
const states = async () =>
  (await versions()).map(({ status, description }) => `${status} ${description}`.trim());
const reject = () =>
  server.db
    .updateTable('routeVersions')
    .set({ status: 'rejected', rejectReason: 'Unsafe' })
    .where('slot', '=', 'work')
    .execute();

async function load(features, { name = 'routes.geojson', ...options } = {}) {
  const file = write(server.sandbox.dir, name, collection(...[features].flat()));
  const defaults = { origin: 'import', publish: false, professional: false, activityFor: () => undefined };
  return describeImportCounts(
    await importFiles(server.services, [file], { ...defaults, ...options }),
  ).replace('Routes: ', '');
}
const loadText = (description, options) => load(feature({ description }), options);
const publish = { publish: true };

describe('sentier import', () => {
  test('loads what it can, names each refusal with its reason, and the running server lists the routes', async () => {
    const { dir, sentier } = server.sandbox;
    const flat = CLIMB.map((corner) => corner.slice(0, 2));
    const apart = [feature().geometry.coordinates, feature({}, moved(3000)).geometry.coordinates];
    const file = write(
      dir,
      'a.geojson',
      collection(
        feature({
          name: undefined,
          NOM_TRACE: 'Kept',
          description: '<p>Caf&eacute;</p>',
          recommandations: 'Gare au vide',
          producteur: 'Parc',
          difficulty: 'Noir',
        }),
        feature({ NOM_TRACE: 'Horse', activity: 'équestre' }),
        feature({ NOM_TRACE: 'Short' }, [
          [0, 0, 1],
          [0, 400, 9],
        ]),
        feature({ NOM_TRACE: 'Italy' }, moved(500_000)),
        feature({ NOM_TRACE: 'Flat' }, flat),
        feature({ NOM_TRACE: 'Vague', ascent: '1,250' }, flat),
        feature({ NOM_TRACE: 'Apart' }, CLIMB, { geometry: { type: 'MultiLineString', coordinates: apart } }),
        feature(),
      ),
    );
    const track = write(dir, 'b.gpx', gpx());
    const flags = ['--publish', '--professional', '--activity', 'cycle', '--field', 'title=NOM_TRACE'];
    const { code, stdout, stderr } = await sentier('import', file, track, ...flags);
    expect([code, stdout]).toEqual([0, 'Routes: 2 added, 7 refused\n']);
    for (const line of [
      /"Horse".*neither a hike nor a ride/,
      /"Short".*400 m long/,
      /"Italy".*outside France/,
      /"Flat".*no usable elevation/,
      /"Vague".*"1,250"/,
      /"Apart".*cannot be joined/,
      /feature 8.*--field title=/,
    ])
      expect(stderr).toMatch(line);

    const { items } = (await server.guest.get('/api/routes?lat=45.1&lng=3.1')).body;
    const details = await Promise.all(
      items.map(async ({ id }) => (await server.guest.get(`/api/routes/${id}`)).body),
    );
    expect(details.sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
      {
        title: 'Crête',
        activity: 'cycle',
        difficulty: 'easy',
        source: 'professional',
        distanceM: 1500,
        gainM: 150,
      },
      {
        title: 'Kept',
        activity: 'hike',
        difficulty: 'hard',
        credit: 'Parc',
        description: 'Café\n\nRecommandations\nGare au vide',
      },
    ]);
  });

  test('fails when a file cannot be read, when nothing loads, and on a wrong option', async () => {
    const { dir, sentier } = server.sandbox;
    const track = write(dir, 'b.gpx', gpx());
    expect(await sentier('import', track)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('--activity'),
    });
    expect(await sentier('import', 'absent.gpx', track, '--activity', 'hike')).toMatchObject({
      code: 1,
      stdout: 'Routes: 1 added; 1 file could not be read\n',
    });
    expect(await sentier('import', track, '--field', 'colour=X')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('title'),
    });
  });

  test('a cause that many routes share is told once, with what to do', async () => {
    const { dir, sentier } = server.sandbox;
    const fileOf = (name, properties) =>
      write(dir, name, collection(...[1, 2, 3].map((i) => feature(properties, moved(i * 500)))));
    const problems = async (...args) =>
      (await sentier('import', ...args)).stderr.split('\n').filter((line) => /^(Refused|Warning)/.test(line));
    const noActivity = ['a.json', 'b.json'].map((name) => fileOf(name, { activity: undefined }));
    expect(await problems(...noActivity)).toEqual([expect.stringMatching(/and 5 more: .*--activity hike/)]);
    expect(await problems(fileOf('c.json', { name: undefined, LIB_ITI: 'Tour' }))).toEqual([
      expect.stringMatching(/and 2 more: .*--field title=NAME, with one of "activity", "LIB_ITI"/),
    ]);
    expect(await problems(fileOf('d.json', { difficulty: 'Pour bons marcheurs' }))).toEqual([
      expect.stringMatching(/and 2 more: .*"Pour bons marcheurs", is not understood/),
    ]);
    expect((await versions()).map(({ difficulty }) => difficulty)).toEqual(['medium', 'medium', 'medium']);
  });

  test('--credit serves where the file gives none, and practical information reaches the API', async () => {
    const features = [
      feature({ name: 'A', temps: '1h10', balisage: 'Jaune' }),
      feature({ name: 'B', credit: 'Club' }),
    ];
    const file = write(server.sandbox.dir, 'a.json', collection(...features));
    await server.sandbox.sentier('import', file, '--publish', '--credit', 'Mairie, Licence Ouverte');
    const details = await Promise.all(
      (await versions()).map(async ({ routeId }) => (await server.guest.get(`/api/routes/${routeId}`)).body),
    );
    expect(details).toMatchObject([
      { credit: 'Mairie, Licence Ouverte', practicalInfo: { statedDurationMin: 70, waymarking: 'Jaune' } },
      { credit: 'Club' },
    ]);
  });

  test('two imports at once double nothing', async () => {
    const features = Array.from({ length: 450 }, (_, i) => feature({ name: `Route ${i}` }));
    const file = write(server.sandbox.dir, 'many.geojson', collection(...features));
    const runs = await Promise.all([1, 2].map(() => server.sandbox.sentier('import', file)));
    expect(runs.map(({ code }) => code)).toEqual([0, 0]);
    expect(await versions()).toHaveLength(450);
  });
});

describe('importing again', () => {
  test('changes nothing, not even updatedAt, unless the route changed', async () => {
    await loadText('one', publish);
    const before = await versions();
    expect([await loadText('one', publish), await loadText('one')]).toEqual(['1 unchanged', '1 unchanged']);
    expect(await versions()).toEqual(before);
    expect(await loadText('two', publish)).toBe('1 updated');
    const [after] = await versions();
    expect(after).toMatchObject({ routeId: before[0].routeId, description: 'two' });
    expect(after.updatedAt).toBeGreaterThan(before[0].updatedAt);
  });

  test('a change to a published route waits beside it, until it is published or taken back', async () => {
    await loadText('one', publish);
    expect(await loadText('two')).toBe('1 with a change that awaits a moderator');
    expect(await states()).toEqual(['published one', 'pending two']);
    await loadText('one');
    expect(await states()).toEqual(['published one']);
    await loadText('three');
    await loadText('three', publish);
    expect(await states()).toEqual(['published three']);
  });

  test('a rejected route stays rejected, changed or not, even with --publish', async () => {
    await loadText('one');
    await reject();
    expect([await loadText('one', publish), await loadText('two', publish)]).toEqual([
      '1 still rejected',
      '1 still rejected',
    ]);
    expect(await versions()).toMatchObject([
      { status: 'rejected', rejectReason: 'Unsafe', description: 'two' },
    ]);
  });

  test('no run of imports publishes a rejected change', async () => {
    await loadText('one', publish);
    await loadText('two');
    await reject();
    await loadText('one', publish);
    await loadText('two', publish);
    expect(await states()).toEqual(['published one', 'rejected two']);
    for (const text of ['three', 'three', 'one', 'two']) await loadText(text, publish);
    expect(await states()).toEqual(['published one', 'pending two']);
  });

  test('a hidden route stays hidden and keeps its badge', async () => {
    await loadText('one', publish);
    await server.db.updateTable('routes').set({ hidden: 1, professional: 1 }).execute();
    await loadText('two', publish);
    expect(await versions()).toMatchObject([{ hidden: 1, professional: 1, description: 'two' }]);
  });

  test("a moderator's corrections outlast a new import", async () => {
    await loadText('one', publish);
    const corrections = { title: 'Le vrai Puy', difficulty: 'hard', activity: 'cycle' };
    await server.db
      .updateTable('routes')
      .set({ corrections: JSON.stringify(corrections) })
      .execute();
    expect([await loadText('one', publish), await loadText('two', publish)]).toEqual([
      '1 unchanged',
      '1 updated',
    ]);
    expect(await versions()).toMatchObject([{ ...corrections, description: 'two', durationMin: 14 }]);
  });

  test('a badge that a moderator took away does not come back', async () => {
    await loadText('one');
    expect(await loadText('one', { professional: true })).toBe('1 updated');
    expect(await versions()).toMatchObject([{ professional: 1 }]);
    await server.db.updateTable('routes').set({ professional: 0 }).execute();
    await loadText('two', { professional: true });
    expect(await versions()).toMatchObject([{ professional: 0, description: 'two' }]);
  });

  test.each([
    ['its ID, renamed and moved', { id: 7 }, { id: 7, name: 'New' }, 5000, 'routes.geojson', 1],
    [
      'its ID and producer, from any file',
      { id_local: 7, producteur: 'A' },
      { id_local: 7, producteur: 'A', name: 'New' },
      90_000,
      'v2.json',
      1,
    ],
    ['its title and start', {}, { name: 'LE PUY' }, 30, 'v2.json', 1],
    ['its title and start, once it gains an ID', {}, { id: 7 }, 0, 'v2.json', 1],
    ['not its title alone', {}, {}, 5000, 'routes.geojson', 2],
    ["not another file's number", { id: 1 }, { id: 1, name: 'Other' }, 5000, 'other.json', 2],
    [
      "not another producer's ID",
      { id_local: 7, producteur: 'A' },
      { id_local: 7, producteur: 'B', name: 'Other' },
      0,
      'routes.geojson',
      2,
    ],
    ['not its title and start when the IDs differ', { id: 1 }, { id: 2 }, 0, 'routes.geojson', 2],
  ])('a route is known by %s', async (_, first, second, movedM, name, count) => {
    await load(feature(first));
    await load(feature(second, moved(movedM)), { name });
    expect(await versions()).toHaveLength(count);
  });

  test('different routes of one file stay apart, whatever they share and in any order', async () => {
    const [short, long] = [feature({ id: 0 }), feature({ id: 0 }, [...CLIMB, [900, 1000, 300]])];
    expect(await load([short, long, short])).toBe('2 added, 1 given twice');
    expect(await load([long, short])).toBe('2 unchanged');
  });
});

test("the region's routes are published, and read again only once a file changes", async () => {
  const routesDir = path.join(server.sandbox.env.REGION_DIR, 'routes');
  const file = write(routesDir, 'a.geojson', collection(feature()));
  write(routesDir, 'cycle/b.gpx', gpx());
  const start = async () => {
    const reports = [];
    await loadRegionRoutes({
      ...server.services,
      region: { ...server.region, routesDir },
      report: (line) => reports.push(line),
    });
    return reports.at(-1);
  };
  expect([await start(), await start()]).toEqual(['Routes: 2 added', undefined]);
  expect(await versions()).toMatchObject([
    { status: 'published', activity: 'cycle' },
    { status: 'published', activity: 'hike' },
  ]);
  utimesSync(file, 1, 1);
  expect(await start()).toBe('Routes: 2 unchanged');
});
