import { inTransaction, withDb } from '../storage/database';
import type { Draft, DraftForm } from './draft';
import { joinLegs, type Leg } from './line';
import { parseForm, parseLegs } from './storedDraft';

export interface DraftSummary {
  id: string;
  form: DraftForm;
  distanceM: number;
  updatedAt: number;
}

/** The line that each draft has on disk, so that a change to the form alone does not write it again. */
const writtenLegs = new Map<string, Leg[]>();

export async function writeDraft({ id, userId, form, legs }: Draft): Promise<void> {
  const [formJson, nowMs] = [JSON.stringify(form), Date.now()];
  await inTransaction(async (db) => {
    const update = 'update drafts set form = ?, updatedAt = ? where id = ?';
    const { changes } = await db.runAsync(update, [formJson, nowMs, id]);
    if (changes > 0 && writtenLegs.get(id) === legs) return;
    const row = [id, userId, formJson, joinLegs(legs).distanceM, nowMs];
    await db.runAsync('insert or replace into drafts values (?, ?, ?, ?, ?)', row);
    await db.runAsync('insert or replace into draftLines values (?, ?)', [id, JSON.stringify(legs)]);
    writtenLegs.set(id, legs);
  }).catch((error) => {
    writtenLegs.delete(id);
    throw error;
  });
}

export async function readDraft(userId: string, id: string): Promise<Draft | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<{ form: string; legs: string }>(
      'select form, legs from drafts join draftLines on draftId = id where id = ? and userId = ?',
      [id, userId],
    ),
  );
  if (!row) return null;
  const legs = parseLegs(row.legs);
  return { id, userId, form: parseForm(row.form, legs), legs };
}

/** Last changed first. */
export async function listDrafts(userId: string): Promise<DraftSummary[]> {
  const rows = await withDb((db) =>
    db.getAllAsync<Omit<DraftSummary, 'form'> & { form: string }>(
      'select id, form, distanceM, updatedAt from drafts where userId = ? order by updatedAt desc',
      userId,
    ),
  );
  return rows.map((row) => ({ ...row, form: parseForm(row.form) }));
}

export async function deleteDraft(id: string): Promise<void> {
  await withDb((db) => db.runAsync('delete from drafts where id = ?', id));
  writtenLegs.delete(id);
}
