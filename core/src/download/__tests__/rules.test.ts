import { expect, test } from 'vitest';
import { isOutdated, packRefusal } from '../rules';

test('a pack needs twice its size free', () => {
  expect(packRefusal(1_000, 2_000)).toBeNull();
  expect(packRefusal(1_000, 1_999)).toEqual({ reason: 'no_space', neededBytes: 2_000, freeBytes: 1_999 });
});

test('a pack may weigh 60 MB and no more', () => {
  expect(packRefusal(60_000_000, Infinity)).toBeNull();
  expect(packRefusal(60_000_001, Infinity)).toEqual({ reason: 'over_cap' });
});

test('only a newer route makes a copy outdated', () => {
  expect(isOutdated('2026-05-01T10:00:00Z', '2026-05-01T10:00:00.001Z')).toBe(true);
  expect(isOutdated('2026-05-01T10:00:00Z', '2026-05-01T10:00:00.000Z')).toBe(false);
  expect(isOutdated('2026-05-01T10:00:00Z', '2026-04-30T10:00:00Z')).toBe(false);
});
