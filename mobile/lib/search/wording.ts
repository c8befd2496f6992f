import type { SuggestedPlace, SuggestedRoute } from '@sentier/core/api/places';
import { boundsOf, type Band, type FilterOption } from '@sentier/core/search/filters';
import type { Relaxation } from '@sentier/core/search/relaxations';
import { i18n } from '../i18n';
import { distanceText, durationText } from '../i18n/units';
import type { ChosenPlace } from './store';

const MIN_PER_HOUR = 60;

/** `shortBand` uses signs, for where there is no room for words. */
type BandStyle = 'band' | 'shortBand';

function bandText(band: Band, style: BandStyle, unit: string, perUnit = 1): string {
  const { from, to } = boundsOf(band);
  const form = from === 0 ? 'under' : to === Infinity ? 'from' : 'between';
  return i18n.t(`search.${style}.${form}`, { from: from / perUnit, to: to / perUnit, unit });
}

export function optionText(option: FilterOption, style: BandStyle = 'band'): string {
  switch (option.name) {
    case 'activity':
      return i18n.t(`route.activity.${option.value}`);
    case 'difficulty':
      return i18n.t(`route.difficulty.${option.value}`);
    case 'length':
      return bandText(option.value, style, 'km');
    case 'duration':
      return bandText(option.value, style, 'h', MIN_PER_HOUR);
    case 'gain':
      return bandText(option.value, style, 'm');
    case 'shape':
      return i18n.t(`route.shape.${option.value}`);
    case 'loop':
      return i18n.t('search.names.loop');
  }
}

export function relaxationText({ dropped, isWider, criteria }: Relaxation): string {
  const filters = dropped
    .map((name) => i18n.t('search.relaxations.filter', { name: i18n.t(`search.names.${name}`) }))
    .join(', ');
  const form = dropped.length === 0 ? 'wider' : isWider ? 'both' : 'drop';
  return i18n.t(`search.relaxations.${form}`, { filters, km: criteria.radiusKm });
}

const joined = (parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** A commune shows its postal code. Any other place shows its kind, and its commune. */
export function toChosenPlace(place: SuggestedPlace): ChosenPlace {
  const { name, kind, commune, postalCode, department, departmentCode, lat, lng, approximate } = place;
  const near = commune && i18n.t('search.place.near', { commune, departmentCode });
  const parts = kind === 'commune' ? [postalCode, department] : [i18n.t(`search.place.kinds.${kind}`), near];
  return { name, detail: joined(parts), lat, lng, approximate };
}

export function routeDetailText({ activity, distanceM, durationMin }: SuggestedRoute): string {
  return joined([i18n.t(`route.activity.${activity}`), distanceText(distanceM), durationText(durationMin)]);
}
