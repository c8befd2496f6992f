import { expect, test } from 'vitest';
import { awardFor } from '../award';

const at = (text) => Date.parse(text);
const NOW = at('2027-07-10T12:00Z');
const span = (start, hours = 1) => ({ startedAt: at(start), endedAt: at(start) + hours * 3_600_000 });
const award = (span, earned = [], linkedAt = 0) =>
  awardFor(
    { ...span, activity: 'hike', movingSec: 3600, distanceM: 4000 },
    {
      links: [{ memberId: 'a', linkedAt, unlinkedAt: null }],
      earnings: earned.map((each) => ({ memberId: 'a', ...each })),
    },
    NOW,
  );

test('the cap goes by the start date in Paris, and the activity that crosses it gets the remainder', () => {
  const earned = [{ ...span('2027-07-08T06:00Z', 10), points: 960 }];
  expect(award(span('2027-07-08T21:59Z'), earned)).toEqual({
    pointsStatus: 'pending',
    points: 40,
    pointsReason: 'daily_cap',
  });
  expect(award(span('2027-07-08T22:00Z'), earned).points).toBe(100);
  expect(award(span('2027-07-07T22:00Z'), [{ ...earned[0], points: 1000 }])).toMatchObject({
    pointsStatus: 'none',
    points: 0,
  });
});

test('activities that overlap earn once, and those that only touch both earn', () => {
  const earned = [{ ...span('2027-07-08T06:00Z'), points: 100 }];
  expect(award(span('2027-07-08T06:59Z'), earned).pointsReason).toBe('overlap');
  expect(award(span('2027-07-08T05:00Z', 3), earned).pointsReason).toBe('overlap');
  expect(award(span('2027-07-08T07:00Z'), earned).points).toBe(100);
});

test.each([
  ['2027-07-10T12:05Z', 0, 'in_future'],
  ['2027-06-10T11:59Z', 0, 'too_old'],
  ['2027-06-10T12:00Z', 0, null],
  ['2027-07-09T10:00Z', at('2027-07-09T10:05Z'), 'before_link'],
])('a start at %s, linked at %i, gives the reason %s', (start, linkedAt, reason) => {
  expect(award(span(start), [], linkedAt)).toMatchObject({ pointsReason: reason, points: reason ? 0 : 100 });
});

test('another member’s points count for neither the cap nor overlaps', () => {
  const earned = [{ ...span('2027-07-08T06:00Z', 10), points: 1000, memberId: 'b' }];
  expect(award(span('2027-07-08T07:00Z'), earned).points).toBe(100);
});

test('moving time earns only as far as it has passed, and fits between start and end', () => {
  expect(award(span('2027-07-10T11:31Z'))).toMatchObject({ points: 50, pointsReason: 'in_future' });
  expect(award(span('2027-07-10T11:01Z'))).toMatchObject({ points: 100, pointsReason: null });
  expect(award(span('2027-07-10T08:00Z', 0.5)).points).toBe(51);
});
