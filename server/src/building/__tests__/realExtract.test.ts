import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { readConfig } from '../../config';
import { openDatabase } from '../../db/open';

/** The relations of an extract by ID, each with its stated figures and whether all its ways are in the file. */
function relationsIn(extract) {
  const list = (type) =>
    execFileSync('osmium', ['cat', '-t', type, '-f', 'opl', extract], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
    }).split('\n');
  const ways = new Set(list('way').map((line) => line.split(' ')[0]));
  return new Map(
    list('relation').map((line) => [
      `relation/${parseInt(line.slice(1))}`,
      {
        lengthM: 1000 * /[T,]distance=([\d.]+)/.exec(line)?.[1],
        ascentM: Number(/[T,]ascent=(\d+)/.exec(line)?.[1]),
        isWhole: (line.match(/w\d+(?=@)/g) ?? []).every((way) => ways.has(way)),
      },
    ]),
  );
}

test.skipIf(!hasRealData)(
  "a raw extract's climbs have their stated length and ascent, and no cut route is offered",
  async () => {
    const { env, sentier, close } = await createSandbox();
    onTestFinished(close);
    const [extract, terrain] = ['extract.osm.pbf', 'terrain.pmtiles'].map((name) =>
      realData('andorra-moved', name),
    );
    expect((await sentier('build-region', env.REGION_DIR, '--osm', extract, '--terrain', terrain)).code).toBe(
      0,
    );
    const { stdout, stderr } = await sentier('import', path.join(env.REGION_DIR, 'paths.osm.pbf'));
    expect(stdout).toBe('Routes: 21 added, 38 refused\n');
    expect(stderr).not.toContain('Building the path graph');

    const db = await openDatabase(readConfig(env));
    const routes = await db
      .selectFrom('routeVersions as v')
      .innerJoin('routeSources as s', 's.routeId', 'v.routeId')
      .select(['s.sourceId', 'v.title', 'v.distanceM', 'v.gainM'])
      .execute()
      .finally(() => db.destroy());
    const relations = relationsIn(extract);
    expect(routes.filter(({ sourceId }) => !relations.get(sourceId).isWhole)).toEqual([]);
    const climbs = routes.filter(({ title }) => title.startsWith('[CIMA'));
    expect(climbs).toHaveLength(14);
    for (const { sourceId, title, distanceM, gainM } of climbs) {
      const { lengthM, ascentM } = relations.get(sourceId);
      expect(Math.abs(distanceM / lengthM - 1), title).toBeLessThan(0.05);
      expect(Math.abs(gainM / ascentM - 1), title).toBeLessThan(0.15);
    }
  },
);
