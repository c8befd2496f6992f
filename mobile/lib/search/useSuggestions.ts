import type { SuggestedPlace, SuggestedRoute } from '@sentier/core/api/places';
import type { Position } from '@sentier/core/geo/sphere';
import { TitleIndex } from '@sentier/core/search/text/titleIndex';
import { useMemo, useState } from 'react';
import { useOnline } from '../api/online';
import { useDownloads } from '../downloads/store';
import { useFavoriteRoutes } from '../favorites/useFavoriteRoutes';
import { useSuggestionQuery, type SuggestionQuery } from './requests';
import { useLasting } from './useLasting';

const MAX_STORED_ROUTES = 10;
/** The server's answer is awaited this long before the phone's own routes are offered. */
const MAX_WAIT_MS = 1_000;

export interface Suggestions {
  query: SuggestionQuery;
  places: SuggestedPlace[];
  routes: SuggestedRoute[];
  /** `places` and `routes` are those of an earlier text. */
  isStale: boolean;
  /** Downloaded and favorite routes, where the server's answer does not come. Once shown, they stay for that text. */
  stored: SuggestedRoute[];
}

function useStoredTitles(): TitleIndex<SuggestedRoute & Position> {
  const downloads = useDownloads();
  const { routes: favorites } = useFavoriteRoutes();
  return useMemo(() => {
    const index = new TitleIndex<SuggestedRoute & Position>();
    for (const route of [...favorites, ...downloads.map(({ summary }) => summary)]) {
      index.put({ ...route, ...route.start });
    }
    return index;
  }, [downloads, favorites]);
}

export function useSuggestions(text: string, near: Position | null): Suggestions {
  const query = useSuggestionQuery(text, near);
  const titles = useStoredTitles();
  const isOnline = useOnline();
  const isAwaited = query.isEnabled && (!query.data || query.isPlaceholderData);
  const isSlow = useLasting(isAwaited, MAX_WAIT_MS);

  const [storedFor, setStoredFor] = useState<string | null>(null);
  const isUnanswered = isAwaited && (isSlow || !isOnline || query.isError);
  if (storedFor !== text && (isUnanswered || storedFor !== null)) setStoredFor(isUnanswered ? text : null);

  const stored = storedFor === text ? titles.search(text, near, MAX_STORED_ROUTES) : [];
  return {
    query,
    places: query.data?.items ?? [],
    routes: query.data?.routes.filter(({ id }) => !stored.some((route) => route.id === id)) ?? [],
    isStale: query.isPlaceholderData,
    stored,
  };
}
