import { expect, test, vi } from 'vitest';
import { ANY_ROUTE } from '../criteria';
import { filterMaskOf } from '../filterMask';

const ROUTE = {
  activity: 'cycle',
  difficulty: 'easy',
  shape: 'one_way',
  distanceM: 6000,
  durationMin: 30,
  gainM: 950,
};

/** Loads the counting code again, with more bands of length than there are. */
async function withMoreBands(count) {
  vi.resetModules();
  const { FILTERS } = await import('../filters');
  FILTERS.length.values.push(...Array.from({ length: count }, (_, i) => `${1000 + i}-${1001 + i}`));
  return { ...(await import('../filterMask')), ...(await import('../facetCounts')) };
}

test('filters that need more than 32 bits still match', async () => {
  const { filterMaskOf: maskOf, readFacetRows, countMatches } = await withMoreBands(20);
  const counts = readFacetRows([[maskOf(ROUTE), 7]]);
  const totalFor = (choices) => countMatches(counts, { ...ANY_ROUTE, ...choices }).total;
  expect(
    [{ shape: ['one_way'] }, { shape: ['loop'] }, { gain: ['900-'] }, { gain: ['0-100'] }].map(totalFor),
  ).toEqual([7, 0, 7, 0]);
});

test('filters that outgrow the mask stop the program, rather than match the wrong routes', async () => {
  await expect(withMoreBands(30)).rejects.toThrow(/needs 62 bits/);
});

test('the 28 bits that the app of 0.1.0 reads keep their meaning', () => {
  const [cycle, easy, notLoop, length, duration, gain] = [1, 3, 8, 10, 16, 26];
  expect(filterMaskOf(ROUTE) % 2 ** 28).toBe(
    [cycle, easy, notLoop, length, duration, gain].reduce((sum, bit) => sum + 2 ** bit, 0),
  );
});
