import type { VersionStatus } from '../catalog/tables';

interface StoredVersion {
  status: VersionStatus;
  contentHash: string | null;
  rejectReason: string | null;
}

export type ImportOutcome = 'added' | 'updated' | 'unchanged' | 'repeated' | 'awaiting' | 'rejected';

interface Decision {
  outcome: ImportOutcome;
  /** The status to store the imported content with, if it is to be stored. */
  put?: VersionStatus;
  dropsWork?: boolean;
}

/**
 * What importing a stored route again does to its published (`live`) and its unpublished (`work`) version.
 * A rejected route stays rejected. After a rejected change, the next one waits for a moderator even with `publish`,
 * since it may hold the same fault: it keeps the reason until a moderator acts.
 */
export function planUpdate(
  { live, work }: { live?: StoredVersion; work?: StoredVersion },
  contentHash: string,
  publish: boolean,
): Decision {
  if (live?.contentHash === contentHash) {
    return { outcome: 'unchanged', dropsWork: work?.status === 'pending' && work.rejectReason === null };
  }
  const isStored = work?.contentHash === contentHash;
  if (work?.status === 'rejected' && (isStored || !live)) {
    return { outcome: 'rejected', put: isStored ? undefined : 'rejected' };
  }
  const wasRejected = work !== undefined && (work.status === 'rejected' || work.rejectReason !== null);
  if (publish && !wasRejected) return { outcome: 'updated', put: 'published', dropsWork: true };
  if (isStored) return { outcome: publish ? 'awaiting' : 'unchanged' };
  return { outcome: live ? 'awaiting' : 'updated', put: 'pending' };
}
