import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { discardPhotos, removeUnusedPhotos } from '../photos/attachments';
import { onUserChange } from '../session/store';
import type { Draft } from './draft';
import { deleteDraft, listDrafts, readDraft, writeDraft, type DraftSummary } from './storage';

interface OpenDraft {
  draft: Draft;
  /** True when the last change could not be written. The next change tries again. */
  unsaved: boolean;
}

/** The drafts that screens have open, by ID. They are the signed-in user's. */
export const useOpenDrafts = create<Record<string, OpenDraft | undefined>>(() => ({}));
onUserChange(() => useOpenDrafts.setState({}, true));

const LIST_KEY = 'drafts';
const refreshLists = (): void => void queryClient.invalidateQueries({ queryKey: [LIST_KEY] });

export const currentDraft = (id: string): Draft | undefined => useOpenDrafts.getState()[id]?.draft;

/** Opens the user's draft of that ID if there is one, else `fallback`, which is stored at its first change. */
export async function openDraft(userId: string, id: string, fallback?: Draft): Promise<Draft | null> {
  const isOpen = (): boolean => currentDraft(id)?.userId === userId && !fallback;
  const stored = isOpen() ? null : await readDraft(userId, id);
  if (isOpen() || useOpenDrafts.getState()[id]?.unsaved) return currentDraft(id) ?? null;
  const draft = stored ?? fallback ?? null;
  if (draft) useOpenDrafts.setState({ [id]: { draft, unsaved: false } });
  return draft;
}

/** Changes an open draft at once, and writes it. Gives false where it could not be written. */
export async function changeDraft(
  id: string,
  change: Partial<Pick<Draft, 'form' | 'legs'>> = {},
): Promise<boolean> {
  const open = useOpenDrafts.getState()[id];
  if (!open) return false;
  const draft = { ...open.draft, ...change };
  useOpenDrafts.setState({ [id]: { ...open, draft } });
  const unsaved = await writeDraft(draft).then(
    () => false,
    () => true,
  );
  const latest = useOpenDrafts.getState()[id];
  if (latest && latest.unsaved !== unsaved) useOpenDrafts.setState({ [id]: { ...latest, unsaved } });
  refreshLists();
  return !unsaved;
}

export async function discardDraft({ id, form }: Pick<Draft, 'id' | 'form'>): Promise<void> {
  useOpenDrafts.setState({ [id]: undefined });
  await deleteDraft(id);
  refreshLists();
  await discardPhotos(form.photos);
}

export function useDraftList(userId: string): UseQueryResult<DraftSummary[]> {
  return useQuery({ queryKey: [LIST_KEY, userId], queryFn: () => listDrafts(userId) });
}

/** Deletes the photo files that were taken off this user's drafts. */
export async function deleteUnusedDraftPhotos(userId: string): Promise<void> {
  const drafts = await listDrafts(userId);
  await removeUnusedPhotos(
    userId,
    'route',
    drafts.flatMap(({ form }) => form.photos),
  );
}
