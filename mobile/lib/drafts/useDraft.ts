import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Draft } from './draft';
import { openDraft, useOpenDrafts } from './store';

/** The user's draft of that ID. Once it is submitted it stays on screen, for the moment before the screen closes. */
export function useDraft(
  userId: string,
  id: string,
): { draft: Draft | undefined; opening: UseQueryResult<boolean> } {
  const opening = useQuery({
    queryKey: ['openDraft', userId, id],
    queryFn: async () => (await openDraft(userId, id)) !== null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const open = useOpenDrafts((drafts) =>
    drafts[id]?.draft.userId === userId ? drafts[id].draft : undefined,
  );
  const [last, setLast] = useState(open);
  if (open && open !== last) setLast(open);
  return { draft: open ?? last, opening };
}
