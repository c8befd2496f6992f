import type { Position } from '@sentier/core/geo/sphere';
import type { Db } from '../db/tables';

/** What La Poste knows of a commune. Names are in capitals. */
interface PostalCommune {
  name: string;
  postalCodes: string[];
  /** Villages and districts that have a line of their own in an address. */
  localities: { name: string; postalCode: string }[];
  /** The middle of its territory. */
  position?: Position;
}

/** By INSEE code. */
export type PostalTable = Record<string, PostalCommune>;

export async function readPostalTable(db: Db): Promise<PostalTable> {
  const { communes } = await db.selectFrom('postalTable').select('communes').executeTakeFirstOrThrow();
  return JSON.parse(communes);
}

/** Lays a table over the one stored, so a partial file or one with no positions loses nothing. Gives the result. */
export function storePostalTable(db: Db, loaded: PostalTable): Promise<PostalTable> {
  return db.transaction().execute(async (trx) => {
    // First, because it locks the row against another load.
    await trx
      .updateTable('postalTable')
      .set((eb) => ({ edition: eb('edition', '+', 1) }))
      .execute();
    const table = await readPostalTable(trx);
    for (const [code, commune] of Object.entries(loaded)) table[code] = { ...table[code], ...commune };
    await trx
      .updateTable('postalTable')
      .set({ communes: JSON.stringify(table) })
      .execute();
    return table;
  });
}
