import type { Account } from '@sentier/core/api/accounts';
import type { Selectable } from 'kysely';
import { toIso } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../http/refusal';

export type UserRow = Selectable<Tables['users']>;

export const accountGone = (): Refusal =>
  new Refusal(401, 'unauthenticated', 'This account has been deleted');

export function toAccount(user: UserRow): Account {
  return {
    id: user.id,
    email: user.authSubject,
    displayName: user.displayName,
    role: user.role,
    isProfessional: user.isProfessional === 1,
    betaTester: user.betaTester === 1,
    loyaltyMemberId: user.loyaltyMemberId,
    createdAt: toIso(user.createdAt),
  };
}

/** Makes this user's other writes, and the deletion of the account, wait for the transaction. Call it first. */
export function lockUser(trx: Db, userId: string): Promise<UserRow> {
  return trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', userId)
    .where('isErasing', '=', 0)
    .returningAll()
    .executeTakeFirstOrThrow(accountGone);
}
