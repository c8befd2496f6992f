import { ANY_ROUTE, type Criteria } from '@sentier/core/search/criteria';
import { countMatches, type FacetCounts, type MatchCounts } from '@sentier/core/search/facetCounts';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useSearchStore } from './store';

interface LiveCounts {
  criteria: Criteria;
  /** Both are undefined until the place's facet counts have come. */
  facetCounts?: FacetCounts;
  counts?: MatchCounts;
}

const Context = createContext<LiveCounts>({ criteria: ANY_ROUTE });

export const useLiveCounts = (): LiveCounts => use(Context);

/** Counts again at each change of the criteria, with no request. Only what shows a count or a choice renders again. */
export function LiveCountsProvider({
  facetCounts,
  children,
}: {
  facetCounts?: FacetCounts;
  children: ReactNode;
}): ReactElement {
  const criteria = useSearchStore((state) => state.criteria);
  const value = useMemo(
    () => ({ criteria, facetCounts, counts: facetCounts && countMatches(facetCounts, criteria) }),
    [criteria, facetCounts],
  );
  return <Context value={value}>{children}</Context>;
}
