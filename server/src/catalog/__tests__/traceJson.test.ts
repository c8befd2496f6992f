import fc from 'fast-check';
import { expect, test } from 'vitest';
import { traceFromBytes, traceJson, traceToBytes } from '../traceBytes';

test('the JSON of a stored trace reads as its points', () => {
  const within = (most) =>
    fc.oneof(
      fc.double({ min: -most, max: most, noNaN: true }),
      fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((n) => n / 1e4),
    );
  const point = fc.record({
    lat: within(90),
    lng: within(180),
    ele: fc.option(within(9000), { nil: undefined }),
  });
  fc.assert(
    fc.property(fc.array(point), (trace) => {
      const bytes = traceToBytes(trace);
      expect(JSON.parse(traceJson(bytes))).toEqual(traceFromBytes(bytes));
    }),
  );
});
