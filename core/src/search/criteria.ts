import {
  FILTER_NAMES,
  isChosen,
  optionsOf,
  perFilter,
  type Choices,
  type FilterName,
  type FilterOption,
} from './filters';
import { DEFAULT_RADIUS_KM } from './radius';

/** All that a search asks for, but its place. */
export type Criteria = Choices & { radiusKm: number };

export const ANY_ROUTE: Criteria = { ...perFilter(() => []), radiusKm: DEFAULT_RADIUS_KM };

/** Values stay in the filter's own order, so equal criteria make equal requests. */
export function withToggled(criteria: Criteria, toggled: FilterOption): Criteria {
  const values = optionsOf(toggled.name)
    .filter((option) => isChosen(criteria, option) !== (option.value === toggled.value))
    .map((option) => option.value);
  return { ...criteria, [toggled.name]: values };
}

export function withoutFilters(criteria: Criteria, names: readonly FilterName[]): Criteria {
  return { ...criteria, ...Object.fromEntries(names.map((name) => [name, []])) };
}

export function activeFilters(choices: Choices): FilterName[] {
  return FILTER_NAMES.filter((name) => choices[name].length > 0);
}

export function chosenOptions(choices: Choices): FilterOption[] {
  return FILTER_NAMES.flatMap(optionsOf).filter((option) => isChosen(choices, option));
}

/** Whether anything differs from `ANY_ROUTE`. */
export function differsFromDefault(criteria: Criteria): boolean {
  return criteria.radiusKm !== DEFAULT_RADIUS_KM || activeFilters(criteria).length > 0;
}
