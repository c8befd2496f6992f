import { randomUUID } from 'node:crypto';
import type { SignedIn, signIn, signUp } from '@sentier/core/api/accounts';
import type { ParsedRequestOf } from '@sentier/core/api/endpoint';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { hashPassword, passwordMatches } from './passwords';
import { sha256 } from './sessions';
import { lockUser, toAccount } from '../users/users';

const ATTEMPT_WINDOW_MS = 60_000;

/** Counted in the database, so that guessing from many addresses or through many processes goes no faster. */
async function countAttempt({ db, config }: Services, email: string): Promise<void> {
  const now = Date.now();
  const { count } = await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('signInAttempts')
      .where('firstAt', '<', now - ATTEMPT_WINDOW_MS)
      .execute();
    return trx
      .insertInto('signInAttempts')
      .values({ emailHash: sha256(email), count: 1, firstAt: now })
      .onConflict((conflict) =>
        conflict.column('emailHash').doUpdateSet((eb) => ({ count: eb('signInAttempts.count', '+', 1) })),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
  });
  if (count > config.SIGN_INS_PER_MINUTE)
    throw new Refusal(429, 'rate_limited', 'Too many attempts on this account: try again in a minute');
}

export async function register(
  { db, sessions }: Services,
  { email, password, displayName }: ParsedRequestOf<typeof signUp>['body'],
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), authSubject: email, passwordHash, displayName, createdAt: Date.now() })
      .onConflict((conflict) => conflict.column('authSubject').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal(409, 'email_taken', 'email: This address has an account already', 'email');
    return { ...(await sessions.open(user.id, trx)), user: toAccount(user) };
  });
}

export async function authenticate(
  services: Services,
  { email, password }: ParsedRequestOf<typeof signIn>['body'],
): Promise<SignedIn> {
  const { db, sessions } = services;
  await countAttempt(services, email);
  const refusal = new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password', 'password');
  const found = await db.selectFrom('users').selectAll().where('authSubject', '=', email).executeTakeFirst();
  if (!(await passwordMatches(password, found?.passwordHash)) || !found) throw refusal;
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, found.id);
    // The password may have been reset while it was being checked.
    if (user.passwordHash !== found.passwordHash) throw refusal;
    return { ...(await sessions.open(user.id, trx)), user: toAccount(user) };
  });
}
