import { pathOf, type Endpoint } from '@sentier/core/api/endpoint';
import { SERVER_URL } from './serverUrl';

/** The full address of an endpoint, for what is fetched by an image, a map or a download. */
export function urlOf(endpoint: Endpoint, params?: unknown): string {
  return SERVER_URL + pathOf(endpoint, params);
}
