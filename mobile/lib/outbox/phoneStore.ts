import { withDb } from '../storage/database';
import type { QueuedWrite, WriteStore } from './types';

export const phoneStore: WriteStore = {
  async all() {
    const rows = await withDb((db) =>
      db.getAllAsync<QueuedWrite<string>>('select * from outbox order by id'),
    );
    return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }));
  },
  async add({ userId, kind, lane, payload }) {
    const { lastInsertRowId } = await withDb((db) =>
      db.runAsync('insert into outbox (userId, kind, lane, payload) values (?, ?, ?, ?)', [
        userId,
        kind,
        lane,
        JSON.stringify(payload),
      ]),
    );
    return lastInsertRowId;
  },
  async remove(id) {
    await withDb((db) => db.runAsync('delete from outbox where id = ?', id));
  },
};
