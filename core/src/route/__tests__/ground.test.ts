import { expect, test } from 'vitest';
import { derivedDifficulty } from '../figures';
import { understatesGround } from '../ground';

const STROLL = { distanceM: 2000, gainM: 50 };

test.each([
  [[], 'easy'],
  [['off_path'], 'easy'],
  [['demanding'], 'medium'],
  [['ladder', 'off_path'], 'medium'],
  [['demanding', 'alpine'], 'hard'],
  [['via_ferrata'], 'hard'],
  [['glacier'], 'hard'],
])('a stroll with %j is %s, and nothing easier may be stated', (hazards, difficulty) => {
  expect(derivedDifficulty(STROLL, hazards)).toBe(difficulty);
  const levels = ['easy', 'medium', 'hard'];
  expect(levels.filter((level) => understatesGround(level, hazards))).toEqual(
    levels.slice(0, levels.indexOf(difficulty)),
  );
});

test('mild ground never lowers what the figures or a floor give', () => {
  expect(derivedDifficulty({ distanceM: 25_000, gainM: 0 }, ['demanding'])).toBe('hard');
  expect(derivedDifficulty(STROLL, [], 'medium')).toBe('medium');
});
