import { hash as digest, randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

/** 16 MiB and five passes: one of the settings of OWASP's Password Storage Cheat Sheet. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

// Node has four threads for hashing, files and gzip. A burst of sign-ins leaves two for everyone else.
const limit = pLimit(2);

const scryptAsync = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

function derive(password: string, salt: string, cost: ScryptOptions): Promise<Buffer> {
  // Keyboards differ in how they compose accented letters.
  return limit(() => scryptAsync(password.normalize('NFKC'), salt, KEY_BYTES, cost));
}

/** For what is looked up but never shown again: tokens, addresses and IDs. */
export const sha256 = (text: string): string => digest('sha256', text);

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long with no hash as with one, so that timing does not tell which addresses have an account. */
export async function passwordMatches(password: string, hash: string | undefined): Promise<boolean> {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
