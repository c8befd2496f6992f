import type { TrackEntry } from '@sentier/core/activity/track';
import type { Position } from '@sentier/core/geo/sphere';
import type { GuidanceState } from '@sentier/core/guidance/step';
import { inTransaction, withDb, type PhoneDb } from '../storage/database';
import type { WalkPlan } from './plan';

/** A resume replays about this many entries at most, however long the walk. */
const CHECKPOINT_EVERY = 60;
/** Bounds the work of each failed attempt while the disk is full. */
const MAX_ENTRIES_PER_ROW = 200;

/** The walk as it stood after some number of entries. */
interface Checkpoint {
  state: GuidanceState;
  /** Whether fixes came from the background task, whose heights have another datum on iOS. */
  fromPocket: boolean;
}

export interface StoredWalk {
  plan: WalkPlan;
  checkpoint: Checkpoint;
  /** How many entries led to the checkpoint, and those that came after it. */
  entryCount: number;
  tail: TrackEntry[];
}

/**
 * Stores entries, the points that they added to the walked line and, now and then, the state that they led to.
 * False if that failed: all is kept for the next call.
 */
export type Journal = (entries: TrackEntry[], crumbs: Position[], after: Checkpoint) => Promise<boolean>;

/** A kill between any two writes leaves a walk that can be resumed. `isStored` is false for a new walk. */
export function openJournal({ plan, checkpoint, entryCount, tail }: StoredWalk, isStored: boolean): Journal {
  const unsaved: TrackEntry[] = [];
  const unsavedCrumbs: Position[] = [];
  let begun = isStored;
  let savedCount = entryCount + tail.length;
  let checkpointed = { entryCount, fromPocket: checkpoint.fromPocket };
  let latest = checkpoint;
  let writing = Promise.resolve(true);

  async function saveCheckpoint(db: PhoneDb, saved: Checkpoint): Promise<void> {
    await db.runAsync(
      'insert or replace into walkCheckpoints values (?, ?, ?)',
      plan.id,
      savedCount,
      JSON.stringify(saved),
    );
    checkpointed = { entryCount: savedCount, fromPocket: saved.fromPocket };
  }

  async function catchUp(): Promise<void> {
    if (!begun) {
      await inTransaction(async (db) => {
        await db.runAsync(
          'insert into openWalks values (?, ?, ?)',
          plan.id,
          plan.userId,
          JSON.stringify(plan),
        );
        await saveCheckpoint(db, checkpoint);
      });
      begun = true;
    }
    while (unsaved.length > 0) {
      const entries = unsaved.slice(0, MAX_ENTRIES_PER_ROW);
      const crumbs = unsavedCrumbs.slice(0, MAX_ENTRIES_PER_ROW);
      const row = [
        plan.id,
        savedCount,
        JSON.stringify(entries),
        crumbs.length > 0 ? JSON.stringify(crumbs) : null,
      ];
      await withDb((db) => db.runAsync('insert into trackEntries values (?, ?, ?, ?)', row));
      unsavedCrumbs.splice(0, crumbs.length);
      unsaved.splice(0, entries.length);
      savedCount += entries.length;
    }
    // Taken now: more entries may come while the write waits its turn.
    const caughtUp = latest;
    if (
      savedCount - checkpointed.entryCount >= CHECKPOINT_EVERY ||
      caughtUp.fromPocket !== checkpointed.fromPocket
    )
      await withDb((db) => saveCheckpoint(db, caughtUp));
  }

  return (entries, crumbs, after) => {
    for (const crumb of crumbs) unsavedCrumbs.push(crumb);
    for (const entry of entries) unsaved.push(entry);
    latest = after;
    writing = writing.then(catchUp).then(
      () => true,
      () => false,
    );
    return writing;
  };
}

export async function readEntries(walkId: string, fromIndex = 0): Promise<TrackEntry[]> {
  const rows = await withDb((db) =>
    db.getAllAsync<{ entries: string }>(
      'select entries from trackEntries where walkId = ? and firstIndex >= ? order by firstIndex',
      walkId,
      fromIndex,
    ),
  );
  return rows.flatMap(({ entries }) => JSON.parse(entries) as TrackEntry[]);
}

/** The line that was walked, without GPS jumps or drift at rest. */
export async function readBreadcrumbs(walkId: string): Promise<Position[]> {
  const rows = await withDb((db) =>
    db.getAllAsync<{ crumbs: string }>(
      'select crumbs from trackEntries where walkId = ? and crumbs is not null order by firstIndex',
      walkId,
    ),
  );
  return rows.flatMap(({ crumbs }) => JSON.parse(crumbs) as Position[]);
}

/** The walk that was neither finished nor discarded, if any. */
export async function readOpenWalk(): Promise<StoredWalk | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<{ plan: string; checkpoint: string; entryCount: number }>(
      'select plan, checkpoint, entryCount from openWalks join walkCheckpoints on walkId = id',
    ),
  );
  if (!row) return null;
  const plan = JSON.parse(row.plan) as WalkPlan;
  return {
    plan,
    checkpoint: JSON.parse(row.checkpoint) as Checkpoint,
    entryCount: row.entryCount,
    tail: await readEntries(plan.id, row.entryCount),
  };
}

/** Also removes the rows written since an account's deletion took the walk away. */
export async function deleteOpenWalk(walkId: string): Promise<void> {
  await inTransaction(async (db) => {
    await db.runAsync('delete from trackEntries where walkId = ?', walkId);
    await db.runAsync('delete from openWalks where id = ?', walkId);
  });
}
