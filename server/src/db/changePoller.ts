import pLimit from 'p-limit';

const POLL_MS = 500;
/** How long a request waits for the database before it is answered from memory as it stands. */
const MAX_WAIT_MS = 1_000;

export interface ChangePoller {
  /** Resolves once memory holds every write committed before the call, unless the database is away or slow. */
  fresh(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Keeps a copy in memory in step with the database. `catchUp` runs once before this resolves, then twice a second and
 * for each caller of `fresh`, never twice at a time. It must cost little when nothing has changed.
 */
export async function startChangePoller(
  what: string,
  catchUp: () => Promise<void>,
  report: (line: string) => void,
): Promise<ChangePoller> {
  await catchUp();
  const oneAtATime = pLimit(1);
  /** The next round, which has not read anything yet and so can serve every caller until it starts. */
  let queued: Promise<void> | null = null;
  let isBehind = false;
  let hasFailed = false;

  async function round(): Promise<void> {
    queued = null;
    try {
      await catchUp();
      if (hasFailed) report(`${what} follows the database again.`);
      isBehind = hasFailed = false;
    } catch (error) {
      if (!hasFailed) report(`${what} cannot read the database and answers from memory: ${String(error)}`);
      hasFailed = true;
    }
  }

  function queue(): Promise<void> {
    queued ??= new Promise((resolve) => {
      const timer = setTimeout(() => {
        isBehind = true;
        resolve();
      }, MAX_WAIT_MS);
      void oneAtATime(round).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    return queued;
  }

  const poll = setInterval(queue, POLL_MS).unref();
  return {
    fresh: () => (isBehind ? Promise.resolve() : queue()),
    stop() {
      clearInterval(poll);
      return oneAtATime(() => undefined);
    },
  };
}
