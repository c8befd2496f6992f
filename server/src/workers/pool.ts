import pLimit, { type LimitFunction } from 'p-limit';
import type { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import { packageFile } from '../packageFile';
import type { JobCall, JobOutcome } from './jobs.worker';

export interface JobOptions {
  /** It may take over about 50 ms. */
  isLong: boolean;
  /** Drops the job while it waits. A long job is also ended while it runs. */
  signal?: AbortSignal;
  /** Whose long job it is. Each owner has one in the queue at a time, so that none can fill it. */
  owner?: string;
}

type InputOf<Job> = Job extends (input: infer Input) => unknown ? Input : never;
type ResultOf<Job> = Job extends (input: never) => infer Result ? Awaited<Result> : never;

/** Runs a function that a worker module exports. An input that is large can be a function, called at the job's turn. */
export type RunJob<Jobs> = <Name extends keyof Jobs & string>(
  name: Name,
  input: InputOf<Jobs[Name]> | (() => Promise<InputOf<Jobs[Name]>>),
  options: JobOptions,
) => Promise<ResultOf<Jobs[Name]>>;

export interface Workers {
  /** The jobs of `MODULE.worker.ts`. */
  jobsOf<Jobs>(module: string): RunJob<Jobs>;
  close(): Promise<void>;
}

export interface WorkerOptions {
  /** More than one, for a command that has the machine to itself. */
  shortThreads?: number;
}

/**
 * One thread for each length of job, so that a short job never waits for a long one. The long thread runs one job at
 * a time, which bounds its memory, and soon ends when idle, which gives that memory back.
 */
const LANES = {
  short: { concurrentTasksPerWorker: 32, idleTimeout: 300_000 },
  long: { concurrentTasksPerWorker: 1, idleTimeout: 5_000 },
};
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 320 };

/** The threads that keep heavy work off the event loop. Each starts when it is first needed. */
export function createWorkers({ shortThreads = 1 }: WorkerOptions = {}): Workers {
  const pools = new Map<keyof typeof LANES, Piscina>();
  const owners = new Map<string, { limit: LimitFunction; jobs: number }>();
  // Jobs wait here, since Piscina would leave its own queue waiting for ever once a thread has been ended.
  const limits = {
    short: pLimit(LANES.short.concurrentTasksPerWorker),
    long: pLimit(LANES.long.concurrentTasksPerWorker),
  };
  let isClosed = false;

  async function run(call: JobCall, { isLong, signal }: JobOptions): Promise<unknown> {
    signal?.throwIfAborted();
    const input = typeof call.input === 'function' ? await call.input() : call.input;
    const { Piscina } = await import('piscina');
    if (isClosed) throw new Refusal(503, 'unavailable', 'The server is stopping');
    const lane = isLong ? 'long' : 'short';
    const threads = isLong ? 1 : shortThreads;
    const pool =
      pools.get(lane) ??
      new Piscina({
        ...LANES[lane],
        filename: packageFile('dist/server/jobs.worker.js'),
        // Piscina would start another thread only once the first had all the jobs that it takes.
        minThreads: threads > 1 ? threads : 0,
        maxThreads: threads,
        resourceLimits: HEAP_LIMITS,
        atomics: 'disabled',
        recordTiming: false,
      });
    pools.set(lane, pool);
    // Piscina aborts a running job by ending its thread, which short jobs share.
    const outcome: JobOutcome = await pool.run({ ...call, input }, { signal: isLong ? signal : null });
    if ('result' in outcome) return outcome.result;
    if ('failure' in outcome) throw Object.assign(new Error(), outcome.failure);
    const { status, code, message, field } = outcome.refusal;
    throw new Refusal(status, code, message, field);
  }

  function runInOwnersTurn(call: JobCall, options: JobOptions): Promise<unknown> {
    const { owner = '' } = options;
    const queue = owners.get(owner) ?? { limit: pLimit(1), jobs: 0 };
    owners.set(owner, queue);
    queue.jobs++;
    return queue
      .limit(() => limits.long(run, call, options))
      .finally(() => --queue.jobs || owners.delete(owner));
  }

  return {
    jobsOf: (module) => (name, input, options) => {
      const call = { module, name, input, isLong: options.isLong };
      return (
        options.isLong ? runInOwnersTurn(call, options) : limits.short(run, call, options)
      ) as Promise<never>;
    },
    async close() {
      isClosed = true;
      await Promise.all([...pools.values()].map((pool) => pool.destroy()));
    },
  };
}
