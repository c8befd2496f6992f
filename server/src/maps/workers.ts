import type { Piscina } from 'piscina';
import { Refusal } from '../http/refusal';
import type { JobInput, JobName, JobResult, MapCaches, Outcome } from './maps.worker';
import { MAPS_WORKER, type MapFiles } from './regionFiles';

export interface MapWorkers {
  run<N extends JobName>(
    name: N,
    files: MapFiles,
    input: JobInput<N>,
    thread?: keyof typeof POOLS,
  ): Promise<JobResult<N>>;
  close(): Promise<void>;
}

/**
 * One thread each, as a busy thread holds about 70 MB. Packs take turns in the `bulk` one, so that a long trail or a
 * crowd of downloads holds up no tile.
 */
const POOLS = {
  quick: { concurrentTasksPerWorker: 6, maxWaiting: 5_000 },
  bulk: { concurrentTasksPerWorker: 8, maxWaiting: 500 },
};
const IDLE_THREAD_MS = 300_000;
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };

/** The threads that read the region's archives. Each starts when it is first needed. */
export function createMapWorkers(caches: MapCaches): MapWorkers {
  const pools = new Map<keyof typeof POOLS, Piscina>();
  let closed = false;

  return {
    async run(name, files, input, thread = 'quick') {
      // sharp asks to be loaded by the main thread first, so that its libraries outlive any one worker.
      const needsSharp = files.terrain !== null || name === 'thumbnail';
      const [{ Piscina }] = await Promise.all([import('piscina'), needsSharp && import('sharp')]);
      const { maxWaiting, concurrentTasksPerWorker } = POOLS[thread];
      let pool = pools.get(thread);
      if (closed || (pool?.queueSize ?? 0) >= maxWaiting)
        throw new Refusal(503, 'unavailable', 'The server has too many maps to draw: try again shortly');
      pool ??= new Piscina({
        concurrentTasksPerWorker,
        filename: MAPS_WORKER,
        workerData: caches,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: IDLE_THREAD_MS,
        resourceLimits: HEAP_LIMITS,
        atomics: 'disabled',
        recordTiming: false,
      });
      pools.set(thread, pool);

      const outcome: Outcome<JobResult<typeof name>> = await pool.run({ name, files, input });
      if ('regionError' in outcome) throw new Refusal(503, 'map_damaged', outcome.regionError);
      if ('failure' in outcome) throw Object.assign(new Error(outcome.failure), { code: outcome.code });
      return outcome.result;
    },

    async close() {
      closed = true;
      await Promise.all([...pools.values()].map((pool) => pool.destroy()));
    },
  };
}
