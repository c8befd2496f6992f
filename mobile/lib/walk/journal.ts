// A walk in storage: its plan, every track entry as it comes, and now and then a checkpoint. The track is the record.
// A checkpoint only spares a resume from replaying all of it. A finished activity keeps its walk's ID and track rows.
import type { TrackEntry } from '@sentier/core/activity/track';
import type { Position } from '@sentier/core/geo/sphere';
import type { GuidanceState } from '@sentier/core/guidance/step';
import type { SQLiteStatement } from 'expo-sqlite';
import pLimit from 'p-limit';
import { z } from 'zod';
import { version } from '../../package.json';
import { withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import { storedPlan, type WalkPlan } from './plan';
import { packRow, unpackRows } from './trackRows';

/** A resume replays about this many entries at most, however long the walk. */
const CHECKPOINT_EVERY = 600;
/** Bounds the work of each failed attempt while the disk is full. */
const MAX_ENTRIES_PER_ROW = 200;

/** The engine's state has no stored type, so only the release that wrote it reads it back. */
const storedCheckpoint = z.object({
  version: z.string().optional(),
  state: z.custom<GuidanceState>(),
  /** By the receiver's clock. */
  lastEntryMs: z.number().optional(),
  /** Whether fixes came from the background task, whose heights have another datum on iOS. */
  fromPocket: z.boolean(),
});
type Checkpoint = z.infer<typeof storedCheckpoint>;

interface StoredWalk {
  plan: WalkPlan;
  /** The state after `entryCount` entries. Null where it is absent, unreadable or another release's. */
  checkpoint: (Checkpoint & { entryCount: number }) | null;
  isBackground: boolean;
}

/** Stores entries, the breadcrumbs that they added and the state after them. False if that failed: all is kept for the next call. */
export type Journal = (entries: TrackEntry[], added: Position[], after: Checkpoint) => Promise<boolean>;

/** A row goes to the newest open walk, and so to none once an account's deletion has taken that away. */
const INSERT_ROW = 'insert into trackEntries select id, ?, ?, ? from openWalks order by rowid desc limit 1';
let insertStatement: SQLiteStatement | null = null;

/** Runs every second for hours, so its statement is prepared once, and again only after a failure. */
function insertRow(values: (string | number | null)[]): Promise<void> {
  return withDb(async (db) => {
    const statement = (insertStatement ??= await db.prepareAsync(INSERT_ROW));
    try {
      await statement.executeAsync(values);
    } catch (error) {
      insertStatement = null;
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  });
}

/** A kill between any two writes leaves a walk that can be resumed. `storedCount` is null for a new walk. */
export function openJournal(plan: WalkPlan, storedCount: number | null): Journal {
  const oneAtATime = pLimit(1);
  const unsaved: TrackEntry[] = [];
  const unsavedBreadcrumbs: Position[] = [];
  let isBegun = storedCount !== null;
  let savedCount = storedCount ?? 0;
  let checkpointed = { entryCount: -Infinity, fromPocket: false };
  let latest: Checkpoint;
  let base: number[] | null = null;
  const write = (sql: string, ...values: (string | number | null)[]): Promise<unknown> =>
    withDb((db) => db.runAsync(sql, [plan.id, ...values]));

  async function catchUp(): Promise<boolean> {
    if (!isBegun) await write('insert into openWalks values (?, ?, ?)', plan.userId, JSON.stringify(plan));
    isBegun = true;
    while (unsaved.length > 0) {
      const entries = unsaved.slice(0, MAX_ENTRIES_PER_ROW);
      const breadcrumbs = unsavedBreadcrumbs.slice(0, MAX_ENTRIES_PER_ROW);
      const line = breadcrumbs.length > 0 ? JSON.stringify(breadcrumbs) : null;
      const row = packRow(entries, base);
      await insertRow([savedCount, row.json, line]);
      base = row.base;
      unsavedBreadcrumbs.splice(0, breadcrumbs.length);
      unsaved.splice(0, entries.length);
      savedCount += entries.length;
    }
    const { fromPocket } = latest;
    if (savedCount - checkpointed.entryCount >= CHECKPOINT_EVERY || fromPocket !== checkpointed.fromPocket) {
      base = null;
      const checkpoint = JSON.stringify({ ...latest, version });
      await write('insert or replace into walkCheckpoints values (?, ?, ?)', savedCount, checkpoint);
      checkpointed = { entryCount: savedCount, fromPocket };
    }
    return true;
  }

  return (entries, added, after) => {
    for (const breadcrumb of added) unsavedBreadcrumbs.push(breadcrumb);
    for (const entry of entries) unsaved.push(entry);
    latest = after;
    return oneAtATime(catchUp).catch(() => false);
  };
}

async function readColumn<T>(column: 'entries' | 'crumbs', walkId: string, fromIndex: number): Promise<T[]> {
  const sql = `select ${column} as json from trackEntries
    where walkId = ? and firstIndex >= ? and json is not null order by firstIndex`;
  const rows = await withDb((db) => db.getAllAsync<{ json: string }>(sql, walkId, fromIndex));
  return rows.flatMap(({ json }) => JSON.parse(json) as T[]);
}

/** `fromIndex` is a checkpoint's count of entries. */
export const readEntries = async (walkId: string, fromIndex = 0): Promise<TrackEntry[]> =>
  unpackRows(await readColumn('entries', walkId, fromIndex));

/** The line that was walked, without GPS jumps or drift at rest. */
export const readBreadcrumbs = (walkId: string): Promise<Position[]> => readColumn('crumbs', walkId, 0);

/** The walk that was neither finished nor discarded, if any. One whose plan is unreadable goes on as a recording. */
export async function readOpenWalk(): Promise<StoredWalk | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<Pick<WalkPlan, 'id' | 'userId'> & { plan: string; json?: string; entryCount: number }>(
      `select id, userId, plan, checkpoint as json, entryCount
       from openWalks left join walkCheckpoints on walkId = id order by openWalks.rowid desc`,
    ),
  );
  if (!row) return null;
  const { id, userId, entryCount } = row;
  const saved = parseStored(storedCheckpoint, row.json);
  const isBackground = saved?.fromPocket ?? false;
  const plan = parseStored(storedPlan, row.plan);
  const checkpoint = saved?.version === version ? { ...saved, entryCount } : null;
  if (plan) return { plan, checkpoint, isBackground };
  const startedAtMs = (await readEntries(id))[0]?.timeMs ?? Date.now();
  const recording = { id, userId, activity: 'hike', route: null, startedAtMs, simulated: false } as const;
  return { plan: recording, checkpoint: null, isBackground };
}

/** A trigger removes its track. */
export async function deleteOpenWalk(walkId: string): Promise<void> {
  await withDb((db) => db.runAsync('delete from openWalks where id = ?', walkId));
}
