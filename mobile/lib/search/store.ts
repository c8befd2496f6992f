import { criteriaQuery, toCriteriaQuery } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import { ANY_ROUTE, withToggled, type Criteria } from '@sentier/core/search/criteria';
import type { FilterOption } from '@sentier/core/search/filters';
import { create } from 'zustand';
import { storeValue, readValue } from '../storage/keyValueStore';

const KEPT_KEY = 'search';
const RECENT_PLACES = 5;

export interface ChosenPlace extends Position {
  name: string;
  /** Its postal code and department. */
  detail?: string;
  approximate?: boolean;
}

export interface SearchState {
  /** Null stands for the device's position. */
  place: ChosenPlace | null;
  criteria: Criteria;
  recent: ChosenPlace[];
}

export const useSearchStore = create<SearchState>(() => ({ place: null, criteria: ANY_ROUTE, recent: [] }));

/** Brings back the last search. Criteria are kept as a query, so that values which no longer exist are noticed. */
export async function restoreSearch(): Promise<void> {
  const kept = await readValue<Omit<SearchState, 'criteria'> & { query: unknown }>(KEPT_KEY);
  if (!kept) return;
  const criteria = criteriaQuery.safeParse(kept.query).data ?? ANY_ROUTE;
  useSearchStore.setState({ place: kept.place, recent: kept.recent, criteria });
}

function change(changed: Partial<SearchState>): void {
  useSearchStore.setState(changed);
  const { criteria, ...rest } = useSearchStore.getState();
  // With a full disk, the search still holds until the app is closed.
  storeValue(KEPT_KEY, { ...rest, query: toCriteriaQuery(criteria) }).catch(() => undefined);
}

export function changeCriteria(update: (criteria: Criteria) => Criteria): void {
  change({ criteria: update(useSearchStore.getState().criteria) });
}

export const toggleOption = (option: FilterOption): void => changeCriteria((now) => withToggled(now, option));
export const resetCriteria = (): void => change({ criteria: ANY_ROUTE });

export function choosePlace(place: ChosenPlace | null): void {
  if (!place) return change({ place });
  const others = useSearchStore
    .getState()
    .recent.filter(({ name, detail }) => name !== place.name || detail !== place.detail);
  change({ place, recent: [place, ...others].slice(0, RECENT_PLACES) });
}
