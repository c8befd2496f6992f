import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { metresBetween } from '@sentier/core/geo/sphere';
import { cumulativeM, nearestAlong } from '@sentier/core/geo/trace';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { resurveyCatalog } from '../../catalog/resurvey';
import { isValhallaInstalled } from '../pathGraph';
import { openRegionSurvey } from '../regionSurvey';
import { mergeSpans } from '../spans';
import { openTestPaths } from './testPaths';

const canRun = hasRealData && isValhallaInstalled() && spawnSync('osmium', ['--version']).status === 0;

/** The ways of a file as osmium reads them, which shares no code with the ground index. */
function waysOf(file) {
  const args = ['export', '-f', 'geojson', '--geometry-types=linestring', file];
  const all = JSON.parse(execFileSync('osmium', args, { maxBuffer: 1e8 })).features;
  const features = all.filter(({ properties }) => properties.highway);
  return features.map(({ properties, geometry }) => {
    const line = geometry.coordinates.map(([lng, lat]) => ({ lat, lng }));
    return { tags: properties, line, along: cumulativeM(line) };
  });
}

/** The segments of a trace whose two ends and middle lie on one of the ways. */
function spansOn(trace, ways, withinM) {
  const along = cumulativeM(trace);
  const isOn = (way, place) =>
    metresBetween(way.line[0], place) <= way.along.at(-1) + withinM &&
    nearestAlong(way.line, way.along, place, 0, Infinity).awayM < withinM;
  const spans = trace.slice(1).flatMap((to, i) => {
    const places = [trace[i], to, { lat: (trace[i].lat + to.lat) / 2, lng: (trace[i].lng + to.lng) / 2 }];
    return ways.some((way) => places.every((place) => isOn(way, place)))
      ? { fromM: along[i], toM: along[i + 1] }
      : [];
  });
  return mergeSpans(spans, 20);
}

describe.skipIf(!canRun)('in Andorra', () => {
  const extract = realData('andorra-moved/extract.osm.pbf');
  let region, server, routes;
  beforeAll(async () => {
    region = mkdtempSync(path.join(tmpdir(), 'sentier-andorra-'));
    symlinkSync(extract, path.join(region, 'paths.osm.pbf'));
    symlinkSync(realData('andorra-moved/terrain.pmtiles'), path.join(region, 'terrain.pmtiles'));
    server = await startTestServer({ REGION_DIR: region, TERRAIN_ENCODING: 'terrarium' });
    await server.sandbox.sentier('import', '--publish', extract);
    await server.sandbox.sentier(
      'import',
      '--publish',
      '--activity',
      'hike',
      realData('andorra-moved/alpine-ways.geojson'),
    );
    const rows = await server.db.selectFrom('routeSources').select(['routeId', 'fileName']).execute();
    const read = async ({ routeId, fileName }) => ({
      fileName,
      ...(await server.guest.get(`/api/routes/${routeId}`)).body,
    });
    routes = await Promise.all(rows.map(read));
  }, 120_000);
  afterAll(async () => {
    await server.close();
    rmSync(region, { recursive: true });
  });

  test('the 13 alpine paths are hard and warned of', () => {
    const alpine = routes.filter(({ fileName }) => fileName === 'alpine-ways.geojson');
    expect(alpine.map(({ difficulty, hazards }) => [difficulty, hazards])).toEqual(
      Array(13).fill(['hard', ['alpine']]),
    );
  });

  test('the GRP shows its alpine sections and its huts, and no road climb has a hazard', () => {
    const grp = routes.find(({ title }) => title.includes('GRP'));
    expect(grp.hazards).toContain('alpine');
    expect(grp.landmarks.filter(({ kind }) => kind === 'hut').length).toBeGreaterThan(10);
    const climbs = routes.filter(({ title }) => title.includes('CIMA'));
    expect(climbs.length).toBeGreaterThan(12);
    expect(climbs.flatMap(({ hazardSections }) => hazardSections)).toEqual([]);
  });

  test("each route's sections are those of a brute-force reading of the tags, to 10 m", () => {
    const ways = waysOf(extract);
    const rules = {
      demanding: (tags) => tags.sac_scale === 'demanding_mountain_hiking',
      alpine: (tags) => /alpine/.test(tags.sac_scale),
      via_ferrata: (tags) =>
        tags.highway === 'via_ferrata' || (tags.highway === 'steps' && /ferrata/i.test(tags.name)),
      ladder: (tags) => tags.ladder === 'yes' || tags.safety_rope === 'yes',
    };
    let sections = 0;
    for (const { title, geometry, hazardSections } of routes) {
      const read = Object.entries(rules).flatMap(([hazard, rule]) =>
        spansOn(
          geometry,
          ways.filter(({ tags }) => rule(tags)),
          0.5,
        ).map((span) => ({ hazard, ...span })),
      );
      const lacking = (wanted, found) =>
        wanted.filter(
          (a) =>
            !found.some(
              (b) =>
                a.hazard === b.hazard && Math.max(Math.abs(a.fromM - b.fromM), Math.abs(a.toM - b.toM)) <= 10,
            ),
        );
      expect([lacking(read, hazardSections), lacking(hazardSections, read)], title).toEqual([[], []]);
      sections += read.length;
    }
    expect(sections).toBeGreaterThan(15);
  }, 60_000);

  test('surveying the stored routes again offers no update', async () => {
    const times = () =>
      server.db.selectFrom('routeVersions').select(['id', 'updatedAt']).orderBy('id').execute();
    const before = await times();
    await resurveyCatalog(server.services, {
      ...(await openRegionSurvey(server.services)),
      stamp: 'rebuilt',
    });
    expect(server.reports.at(-1)).toContain(`of ${before.length} routes`);
    expect(await times()).toEqual(before);
  }, 60_000);

  test('taps at the ends of a via ferrata, a ladder or an alpine path never snap along it', async () => {
    const ways = waysOf(extract).filter(
      ({ tags }) => /alpine/.test(tags.sac_scale) || tags.ladder || /^via ferra/i.test(tags.name),
    );
    expect(ways.length).toBeGreaterThan(30);
    for (const way of ways) {
      for (const activity of ['hike', 'cycle']) {
        const { line } = await server.paths.wayBetween(way.line[0], way.line.at(-1), activity);
        const longestM = Math.max(0, ...spansOn(line ?? [], ways, 0.5).map(({ fromM, toM }) => toM - fromM));
        expect(longestM, JSON.stringify([activity, way.tags])).toBeLessThan(1);
      }
    }
  }, 60_000);
});

describe.skipIf(!canRun)('in Chamonix', () => {
  const file = realData('chamonix/paths.osm.pbf');
  const paths = canRun && openTestPaths(file);

  test.each(['hike', 'cycle'])(
    'a %s from Les Houches to Servoz keeps off the N205, on ground that is not checked',
    async (activity) => {
      const { line } = await paths.wayBetween(
        { lat: 45.8906, lng: 6.7986 },
        { lat: 45.9309, lng: 6.7656 },
        activity,
      );
      expect(
        spansOn(
          line,
          waysOf(file).filter(({ tags }) => tags.highway.startsWith('trunk')),
          0.5,
        ),
      ).toEqual([]);
      expect((await paths.survey(line)).ground.groundCoverage.checkedShare).toBe(0);
    },
    60_000,
  );
});
