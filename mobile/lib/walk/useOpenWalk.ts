import { useEffect } from 'react';
import { restoreWalk } from './controller';
import { useWalk, type WalkSnapshot } from './store';

/**
 * Part of the walk in progress: null where there is none, undefined until that is known.
 * The caller renders again only when that part changes.
 */
export function useOpenWalk<Part>(pick: (walk: WalkSnapshot) => Part): Part | null | undefined {
  useEffect(() => void restoreWalk(), []);
  return useWalk(({ isKnown, walk }) => (isKnown ? walk && pick(walk) : undefined));
}
