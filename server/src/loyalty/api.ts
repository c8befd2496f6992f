import { randomBytes } from 'node:crypto';
import {
  getLedger,
  getLoyalty,
  getLoyaltySignIn,
  linkLoyalty,
  LOYALTY_RETURN_URLS,
  loyaltyCallback,
  unlinkLoyalty,
  type Loyalty,
} from '@sentier/core/api/loyalty';
import type { FastifyRequest } from 'fastify';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { getOrCreateSecret } from '../db/secrets';
import { accountGone } from '../users/users';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { repeatWhileOpen } from '../http/repeat';
import type { Services } from '../services';
import { forgetOldEarnings, readOwnLedger } from './ledger';
import { changeLink } from './links';
import type { LoyaltyProvider, SignInChecks } from './provider';

const TICKET_LIFETIME = '1h';
const FORGET_EVERY_MS = 3_600_000;

const randomText = (): string => randomBytes(32).toString('base64url');

export async function loyaltyApi(
  api: Api,
  { db, config }: Services,
  provider: LoyaltyProvider | null,
): Promise<void> {
  // A ticket carries a sign-in's checks to the app and back, so that any process can finish what another began.
  const ticketKey = Buffer.from(await getOrCreateSecret(db, 'loyaltyTickets'), 'base64url');

  const absolute = (url: string, request: FastifyRequest): string =>
    new URL(url, config.PUBLIC_URL ?? `${request.protocol}://${request.host}`).href;

  function required(): LoyaltyProvider {
    if (!provider) throw new Refusal(409, 'loyalty_unavailable', 'This server has no loyalty provider');
    return provider;
  }

  async function status(userId: string, request: FastifyRequest): Promise<Loyalty> {
    const { loyaltyMemberId: memberId } = await db
      .selectFrom('users')
      .select('loyaltyMemberId')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(accountGone);
    return {
      provider: provider && { isDemo: provider.isDemo, rewardsUrl: absolute(provider.rewardsUrl, request) },
      memberId,
      balance: provider && memberId !== null ? await provider.balance(memberId) : null,
    };
  }

  api.serve(getLoyalty, ({ viewer, request }) => status(viewer.id, request));

  api.serve(getLedger, ({ viewer }) =>
    provider ? readOwnLedger(db, viewer.id) : { links: [], earnings: [] },
  );

  api.serve(getLoyaltySignIn, async ({ viewer, query, request }) => {
    const checks = {
      state: `${query.returnTo}.${randomText()}`,
      nonce: randomText(),
      verifier: randomText(),
      redirectUri: absolute(loyaltyCallback.path, request),
    };
    const ticket = new EncryptJWT(checks)
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .setSubject(viewer.id)
      .setExpirationTime(TICKET_LIFETIME);
    return {
      url: absolute(await required().signInUrl(checks), request),
      ticket: await ticket.encrypt(ticketKey),
    };
  });

  api.serve(loyaltyCallback, ({ query, request, reply }) => {
    const returnUrl = LOYALTY_RETURN_URLS[query.state.startsWith('app.') ? 'app' : 'web'];
    return reply.redirect(returnUrl + new URL(absolute(request.url, request)).search);
  });

  api.serve(linkLoyalty, async ({ viewer, body, request }) => {
    const ticket = await jwtDecrypt<SignInChecks>(body.ticket, ticketKey, { subject: viewer.id }).catch(
      () => null,
    );
    if (!ticket)
      throw new Refusal(400, 'link_failed', 'ticket: expired, or made for another account', 'ticket');
    await changeLink(db, viewer.id, await required().confirm(ticket.payload, new URL(body.resultUrl).search));
    return status(viewer.id, request);
  });

  api.serve(unlinkLoyalty, ({ viewer }) => changeLink(db, viewer.id, null));

  repeatWhileOpen(api.app, FORGET_EVERY_MS, () => forgetOldEarnings(db));
}
