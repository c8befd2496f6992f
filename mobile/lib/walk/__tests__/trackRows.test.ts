import fc from 'fast-check';
import '../../../../core/src/__tests__/seed';
import { toFix } from '../../location/toFix';
import { packRow, unpackRows } from '../trackRows';

const between = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const timeMs = fc.integer({ min: 1.7e12, max: 1.9e12 });
const reading = fc.record({
  latitude: between(-89, 89),
  longitude: between(-179, 179),
  accuracy: between(1, 3000),
  altitude: fc.option(between(-400, 4800)),
  altitudeAccuracy: fc.constant(3),
});
const entry = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(reading, timeMs).map((args) => ({ type: 'fix', ...toFix(...args) })) },
  fc.record({
    type: fc.constant('fix'),
    timeMs,
    lat: between(1, 89),
    lng: between(1, 9),
    accuracyM: fc.option(between(1, 9)),
  }),
  fc.record({ type: fc.constantFrom('pause', 'resume'), timeMs }),
);

test('rows give back exactly the entries that went in, rounded or not', () => {
  fc.assert(
    fc.property(fc.array(fc.array(entry, { maxLength: 5 })), (batches) => {
      let base = null;
      const stored = batches.flatMap((batch) => {
        const row = packRow(batch, base);
        base = row.base;
        return JSON.parse(row.json);
      });
      expect(JSON.parse(JSON.stringify(unpackRows(stored)))).toEqual(
        JSON.parse(JSON.stringify(batches.flat())),
      );
    }),
  );
});

test("a second's walk takes a few numbers", () => {
  const first = { type: 'fix', timeMs: 1.8e12, lat: 45.9237, lng: 6.8694, accuracyM: 4.8, ele: 1035.25 };
  const second = { ...first, timeMs: 1.8e12 + 1000, lat: 45.9237101, ele: 1035.5 };
  expect(packRow([second], packRow([first], null).base).json).toBe('[[1000,101,0,0,25]]');
});
