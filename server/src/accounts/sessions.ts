import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Db } from '../db/tables';
import { secretNamed } from './secrets';

const ACCESS_LIFETIME = '15m';
const REFRESH_LIFETIME_MS = 180 * 24 * 3_600_000;

/** The signed-in user behind a request. */
export interface Viewer {
  id: string;
  role: 'walker' | 'moderator';
  sessionId: string;
}

export interface Sessions {
  open(userId: string): Promise<{ accessToken: string; refreshToken: string }>;
  /** Null for a token that is forged or expired, or whose session has ended. */
  identify(accessToken: string): Promise<Viewer | null>;
}

export async function createSessions(db: Db): Promise<Sessions> {
  const signingKey = Buffer.from(await secretNamed(db, 'accessTokens'), 'base64url');
  return {
    async open(userId) {
      const id = randomUUID();
      const refreshToken = randomBytes(32).toString('base64url');
      const refreshHash = createHash('sha256').update(refreshToken).digest('hex');
      await db
        .insertInto('sessions')
        .values({ id, userId, refreshHash, expiresAt: Date.now() + REFRESH_LIFETIME_MS })
        .execute();
      const token = new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(id)
        .setExpirationTime(ACCESS_LIFETIME);
      return { accessToken: await token.sign(signingKey), refreshToken };
    },

    async identify(accessToken) {
      const verified = await jwtVerify(accessToken, signingKey, { algorithms: ['HS256'] }).catch(() => null);
      if (!verified?.payload.sub) return null;
      const viewer = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(['users.id', 'users.role', 'sessions.id as sessionId'])
        .where('sessions.id', '=', verified.payload.sub)
        .executeTakeFirst();
      return viewer ?? null;
    },
  };
}
