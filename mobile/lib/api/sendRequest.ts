import { pathOf, type Endpoint, type RequestOf, type ResponseOf } from '@sentier/core/api/endpoint';
import { problemSchema } from '@sentier/core/api/problem';
import { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ZodObject } from 'zod';
import { ApiFailure } from './failure';
import { http } from './http';
import { setOutage } from './online';

/** What a captive portal answers with, when it does not pass its page off as a success. */
const LOGIN_STATUSES = [401, 403, 407, 511];

/** A proxy can answer 200 with JSON of its own. Only the keys are compared, since a newer server may add values. */
function isOurAnswer({ response }: Endpoint, data: unknown): boolean {
  if (!response) return !data;
  if (typeof data !== 'object' || data === null) return false;
  return !(response instanceof ZodObject) || Object.keys(response.shape).some((key) => key in data);
}

function failureOf(response: AxiosResponse | undefined): ApiFailure {
  if (!response) return new ApiFailure(null, null);
  const problem = problemSchema.safeParse(response.data).data;
  if (problem && response.status >= 400) return new ApiFailure(response.status, problem);
  const isLoginPage = response.status < 400 || LOGIN_STATUSES.includes(response.status);
  return new ApiFailure(null, null, isLoginPage ? 'login_page' : 'server_down');
}

/** One request and its answer, with no session. Fails with an `ApiFailure`, unless it was cancelled. */
export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: AxiosRequestConfig,
): Promise<ResponseOf<E>> {
  const { params, query, body } = request as { params?: unknown; query?: unknown; body?: unknown };
  let response: AxiosResponse | undefined;
  try {
    const url = pathOf(endpoint, params);
    const answer = await http.request({
      method: endpoint.method,
      url,
      params: query,
      data: body,
      ...options,
    });
    if (isOurAnswer(endpoint, answer.data)) {
      setOutage(null);
      return answer.data;
    }
    response = answer;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    response = error.response;
  }
  const failure = failureOf(response);
  // A proxy may turn down one write, such as a large upload, and pass all else.
  if (!response || endpoint.method === 'GET' || !failure.outage) setOutage(failure.outage);
  throw failure;
}
