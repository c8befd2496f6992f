import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { traceLengthM } from '@sentier/core/geo/trace';
import { afterAll, describe, expect, test } from 'vitest';
import { rawRouteOf } from '../rawRoute';
import { openSourceFile } from '../sourceFile';
import { feature, gpx, trackPoints, write } from './files';

const dir = mkdtempSync(path.join(tmpdir(), 'sentier-stated-'));
afterAll(() => rmSync(dir, { recursive: true }));

async function readAll(content) {
  const routes = [];
  for await (const { read } of (await openSourceFile(write(dir, 'route', content))).entries) {
    const route = rawRouteOf({ ...read(), title: read().title || 'unnamed' }, 'hike');
    routes.push({
      ...route,
      lengthM: 10 * Math.round(traceLengthM(route.line) / 10),
      codes: route.warnings.map(({ code }) => code),
    });
  }
  return routes;
}
const read = async (...args) => (await readAll(feature(...args)))[0];
const track = (corners, head = '') =>
  `<trk>${head}<trkseg>${trackPoints(corners.map(([east, north]) => [east, north, 50]))}</trkseg></trk>`;
const lengthsOf = async (...tracks) => (await readAll(gpx(tracks.join('')))).map(({ lengthM }) => lengthM);

describe('grades', () => {
  test.each([
    [{ sac_scale: 'T5' }, 'hard', undefined],
    [{ sac_scale: 'alpine_hiking' }, 'hard', undefined],
    [{ difficulte: 'Facile', cotation: 'rouge' }, 'hard', undefined],
    [{ difficulte: 'Moyen', cotation: 'T1' }, 'medium', undefined],
    [{ sac_scale: 'mountain_hiking' }, null, undefined],
    [{ difficulte: 'Non renseignée' }, null, undefined],
    [{ niveau: 4 }, null, 'medium'],
    [{ difficulte: 'Facile', cotation: 'PD+' }, null, 'medium'],
    [{ difficulte: 'Difficile', cotation: 'PD+' }, 'hard', 'medium'],
  ])('%j is stated as %s, and at least %s', async (properties, difficulty, minDifficulty) => {
    const codes = minDifficulty ? ['unknown_difficulty'] : [];
    expect(await read(properties)).toMatchObject({ difficulty, minDifficulty, codes });
  });
});

describe("the file's activity wins over --activity hike", () => {
  const typed = async (type) =>
    (
      await readAll(
        gpx(
          track(
            [
              [0, 0],
              [0, 900],
            ],
            `<type>${type}</type>`,
          ),
        ),
      )
    )[0];

  test('as a route tag, a word or a number of Strava', async () => {
    expect((await read({ activity: undefined, route: 'bicycle' })).activity).toBe('cycle');
    expect((await read({ activity: undefined, route: { label: 'Traversée' } })).activity).toBe('hike');
    expect((await read({ activity: undefined, route: 'Route de la Margeride' })).activity).toBe('hike');
    expect((await typed('18')).activity).toBe('cycle');
    for (const type of ['7', 'roller_skiing', 'IceSkate'])
      await expect(typed(type)).rejects.toThrow('neither a hike nor a ride');
  });

  test('unless it is not understood, which is a warning', async () => {
    expect(await typed('Outing')).toMatchObject({ activity: 'hike', codes: ['unknown_activity'] });
  });
});

describe('stated shape and length', () => {
  const UP = [
    [0, 0],
    [0, 1000],
    [0, 2000],
    [1000, 2000],
  ];

  test.each([
    ['of one way', { longueur: 3000, ascent: 600, descent: -40 }, 640],
    ['of the round trip', { distance: '6 km', ascent: 640, descent: 640 }, 640],
    ['with no length', { ascent: 600, descent: 40 }, 640],
  ])('an out-and-back that is drawn one way is completed, with figures %s', async (_, figures, climbM) => {
    expect(await read({ type_itineraire: 'Aller-retour', ...figures }, UP)).toMatchObject({
      lengthM: 6000,
      statedAscentM: climbM,
      statedDescentM: climbM,
      codes: ['return_added'],
    });
  });

  test('one that is drawn whole, or partly back, comes to the same length', async () => {
    const shape = { shape: 'out and back' };
    expect(await read(shape, [...UP, ...UP.toReversed().slice(1)])).toMatchObject({
      lengthM: 6000,
      codes: [],
    });
    expect(await read(shape, [...UP, [0, 2000], [0, 1500]])).toMatchObject({ lengthM: 6000 });
  });

  test('a length far from the trace drops the ascent, and a near one does not', async () => {
    for (const distance of [7.5, 1.2])
      expect(await read({ distance, ascent: 300 }, UP)).toMatchObject({
        statedAscentM: undefined,
        codes: ['length_mismatch'],
      });
    expect(await read({ distance: 3.4, ascent: 300 }, UP)).toMatchObject({ statedAscentM: 300, codes: [] });
  });

  test('a stated loop that is open is a warning', async () => {
    expect(await read({ type_itineraire: 'boucle' }, UP)).toMatchObject({
      lengthM: 3000,
      codes: ['not_a_loop'],
    });
  });

  test('straight lines between towns are refused, and a straight dyke on a longer route is not', async () => {
    await expect(
      read({}, [
        [0, 0],
        [0, 4000],
        [5000, 4000],
        [5000, 4300],
      ]),
    ).rejects.toThrow('9.0 km of its 9.3 km');
    expect((await read({}, [...UP, [3500, 2000]])).lengthM).toBeGreaterThan(5490);
  });
});

test('practical information is kept as plain text', async () => {
  const { practicalInfo } = await read({
    duree: 0.75,
    acces_routier: '<p>Par la D&nbsp;17</p>',
    transports: 'Car 12',
    parking: { type: 'Feature', geometry: null, properties: { infos: 'Place du marché' } },
    balisage: 'Jaune',
  });
  expect(practicalInfo).toEqual({
    statedDurationMin: 45,
    roadAccess: 'Par la D\u00a017',
    publicTransport: 'Car 12',
    parking: 'Place du marché',
    waymarking: 'Jaune',
  });
  expect((await read({ access: 'yes', transports: '' })).practicalInfo).toEqual({});
});

test('a bare ampersand in GPX is text, in CDATA too', async () => {
  const head = '<name>Monts & vaux &amp; R&D</name><desc><![CDATA[Pain & sel]]></desc>';
  expect(
    await readAll(
      gpx(
        track(
          [
            [0, 0],
            [0, 900],
          ],
          head,
        ),
      ),
    ),
  ).toMatchObject([{ title: 'Monts & vaux & R&D', description: 'Pain & sel' }]);
});

describe('GPX tracks that touch end to end', () => {
  const [a, b, c] = [
    [
      [0, 0],
      [0, 300],
    ],
    [
      [0, 300],
      [0, 1000],
    ],
    [
      [0, 1000],
      [600, 1000],
    ],
  ];
  const named = (name) => `<name>${name}</name>`;

  test('are one route, in any order and direction', async () => {
    expect(await lengthsOf(track(a), track(b), track(c))).toEqual([1600]);
    expect(await lengthsOf(...[c, a, b.toReversed()].map((one) => track(one, named('Tour'))))).toEqual([
      1600,
    ]);
  });

  test('stay apart where their names differ', async () => {
    expect(await lengthsOf(track(b, named('Jour 1')), track(c, named('Jour 2')))).toEqual([700, 600]);
  });

  test('stay apart where they are two walks from one place', async () => {
    expect(await lengthsOf(track(b.toReversed()), track(c))).toEqual([700, 600]);
    const loop = (eastM) =>
      track([
        [0, 0],
        [0, 300],
        [eastM, 300],
        [0, 0],
      ]);
    expect(await lengthsOf(loop(400), loop(-400))).toEqual([1200, 1200]);
  });
});
