import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { getOrCreateSecret } from '../db/secrets';
import type { Db } from '../db/tables';

const LIFETIME = '15m';
const REMEMBERED_TOKENS = 10_000;

export interface AccessTokens {
  issue(sessionId: string): Promise<string>;
  /** The ID of its session, or null for a token that is forged or expired. */
  verify(token: string): Promise<string | null>;
}

export async function createAccessTokens(db: Db): Promise<AccessTokens> {
  const secret = Buffer.from(await getOrCreateSecret(db, 'accessTokens'), 'base64url');
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // Checking a signature goes through the thread pool, and costs more than most requests.
  const verified = new LRUCache<string, { sub?: string; exp?: number }>({ max: REMEMBERED_TOKENS });

  return {
    issue: (sessionId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(sessionId)
        .setExpirationTime(LIFETIME)
        .sign(key),
    async verify(token) {
      const claims =
        verified.get(token) ??
        (await jwtVerify(token, key, { algorithms: ['HS256'] }).catch(() => null))?.payload;
      if (!claims?.sub || (claims.exp ?? 0) * 1000 <= Date.now()) return null;
      verified.set(token, claims);
      return claims.sub;
    },
  };
}
