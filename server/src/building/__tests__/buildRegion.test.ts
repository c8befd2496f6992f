import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { onPlan } from '@sentier/core/__tests__/plan';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { extentOf } from '@sentier/core/geo/trace';
import { tileAt } from '@sentier/core/map/tiles';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import {
  folderWith,
  layersOf,
  readMbtiles,
  serverOn,
  terrainTile,
  writeMbtiles,
  writePmtiles,
} from '../../maps/__tests__/fixtures';
import { createExtract } from '../../osm/__tests__/extractFile';
import { findSource } from '../sources';
import { buildTerrain } from '../terrain';
import { Workspace } from '../workspace';
import { startFileServer } from './fileServer';
import { seaZip } from './seaZip';

const CENTRE = tileAt(onPlan([0, 0]), 12);

/** Level ground at 640 m, for 12 tiles on each side of the extracts, with finer tiles than the server reads. */
async function planetTiles(encoding) {
  const { data } = await terrainTile({}, () => 640, { size: 512, encoding });
  const square = (z) =>
    Array.from({ length: 625 }, (_, i) => {
      const { x, y } = tileAt(onPlan([0, 0]), z);
      return { z, x: x - 12 + (i % 25), y: y - 12 + Math.floor(i / 25), data };
    });
  return [11, 12, 13].flatMap(square);
}

function valley(name = 'Tour du val') {
  const extract = createExtract();
  const ways = [
    extract.way(
      [
        [0, 0],
        [0, 700],
      ],
      { highway: 'path', name },
    ),
    extract.way([
      [0, 700],
      [900, 700],
    ]),
  ];
  extract.relation({ name }, ways);
  extract.way(
    [
      [-500, 0],
      [-500, 900],
    ],
    { natural: 'coastline' },
  );
  return extract;
}

async function setUp() {
  const sandbox = await createSandbox();
  onTestFinished(sandbox.close);
  const inDir = (name) => path.join(sandbox.dir, name);
  const region = sandbox.env.REGION_DIR;
  const contents = () =>
    readdirSync(region, { withFileTypes: true }).flatMap((entry) =>
      entry.isFile() ? [[entry.name, readFileSync(path.join(region, entry.name))]] : [],
    );
  return {
    ...sandbox,
    inDir,
    region,
    contents,
    build: (...args) => sandbox.sentier('build-region', region, ...args),
  };
}

test('addresses give a region that serves, and a failed update leaves it whole and goes on later', async () => {
  const { inDir, region, contents, build, sentier } = await setUp();
  const metadata = { attribution: '<a href="https://example.org">© Relief &amp; Co</a>' };
  const files = {
    'valley.osm.pbf': readFileSync(valley().write(inDir('valley'))),
    'planet.pmtiles': readFileSync(
      writePmtiles(inDir('planet'), await planetTiles('terrarium'), { metadata }),
    ),
    'sea.zip': seaZip(
      extentOf([onPlan([-3000, -3000]), onPlan([-1, 3000])]).map((deg, i) => deg + (i === 2 ? 0.002 : 0)),
    ),
  };
  const remote = await startFileServer(files);
  onTestFinished(remote.close);
  const sources = ['--osm', remote.urlOf('valley.osm.pbf'), '--terrain', remote.urlOf('planet.pmtiles')];
  writeFileSync(path.join(region, 'basemap.pmtiles'), 'from another tool');

  const first = await build(...sources);
  expect(first).toMatchObject({ code: 0, stderr: expect.stringMatching(/has a coast.*--sea https:/) });
  expect(readFileSync(path.join(region, 'basemap.pmtiles.old'), 'utf8')).toBe('from another tool');
  const readBytes = remote.requests.reduce(
    (sum, { name, length }) => sum + (name === 'planet.pmtiles' ? length : 0),
    0,
  );
  expect(readBytes).toBeLessThan(files['planet.pmtiles'].length / 50);
  expect((await sentier('import', path.join(region, 'paths.osm.pbf'))).stdout).toBe('Routes: 1 added\n');
  const server = await serverOn(region);
  expect((await server.region.heightsAt([onPlan([0, 0]), onPlan([2900, 2700])])).map(Math.round)).toEqual([
    640, 640,
  ]);
  expect(JSON.stringify((await server.guest.get('/api/map')).body)).toContain('© Relief & Co');

  const before = contents();
  const withSea = [...sources, '--sea', remote.urlOf('sea.zip')];
  Object.assign(remote.behaviour, {
    cutAfterBytes: 200,
    refuses: (name, start) => name === 'sea.zip' && start > 0,
  });
  expect(await build(...withSea)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/403.*\n.*region is unchanged/),
  });
  expect(contents()).toEqual(before);

  Object.assign(remote.behaviour, { cutAfterBytes: Infinity, refuses: () => false });
  remote.requests.length = 0;
  const { code, stderr } = await build(...withSea);
  expect([code, stderr.includes('has a coast')]).toEqual([0, false]);
  for (const step of ['Terrain', 'Paths']) expect(stderr).toContain(`${step}: already done`);
  expect(remote.requests.filter(({ length }) => length > 1)).toMatchObject([{ name: 'sea.zip', start: 200 }]);
  const { tiles } = readMbtiles(path.join(region, 'basemap.mbtiles'));
  expect(tiles.some(({ data }) => layersOf(data).water)).toBe(true);
});

test('terrain that stops halfway asks only for the tiles that it lacks', async () => {
  const workspace = new Workspace(folderWith(), () => {});
  const planet = readFileSync(writePmtiles(path.join(folderWith(), 'planet'), await planetTiles('mapbox')));
  const { behaviour, requests, urlOf, close } = await startFileServer({ 'planet.pmtiles': planet });
  onTestFinished(() => void [close(), workspace.close()]);
  const covered = Array.from({ length: 100 }, (_, i) => tileAt(onPlan([3000 * (i % 10), 300 * i]), 13));
  const source = await findSource(urlOf('planet.pmtiles'));
  const tileBytes = (await planetTiles('mapbox'))[0].data.length;
  const tilesSent = () => requests.filter(({ length }) => length === tileBytes).length;

  behaviour.refuses = () => tilesSent() >= 30;
  await expect(buildTerrain(workspace, source, covered)).rejects.toThrow('403');
  behaviour.refuses = () => false;
  const { tiles } = readMbtiles(await buildTerrain(workspace, source, covered));
  // Each run reads one tile for its encoding, and up to six are lost on the way.
  expect(tiles.length).toBeGreaterThan(40);
  expect(tilesSent()).toBeLessThanOrEqual(tiles.length + 8);
});

test('of extracts that overlap, the later version is kept', async () => {
  const { inDir, region, build } = await setUp();
  const terrain = writeMbtiles(inDir('terrain.mbtiles'), await planetTiles('mapbox'));
  const extracts = [valley('New').write(inDir('a.osm.pbf'), 2), valley('Old').write(inDir('b.osm.pbf'), 1)];
  expect((await build('--osm', ...extracts, '--terrain', terrain)).code).toBe(0);
  const opl = execFileSync('osmium', ['cat', '--output-format=opl', path.join(region, 'paths.osm.pbf')], {
    encoding: 'utf8',
  });
  expect(opl.match(/name=\w+/g)).toEqual(['name=New', 'name=New']);
  expect(readMbtiles(path.join(region, 'terrain.mbtiles')).metadata).toMatchObject({
    encoding: 'mapbox',
    maxzoom: '12',
  });
});

test('each wrong source, a second build and a missing program are named, and nothing is installed', async () => {
  const { env, inDir, region, contents, build } = await setUp();
  const osm = valley().write(inDir('valley.osm.pbf'));
  const archive = (name, tile) => writeMbtiles(inDir(name), [tile]);
  const elsewhere = archive('far.mbtiles', await terrainTile({ z: 12, x: 1, y: 1 }, () => 50));
  writeFileSync(inDir('page.osm.pbf'), '<html>Not found</html>');
  const failure = async (extract, terrain, ...more) => {
    const { code, stderr } = await build('--osm', extract, '--terrain', terrain, ...more);
    expect([code, contents()]).toEqual([1, []]);
    return stderr;
  };
  expect(await failure(inDir('absent.pbf'), elsewhere)).toMatch(/absent\.pbf does not exist/);
  expect(await failure(inDir('page.osm.pbf'), elsewhere)).toMatch(
    /page\.osm\.pbf cannot be read as an \.osm\.pbf/,
  );
  expect(await failure(osm, osm)).toMatch(/--terrain takes a \.pmtiles or \.mbtiles/);
  expect(await failure(osm, elsewhere)).toMatch(/has no heights where the extracts lie/);
  expect(await failure(osm, archive('map.mbtiles', { ...CENTRE, data: Buffer.from('vector') }))).toMatch(
    /is not terrain/,
  );
  expect(await failure(osm, elsewhere, '--sea', osm)).toMatch(/--sea takes a \.shp/);
  writeFileSync(inDir('mercator.zip'), seaZip([0, 5e6, 4e5, 6e6]));
  expect(await failure(osm, elsewhere, '--sea', inDir('mercator.zip'))).toMatch(/is not in degrees/);

  const other = new Workspace(region, () => {});
  expect(await failure(osm, elsewhere).finally(() => other.close())).toMatch(/Another build is at work/);
  mkdirSync((env.PATH = inDir('bin')));
  expect(await failure(osm, elsewhere)).toMatch(/osmium and tilemaker are not installed/);
  symlinkSync(execFileSync('which', ['osmium'], { encoding: 'utf8' }).trim(), inDir('bin/osmium'));
  expect(await failure(osm, elsewhere)).toMatch(/sentier: tilemaker is not installed/);
});

test.skipIf(!hasRealData)(
  "Mapterhorn's terrain gives the Elbe its height, and the app its credit",
  async () => {
    const elbe = { lat: 50.905488, lng: 14.204129 };
    const workspace = new Workspace(folderWith(), () => {});
    onTestFinished(() => workspace.close());
    const source = await findSource(realData('mapterhorn-bad-schandau.pmtiles'));
    workspace.install([await buildTerrain(workspace, source, [tileAt(elbe, 13)])]);
    const server = await serverOn(workspace.regionDir);
    expect(Math.abs((await server.region.heightsAt([elbe]))[0] - 118)).toBeLessThan(2);
    expect(JSON.stringify((await server.guest.get('/api/map')).body)).toContain('© Mapterhorn');
  },
);
