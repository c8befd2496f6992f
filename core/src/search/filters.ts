import { ACTIVITY_KINDS, DIFFICULTIES, type RouteSummary } from '../route/model';
import { SHAPES } from '../route/shape';

/** What the filters look at. */
export type RouteTraits = Pick<
  RouteSummary,
  'activity' | 'difficulty' | 'shape' | 'distanceM' | 'durationMin' | 'gainM'
>;

/** `5-10` includes 5 and excludes 10. `50-` has no upper bound. */
export type Band = `${number}-${number | ''}`;

export function boundsOf(band: Band): { from: number; to: number } {
  const [from, to] = band.split('-');
  return { from: Number(from), to: to ? Number(to) : Infinity };
}

interface Filter<Value extends string> {
  values: readonly Value[];
  /** Which of `values` a route has, or -1 for none. */
  indexFor(route: RouteTraits): number;
}

function oneOf<const Value extends string>(
  values: readonly Value[],
  read: (route: RouteTraits) => string,
): Filter<Value> {
  return { values, indexFor: (route) => values.indexOf(read(route) as Value) };
}

function bands<const Value extends Band>(
  values: readonly Value[],
  read: (route: RouteTraits) => number,
): Filter<Value> {
  const tops = values.map((band) => boundsOf(band).to);
  return { values, indexFor: (route) => tops.findIndex((top) => read(route) < top) };
}

/**
 * Every filter. The query string, the index and the live count all follow this table. Its order is that of the bits of a
 * filter mask, which installed apps read: a new filter goes last.
 */
export const FILTERS = {
  activity: oneOf(ACTIVITY_KINDS, (route) => route.activity),
  difficulty: oneOf(DIFFICULTIES, (route) => route.difficulty),
  loop: oneOf(['true'], (route) => String(route.shape === 'loop')),
  length: bands(['0-5', '5-10', '10-15', '15-25', '25-50', '50-'], (route) => route.distanceM / 1000),
  duration: bands(['0-60', '60-120', '120-240', '240-360', '360-'], (route) => route.durationMin),
  gain: bands(['0-100', '100-300', '300-600', '600-900', '900-'], (route) => route.gainM),
  shape: oneOf(SHAPES, (route) => route.shape),
};

export type FilterName = keyof typeof FILTERS;
type FilterValue<Name extends FilterName = FilterName> = (typeof FILTERS)[Name]['values'][number];
export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

/** One value of one filter. */
export type FilterOption = { [Name in FilterName]: { name: Name; value: FilterValue<Name> } }[FilterName];

/** The values asked for. Those of one filter combine with OR, filters with AND. No value means any. */
export type Choices = { [Name in FilterName]: readonly FilterValue<Name>[] };

export function perFilter<T>(make: (name: FilterName) => T): Record<FilterName, T> {
  return Object.fromEntries(FILTER_NAMES.map((name) => [name, make(name)])) as Record<FilterName, T>;
}

export function optionsOf(name: FilterName): FilterOption[] {
  return FILTERS[name].values.map((value) => ({ name, value }) as FilterOption);
}

export function isChosen(choices: Choices, { name, value }: FilterOption): boolean {
  return (choices[name] as readonly FilterValue[]).includes(value);
}
