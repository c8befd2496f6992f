import type { Configuration } from 'openid-client';
import { z } from 'zod';
import { Refusal } from '../http/refusal';

const TIMEOUT_SEC = 5;
/** The provider will never take this credit. Any other failure may pass. */
const FINAL_REFUSALS = [404, 410, 422];

/** What ties the end of a sign-in to its start. */
export interface SignInChecks {
  state: string;
  nonce: string;
  verifier: string;
  redirectUri: string;
}

export interface LoyaltyProvider {
  isDemo: boolean;
  /** Absolute, or a path on this server. So is the answer of `signInUrl`. */
  rewardsUrl: string;
  signInUrl(checks: SignInChecks): Promise<string>;
  /** The member ID that the provider vouches for, given the query with which its sign-in ended. */
  confirm(checks: SignInChecks, query: string): Promise<string>;
  /** Safe to repeat. `unknown` means that it has to be. */
  credit(memberId: string, activityId: string, points: number): Promise<'credited' | 'refused' | 'unknown'>;
  /** Null while the provider does not answer. */
  balance(memberId: string): Promise<number | null>;
}

export interface ProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
  apiUrl: string;
  rewardsUrl: string;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** A provider that signs in by OpenID Connect, and has the points API that docs/accounts.md describes. */
export function connectProvider(settings: ProviderSettings, send: Fetch = fetch): LoyaltyProvider {
  const { issuer, clientId, clientSecret, apiUrl, rewardsUrl } = settings;
  let discovered: Configuration | undefined;

  async function discover(): Promise<[typeof import('openid-client'), Configuration]> {
    const oidc = await import('openid-client');
    discovered ??= await oidc
      .discovery(new URL(issuer), clientId, undefined, oidc.ClientSecretBasic(clientSecret), {
        [oidc.customFetch]: send as import('openid-client').CustomFetch,
        timeout: TIMEOUT_SEC,
        // Plain HTTP never leaves this machine: the settings see to that.
        execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
      })
      .catch(() => undefined);
    if (!discovered) throw new Refusal(502, 'provider_down', 'The loyalty provider does not answer');
    return [oidc, discovered];
  }

  const callPoints = (memberId: string, path: string, init?: RequestInit): Promise<Response | null> =>
    send(`${apiUrl.replace(/\/$/, '')}/members/${encodeURIComponent(memberId)}/${path}`, {
      ...init,
      headers: { authorization: basicCredentials(settings), 'content-type': 'application/json' },
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_SEC * 1000),
    }).catch(() => null);

  return {
    isDemo: false,
    rewardsUrl,

    async signInUrl({ state, nonce, verifier, redirectUri }) {
      const [oidc, server] = await discover();
      return oidc.buildAuthorizationUrl(server, {
        scope: 'openid',
        redirect_uri: redirectUri,
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async confirm({ state, nonce, verifier, redirectUri }, query) {
      const [oidc, server] = await discover();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier };
      const tokens = await oidc
        .authorizationCodeGrant(server, new URL(redirectUri + query), checks)
        .catch(() => null);
      const memberId = tokens?.claims()?.sub;
      if (!memberId)
        throw new Refusal(
          400,
          'link_failed',
          'resultUrl: the provider did not confirm this sign-in',
          'resultUrl',
        );
      return memberId;
    },

    async credit(memberId, activityId, points) {
      const response = await callPoints(memberId, `credits/${activityId}`, {
        method: 'PUT',
        body: JSON.stringify({ points }),
      });
      await response?.body?.cancel();
      if (response?.ok) return 'credited';
      return response && FINAL_REFUSALS.includes(response.status) ? 'refused' : 'unknown';
    },

    async balance(memberId) {
      const answer = await (await callPoints(memberId, 'balance'))?.json().catch(() => null);
      return z.object({ balance: z.int() }).safeParse(answer).data?.balance ?? null;
    },
  };
}

export function basicCredentials({
  clientId,
  clientSecret,
}: Pick<ProviderSettings, 'clientId' | 'clientSecret'>): string {
  return `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
}
