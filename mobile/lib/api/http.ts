import { create } from 'axios';
import { SERVER_URL } from './serverUrl';

const TIMEOUT_MS = 15_000;

/** The one axios instance. Calls go through `callApi`. */
export const http = create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS });
