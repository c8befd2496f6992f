import { create } from 'axios';
import { SERVER_URL } from './serverUrl';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Chosen when the call is made, so that a sign-in while it waits cannot change whose call it is. */
    accessToken?: string;
  }
}

const TIMEOUT_MS = 15_000;

/** The one axios instance. Calls go through `callApi`. */
export const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });

http.interceptors.request.use((config) => {
  if (config.accessToken) config.headers.setAuthorization(`Bearer ${config.accessToken}`);
  return config;
});
