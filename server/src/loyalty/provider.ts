import type { Configuration } from 'openid-client';
import { Refusal } from '../http/refusal';
import {
  connectPointsApi,
  TIMEOUT_SEC,
  type Fetch,
  type Log,
  type PointsApi,
  type PointsSettings,
} from './pointsApi';

/** The OAuth errors that are the provider's own, or our settings'. No user can mend them by signing in again. */
const PROVIDER_ERRORS = ['server_error', 'temporarily_unavailable', 'unauthorized_client', 'invalid_scope'];

/** What ties the end of a sign-in to its start. */
export interface SignInChecks {
  state: string;
  nonce: string;
  verifier: string;
  redirectUri: string;
}

export interface LoyaltyProvider extends PointsApi {
  isDemo: boolean;
  /** Absolute, or a path on this server. So is the answer of `signInUrl`. */
  rewardsUrl: string;
  signInUrl(checks: SignInChecks): Promise<string>;
  /** The member ID that the provider vouches for, given the query with which its sign-in ended. */
  confirm(checks: SignInChecks, query: string): Promise<string>;
}

export interface ProviderSettings extends PointsSettings {
  issuer: string;
  rewardsUrl: string;
}

const linkFailed = (): Refusal =>
  new Refusal(400, 'link_failed', 'resultUrl: the provider did not confirm this sign-in', 'resultUrl');

/** A provider that signs in by OpenID Connect, and has the points API that docs/activities.md describes. */
export function connectProvider(settings: ProviderSettings, log: Log, send: Fetch = fetch): LoyaltyProvider {
  const { issuer, clientId, clientSecret, rewardsUrl } = settings;
  let discovered: Configuration | undefined;

  function providerDown(error: Error & { error?: string }): never {
    log.warn(`The loyalty provider's sign-in failed: ${error.error ?? error.message}`);
    throw new Refusal(502, 'provider_down', 'The loyalty provider is not working. Try again later');
  }

  async function discover(): Promise<[typeof import('openid-client'), Configuration]> {
    const oidc = await import('openid-client');
    discovered ??= await oidc
      .discovery(new URL(issuer), clientId, undefined, oidc.ClientSecretBasic(clientSecret), {
        [oidc.customFetch]: send as import('openid-client').CustomFetch,
        timeout: TIMEOUT_SEC,
        // Plain HTTP never leaves this machine: the settings see to that.
        execute: issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [],
      })
      .catch(providerDown);
    return [oidc, discovered];
  }

  return {
    ...connectPointsApi(settings, log, send),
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
      const result = new URL(redirectUri + query);
      const { searchParams } = result;
      const error = searchParams.get('error');
      if (searchParams.get('state') !== state) throw linkFailed();
      if (error && PROVIDER_ERRORS.includes(error)) providerDown(new Error(error));
      if (error || !searchParams.get('code')) throw linkFailed();
      const [oidc, server] = await discover();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier };
      const tokens = await oidc.authorizationCodeGrant(server, result, checks).catch((failure: Error) => {
        if (failure instanceof oidc.ResponseBodyError && failure.error === 'invalid_grant')
          throw linkFailed();
        return providerDown(failure);
      });
      return tokens.claims()?.sub ?? providerDown(new Error('no member ID in its answer'));
    },
  };
}
