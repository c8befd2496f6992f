import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { readBundledTable } from '../bundledTable';
import { readLaPoste } from '../laPoste';

const HEADER =
  'code_commune_insee;nom_de_la_commune;code_postal;ligne_5;libelle_d_acheminement;coordonnees_geographiques';
// Real codes and names, with made-up positions.
const ROWS = [
  '05063;LA GRAVE;05320;;LA GRAVE;45.06,6.28',
  '05063;LA GRAVE;05320;LE CHAZELET;LA GRAVE;45.06,6.28',
];
const LA_GRAVE = {
  name: 'LA GRAVE',
  postalCodes: ['05320'],
  localities: [{ name: 'LE CHAZELET', postalCode: '05320' }],
  position: { lat: 45.06, lng: 6.28 },
};
const NO_POSITIONS = Buffer.from(
  '#Code_commune_INSEE;Nom_de_la_commune;Code_postal;Libellé_d_acheminement;Ligne_5\r\n05063;LA GRAVE;05320;LA GRAVE;LES TERRASSES\r\n',
  'latin1',
);

const bundled = readBundledTable();
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

function saved(content) {
  const file = path.join(server.sandbox.dir, 'table.csv');
  writeFileSync(file, content);
  return file;
}
const first = async (text) =>
  (await server.guest.get(`/api/places?q=${encodeURIComponent(text)}`)).body.items[0];

describe('the reader', () => {
  const clean = [HEADER, ...ROWS].join('\n');
  test.each([
    ['as published until 2023', clean],
    [
      'as exported today',
      `\ufeff"#Code_commune_INSEE","Nom_de_la_commune","Code_postal","Libellé_d_acheminement","Ligne_5","_geopoint"
"05063","LA GRAVE","05320","LA GRAVE",,"45.06,6.28"\n"05063","LA GRAVE","05320","LA GRAVE","LE CHAZELET","45.06,6.28"`,
    ],
    [
      'with a column for each coordinate',
      'Code_commune_INSEE;Nom_commune;Code_postal;Ligne_5;longitude;latitude\n5063;LA GRAVE;5320;LE CHAZELET;6,28;45,06',
    ],
    ['with a title, empty rows and CRLF', `Codes postaux\n;;;\n${clean}\n\n;;;;;\n`.replaceAll('\n', '\r\n')],
    ['as UTF-16 with tabs', Buffer.from(`\ufeff${clean.replaceAll(';', '\t')}`, 'utf16le')],
    ['with its header twice', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ])('reads the table %s', async (_, content) => {
    expect(await readLaPoste(saved(content), bundled)).toEqual({ table: { '05063': LA_GRAVE }, outside: 0 });
  });

  test.each([
    ['name,lat,lng\nLa Grave,45,6', /not La Poste’s postal-code table/],
    ['', /not La Poste’s postal-code table/],
    [HEADER, /lists no commune/],
    [`${HEADER}\n${ROWS[0]}\n05063;LA GRAVE;none;;;`, /line 3: "none" is not a postal code/],
    [`${HEADER}\n05063;LA GRAVE;05320;;;north`, /line 2: "north" is not a position/],
    [`${HEADER}\n05063;LA GRAVE;05320;;;6.28,45.06`, /line 2: .*latitude first/],
  ])('refuses %j', async (content, message) => {
    await expect(readLaPoste(saved(content), bundled)).rejects.toThrow(message);
  });
});

describe('sentier places', () => {
  test('loads nothing from a file with a bad line, and names a missing file', async () => {
    const bad = await server.sandbox.sentier('places', saved([HEADER, ...ROWS, '5;?;;;;'].join('\n')));
    expect(bad).toMatchObject({ code: 1, stderr: expect.stringMatching(/line 4.*Nothing was loaded/) });
    expect((await first('le chazelet 05320')).commune).toBeUndefined();
    const missing = await server.sandbox.sentier('places', 'nowhere.csv');
    expect(missing).toMatchObject({ code: 1, stderr: expect.stringMatching(/nowhere.csv.*no such file/) });
  });

  test('reaches a running server, and an edition with no positions keeps those loaded before', async () => {
    expect(await server.sandbox.sentier('places', saved([HEADER, ...ROWS].join('\n')))).toMatchObject({
      code: 0,
    });
    expect(await first('la grave')).toMatchObject({ ...LA_GRAVE.position, approximate: false });
    expect(await first('le chazelet 05320')).toMatchObject({
      name: 'Le Chazelet',
      commune: 'La Grave',
      approximate: true,
    });

    expect((await server.sandbox.sentier('places', saved(NO_POSITIONS))).stdout).toContain(
      'has no positions',
    );
    expect(await first('la grave')).toMatchObject({ ...LA_GRAVE.position, approximate: false });
    expect(await first('les terrasses 05320')).toMatchObject({ commune: 'La Grave' });
  });

  test.skipIf(!hasRealData)('locates nearly every commune from the real table', async () => {
    const { stdout } = await server.sandbox.sentier('places', realData('places/laposte-2023.csv'));
    expect(Number(/(\d+) communes have only an approximate/.exec(stdout)[1])).toBeLessThan(20);
    expect(stdout).toMatch(/corrects 20\d{3} estimates, which were 5.\d km off at the median/);
    expect(await first('paris 11')).toMatchObject({ lat: 48.85905, lng: 2.38003, approximate: false });
    // The town, not the middle of its glaciers.
    expect(await first('chamonix')).toMatchObject({ lat: 45.92375, lng: 6.86933 });
    expect(await first('paris')).toMatchObject({ name: 'Paris', approximate: false });
  });
});
