import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { planLine } from '@sentier/core/__tests__/plan';
import { afterAll, expect, test, vi } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { writeOsmFile } from '../../paths/__tests__/osmFile';
import { isValhallaInstalled } from '../../paths/pathGraph';
import { openRegionSurvey } from '../../paths/regionSurvey';
import { resurveyCatalog } from '../resurvey';

const REGION_DIR = mkdtempSync(path.join(tmpdir(), 'sentier-resurvey-'));
const north = (eastM) => [
  [eastM, 0, 100],
  [eastM, 2000, 200],
];
const buildRegion = (ridge, ...more) =>
  writeOsmFile(path.join(REGION_DIR, 'paths.osm.pbf'), [
    { corners: north(0), sac_scale: ridge },
    { corners: north(1000), sac_scale: 'hiking' },
    ...more,
  ]);
buildRegion('alpine_hiking');
const server = await startTestServer({ REGION_DIR });
afterAll(async () => {
  await server.close();
  rmSync(REGION_DIR, { recursive: true });
});

test.skipIf(!isValhallaInstalled())(
  'stored routes follow the region, and only those that change offer an update',
  async () => {
    const seed = (eastM, more) => seedRoute(server.db, { geometry: planLine(...north(eastM)), ...more });
    const warnings = [{ code: 'unknown_difficulty', message: '' }];
    const ids = [
      await seed(0),
      await seed(0, { difficultyStated: true }),
      await seed(0, { difficulty: 'medium', warnings }),
      await seed(1000),
    ];
    const readAll = () =>
      Promise.all(ids.map(async (id) => (await server.guest.get(`/api/routes/${id}`)).body));
    let before = await readAll();
    async function changes() {
      const [previous, now] = [before, await readAll()];
      before = now;
      return now.map(({ difficulty, hazards, updatedAt }, i) => [
        difficulty,
        hazards.join(),
        updatedAt > previous[i].updatedAt,
      ]);
    }
    const resurvey = async () => resurveyCatalog(server.services, await openRegionSurvey(server.services));
    expect(before[0].groundCoverage.checkedShare).toBe(0);

    await server.app.listen({ port: 0, host: '127.0.0.1' });
    await vi.waitFor(
      () => expect(server.reports).toContain('Surveyed the ground of 4 routes: 4 changed.'),
      30_000,
    );
    expect(await changes()).toEqual([
      ['hard', 'alpine', true],
      ['easy', 'alpine', true],
      ['hard', 'alpine', true],
      ['easy', '', false],
    ]);
    expect(before[3].groundCoverage).toEqual({ checkedShare: 1, gradedShare: 1, roadShare: 0 });
    const { lat, lng } = before[0].start;
    expect((await server.guest.get(`/api/routes?lat=${lat}&lng=${lng}&difficulty=hard`)).body.total).toBe(2);

    buildRegion('alpine_hiking', { corners: north(5000) });
    await resurvey();
    expect((await changes()).map(([, , isUpdated]) => isUpdated)).toEqual([false, false, false, false]);

    buildRegion('hiking');
    await resurvey();
    expect(await changes()).toEqual([
      ['easy', '', true],
      ['easy', '', true],
      ['medium', '', true],
      ['easy', '', false],
    ]);
  },
);
