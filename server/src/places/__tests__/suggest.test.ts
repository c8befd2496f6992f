import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { metresBetween } from '@sentier/core/geo/sphere';
import { nameKey } from '@sentier/core/search/text/words';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { readBundledTable } from '../bundledTable';
import { estimateErrors } from '../estimateErrors';
import { Gazetteer } from '../gazetteer';
import { readLaPoste } from '../laPoste';
import { locatePlaces } from '../locate';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const CHAMONIX = { lat: 45.924, lng: 6.869 };
const suggest = async (q, near = {}) =>
  (await server.guest.get(`/api/places?${new URLSearchParams({ q, ...near })}`)).body.items;
const gazetteerOf = async (table) => Gazetteer.build(await locatePlaces(table, {}), table.departments);
const bundled = readBundledTable();

test('gives the name, postal code, department and position', async () => {
  const [chamonix] = await suggest('chamonix');
  expect(chamonix).toMatchObject({
    name: 'Chamonix-Mont-Blanc',
    kind: 'commune',
    postalCode: '74400',
    department: 'Haute-Savoie',
    departmentCode: '74',
    approximate: false,
  });
  expect(metresBetween(chamonix, { lat: 45.9237, lng: 6.8694 })).toBeLessThan(500);
});

test.each([
  ['as it is typed', 'chamo', 'Chamonix-Mont-Blanc'],
  ['in capitals', 'GRENOBLE', 'Grenoble'],
  ['with no accents', 'besancon', 'Besançon'],
  ['with accents as separate marks', 'Besançon'.normalize('NFD'), 'Besançon'],
  ['with no ligature', 'oeuilly', 'Œuilly'],
  ['with spaces for hyphens', 'aix les bains', 'Aix-les-Bains'],
  ['with a curly apostrophe', 'Val d’Isère', "Val-d'Isère"],
  ['with no apostrophe', 'val disere', "Val-d'Isère"],
  ['with St', 'St-Étienne', 'Saint-Étienne'],
  ['with St run into the name', 'stetienne', 'Saint-Étienne'],
  ['with Ste', 'ste maxime', 'Sainte-Maxime'],
  ['that begins with "st"', 'stras', 'Strasbourg'],
  ['with no article', 'rochelle', 'La Rochelle'],
  ['with no articles at all', 'bourg oisans', "Le Bourg-d'Oisans"],
  ['with an article too many', 'la chamonix', 'Chamonix-Mont-Blanc'],
  ['by its code', '74400', 'Chamonix-Mont-Blanc'],
  ['by a code with a space', ' 74 400 ', 'Chamonix-Mont-Blanc'],
  ['by code and name', '73100 aix', 'Aix-les-Bains'],
  ['by name and code', 'Grenoble 38000 Cedex 1', 'Grenoble'],
  ['by name and a wrong code', 'Chamonix 74000', 'Chamonix-Mont-Blanc'],
  ['with a letter missing', 'chamonx', 'Chamonix-Mont-Blanc'],
  ['with a letter too many', 'annnecy', 'Annecy'],
  ['with a wrong first letter', 'krenoble', 'Grenoble'],
  ['with two letters swapped', 'grenobel', 'Grenoble'],
  ['with a typo and St', 'st ettienne', 'Saint-Étienne'],
  ['with a figure for a word', 'les 2 alpes', 'Les Deux Alpes'],
  ['that is a district', 'lyon 3e', 'Lyon 3e Arrondissement'],
  ['that is a district, as it is said', 'Lyon 3ème', 'Lyon 3e Arrondissement'],
  ['that is a first district', 'paris 1er', 'Paris 1er Arrondissement'],
  ['that is a second district', 'Marseille 2ième arr.', 'Marseille 2e Arrondissement'],
  ['that is a district with a zero', 'paris 05', 'Paris 5e Arrondissement'],
  ['with its country', 'Chamonix France', 'Chamonix-Mont-Blanc'],
  ['with its country half typed', 'annecy fra', 'Annecy'],
  ['with its code and country', '38000 Grenoble, France', 'Grenoble'],
  ['by its code and country', '74400 France', 'Chamonix-Mont-Blanc'],
  ['with its department and country', 'Samoëns, Haute-Savoie, France', 'Samoëns'],
  ['with its department half typed', 'passy haute sav', 'Passy'],
  ['that ends in France', 'fort de france', 'Fort-de-France'],
  ['with no located neighbour', 'vallorcine', 'Vallorcine'],
  ['with no located neighbour, by its code', '05320', 'La Grave'],
  ['with no located neighbour, with St', 'st veran', 'Saint-Véran'],
  ['that is a former commune', 'florac', 'Florac'],
  ['written in one word, beside its namesake in two', 'lasalle', 'Lasalle'],
  ['written in two words, beside its namesake in one', 'la salle', 'La Salle'],
  ['of one letter', 'y', 'Y'],
  ['in Corsica', 'ajaccio 2A', 'Ajaccio'],
  ['in Guadeloupe', 'pointe a pitre', 'Pointe-à-Pitre'],
  ['in Martinique', '97200', 'Fort-de-France'],
  ['in French Guiana', 'cayenne', 'Cayenne'],
  ['in Réunion', 'cilaos', 'Cilaos'],
  ['in Mayotte', 'mamoudzou', 'Mamoudzou'],
])('finds a place %s', async (_, text, name) => {
  expect((await suggest(text))[0].name).toBe(name);
});

test('ranks homonyms by population, and takes a department to choose between them', async () => {
  const departments = async (text) => (await suggest(text)).slice(0, 2).map(({ department }) => department);
  expect(await departments('Saint-Denis')).toEqual(['La Réunion', 'Seine-Saint-Denis']);
  expect((await departments('st denis 93'))[0]).toBe('Seine-Saint-Denis');
  expect((await departments('Saint-Denis, Aude'))[0]).toBe('Aude');
});

test('ranks homonyms of one size by nearness', async () => {
  const namesake = (code, lat) => ({
    code,
    name: 'Beaulieu',
    postalCodes: [code],
    population: 90,
    position: { lat, lng: 3 },
  });
  const table = {
    departments: { 15: 'Cantal', 58: 'Nièvre' },
    communes: [namesake('15020', 45), namesake('58026', 47)],
  };
  const gazetteer = await gazetteerOf(table);
  expect(gazetteer.suggest('beaulieu', { lat: 44, lng: 3 })[0].department).toBe('Cantal');
  expect(gazetteer.suggest('beaulieu', { lat: 48, lng: 3 })[0].department).toBe('Nièvre');
});

test.each([
  ['st gervais', CHAMONIX, 'Saint-Gervais-les-Bains'],
  ['les ouches', CHAMONIX, 'Les Houches'],
  ['st pierre', { lat: -21.3, lng: 55.5 }, 'Saint-Pierre'],
  ['st remy', { lat: 43.8, lng: 4.8 }, 'Saint-Rémy-de-Provence'],
  ['villard', { lat: 45.1, lng: 5.6 }, 'Villard-de-Lans'],
])('nearness counts: "%s" finds the local one', async (text, near, name) => {
  const [first] = await suggest(text, near);
  expect(first.name).toBe(name);
  expect(metresBetween(first, near)).toBeLessThan(30_000);
});

test('every commune is found by its name and code, and nearly every one first by its name alone, from afar', async () => {
  const gazetteer = await gazetteerOf(bundled);
  const some = bundled.communes.filter((_, i) => i % 7 === 0);
  const missedBy = (textOf, near) =>
    some.filter(
      (commune) => nameKey(gazetteer.suggest(textOf(commune), near)[0]?.name ?? '') !== nameKey(commune.name),
    );
  expect(missedBy(({ name, postalCodes }) => `${postalCodes[0]} ${name}`, CHAMONIX)).toEqual([]);
  expect(missedBy(({ name }) => name, CHAMONIX).length / some.length).toBeLessThan(0.01);
});

test('no commune is left out, and those with no position of their own are marked', async () => {
  const communes = (await locatePlaces(bundled, {})).filter(({ kind }) => kind === 'commune');
  expect(communes.map(({ name, approximate }) => [name, approximate])).toEqual(
    bundled.communes.map(({ name, position }) => [name, !position]),
  );
});

test.skipIf(!hasRealData)(
  'against La Poste’s table, no postal code is missing and estimates are close',
  async () => {
    const { table } = await readLaPoste(realData('places/laposte-2023.csv'), bundled);
    const codes = new Set(bundled.communes.flatMap(({ postalCodes }) => postalCodes));
    const listed = Object.values(table).flatMap(({ postalCodes }) => postalCodes);
    expect(listed.filter((code) => !codes.has(code))).toEqual([]);
    const { medianM, p95M } = estimateErrors(bundled, table);
    expect(medianM).toBeLessThan(5_700);
    expect(p95M).toBeLessThan(13_500);
  },
);

test.each(['', '   ', '%_*', 'qqqqqqqq', '\0', '東京', '00000'])('finds nothing for %j', async (text) => {
  expect(await suggest(text)).toEqual([]);
});

test.each([
  ['', 'q'],
  [`q=${'a'.repeat(101)}`, 'q'],
  ['q=lyon&lat=45', 'lng'],
])('refuses "%s" and names %s', async (query, field) => {
  expect(await server.guest.get(`/api/places?${query}`)).toMatchObject({ status: 400, body: { field } });
});
