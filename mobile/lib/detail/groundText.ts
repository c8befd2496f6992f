import type { Ground, Hazard, HazardSection, Landmark } from '@sentier/core/route/ground';
import { i18n, language } from '../i18n';
import { distanceText } from '../i18n/units';

export const HAZARD_ICON = 'warning';
export const LANDMARK_ICONS = {
  hut: 'home',
  water: 'water',
  summit: 'triangle',
  pass: 'flag',
  lake: 'fish',
  parking: 'car',
} as const;

/** A section this near the start is met on setting off, and one this near a landmark is placed by it. */
const AT_START_M = 50;
const NEAR_LANDMARK_M = 300;
/** A smaller share is the junctions and rounding of the match. */
const NOTABLE_SHARE = 0.03;
/** The map is no truer than this. */
const LENGTH_STEP_M = 10;

const percent = new Intl.NumberFormat(language, { style: 'percent' });
const roughText = (metres: number): string =>
  distanceText(Math.max(1, Math.round(metres / LENGTH_STEP_M)) * LENGTH_STEP_M);

export const hazardName = (hazard: Hazard): string => i18n.t(`route.hazard.${hazard}`);

export function landmarkKindText({ kind, drinkable }: Landmark): string {
  return i18n.t(`route.landmark.${drinkable ? 'drinkingWater' : kind}`);
}

/** Its name, else what it is. Water always says whether it can be drunk. */
export function landmarkLabel(landmark: Landmark): string {
  const kindText = landmarkKindText(landmark);
  if (!landmark.name) return kindText;
  return landmark.kind === 'water' ? `${landmark.name} · ${kindText}` : landmark.name;
}

/** "For 450 m, after 3.2 km, near Col des Chimères". */
export function sectionText({ fromM, toM }: HazardSection, landmarks: readonly Landmark[]): string {
  const key = fromM < AT_START_M ? 'sectionAtStart' : 'section';
  const place = i18n.t(`detail.ground.${key}`, { length: roughText(toM - fromM), from: roughText(fromM) });
  const near = landmarks.find(
    ({ name, atM }) => name && atM > fromM - NEAR_LANDMARK_M && atM < toM + NEAR_LANDMARK_M,
  );
  return near ? `${place}, ${i18n.t('detail.ground.near', { name: near.name })}` : place;
}

/** How much of a checked route the map knows, one line for each kind of ground. */
export function coverageLines({ checkedShare, gradedShare, roadShare }: Ground['groundCoverage']): string[] {
  const shares = [
    ['graded', gradedShare],
    ['road', roadShare],
    ['ungraded', checkedShare - gradedShare - roadShare],
    ['outside', 1 - checkedShare],
  ] as const;
  return shares
    .filter(([kind, share]) => share >= NOTABLE_SHARE || (kind === 'outside' && share > 0))
    .map(([kind, share]) => i18n.t(`detail.ground.${kind}`, { share: percent.format(share) }));
}
