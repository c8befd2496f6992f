import type { IncomingMessage } from 'node:http';
import { pipeline, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { acceptsGzip } from './compression';
import { MAX_SMALL_BYTES, type RawBody } from './rawBody';
import { Refusal } from './refusal';
import { createSpool } from './spool';

/** Each takes a few megabytes until it is in its file. */
const LARGE_ANSWERS_IN_MEMORY = 2;
/** Left to itself, the system writes hundreds of megabytes out at once, and every commit waits behind them. */
const MAX_UNSYNCED_BYTES = 2e6;

export interface GzippedJson {
  /** It may be over `MAX_SMALL_BYTES`. */
  isLarge: boolean;
  load(): Promise<Uint8Array> | Uint8Array;
}

export interface Transfers {
  /** Runs `work` on the request's body, once all of it has come. */
  withBody<T>(
    request: FastifyRequest,
    owner: string,
    maxBytes: number,
    work: (body: RawBody) => Promise<T>,
  ): Promise<T>;
  send(reply: FastifyReply, owner: string, answer: GzippedJson): Promise<FastifyReply>;
}

async function* chunksOf(raw: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  const tooLarge = (): Refusal => new Refusal(413, 'too_large', `The body is over ${maxBytes} bytes`);
  if (Number(raw.headers['content-length']) > maxBytes) throw tooLarge();
  let sizeBytes = 0;
  try {
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      if ((sizeBytes += chunk.length) > maxBytes) throw tooLarge();
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(400, 'invalid', 'The body was cut short');
  }
}

function sendGzipped(reply: FastifyReply, gzipped: Readable | Uint8Array, sizeBytes: number): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (acceptsGzip(reply.request))
    return reply.header('content-encoding', 'gzip').header('content-length', sizeBytes).send(gzipped);
  const source = gzipped instanceof Readable ? gzipped : Readable.from([gzipped]);
  // Fastify reports a failure of the last stream, to which `pipeline` passes the others'.
  return reply.send(pipeline(source, createGunzip(), () => undefined));
}

/** Moves large bodies and answers within bounded memory, however many there are and however slow their clients. */
export function createTransfers(folder: string): Transfers {
  const spool = createSpool(folder);
  const limitAnswers = pLimit(LARGE_ANSWERS_IN_MEMORY);
  const oneSyncAtATime = pLimit(1);

  return {
    async withBody({ raw }, owner, maxBytes, work) {
      const chunks = chunksOf(raw, maxBytes);
      try {
        const head: Buffer[] = [];
        for (let sizeBytes = 0; sizeBytes <= MAX_SMALL_BYTES;) {
          const next = await chunks.next();
          if (next.done) return await work({ isLarge: false, sizeBytes, bytes: Buffer.concat(head) });
          head.push(next.value);
          sizeBytes += next.value.length;
        }
        return await spool(owner, Number(raw.headers['content-length']) || maxBytes, async (file) => {
          await file.writeFile(Buffer.concat(head.splice(0)));
          let unsyncedBytes = 0;
          for await (const chunk of chunks) {
            await file.writeFile(chunk);
            if ((unsyncedBytes += chunk.length) < MAX_UNSYNCED_BYTES) continue;
            await oneSyncAtATime(() => file.datasync());
            unsyncedBytes = 0;
          }
          return work({ isLarge: true, sizeBytes: (await file.stat()).size, fd: file.fd });
        });
      } finally {
        // A client reads its refusal only once it has sent the rest.
        await chunks.return(undefined);
        raw.resume();
      }
    },

    async send(reply, owner, { isLarge, load }) {
      if (!isLarge) {
        const bytes = await load();
        return sendGzipped(reply, bytes, bytes.length);
      }
      await limitAnswers(async () => {
        if (reply.raw.destroyed) return;
        const loaded = [await load()];
        const sizeBytes = loaded[0].length;
        // The turn ends once the bytes are in the file. The file lasts until the client has them.
        await new Promise<void>((written, failed) => {
          spool(owner, sizeBytes, async (file) => {
            await file.writeFile(loaded.pop() as Uint8Array);
            sendGzipped(reply, file.createReadStream({ start: 0 }), sizeBytes);
            written();
            await finished(reply.raw);
          }).catch(failed);
        });
      });
      return reply;
    },
  };
}
