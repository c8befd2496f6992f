import { createStore, type StoreApi } from 'zustand';
import { ApiFailure } from '../api/failure';
import { backoffMs, FIRST_RETRY_MS, refusalIn } from './retry';
import type { QueuedWrite, WriteKind, WriteStore } from './types';

/** For each kind, so that slow uploads never hold up a favorite. */
const MAX_SENDING = 3;
const RATE_LIMIT_PAUSE_MS = 15_000;

interface RetryState {
  failures: number;
  failedAt: number;
  retryAt: number;
  /** The server itself failed, so a new connection or a new session is no reason to try sooner. */
  serverFault: boolean;
}

interface Outbox {
  /** Every user's, oldest first. */
  writes: StoreApi<QueuedWrite[]>;
  define<Payload>(name: string, kind: WriteKind<Payload>): void;
  /** Resolves once `writes` holds what was stored. */
  load(): Promise<void>;
  /** Resolves once the write is stored. */
  add(write: Omit<QueuedWrite, 'id'>): Promise<void>;
  /** Sends this user's writes from now on; with null, nobody's. Call it again when the network is back. */
  sendFor(userId: string | null): Promise<void>;
}

/** A write leaves the store only once the server has taken or refused it. */
export function createOutbox(store: WriteStore): Outbox {
  const writes = createStore<QueuedWrite[]>(() => []);
  const kinds = new Map<string, WriteKind<unknown>>();
  const sending = new Set<QueuedWrite>();
  const retries = new Map<number, RetryState>();
  let sender: string | null = null;
  let pausedUntil = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let loading: Promise<void> | undefined;

  function parsed(write: QueuedWrite): QueuedWrite[] {
    const result = kinds.get(write.kind)?.stored.safeParse(write.payload);
    return result?.error ? [] : [result ? { ...write, payload: result.data } : write];
  }

  function load(): Promise<void> {
    return (loading ??= store.all().then(
      (stored) => writes.setState(stored.flatMap(parsed), true),
      (error) => {
        loading = undefined;
        throw error;
      },
    ));
  }

  function scheduleRetry({ id }: QueuedWrite, error: unknown): void {
    const failures = (retries.get(id)?.failures ?? 0) + 1;
    const failedAt = performance.now();
    const failure = error instanceof ApiFailure ? error : null;
    const serverFault = (failure?.status ?? 0) >= 429;
    retries.set(id, { failures, failedAt, retryAt: failedAt + backoffMs(failures), serverFault });
    if (failure?.problem?.code === 'rate_limited') pausedUntil = failedAt + RATE_LIMIT_PAUSE_MS;
  }

  async function deliver(write: QueuedWrite, kind: WriteKind<unknown>): Promise<void> {
    sending.add(write);
    try {
      await kind.send(write.payload, write.userId).catch((error: unknown) => {
        const problem = refusalIn(error);
        if (!problem) throw error;
        return kind.refused(write.payload, problem, write.userId);
      });
      await store.remove(write.id);
      retries.delete(write.id);
      writes.setState((all) => all.filter((other) => other !== write), true);
    } catch (error) {
      scheduleRetry(write, error);
    }
    sending.delete(write);
    advance();
  }

  /** Starts the first write of each lane that is free and due, and sets the timer for the next that will be. */
  function advance(): void {
    clearTimeout(timer);
    const now = performance.now();
    const lanes = new Set<string>();
    let nextAt = Infinity;
    for (const write of writes.getState()) {
      const lane = `${write.kind}/${write.lane}`;
      if (write.userId !== sender || lanes.has(lane)) continue;
      lanes.add(lane);
      const kind = kinds.get(write.kind);
      if (!kind || sending.has(write)) continue;
      const dueAt = Math.max(pausedUntil, retries.get(write.id)?.retryAt ?? 0);
      if (dueAt > now) nextAt = Math.min(nextAt, dueAt);
      else if ([...sending].filter((other) => other.kind === write.kind).length < MAX_SENDING)
        void deliver(write, kind);
    }
    if (nextAt < Infinity) timer = setTimeout(advance, Math.ceil(nextAt - now));
  }

  return {
    writes,
    load,
    define(name, kind) {
      kinds.set(name, kind);
      writes.setState((all) => all.flatMap((write) => (write.kind === name ? parsed(write) : write)), true);
      advance();
    },
    async add(write) {
      await load();
      const id = await store.add(write);
      writes.setState((all) => [...all, { ...write, id }], true);
      advance();
    },
    async sendFor(userId) {
      sender = userId;
      for (const retry of retries.values()) {
        if (!retry.serverFault) retry.retryAt = retry.failedAt + FIRST_RETRY_MS;
      }
      await load();
      advance();
    },
  };
}
