import { metresBetween } from '@sentier/core/geo/sphere';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { readBundledTable } from '../bundledTable';
import { Gazetteer } from '../gazetteer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const suggest = async (text) =>
  (await server.guest.get(`/api/places?q=${encodeURIComponent(text)}`)).body.items;

test('gives the name, postal code, department and position', async () => {
  const [chamonix] = await suggest('chamonix');
  expect(chamonix).toMatchObject({
    name: 'Chamonix-Mont-Blanc',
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
  const gazetteer = await Gazetteer.build(table, {});
  expect(gazetteer.suggest('beaulieu', { lat: 44, lng: 3 })[0].department).toBe('Cantal');
  expect(gazetteer.suggest('beaulieu', { lat: 48, lng: 3 })[0].department).toBe('Nièvre');
});

test('marks a position taken from neighbours, and gives none where it has no neighbour', async () => {
  const commune = (code, name, postalCode, position) => ({
    code,
    name,
    postalCodes: [postalCode],
    population: 50,
    position,
  });
  const communes = [
    commune('15001', 'Nord', '15100', { lat: 45.2, lng: 3 }),
    commune('15002', 'Midi', '15100', { lat: 45, lng: 3.2 }),
    commune('15003', 'Entre', '15100'),
    commune('15004', 'Perdu', '15200'),
  ];
  const gazetteer = await Gazetteer.build({ departments: { 15: 'Cantal' }, communes }, {});
  expect(gazetteer.suggest('entre', null)).toMatchObject([{ lat: 45.1, lng: 3.1, approximate: true }]);
  expect(gazetteer.suggest('perdu', null)).toEqual([]);
});

test('finds every located commune first by its name and code', async () => {
  const bundled = readBundledTable();
  const gazetteer = await Gazetteer.build(bundled, {});
  const missed = bundled.communes
    .filter(({ position }, i) => position && i % 7 === 0)
    .filter(
      ({ name, postalCodes }) => gazetteer.suggest(`${postalCodes[0]} ${name}`, null)[0]?.name !== name,
    );
  expect(missed.map(({ name }) => name)).toEqual([]);
});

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
