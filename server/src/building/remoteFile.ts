import { createWriteStream, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { formatBytes, throttled, type Report } from './progress';

export interface RemoteFile {
  url: string;
  /** Null where the server does not say. */
  sizeBytes: number | null;
  /** Differs once the file has changed, as far as the server tells. */
  version: string;
  acceptsRanges: boolean;
}

const RETRY_DELAYS_MS = [250, 1000, 4000];
const PARTIAL_CONTENT = 206;
const RETRIED_STATUSES = [408, 429, 500, 502, 503, 504];

/** A failure that another try would only repeat. */
class PermanentError extends Error {}

/** Tries again after a failure. A try that raised `progress` does not count, so a long download survives many cuts. */
async function withRetries<T>(url: string, attempt: () => Promise<T>, progress = () => 0): Promise<T> {
  for (let failures = 0, best = progress(); ; failures++) {
    try {
      return await attempt();
    } catch (error) {
      if (progress() > best) [failures, best] = [0, progress()];
      if (error instanceof PermanentError || failures === RETRY_DELAYS_MS.length) {
        const { message, cause } = error as Error;
        throw new Error(`Cannot download ${url}: ${(cause instanceof Error && cause.message) || message}`);
      }
      await sleep(RETRY_DELAYS_MS[failures]);
    }
  }
}

function describe(url: string, { status, headers }: Response): RemoteFile {
  const acceptsRanges = status === PARTIAL_CONTENT;
  const size = acceptsRanges ? headers.get('content-range')?.split('/')[1] : headers.get('content-length');
  // The length of a compressed answer is not the file's.
  const sizeBytes = (!headers.has('content-encoding') && Number(size)) || null;
  const version = `${sizeBytes} ${headers.get('etag') ?? headers.get('last-modified')}`;
  return { url, sizeBytes, version, acceptsRanges };
}

async function request(url: string, range: string, expected?: RemoteFile): Promise<Response> {
  const response = await fetch(url, { headers: { range: `bytes=${range}`, 'accept-encoding': 'identity' } });
  if (response.ok && (!expected || describe(url, response).version === expected.version)) return response;
  await response.body?.cancel();
  if (response.ok) throw new PermanentError('the file changed on the server meanwhile');
  const Failure = RETRIED_STATUSES.includes(response.status) ? Error : PermanentError;
  throw new Failure(`the server answered ${response.status} ${response.statusText}`);
}

/** Asks for one byte, since not every server answers HEAD. */
export function probe(url: string): Promise<RemoteFile> {
  return withRetries(url, async () => {
    const response = await request(url, '0-0');
    await response.body?.cancel();
    return describe(url, response);
  });
}

export function readRange(remote: RemoteFile, offset: number, length: number): Promise<ArrayBuffer> {
  return withRetries(remote.url, async () => {
    const response = await request(remote.url, `${offset}-${offset + length - 1}`, remote);
    if (response.status === PARTIAL_CONTENT) return response.arrayBuffer();
    await response.body?.cancel();
    throw new Error('the server sent the whole file in place of a range');
  });
}

/** Downloads into `file`, which appears only once it is whole. Goes on from what an earlier call left beside it. */
export async function download(remote: RemoteFile, file: string, report: Report): Promise<void> {
  const { url, sizeBytes } = remote;
  const partial = `${file}.part`;
  const heldBytes = (): number => statSync(partial, { throwIfNoEntry: false })?.size ?? 0;
  const progress = throttled(report);

  async function fetchRest(): Promise<void> {
    if (heldBytes() === sizeBytes) return;
    const response = await request(url, `${heldBytes()}-`, remote);
    let doneBytes = response.status === PARTIAL_CONTENT ? heldBytes() : 0;
    async function* counted(): AsyncGenerator<Uint8Array> {
      for await (const chunk of response.body ?? []) {
        progress(
          `Downloading ${url}: ${formatBytes(doneBytes)}${sizeBytes ? ` of ${formatBytes(sizeBytes)}` : ''}`,
        );
        doneBytes += chunk.length;
        yield chunk;
      }
    }
    await pipeline(counted, createWriteStream(partial, { flags: doneBytes > 0 ? 'a' : 'w' }));
    if (sizeBytes !== null && doneBytes < sizeBytes) throw new Error('the server stopped short of its end');
  }

  await withRetries(url, fetchRest, heldBytes);
  await rename(partial, file);
}
