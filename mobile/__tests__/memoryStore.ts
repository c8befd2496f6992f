import type { QueuedWrite, WriteStore } from '../lib/outbox/types';

/** The offline queue's store, in memory. Like the real one, it gives back only what survives JSON. */
export function memoryStore(): WriteStore {
  const rows = new Map<number, string>();
  let lastId = 0;
  return {
    all: async () => [...rows.values()].map((row): QueuedWrite => JSON.parse(row)),
    async add(write) {
      rows.set(++lastId, JSON.stringify({ ...write, id: lastId }));
      return lastId;
    },
    remove: async (id) => void rows.delete(id),
  };
}
