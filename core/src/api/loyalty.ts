import { z } from 'zod';
import type { Endpoint } from './endpoint';

export type LoyaltyProblem = 'loyalty_unavailable' | 'provider_down' | 'link_failed' | 'member_taken';

/** Where the provider's sign-in hands back to: the phone app, or the web app on the server's own address. */
export const LOYALTY_RETURN_URLS = { app: 'sentier://loyalty', web: '/loyalty' } as const;

const loyaltySchema = z.object({
  provider: z
    .object({ isDemo: z.boolean(), rewardsUrl: z.string() })
    .nullable()
    .describe('Null where none is configured'),
  memberId: z.string().nullable(),
  balance: z.int().nullable().describe('Null while unlinked, or while the provider does not answer'),
});
export type Loyalty = z.infer<typeof loyaltySchema>;

export const getLoyalty = {
  method: 'GET',
  path: '/api/loyalty',
  summary: 'The caller’s loyalty link and balance',
  access: 'member',
  response: loyaltySchema,
} as const satisfies Endpoint;

const timeMs = z.int().describe('Milliseconds since 1970, UTC');

export const getLedger = {
  method: 'GET',
  path: '/api/loyalty/ledger',
  summary: 'The caller’s links and earnings of the last 32 days, from which the app works out points offline',
  access: 'member',
  response: z.object({
    links: z.array(z.object({ memberId: z.string(), linkedAt: timeMs, unlinkedAt: timeMs.nullable() })),
    earnings: z.array(
      z.object({ memberId: z.string(), startedAt: timeMs, endedAt: timeMs, points: z.int() }),
    ),
  }),
} as const satisfies Endpoint;

export const getLoyaltySignIn = {
  method: 'GET',
  path: '/api/loyalty/sign-in',
  summary: 'The address of the provider’s sign-in, and a ticket to hand back with its result within an hour',
  access: 'member',
  query: z.object({ returnTo: z.enum(['app', 'web']) }),
  response: z.object({ url: z.string(), ticket: z.string() }),
} as const satisfies Endpoint;

export const loyaltyCallback = {
  method: 'GET',
  path: '/api/loyalty/callback',
  summary: 'Where the provider sends the browser. Redirects to the app with the same query',
  access: 'guest',
  query: z.object({ state: z.string() }),
} as const satisfies Endpoint;

export const linkLoyalty = {
  method: 'POST',
  path: '/api/loyalty/link',
  summary: 'Confirms a sign-in with the provider, and links its member ID',
  access: 'member',
  body: z.object({
    ticket: z.string().max(2000),
    resultUrl: z.url().max(8000).describe('The address at which the sign-in ended'),
  }),
  response: loyaltySchema,
} as const satisfies Endpoint;

export const unlinkLoyalty = {
  method: 'DELETE',
  path: '/api/loyalty/link',
  summary: 'Removes the link. An activity that started before it still earns',
  access: 'member',
} as const satisfies Endpoint;
