import { criteriaQuery, toCriteriaQuery } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import { ANY_ROUTE, withToggled, type Criteria } from '@sentier/core/search/criteria';
import type { FilterOption } from '@sentier/core/search/filters';
import { z } from 'zod';
import { create } from 'zustand';
import { storeValue, readValue } from '../storage/keyValueStore';

const STORAGE_KEY = 'search';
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

const storedPlace: z.ZodType<ChosenPlace> = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  detail: z.string().optional(),
  approximate: z.boolean().optional(),
});
/** Criteria are stored as a query, so that values which no longer exist are noticed. */
const storedSearch = z
  .object({
    place: storedPlace.nullable(),
    recent: z.array(storedPlace),
    query: criteriaQuery.catch(() => criteriaQuery.parse({})),
  })
  .transform(({ query, ...places }): SearchState => ({ ...places, criteria: query }));

export async function restoreSearch(): Promise<void> {
  useSearchStore.setState((await readValue(STORAGE_KEY, storedSearch)) ?? {});
}

function change(changed: Partial<SearchState>): void {
  useSearchStore.setState(changed);
  const { criteria, ...rest } = useSearchStore.getState();
  // With a full disk, the search still holds until the app is closed.
  storeValue(STORAGE_KEY, { ...rest, query: toCriteriaQuery(criteria) }).catch(() => undefined);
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
