// The provider's points API. A proxy or a maintenance page can answer with any status, so only JSON is believed.
import { z } from 'zod';

export const TIMEOUT_SEC = 5;
/** The provider will never take this credit. Any other failure may pass. */
const FINAL_REFUSALS = [404, 410, 422];
/** A longer `Retry-After` is more likely a mistake. */
const MAX_RETRY_AFTER_MS = 86_400_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;
export type Log = { warn(message: string): void };

export interface PointsSettings {
  apiUrl: string;
  clientId: string;
  clientSecret: string;
}

export interface PointsApi {
  /** Safe to repeat. `unknown` means that it has to be. */
  credit(memberId: string, activityId: string, points: number): Promise<'credited' | 'refused' | 'unknown'>;
  /** Null while the provider does not answer. */
  balance(memberId: string): Promise<number | null>;
  /** Until then the provider has asked to be left alone, and no call is sent. */
  pausedUntil(): number;
}

const jsonObject = z.record(z.string(), z.unknown());
const balanceSchema = z.object({ balance: z.int() });

export function basicCredentials({ clientId, clientSecret }: Omit<PointsSettings, 'apiUrl'>): string {
  return `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`;
}

/** The header holds seconds or a date. */
function retryAfterMs({ headers }: Response): number {
  const value = headers.get('retry-after') ?? '';
  const waitMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Math.min(MAX_RETRY_AFTER_MS, waitMs || 0);
}

export function connectPointsApi(settings: PointsSettings, log: Log, send: Fetch): PointsApi {
  let pausedUntil = 0;

  /** Null where there was no answer. `json` is absent where its body is no JSON object. */
  async function call(memberId: string, path: string, init?: RequestInit) {
    if (Date.now() < pausedUntil) return null;
    const url = `${settings.apiUrl.replace(/\/$/, '')}/members/${encodeURIComponent(memberId)}/${path}`;
    try {
      const response = await send(url, {
        ...init,
        headers: {
          authorization: basicCredentials(settings),
          accept: 'application/json',
          'content-type': 'application/json',
        },
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_SEC * 1000),
      });
      const waitMs = response.ok ? 0 : retryAfterMs(response);
      if (waitMs > 0) pausedUntil = Math.max(pausedUntil, Date.now() + waitMs);
      const { data: json } = jsonObject.safeParse(await response.json().catch(() => null));
      return { ok: response.ok, status: response.status, json };
    } catch (error) {
      const { message, cause } = error as Error;
      log.warn(`The loyalty provider does not answer: ${cause instanceof Error ? cause.message : message}`);
      return null;
    }
  }

  return {
    pausedUntil: () => pausedUntil,

    async credit(memberId, activityId, points) {
      const answer = await call(memberId, `credits/${activityId}`, {
        method: 'PUT',
        body: JSON.stringify({ points }),
      });
      if (!answer) return 'unknown';
      const { ok, status, json } = answer;
      // No page is ever served with 204.
      if (status === 204 || (ok && json && !json.error)) return 'credited';
      const isRefused = json !== undefined && FINAL_REFUSALS.includes(status);
      const outcome = isRefused ? 'refused for good' : 'it will be sent again';
      log.warn(
        `The loyalty provider answered a credit with ${status}${json ? '' : ' and no JSON'}: ${outcome}`,
      );
      return isRefused ? 'refused' : 'unknown';
    },

    async balance(memberId) {
      const answer = await call(memberId, 'balance');
      return (answer?.ok ? balanceSchema.safeParse(answer.json).data?.balance : null) ?? null;
    },
  };
}
