import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { sql } from 'kysely';
import { precompile } from '../db/precompile';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { detailJson } from './detail';
import { catalogJobs } from './jobs';
import { loadStoredDetail, type VersionRow } from './read';

interface DetailCall {
  reply: FastifyReply;
  signal: AbortSignal;
}

interface DetailOptions {
  /** More fields for the answer. */
  extra?: object;
  /** Gets the gzipped answer. */
  onBuilt?(gzipped: Uint8Array): void;
}

export type DetailSender = (
  call: DetailCall,
  row: VersionRow,
  options?: DetailOptions,
) => Promise<FastifyReply>;

/** By the bytes stored, the JSON takes about 10 ms to write at the first size, and 50 ms at the second. */
const MAX_INLINE_BYTES = 120_000;
const MAX_SHORT_JOB_BYTES = 500_000;

const selectSize = precompile((db, versionId) =>
  db
    .selectFrom('routeTraces')
    .select(sql<number>`length(geometry) + octet_length(turns)`.as('bytes'))
    .where('versionId', '=', versionId),
);

/** Answers with all of a version. A large one is written in a worker, so that it holds up no other request. */
export function createDetailSender(api: Api, services: Services): DetailSender {
  const { db } = services;
  const run = catalogJobs(services);
  return async (call, row, { extra, onBuilt } = {}) => {
    const bytes = Number((await selectSize(db, row.id))[0]?.bytes ?? 0);
    const read = () => loadStoredDetail(db, row, extra);
    const isLong = bytes > MAX_SHORT_JOB_BYTES;
    async function load(): Promise<Uint8Array> {
      const gzipped =
        bytes <= MAX_INLINE_BYTES
          ? await promisify(gzip)(detailJson(await read()), { level: 1 })
          : await run('gzipDetail', read, { isLong, signal: call.signal, owner: call.reply.request.ip });
      onBuilt?.(gzipped);
      return gzipped;
    }
    return api.sendGzippedJson(call.reply, { isLarge: isLong, load });
  };
}
