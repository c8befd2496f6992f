import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { metresBetween, travel } from '@sentier/core/geo/sphere';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { withRegionPlaces } from '../regionPlaces';

const CANTAL = { lat: 45.1, lng: 2.8 };
const at = (eastKm) => travel(CANTAL, 90, eastKm * 1000);
const commune = (name, eastKm, more) => ({
  name,
  kind: 'commune',
  postalCodes: ['15100'],
  departmentCode: '15',
  population: 100,
  approximate: false,
  ...at(eastKm),
  ...more,
});
const eastKmOf = (place) => Math.round(metresBetween(CANTAL, place) / 1000);
const merged = async (known, features, isSample = false) =>
  (await withRegionPlaces([commune('Bourg', 0), ...known], features, isSample)).places.slice(1);

test('a commune takes its position from the map, and its villages follow', async () => {
  const known = [
    commune('Saint-Roch', 10, { approximate: true }),
    commune('Le Puy', 10, { kind: 'village', commune: 'Saint-Roch', approximate: true }),
  ];
  const places = await merged(known, [{ kind: 'village', name: 'St Roch', ...at(40) }]);
  expect(places.map((place) => [place.name, eastKmOf(place), place.approximate])).toEqual([
    ['Saint-Roch', 40, false],
    ['Le Puy', 40, true],
  ]);
});

test('a village goes to its nearest namesake, and a far hamlet to none', async () => {
  const known = [
    commune('Vaux', 5, { approximate: true }),
    commune('Vaux', 30),
    commune('Prat', 5, { approximate: true }),
  ];
  const places = await merged(known, [
    { kind: 'village', name: 'Vaux', ...at(31) },
    { kind: 'hamlet', name: 'Prat', ...at(25) },
  ]);
  expect(places.map((place) => [place.name, place.kind, eastKmOf(place)])).toEqual([
    ['Vaux', 'commune', 5],
    ['Vaux', 'commune', 31],
    ['Prat', 'commune', 5],
    ['Prat', 'village', 25],
  ]);
});

test('a feature takes its nearest commune, unless it lies abroad or is made up', async () => {
  const lake = { kind: 'lake', name: 'Lac Bleu', ...at(2) };
  const abroad = { kind: 'summit', name: 'Cervin', lat: 45.976, lng: 7.658 };
  const nowhere = { postalCodes: [], departmentCode: null, commune: undefined };
  expect(await merged([], [lake, abroad])).toMatchObject([
    { kind: 'lake', commune: 'Bourg', postalCodes: ['15100'], departmentCode: '15' },
    nowhere,
  ]);
  expect(await merged([], [lake], true)).toMatchObject([nowhere]);
});

test('the sample valley’s own names are found, and it has no commune', async () => {
  const server = await startTestServer({ REGION_DIR: '' });
  const first = async () => (await server.guest.get('/api/places?q=dent de la licorne')).body.items[0];
  await expect.poll(first, { timeout: 30_000 }).toMatchObject({ kind: 'summit', department: null });
  expect(await server.places.nearestCommune(await first())).toBeNull();
  await server.close();
});

describe.skipIf(!hasRealData)('on the Chamonix region', () => {
  let server;
  const suggest = async (text) =>
    (await server.guest.get(`/api/places?lat=45.924&lng=6.869&q=${encodeURIComponent(text)}`)).body;
  beforeAll(async () => {
    server = await startTestServer({ REGION_DIR: realData('chamonix') });
    await vi.waitUntil(async () => (await suggest('lac blanc')).items[0]?.kind === 'lake', {
      timeout: 60_000,
    });
  }, 120_000);
  afterAll(() => server.close());

  test.each([
    ['lac blanc', 'Lac Blanc', 'lake'],
    ['lac blanc chamonix', 'Lac Blanc', 'lake'],
    ['mont blanc', 'Mont Blanc - Monte Bianco', 'summit'],
    ['aiguile du midi', 'Aiguille du Midi', 'summit'],
    ['refuge du lac bl', 'Refuge du Lac Blanc', 'hut'],
    ['col des montets', 'Col des Montets', 'pass'],
    ['argentiere', 'Argentière', 'village'],
    ['paris', 'Paris', 'commune'],
  ])('"%s" finds %s, a %s', async (text, name, kind) => {
    expect((await suggest(text)).items[0]).toMatchObject({ name, kind });
  });

  test('Vallorcine stands where the map shows it, once', async () => {
    const items = (await suggest('vallorcine')).items.filter(({ name }) => name === 'Vallorcine');
    expect(items).toMatchObject([{ kind: 'commune', postalCode: '74660', approximate: false }]);
    expect(metresBetween(items[0], { lat: 46.034, lng: 6.933 })).toBeLessThan(1000);
    expect(await server.places.nearestCommune({ lat: 46.04, lng: 6.92 })).toMatchObject({
      name: 'Vallorcine',
    });
  });

  test.each(['grand balcon', 'montenvers'])('"%s" finds its routes', async (text) => {
    const { routes } = await suggest(text);
    expect(routes.length).toBeGreaterThan(0);
    for (const { title } of routes) expect(title.toLowerCase()).toContain(text);
  });
});
