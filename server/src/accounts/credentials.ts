import { randomUUID } from 'node:crypto';
import type { changePassword, SignedIn, signIn, signUp } from '@sentier/core/api/accounts';
import type { ParsedRequestOf } from '@sentier/core/api/endpoint';
import type { Call } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { accountGone, lockUser, toAccount } from '../users/users';
import { limitAttempts } from './attempts';
import { hashPassword, passwordMatches } from './passwords';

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
  { body, request }: Call<typeof signIn>,
): Promise<SignedIn> {
  const { db, sessions } = services;
  const { email, password } = body;
  const refusal = new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password', 'password');
  const found = await limitAttempts(services, { email, ip: request.ip }, async () => {
    const user = await db.selectFrom('users').selectAll().where('authSubject', '=', email).executeTakeFirst();
    if (!(await passwordMatches(password, user?.passwordHash)) || !user) throw refusal;
    return user;
  });
  return db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, found.id);
    // The password may have been reset while it was being checked.
    if (user.passwordHash !== found.passwordHash) throw refusal;
    return { ...(await sessions.open(user.id, trx)), user: toAccount(user) };
  });
}

export async function replacePassword(services: Services, call: Call<typeof changePassword>): Promise<void> {
  const { db } = services;
  const { viewer, body, request } = call;
  // Not a 401, which would send the app to refresh its token.
  const refusal = new Refusal(
    403,
    'wrong_password',
    'currentPassword: Not the current password',
    'currentPassword',
  );
  const found = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow(accountGone);
  await limitAttempts(services, { email: found.authSubject, ip: request.ip }, async () => {
    if (!(await passwordMatches(body.currentPassword, found.passwordHash))) throw refusal;
  });
  const passwordHash = await hashPassword(body.newPassword);
  await db.transaction().execute(async (trx) => {
    if ((await lockUser(trx, viewer.id)).passwordHash !== found.passwordHash) throw refusal;
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', viewer.id).execute();
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', viewer.id)
      .where('id', '!=', viewer.sessionId)
      .execute();
  });
}
