import { randomBytes } from 'node:crypto';
import { emailSchema } from '@sentier/core/api/accounts';
import type { Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { hashPassword } from './passwords';

async function updateByEmail(db: Db, email: string, change: Updateable<Tables['users']>): Promise<string> {
  const address = emailSchema.safeParse(email);
  if (!address.success) throw new Error(`"${email}" is not an e-mail address`);
  const user = await db
    .updateTable('users')
    .set(change)
    .where('authSubject', '=', address.data)
    .returning('id')
    .executeTakeFirst();
  if (user) return user.id;
  throw new Error(
    `No account has the address ${address.data}. Sign up in the app first, and use the server's DATA_DIR or DATABASE_URL.`,
  );
}

export async function promote(db: Db, email: string): Promise<void> {
  await updateByEmail(db, email, { role: 'moderator' });
}

/** Ends every session of the account, and gives its new, random password. */
export async function resetPassword(db: Db, email: string): Promise<string> {
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    const userId = await updateByEmail(trx, email, { passwordHash });
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  });
  return password;
}
