import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import type { Account, Tokens } from '@sentier/core/api/accounts';
import { jwtVerify, SignJWT } from 'jose';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../http/refusal';
import { getOrCreateSecret } from '../db/secrets';

const ACCESS_LIFETIME = '15m';
/** Counted from the last refresh. */
const REFRESH_LIFETIME_MS = 180 * 24 * 3_600_000;

/** The signed-in user behind a request. */
export interface Viewer {
  id: string;
  role: Account['role'];
}

export interface Sessions {
  open(userId: string, trx?: Db): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  end(refreshToken: string): Promise<void>;
  /** Null for a token that is forged or expired, or whose session has ended. */
  identify(accessToken: string): Promise<Viewer | null>;
}

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

function heldBy(refreshToken: string): (eb: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool> {
  const hash = sha256(refreshToken);
  return (eb) => eb.or({ refreshHash: hash, previousHash: hash });
}

export async function createSessions(db: Db): Promise<Sessions> {
  const signingKey = await crypto.subtle.importKey(
    'raw',
    Buffer.from(await getOrCreateSecret(db, 'accessTokens'), 'base64url'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const rotationKey = await getOrCreateSecret(db, 'refreshTokens');

  const accessTokenOf = (sessionId: string): Promise<string> =>
    new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setExpirationTime(ACCESS_LIFETIME)
      .sign(signingKey);

  return {
    async open(userId, trx = db) {
      const id = randomUUID();
      const refreshToken = `${userId}.${randomBytes(32).toString('base64url')}`;
      const now = Date.now();
      await trx.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<', now).execute();
      await trx
        .insertInto('sessions')
        .values({ id, userId, refreshHash: sha256(refreshToken), expiresAt: now + REFRESH_LIFETIME_MS })
        .execute();
      return { accessToken: await accessTokenOf(id), refreshToken };
    },

    async refresh(refreshToken) {
      const [userId] = refreshToken.split('.');
      // The next token is derived from this one, so a repeated call gives the same answer and changes nothing.
      const next = `${userId}.${createHmac('sha256', rotationKey).update(refreshToken).digest('base64url')}`;
      const session = await db
        .updateTable('sessions')
        .set({
          refreshHash: sha256(next),
          previousHash: sha256(refreshToken),
          expiresAt: Date.now() + REFRESH_LIFETIME_MS,
        })
        .where(heldBy(refreshToken))
        .where('expiresAt', '>', Date.now())
        .returning('id')
        .executeTakeFirst();
      if (session) return { accessToken: await accessTokenOf(session.id), refreshToken: next };
      // This is how the user's other phones learn that they must erase their copies.
      const user = await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst();
      throw user
        ? new Refusal(401, 'session_ended', 'This session has ended: sign in again')
        : new Refusal(401, 'account_deleted', 'This token belongs to no account');
    },

    async end(refreshToken) {
      await db.deleteFrom('sessions').where(heldBy(refreshToken)).execute();
    },

    async identify(accessToken) {
      const verified = await jwtVerify(accessToken, signingKey, { algorithms: ['HS256'] }).catch(() => null);
      if (!verified?.payload.sub) return null;
      const viewer = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'users.role'])
        .where('sessions.id', '=', verified.payload.sub)
        .executeTakeFirst();
      return viewer ?? null;
    },
  };
}
