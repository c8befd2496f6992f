import type { SignedIn } from '@sentier/core/api/accounts';
import type { Endpoint, RequestOf, ResponseOf } from '@sentier/core/api/endpoint';
import type { AxiosRequestConfig } from 'axios';
import { endSession, renewSession } from './renew';
import { currentSession } from './store';
import { sendRequest } from '../api/sendRequest';
import { ApiFailure } from '../api/failure';

interface CallOptions extends AxiosRequestConfig {
  /** The call is not made unless this user is the one signed in. */
  asUser?: string;
}

const signedOut = (): ApiFailure =>
  new ApiFailure(401, { code: 'unauthenticated', message: 'Not signed in' });
const isTokenRefusal = (error: unknown): boolean =>
  error instanceof ApiFailure && error.problem?.code === 'unauthenticated';

/**
 * Calls an endpoint of `core` as the signed-in user. A refused token is refreshed once; if that is refused too,
 * the app returns to guest mode. Fails with an `ApiFailure`, unless it was cancelled.
 */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  { asUser, ...options }: CallOptions = {},
): Promise<ResponseOf<E>> {
  const needsUser = endpoint.access !== 'guest' || asUser !== undefined;
  function send(session: SignedIn | null): Promise<ResponseOf<E>> {
    if (needsUser && !session) throw signedOut();
    return sendRequest(endpoint, request, { ...options, accessToken: session?.accessToken });
  }

  const session = currentSession();
  if (!session || (asUser && asUser !== session.user.id)) return send(null);
  try {
    return await send(session);
  } catch (error) {
    if (!isTokenRefusal(error)) throw error;
  }

  // What a guest may read does not wait on a refresh that the server cannot give now.
  const renewed = await (needsUser ? renewSession(session) : renewSession(session).catch(() => null));
  if (!renewed) return send(null);
  try {
    return await send(renewed);
  } catch (error) {
    if (!isTokenRefusal(error)) throw error;
    await endSession(renewed, 'session_ended');
    return send(null);
  }
}
