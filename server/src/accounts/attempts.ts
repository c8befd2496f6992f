import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { sha256 } from './passwords';

const WINDOW_MS = 60_000;
/** An account that gets this many clients' allowances of wrong passwords in a minute is under attack… */
const ATTACK_ALLOWANCES = 5;
/** …and then each client gets only this many: still enough for its owner to mistype once. */
const ATTEMPTS_UNDER_ATTACK = 2;

/**
 * Runs a check of an account's password, unless this client has failed it too often. Other clients' failures never lock
 * one out. Attempts are counted first and in the database, so neither haste nor several processes give a guesser more.
 */
export async function limitAttempts<T>(
  { db, config }: Services,
  { email, ip }: { email: string; ip: string },
  check: () => Promise<T>,
): Promise<T> {
  const key = { emailHash: sha256(email), clientHash: sha256(normalizeIP(ip)) };
  const now = Date.now();
  const { count, firstAt, total } = await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('passwordAttempts')
      .where('firstAt', '<=', now - WINDOW_MS)
      .execute();
    const own = await trx
      .insertInto('passwordAttempts')
      .values({ ...key, count: 1, firstAt: now })
      .onConflict((conflict) =>
        conflict
          .columns(['emailHash', 'clientHash'])
          .doUpdateSet((eb) => ({ count: eb('passwordAttempts.count', '+', 1) })),
      )
      .returning(['count', 'firstAt'])
      .executeTakeFirstOrThrow();
    const all = await trx
      .selectFrom('passwordAttempts')
      .select((eb) => eb.fn.sum<number>('count').as('total'))
      .where('emailHash', '=', key.emailHash)
      .executeTakeFirstOrThrow();
    return { ...own, ...all };
  });
  const usual = config.SIGN_INS_PER_MINUTE;
  if (count > (total > ATTACK_ALLOWANCES * usual ? ATTEMPTS_UNDER_ATTACK : usual)) {
    const refusal = new Refusal(429, 'rate_limited', 'Too many wrong passwords: try again in a minute');
    throw refusal.retryAfter((firstAt + WINDOW_MS - now) / 1000);
  }
  const result = await check();
  await db
    .deleteFrom('passwordAttempts')
    .where((eb) => eb.and(key))
    .execute();
  return result;
}
