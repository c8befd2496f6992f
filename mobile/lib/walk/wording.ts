import { format } from 'date-fns/format';
import { i18n } from '../i18n';
import { agoText, distanceText } from '../i18n/units';
import type { WalkPlan } from './plan';
import type { WalkSnapshot } from './store';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassPoint(bearingDeg: number): (typeof COMPASS)[number] {
  return COMPASS[Math.round(bearingDeg / 45) % COMPASS.length];
}

/** In steps no finer than a receiver's error, so that the number holds still long enough to be read. */
export function roundedDistanceText(metres: number): string {
  const stepM = metres < 100 ? 5 : 10;
  return distanceText(Math.max(0, Math.round(metres / stepM) * stepM));
}

/** The time of day after `remainingSec`, to five minutes once it is too far off to be known better. */
export function arrivalText(remainingSec: number): string {
  const stepMs = remainingSec > 30 * 60 ? 5 * 60_000 : 60_000;
  return format(Math.round((Date.now() + remainingSec * 1000) / stepMs) * stepMs, 'HH:mm');
}

export function walkTitle({ route }: WalkPlan): string {
  return route?.title ?? i18n.t('walk.recording');
}

/** What an interruption cost. */
export function interruptionText({ sinceMs, isCounted }: NonNullable<WalkSnapshot['interruption']>): string {
  return i18n.t(isCounted ? 'walk.interrupted.estimated' : 'walk.interrupted.leftOut', {
    ago: agoText(sinceMs),
  });
}
