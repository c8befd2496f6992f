import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { restoreWalk } from './controller';
import { useWalk, type WalkSnapshot } from './store';

/**
 * Part of the walk in progress: null where there is none, undefined until that is known. The caller renders again only
 * when that part, or one of its fields, changes. `pick` runs at every fix, so it rounds to what is shown.
 */
export function useOpenWalk<Part>(pick: (walk: WalkSnapshot) => Part): Part | null | undefined {
  useEffect(() => void restoreWalk(), []);
  return useWalk(useShallow(({ isKnown, walk }) => (isKnown ? walk && pick(walk) : undefined)));
}
