import { travel } from '@sentier/core/geo/sphere';
import { traceLengthM } from '@sentier/core/geo/trace';
import fc from 'fast-check';
import { blankForm, draftFormSchema } from '../draft';
import { cutIntoLegs, estimateGainM, joinLegs } from '../line';

const START = { lat: 45.9, lng: 6.9 };
const north = (metres, ele) => ({ ...travel(START, 0, metres), ele });
const strides = fc.array(fc.record({ deg: fc.nat(359), metres: fc.integer({ min: 1, max: 150 }) }), {
  size: 'medium',
});

test('cutting a line into legs loses no point, and one Undo takes off a short part', () => {
  fc.assert(
    fc.property(strides, (steps) => {
      const trace = [START];
      for (const { deg, metres } of steps) trace.push(travel(trace.at(-1), deg, metres));
      const legs = cutIntoLegs(trace);
      expect(joinLegs(legs).trace).toEqual(trace);
      expect(traceLengthM(trace) - joinLegs(legs.slice(0, -1)).distanceM).toBeLessThan(351);
    }),
    { seed: 1 },
  );
});

test('the noise at each tap adds no gain, and a part with no heights makes it unknown', async () => {
  const slope = Array.from({ length: 101 }, (_, i) => north(i * 20, 1000 + i + (i % 10 === 5 ? 8 : 0)));
  expect(await estimateGainM(slope)).toBeCloseTo(100, 0);
  expect(await estimateGainM([...slope, north(3000)])).toBeNull();
  expect(await estimateGainM([])).toBe(0);
});

test.each([
  ['', null],
  ['0', 0],
  [' 1\u202f250 ', 1250],
  ['1.250', undefined],
  ['1,5', undefined],
  ['-4', undefined],
])('a climb typed as "%s" reads as %s', (ascentM, expected) => {
  const form = { ...blankForm('hike'), title: 'Ridge', ascentM };
  expect(draftFormSchema.safeParse(form).data?.ascentM).toBe(expected);
});
