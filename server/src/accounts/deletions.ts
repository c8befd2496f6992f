import type { Db } from '../db/tables';
import { sha256 } from './passwords';

/** Ends an account at once: nobody can sign in to it or write as it, and its phones learn that it is deleted. */
export async function recordDeletion(trx: Db, userId: string): Promise<void> {
  // On PostgreSQL, changing a unique column also waits for every insert that refers to this user.
  await trx
    .updateTable('users')
    .set({ isErasing: 1, authSubject: userId, passwordHash: '' })
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await trx
    .insertInto('deletedAccounts')
    .values({ idHash: sha256(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** An account that this database has never held is not deleted: the server may be on the wrong database. */
export async function isDeleted(db: Db, userId: string): Promise<boolean> {
  const record = db.selectFrom('deletedAccounts').select('idHash').where('idHash', '=', sha256(userId));
  return (await record.executeTakeFirst()) !== undefined;
}
