import { pathOf, type Endpoint, type RequestOf, type ResponseOf } from '@sentier/core/api/endpoint';
import { problemSchema, type Problem } from '@sentier/core/api/problem';
import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { setOnline } from './online';
import { ApiFailure } from './failure';
import { http } from './http';

/** What a proxy's or a captive portal's own page stands for. */
const NOT_OURS: Problem = { code: 'unavailable', message: 'The answer did not come from Sentier' };

/** One request and its answer, with no session. Fails with an `ApiFailure`, unless it was cancelled. */
export async function sendRequest<E extends Endpoint>(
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
    setOnline(true);
    return data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    const { response } = error;
    setOnline(Boolean(response));
    if (!response) throw new ApiFailure(null, null);
    throw new ApiFailure(response.status, problemSchema.safeParse(response.data).data ?? NOT_OURS);
  }
}
