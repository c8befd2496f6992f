import type { Page } from '@sentier/core/api/page';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Pages<Item, Extra = unknown> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item> & Extra>>;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  /** For a list's `onEndReached`. */
  loadMore(): void;
}

/** A list that the server gives a page at a time. `Extra` is what else each page holds. */
export function usePages<Item, Extra = unknown>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item> & Extra>,
): Pages<Item, Extra> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Other people change these lists.
    staleTime: 0,
  });
  return {
    query,
    items: query.data?.pages.flatMap((page) => page.items),
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
