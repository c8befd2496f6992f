import { metresBetween } from '../geo/sphere';
import type { Trace } from '../geo/trace';
import { minDifficultyFor, type Hazard } from './ground';
import type { ActivityKind, Difficulty } from './model';

const EASY_UNDER = { distanceM: 8_000, gainM: 300 };
const HARD_OVER = { distanceM: 18_000, gainM: 900 };
const PACE = {
  hike: { minPerKm: 12, climbMPerMin: 10 },
  cycle: { minPerKm: 4, climbMPerMin: 20 },
};
export const LOOP_GAP_M = 200;

/** The difficulty that distance and gain alone give. */
export function difficultyFor(distanceM: number, gainM: number): Difficulty {
  if (distanceM > HARD_OVER.distanceM || gainM > HARD_OVER.gainM) return 'hard';
  return distanceM < EASY_UNDER.distanceM && gainM < EASY_UNDER.gainM ? 'easy' : 'medium';
}

/** The difficulty of a route whose author left it blank: the hardest of its figures, its ground and `floor`. */
export function derivedDifficulty(
  { distanceM, gainM }: { distanceM: number; gainM: number },
  hazards: readonly Hazard[],
  floor: Difficulty = 'easy',
): Difficulty {
  const levels = [difficultyFor(distanceM, gainM), minDifficultyFor(hazards), floor];
  return (['hard', 'medium'] as const).find((level) => levels.includes(level)) ?? 'easy';
}

export function durationMinFor(activity: ActivityKind, distanceM: number, gainM: number): number {
  const { minPerKm, climbMPerMin } = PACE[activity];
  return Math.round((distanceM * minPerKm) / 1000 + gainM / climbMPerMin);
}

export function endsAtStart(trace: Trace): boolean {
  return metresBetween(trace[0], trace[trace.length - 1]) <= LOOP_GAP_M;
}
