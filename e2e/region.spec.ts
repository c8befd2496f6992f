import { execFile } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { cumulativeM, pointAt } from '@sentier/core/geo/trace';
import { hasRealData, realData } from '../core/src/__tests__/realData';
import { createSandbox } from '../server/src/__tests__/sandbox';
import { packageFile } from '../server/src/packageFile';
import { openFromProfile, signInNew } from './support/contribute';
import { baseMapOrigin, expectDrawn } from './support/map';
import { button, cutNetwork, expect, shown, test as base } from './support/test';
import { createWalker, routeNamed, tapGo } from './support/walk';

const TOWN = { lat: 42.507, lng: 2.522 };
const CLIMB = '[CIMA AN04] La Comella';

/** Copies the files that the package ships, and gives the command's path among them. */
function installIn(folder) {
  const { files, bin } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8'));
  for (const entry of [...files, 'package.json'])
    cpSync(packageFile(entry), path.join(folder, entry), { recursive: true });
  symlinkSync(packageFile('node_modules'), path.join(folder, 'node_modules'));
  return path.join(folder, bin.sentier);
}

const test = base.extend({
  async server({ settings }, provide) {
    const sandbox = await createSandbox({ DATABASE_URL: '', ...settings });
    const cli = installIn(path.join(sandbox.dir, 'package'));
    const env = { ...process.env, ...sandbox.env, REGION_DIR: 'region' };
    const sentier = (...args) =>
      promisify(execFile)(process.execPath, [cli, ...args], { cwd: sandbox.dir, env });
    try {
      const [osm, terrain] = ['extract.osm.pbf', 'terrain.pmtiles'].map((name) =>
        realData('andorra-moved', name),
      );
      await sentier('build-region', 'region', '--osm', osm, '--terrain', terrain);
      await sentier('import', 'region/paths.osm.pbf');
      await provide({ ...sandbox, sentier, ...(await sandbox.serve({}, [process.execPath, cli])) });
    } finally {
      await sandbox.close();
    }
  },
});

test.skip(!hasRealData, 'The real data is absent');

test("three commands and a moderator's approval give a route to download and follow offline", async ({
  page,
  server,
}) => {
  await signInNew(page, server, { moderator: true, place: TOWN });
  await openFromProfile(page, /^Moderation/);
  await page.getByRole('radio', { name: 'Imported, 21' }).click();
  await button(page, /^Approve all/).click();
  await button(page, 'Publish').click();

  const route = await routeNamed(server, CLIMB, TOWN);
  const walker = await createWalker(page, route.start);
  await page.goto(`/route/${route.id}`);
  await expect(shown(page, /OpenStreetMap contributors, ODbL/)).toBeVisible();
  await button(page, /^Download/).click();
  await expect(shown(page, /Available offline/)).toBeVisible();

  await cutNetwork(page);
  await page.goto(`/prestart/${route.id}`);
  await tapGo(page);
  await expectDrawn(page, 'contours', 'near-ahead', 'position-dot');
  expect(await baseMapOrigin(page)).toBe('pack');
  await expect(shown(page, /NASA SRTM/)).toBeVisible();

  await walker.hurryClips();
  const endM = route.distanceM;
  await walker.walk(route.geometry, { kmh: 10, toM: endM - 30 });
  for (const atM of [endM - 15, endM])
    await walker.stepTo(pointAt(route.geometry, cumulativeM(route.geometry), atM));
  await expect.poll(() => walker.heard()).toContain('en/arrived');
  expect(await walker.heard()).not.toContain('en/off_route');
});
