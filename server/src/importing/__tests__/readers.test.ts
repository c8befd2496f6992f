import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { planLine } from '@sentier/core/__tests__/plan';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { readGpx } from '../gpx';
import { sliceFeatures } from '../jsonSlices';
import { rawRouteOf } from '../rawRoute';
import { openSourceFile } from '../sourceFile';
import { InvalidRouteError } from '../sourceRoute';
import { CLIMB, collection, feature, gpx, positions, trackPoints, write } from './files';

const dir = mkdtempSync(path.join(tmpdir(), 'sentier-readers-'));
afterAll(() => rmSync(dir, { recursive: true }));

async function read(content) {
  const routes = [];
  for await (const entry of (await openSourceFile(write(dir, 'route', content))).entries) {
    routes.push(rawRouteOf({ ...entry.read(), title: entry.read().title || 'unnamed' }, 'hike'));
  }
  return routes;
}

const LINE = planLine(...CLIMB);
const JSON_TEXT = JSON.stringify(collection(feature({ name: 'Crête' })), null, 2);

test('a chosen property that no feature has refuses the file, and one that only a later feature has does not', async () => {
  const file = write(
    dir,
    'chosen',
    JSON.stringify(collection(feature({ name: 'A' }), feature({ name: 'B', RECO: 'Corde' }))),
  );
  await expect(openSourceFile(file, { advice: 'RECOS' })).rejects.toThrow('--field advice=RECOS');
  expect((await openSourceFile(file, { advice: 'reco' })).count).toBe(2);
});

describe('the same route, however it was saved', () => {
  test.each([
    ['GPX with a BOM and CRLF', `\uFEFF${gpx().replaceAll('\n', '\r\n')}`],
    ['GPX after a blank line', `\n${gpx()}`],
    ['GPX in Latin-1', Buffer.from(gpx(undefined, 'ISO-8859-1'), 'latin1')],
    ['GPX in UTF-16', Buffer.from(`\uFEFF${gpx(undefined, 'UTF-16')}`, 'utf16le')],
    ['GPX with decimal commas', gpx().replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
    ['GPX with an entity of HTML', gpx().replace('ê', '&ecirc;')],
    ['GPX with characters that XML forbids', gpx().replace('ê', '&#234;&#11;&#xFFFE;')],
    ['GPX with prefixes', gpx().replace(/<(\/?)(?=[a-z])/g, '<$1g:')],
    [
      'a GPX route, named by its file',
      gpx(`<metadata><name><![CDATA[Crête]]></name></metadata><rte>${trackPoints(CLIMB, 'rtept')}</rte>`),
    ],
    [
      'a GPX track beside its waypoints and its plan',
      gpx().replace(
        '<trk>',
        `<wpt lat="1" lon="1"><name>Spring</name></wpt><rte><name>Crête</name>${trackPoints(CLIMB.slice(1), 'rtept')}</rte><trk/><trk>`,
      ),
    ],
    [
      'a GPX track beside a plan that has no name',
      gpx().replace('</trk>', `</trk><rte>${trackPoints([CLIMB[0], CLIMB[2]], 'rtept')}</rte>`),
    ],
    ['GeoJSON with a BOM and CRLF', `\uFEFF${JSON_TEXT.replaceAll('\n', '\r\n')}`],
    ['GeoJSON with numbers as text', JSON_TEXT.replace(/[\d.]{3,}/g, '"$&"')],
    ['one feature', feature({ name: { fr: 'Crête', en: 'Ridge' } })],
    ['a list of features', [feature({ name: undefined, NOM: 'Cr&ecirc;te' })]],
    [
      'a line that is called multi',
      feature({ name: 'Crête' }, CLIMB, {
        geometry: { type: 'MultiLineString', coordinates: positions(CLIMB) },
      }),
    ],
    [
      'a multi that is called a line',
      feature({ name: 'Crête' }, CLIMB, {
        geometry: { type: 'LineString', coordinates: [[], positions(CLIMB)] },
      }),
    ],
  ])('%s', async (_, content) => {
    expect(await read(content)).toMatchObject([{ title: 'Crête', line: LINE }]);
  });
});

describe('a file that cannot be read says why', () => {
  const many = (text, times) => () => text.repeat(times);
  test.each([
    [/empty/, ' \n'],
    [/Not GPX, GeoJSON or an .osm.pbf/, 'lat,lng\n1,2'],
    [/a <kml>/, '<kml/>'],
    [/Line 4: not well-formed/, gpx().slice(0, -20)],
    [/Line 5: <trkpt>/, `\n\n\n${gpx().replace(/lat="[^"]*"/, '')}`],
    [/Line 2: <trkpt> needs lat/, gpx().replace(/lat="[^"]*"/, 'lat=""')],
    [/entities of its own/, `<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx><name>&a;</name></gpx>`],
    [/save the file as UTF-8/, Buffer.from(gpx(), 'latin1')],
    [/save the file as UTF-8/, Buffer.from(JSON_TEXT, 'latin1')],
    [/save the file as UTF-8/, Buffer.from(`\uFEFF${JSON_TEXT}`, 'utf16le')],
    [/cut short/, JSON_TEXT.slice(0, -9)],
    [/Not valid JSON/, JSON_TEXT.replace('"hike"', 'hike')],
    [/not GeoJSON/, { routes: [] }],
    [/no track or line/, collection()],
    [/geometry is Point/, feature({}, CLIMB, { geometry: { type: 'Point', coordinates: [3, 45] } })],
    [
      /WGS 84/,
      {
        type: 'LineString',
        coordinates: [
          [700_000, 6_600_000],
          [701_000, 6_600_000],
        ],
      },
    ],
    [/description is over the limit/, feature({ description: 'a'.repeat(20_001) })],
    [
      /100001 points/,
      () =>
        feature(
          {},
          Array.from({ length: 100_001 }, (_, i) => [0, i]),
        ),
    ],
    [/Too large/, () => `{"features":[{"a":[${'[],'.repeat(500_000)}0]}]}`],
    [/nested over 64/, many('[', 1000)],
    [/nested over 32/, many('<gpx>', 1000)],
    [/over 1 MB/, () => `<gpx><!--${'a'.repeat(3e6)}`],
  ])('%s (%#)', async (reason, content) => {
    await expect(read(typeof content === 'function' ? content() : content)).rejects.toThrow(reason);
  });
});

describe('random input', () => {
  /** A reader may refuse, but only on purpose: a TypeError or a RangeError is a fault. */
  async function expectRoutesOrReason(content) {
    const routes = await read(content).catch((error) => {
      if (error.constructor !== Error && !(error instanceof InvalidRouteError)) throw error;
      return [];
    });
    for (const { lat, lng } of routes.flatMap(({ line }) => line))
      expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
  }

  test.each([
    ['GPX', gpx()],
    ['GeoJSON', JSON_TEXT],
  ])('damaged %s', (_, text) => {
    const scrap = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.constantFrom(...'"[]{},<>/&\\', '1e999', 'null', '<trkseg>', '</trk>'),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(text.length), fc.nat(12), scrap), { minLength: 1, maxLength: 3 }),
        (edits) =>
          expectRoutesOrReason(
            edits.reduce((all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut), text),
          ),
      ),
      { numRuns: 400 },
    );
  });

  test('any value in any place of a feature', () => {
    const properties = fc.dictionary(
      fc.constantFrom('name', 'description', 'ascent', 'difficulty', 'id', 'advice', 'source'),
      fc.jsonValue(),
    );
    const coordinates = fc.oneof(
      fc.jsonValue(),
      fc.array(fc.array(fc.array(fc.oneof(fc.integer({ min: 44, max: 46 }), fc.constant(null))))),
    );
    return fc.assert(
      fc.asyncProperty(properties, coordinates, (given, points) =>
        expectRoutesOrReason(
          collection(
            feature(given),
            feature({}, CLIMB, { geometry: { type: 'LineString', coordinates: points } }),
          ),
        ),
      ),
      { numRuns: 300 },
    );
  });

  test('the features that are sliced out are those that JSON.parse finds', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.jsonValue({ maxDepth: 4 })),
        fc.jsonValue({ maxDepth: 4 }),
        fc.nat(2),
        async (features, other, indent) => {
          const bytes = Buffer.from(
            JSON.stringify({ before: other, name: 'features', features, after: [other] }, null, indent),
          );
          const { rest, features: slices } = await sliceFeatures(write(dir, 'any.json', bytes));
          const whole = JSON.parse(bytes.toString());
          expect(slices.map(({ start, end }) => JSON.parse(bytes.toString('utf8', start, end)))).toEqual(
            whole.features,
          );
          expect(JSON.parse(rest.toString())).toEqual({ ...whole, features: [] });
        },
      ),
    ));
});

test('a GPX time with no zone is UTC, and times on every point make a recording', async () => {
  const timed = gpx().replaceAll('</ele>', '</ele><time>2027-01-01T10:00:00</time>');
  expect((await readGpx(write(dir, 'timed', timed)))[0].segments[0][0].timeMs).toBe(Date.UTC(2027, 0, 1, 10));
  expect([(await read(timed))[0].recorded, (await read(gpx()))[0].recorded]).toEqual([true, false]);
});

test('a licence at the end of the file is credited, and an unmeasured ascent is not believed', async () => {
  const [route] = await read({
    ...collection(feature({ denivele_positif: 0, altitude_max: 0 })),
    license: 'ODbL',
  });
  expect(route).toMatchObject({ credit: 'ODbL', statedAscentM: undefined });
});

test("the way between the points of a Garmin route is read, and a route away from the file's track is kept", async () => {
  const [start, corner, end] = CLIMB.map(([east, north, ele]) => [east + 300, north, ele]);
  const [{ lat, lng }] = planLine(corner);
  const way = `<extensions><x:RoutePointExtension><x:rpt lat="${lat}" lon="${lng}"/></x:RoutePointExtension></extensions>`;
  const points = trackPoints([start, end], 'rtept').replace('</rtept>', `${way}</rtept>`);
  const [, planned] = await read(gpx().replace('</trk>', `</trk><rte>${points}</rte>`));
  expect(planned.line).toEqual([...planLine(start), { lat, lng }, ...planLine(end)]);
});

test("a waymark's colour is no difficulty, and a negative ascent is no ascent", async () => {
  const [route] = await read(feature({ couleur: 'vert', denivele: -9999 }));
  expect(route).toMatchObject({ difficulty: null, statedAscentM: undefined });
});
