import { criteriaQuery, toCriteriaQuery } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import { ANY_ROUTE, withToggled, type Criteria } from '@sentier/core/search/criteria';
import type { FilterOption } from '@sentier/core/search/filters';
import { DEFAULT_SORT, SORTS, type Sort } from '@sentier/core/search/sort';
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
  sort: Sort;
  recent: ChosenPlace[];
  /** Goes up each time that a place, or "Near me", is chosen: Home's map then shows it. */
  placeChoices: number;
}

export const useSearchStore = create<SearchState>(() => ({
  place: null,
  criteria: ANY_ROUTE,
  sort: DEFAULT_SORT,
  recent: [],
  placeChoices: 0,
}));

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
    sort: z.enum(SORTS).catch(DEFAULT_SORT),
    query: criteriaQuery.catch(() => criteriaQuery.parse({})),
  })
  .transform(({ query, ...rest }): Omit<SearchState, 'placeChoices'> => {
    // 0.1.0 stored "loop only" as a filter of its own. The app now asks for it as a shape.
    const criteria: Criteria = query.loop.length > 0 ? { ...query, loop: [], shape: ['loop'] } : query;
    return { ...rest, criteria };
  });

export async function restoreSearch(): Promise<void> {
  useSearchStore.setState((await readValue(STORAGE_KEY, storedSearch)) ?? {});
}

function change(changed: Partial<SearchState>): void {
  useSearchStore.setState(changed);
  const { place, recent, sort, criteria } = useSearchStore.getState();
  // With a full disk, the search still holds until the app is closed.
  storeValue(STORAGE_KEY, { place, recent, sort, query: toCriteriaQuery(criteria) }).catch(() => undefined);
}

export function changeCriteria(update: (criteria: Criteria) => Criteria): void {
  change({ criteria: update(useSearchStore.getState().criteria) });
}

export const toggleOption = (option: FilterOption): void => changeCriteria((now) => withToggled(now, option));
export const resetCriteria = (): void => change({ criteria: ANY_ROUTE });
export const chooseSort = (sort: Sort): void => change({ sort });

export function choosePlace(place: ChosenPlace | null): void {
  const { recent, placeChoices } = useSearchStore.getState();
  const others = recent.filter(({ name, detail }) => name !== place?.name || detail !== place.detail);
  change({
    place,
    placeChoices: placeChoices + 1,
    recent: place ? [place, ...others].slice(0, RECENT_PLACES) : recent,
  });
}

/** Moves the search to what the map shows already. */
export const searchAround = (area: ChosenPlace): void => change({ place: area });
