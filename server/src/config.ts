import path from 'node:path';
import { z } from 'zod';

const folder = z.string().transform((value) => path.resolve(value));
const count = z.coerce.number().int().positive();
const webAddress = z.url({ protocol: /^https?$/ });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected addresses or ranges');

/** Secrets are sent there, so only this machine may be reached without TLS. */
const secureAddress = webAddress.regex(
  /^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/,
  'Expected an https:// address',
);

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.prefault('sentier-data'),
  REGION_DIR: folder.optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PHOTO_DIR: folder.optional(),
  PUBLIC_URL: webAddress.optional(),
  TRUST_PROXY: list.pipe(z.array(proxyAddress)).optional(),
  TERRAIN_ENCODING: z.enum(['mapbox', 'terrarium']).default('mapbox'),
  TILE_CACHE_MB: count.default(500),
  PACK_CACHE_MB: count.default(2000),
  SIGN_INS_PER_MINUTE: count.default(10),
  WRITES_PER_MINUTE: count.default(300),
  LOYALTY_DEMO: z.stringbool().optional(),
  LOYALTY_ISSUER: secureAddress.optional(),
  LOYALTY_CLIENT_ID: z.string().optional(),
  LOYALTY_CLIENT_SECRET: z.string().optional(),
  LOYALTY_API_URL: secureAddress.optional(),
  LOYALTY_REWARDS_URL: webAddress.optional(),
});

export type Config = z.output<typeof settingsSchema>;

/** The settings in the environment. An empty value counts as not set. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}
