import { pathOf, type Endpoint, type RequestOf, type ResponseOf } from '@sentier/core/api/endpoint';
import { problemSchema, type Problem } from '@sentier/core/api/problem';
import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { noteReach } from '../network/reach';
import { ApiFailure } from './failure';
import { http } from './http';
import { SERVER_URL } from './serverUrl';

/** What a proxy's or a captive portal's own page stands for. */
const NOT_OURS: Problem = { code: 'unavailable', message: 'The answer did not come from Sentier' };

/** Calls an endpoint of `core`. Fails with an `ApiFailure`, unless it was cancelled. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: AxiosRequestConfig,
): Promise<ResponseOf<E>> {
  const { params, query, body } = request as { params?: unknown; query?: unknown; body?: unknown };
  try {
    const url = pathOf(endpoint, params);
    const { data } = await http.request({
      method: endpoint.method,
      url,
      params: query,
      data: body,
      ...options,
    });
    if (endpoint.response && typeof data !== 'object') throw new ApiFailure(502, NOT_OURS);
    noteReach(true);
    return data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    const { response } = error;
    noteReach(Boolean(response));
    if (!response) throw new ApiFailure(null, null);
    throw new ApiFailure(response.status, problemSchema.safeParse(response.data).data ?? NOT_OURS);
  }
}

/** The full address of an endpoint, for what is fetched by an image, a map or a download. */
export function urlOf(endpoint: Endpoint, params?: unknown): string {
  return SERVER_URL + pathOf(endpoint, params);
}
