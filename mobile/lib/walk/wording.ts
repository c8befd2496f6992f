import { distanceText } from '../i18n/units';
import { i18n } from '../i18n';
import type { WalkPlan } from './plan';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export function compassText(bearingDeg: number): string {
  return i18n.t(`walk.compass.${COMPASS[Math.round(bearingDeg / 45) % COMPASS.length]}`);
}

/** In steps no finer than a receiver's error, so that the number holds still long enough to be read. */
export function roundedDistanceText(metres: number): string {
  const stepM = metres < 100 ? 5 : 10;
  return distanceText(Math.max(0, Math.round(metres / stepM) * stepM));
}

export function walkTitle({ route }: WalkPlan): string {
  return route?.title ?? i18n.t('walk.recording');
}
