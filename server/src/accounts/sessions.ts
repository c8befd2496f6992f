// A refresh token is `USER.FAMILY` at sign-in, and `USER.FAMILY.STEP` after each refresh. The family is random and names
// the session, so a token that was replaced long ago is still known for what it is: a copy in someone else's hands.
import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type { Account, Tokens } from '@sentier/core/api/accounts';
import { precompile } from '../db/precompile';
import { getOrCreateSecret } from '../db/secrets';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { createAccessTokens } from './accessTokens';
import { isDeleted } from './deletions';
import { sha256 } from './passwords';

/** Counted from the last refresh. */
const REFRESH_LIFETIME_MS = 180 * 24 * 3_600_000;

/** The signed-in user behind a request. */
export interface Viewer {
  id: string;
  role: Account['role'];
  sessionId: string;
}

export interface Sessions {
  open(userId: string, trx?: Db): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens>;
  /** Takes any refresh token that the session has had. */
  end(refreshToken: string): Promise<void>;
  /** Null for a token that is forged or expired, or whose session has ended. */
  identify(accessToken: string): Promise<Viewer | null>;
}

const viewersOfSession = precompile((db, sessionId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId),
);

export async function createSessions(db: Db): Promise<Sessions> {
  const accessTokens = await createAccessTokens(db);
  const rotationKey = await getOrCreateSecret(db, 'refreshTokens');

  async function end(refreshToken: string): Promise<void> {
    const hash = sha256(refreshToken);
    const familyHash = sha256(refreshToken.split('.')[1] ?? '');
    await db
      .deleteFrom('sessions')
      .where((eb) => eb.or({ refreshHash: hash, previousHash: hash, familyHash }))
      .execute();
  }

  return {
    end,

    async open(userId, trx = db) {
      const id = randomUUID();
      const refreshToken = `${userId}.${randomBytes(32).toString('base64url')}`;
      const now = Date.now();
      await trx.deleteFrom('sessions').where('userId', '=', userId).where('expiresAt', '<', now).execute();
      await trx
        .insertInto('sessions')
        .values({ id, userId, refreshHash: sha256(refreshToken), expiresAt: now + REFRESH_LIFETIME_MS })
        .execute();
      return { accessToken: await accessTokens.issue(id), refreshToken };
    },

    async refresh(refreshToken) {
      const [userId, family = ''] = refreshToken.split('.');
      const hash = sha256(refreshToken);
      // The next token is derived from this one, so a retry after a lost answer gets the same, and changes nothing.
      const next = `${userId}.${family}.${createHmac('sha256', rotationKey).update(refreshToken).digest('base64url')}`;
      const session = await db
        .updateTable('sessions')
        .set({
          refreshHash: sha256(next),
          previousHash: hash,
          familyHash: sha256(family),
          expiresAt: Date.now() + REFRESH_LIFETIME_MS,
        })
        .where((eb) => eb.or({ refreshHash: hash, previousHash: hash }))
        .where('expiresAt', '>', Date.now())
        .returning('id')
        .executeTakeFirst();
      if (session) return { accessToken: await accessTokens.issue(session.id), refreshToken: next };
      // Nothing tells the thief from the owner, so the session ends for both.
      await end(refreshToken);
      throw (await isDeleted(db, userId))
        ? new Refusal(401, 'account_deleted', 'This account has been deleted')
        : new Refusal(401, 'session_ended', 'This session has ended: sign in again');
    },

    async identify(accessToken) {
      const sessionId = await accessTokens.verify(accessToken);
      return (sessionId && (await viewersOfSession(db, sessionId))[0]) || null;
    },
  };
}
