import type { Page } from '@sentier/core/api/page';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Pages<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Undefined until the first page has come. */
  items: Item[] | undefined;
  /** For a list's `onEndReached`. */
  loadMore(): void;
}

/** A list that the server gives a page at a time. */
export function usePages<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Pages<Item> {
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
