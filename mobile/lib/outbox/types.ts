import type { Problem } from '@sentier/core/api/problem';
import type { z } from 'zod';

export interface QueuedWrite<Payload = unknown> {
  /** Grows with each write. */
  id: number;
  userId: string;
  kind: string;
  /** One user's writes of one kind and lane go out in order. Usually the ID of a route or an activity. */
  lane: string;
  payload: Payload;
}

/** Where the queue lasts. */
export interface WriteStore {
  /** Oldest first. */
  all(): Promise<QueuedWrite[]>;
  add(write: Omit<QueuedWrite, 'id'>): Promise<number>;
  remove(id: number): Promise<void>;
}

export interface WriteKind<Payload> {
  /** Reads what any release queued. A write that it cannot read stays in the store, unsent. */
  stored: z.ZodType<Payload>;
  /** Passes `asUser` to every call. It runs again when an answer is lost, so its calls must be safe to repeat. */
  send(payload: Payload, asUser: string): Promise<void>;
  /** Shows the reason, and saves what must not be lost, before the write is dropped. */
  refused(payload: Payload, problem: Problem, userId: string): Promise<void> | void;
}
