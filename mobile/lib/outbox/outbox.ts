import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { onErasure } from '../session/ownData';
import { useUser } from '../session/store';
import { createOutbox } from './createOutbox';
import { phoneStore } from './phoneStore';
import type { QueuedWrite, WriteKind } from './types';

export const outbox = createOutbox(phoneStore);
onErasure((userId) => outbox.writes.setState((all) => all.filter((write) => write.userId !== userId), true));

/** The signed-in user's writes that are still to be sent, oldest first. */
export function useQueued(matches: (write: QueuedWrite) => boolean = () => true): QueuedWrite[] {
  const userId = useUser()?.id;
  return useStore(
    outbox.writes,
    useShallow((writes) => writes.filter((write) => write.userId === userId && matches(write))),
  );
}

/** How many writes are stored for a user who may not be signed in; with no ID, for anyone. */
export function useQueuedCount(userId?: string): number {
  return useStore(
    outbox.writes,
    (writes) => writes.filter((write) => !userId || write.userId === userId).length,
  );
}

interface WriteQueue<Payload> {
  /** Resolves once the write would survive a restart. The payload must be small, and JSON. */
  add(userId: string, lane: string, payload: Payload): Promise<void>;
  /** What is stored for a user, for code outside React. */
  read(userId: string): Promise<Payload[]>;
  /** The signed-in user's, in one lane or in all. */
  useWaiting(lane?: string): QueuedWrite<Payload>[];
}

/** Declares a kind of write. List its module in `sync/outboxKinds.ts`, so that it is sent after a restart. */
export function defineWrite<Payload>(name: string, kind: WriteKind<Payload>): WriteQueue<Payload> {
  outbox.define(name, kind);
  return {
    add: (userId, lane, payload) => outbox.add({ userId, kind: name, lane, payload }),
    async read(userId) {
      await outbox.load();
      const own = outbox.writes.getState().filter((write) => write.userId === userId && write.kind === name);
      return own.map(({ payload }) => payload as Payload);
    },
    useWaiting: (lane) =>
      useQueued((write) => write.kind === name && (!lane || write.lane === lane)) as QueuedWrite<Payload>[],
  };
}
