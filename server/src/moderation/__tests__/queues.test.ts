import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { travel } from '@sentier/core/geo/sphere';
import { UNCHECKED_GROUND } from '@sentier/core/route/ground';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { approve, lineOf, reject, START, submit } from '../../submissions/__tests__/contribute';
import { expireDecisions } from '../decisions';

let server, moderator;
beforeEach(async () => {
  server = await startTestServer();
  moderator = await server.member({ role: 'moderator' });
});
afterEach(() => {
  vi.restoreAllMocks();
  return server.close();
});

const get = async (url) => (await moderator.get(`/api/moderation/${url}`)).body;
const titles = async (query) => (await get(`routes?${query}`)).items.map(({ title }) => title).sort();
const decide = (body, id = randomUUID()) =>
  moderator.put(`/api/moderation/decisions/${id}`, { rejectReason: null, ...body });
const reopen = ({ versionId }) => moderator.post(`/api/moderation/versions/${versionId}/reopen`);
const detail = ({ id }) => server.guest.get(`/api/routes/${id}`);
const listed = async () =>
  (await server.guest.get(`/api/routes?lat=${START.lat}&lng=${START.lng}&radiusKm=100`)).body.total;
const eastOfStart = (km) => travel(START, 90, km * 1000);
const seedPending = (km, content) =>
  seedRoute(server.db, { status: 'pending', start: eastOfStart(km), ...content });

async function importFile(name, routes) {
  const features = routes.map(({ line, ...properties }) => ({
    type: 'Feature',
    properties: { activity: 'hike', ...properties },
    geometry: { type: 'LineString', coordinates: line.map(({ lat, lng, ele }) => [lng, lat, ele]) },
  }));
  const file = path.join(server.sandbox.dir, name);
  writeFileSync(file, JSON.stringify({ type: 'FeatureCollection', features }));
  expect(await server.sandbox.sentier('import', file)).toMatchObject({ code: 0 });
}

describe('what a queue shows', () => {
  test('it counts, and filters by source, words and warning', async () => {
    const lineAt = (km) => lineOf(2000, { start: eastOfStart(km) });
    await importFile('park.geojson', [
      { name: 'Crête des Écrins', line: lineAt(0) },
      { name: 'Lac 100%', line: lineAt(2), difficulty: 'niveau chamois' },
    ]);
    await importFile('club.geojson', [{ name: 'Tour du lac', line: lineAt(4) }]);

    expect(await get('counts?queue=imported')).toEqual({
      routes: { submitted: 0, imported: 3, rejected: 0, hidden: 0 },
      reviews: { flagged: 0, hidden: 0 },
      sources: [
        { source: 'park.geojson', count: 2 },
        { source: 'club.geojson', count: 1 },
      ],
      withoutWarnings: 2,
    });
    expect(await titles('source=club.geojson')).toEqual(['Tour du lac']);
    expect(await titles('text=ECRINS crete')).toEqual(['Crête des Écrins']);
    expect(await titles('text=lac&warning=none')).toEqual(['Tour du lac']);
    expect(await get('routes?warning=unknown_difficulty')).toMatchObject({
      total: 1,
      items: [
        {
          sourceFile: 'park.geojson',
          nearestPlace: expect.stringContaining('(74)'),
          warnings: [{ code: 'unknown_difficulty' }],
        },
      ],
    });
  });

  test('a copy is found in either direction, but not a neighbour, a part or a ride, until one is rejected', async () => {
    const line = lineOf(5000);
    await importFile('first.geojson', [
      { name: 'Stage 1', line },
      { name: 'Next valley', line: lineOf(5000, { start: eastOfStart(0.15) }) },
      { name: 'Half of it', line: line.slice(5, 16) },
      { name: 'By bike', line, activity: 'cycle' },
    ]);
    await importFile('second.geojson', [
      { name: 'Etapa 1', line: lineOf(4900, { start: eastOfStart(0.01), points: 90 }).reverse() },
    ]);
    const { items } = await get('routes?warning=duplicate');
    expect(items.map(({ title, duplicates }) => [title, duplicates.map((other) => other.title)])).toEqual([
      ['Etapa 1', ['Stage 1']],
      ['Stage 1', ['Etapa 1']],
    ]);
    await approve(moderator, items[0]);
    expect((await get('routes?warning=any')).items).toMatchObject([
      { duplicates: [{ status: 'published' }] },
    ]);
    await reopen(items[0]);
    await reject(moderator, items[0]);
    expect([await titles('warning=any'), await titles('queue=rejected')]).toEqual([[], ['Etapa 1']]);
  });

  test('a difficulty that understates the ground comes first, until it is corrected', async () => {
    const ground = { ...UNCHECKED_GROUND, hazardSections: [{ hazard: 'alpine', fromM: 0, toM: 500 }] };
    await seedPending(0, { title: 'Ridge', difficultyStated: true, ground });
    await seedPending(2, { title: 'Meadow' });
    const [ridge] = (await get('routes')).items;
    expect(ridge).toMatchObject({ title: 'Ridge', warnings: [{ code: 'difficulty_conflict' }] });
    await moderator.patch(`/api/moderation/versions/${ridge.versionId}`, { difficulty: 'hard' });
    expect((await get('routes')).items).toMatchObject([
      { title: 'Meadow' },
      { difficulty: 'hard', warnings: [] },
    ]);
  });
});

test('a correction changes what follows from it, and a new import keeps it', async () => {
  const route = { id: 'r-1', name: 'BOUCLE_07', line: lineOf(10_000) };
  await importFile('park.geojson', [route]);
  const [version] = (await get('routes')).items;
  const correct = (body) => moderator.patch(`/api/moderation/versions/${version.versionId}`, body);
  expect(await correct({ title: 'ab' })).toMatchObject({ status: 400, body: { field: 'title' } });
  await correct({ title: 'Les crêtes' });
  await approve(moderator, version);
  const before = (await detail(version)).body;
  await correct({ activity: 'cycle', difficulty: 'hard' });
  const corrected = { title: 'Les crêtes', activity: 'cycle', difficulty: 'hard' };
  const after = (await detail(version)).body;
  expect(after).toMatchObject({ ...corrected, durationMin: 45 });
  expect(after.updatedAt > before.updatedAt).toBe(true);

  await importFile('park.geojson', [route]);
  expect(await titles('')).toEqual([]);
  await importFile('park.geojson', [{ ...route, line: lineOf(11_000) }]);
  expect((await get('routes')).items).toMatchObject([{ ...corrected, distanceM: 11_000, durationMin: 49 }]);
});

describe('deciding many', () => {
  test('approving all leaves out warnings, needs the number that was confirmed, and can be repeated and undone', async () => {
    for (let i = 0; i < 230; i++) await seedPending(i * 0.3);
    await seedPending(-1, {
      title: 'Doubtful',
      warnings: [{ code: 'length_mismatch', message: '9 km stated' }],
    });
    const all = (count) => ({ versions: { filter: { queue: 'imported' }, count } });
    expect(await decide(all(231))).toMatchObject({ status: 409, body: { code: 'queue_changed' } });
    expect(await listed()).toBe(0);

    for (let i = 0; i < 2; i++)
      expect((await decide(all(230), 'once')).body).toEqual({ applied: 230, skipped: 0 });
    expect([await listed(), await titles('')]).toEqual([230, ['Doubtful']]);
    expect((await moderator.delete('/api/moderation/decisions/once')).body).toEqual({
      applied: 230,
      skipped: 0,
    });
    expect([await listed(), (await get('routes')).total]).toEqual([0, 231]);

    await decide({ ...all(231), rejectReason: 'Wrong file' });
    expect((await get('counts')).routes).toMatchObject({ imported: 0, rejected: 231 });
  });

  test('a selection skips what another moderator has decided, and a misspelt filter decides nothing', async () => {
    for (let i = 0; i < 3; i++) await seedPending(i);
    const { items } = await get('routes');
    expect((await decide({ versions: { filter: { sorce: 'a' }, count: 3 } })).status).toBe(400);
    await reject(await server.member({ role: 'moderator' }), items[0]);
    const { body } = await decide({ versions: items.map(({ versionId }) => versionId) });
    expect([body, await listed()]).toEqual([{ applied: 2, skipped: 1 }, 2]);
  });
});

describe('undoing', () => {
  let author, route, edit;
  beforeEach(async () => {
    author = await server.member();
    route = await submit(author);
    await approve(moderator, route);
    edit = await submit(author, { title: 'Further up', geometry: lineOf(3000) }, route.id);
  });

  test('the approval of an edit brings the earlier version back, as an update for downloads', async () => {
    const before = (await detail(route)).body;
    await approve(moderator, edit);
    const approved = (await detail(route)).body;
    expect((await reopen(edit)).status).toBe(204);
    const after = (await detail(route)).body;
    expect(after).toEqual({ ...before, updatedAt: after.updatedAt });
    expect(after.updatedAt > approved.updatedAt).toBe(true);
    expect(await titles('queue=submitted')).toEqual(['Further up']);
    expect((await author.get('/api/notices')).body.items).toMatchObject([{ routeTitle: 'Up the valley' }]);
  });

  test('a route that the approval brought back is hidden again', async () => {
    await moderator.put(`/api/moderation/routes/${route.id}/hidden`, { hidden: true });
    await approve(moderator, edit);
    await reopen(edit);
    expect((await detail(route)).status).toBe(410);
  });

  test('an approval is not undone over a newer edit, or after a day; a rejection always is', async () => {
    expect((await reopen(route)).status).toBe(409);
    await approve(moderator, edit);
    const rejected = await submit(author, { title: 'Another' });
    await reject(moderator, rejected);
    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 3_600_000);
    await expireDecisions(server.db);
    vi.restoreAllMocks();
    expect([(await reopen(edit)).status, (await reopen(rejected)).status]).toEqual([409, 204]);
    expect(
      await server.db.selectFrom('routeVersions').select('slot').where('routeId', '=', route.id).execute(),
    ).toEqual([{ slot: 'live' }]);
  });
});
