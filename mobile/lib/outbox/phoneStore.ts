import { z } from 'zod';
import { withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import type { QueuedWrite, WriteStore } from './types';

export const phoneStore: WriteStore = {
  async all() {
    const rows = await withDb((db) =>
      db.getAllAsync<QueuedWrite<string>>('select * from outbox order by id'),
    );
    return rows.map((row) => ({ ...row, payload: parseStored(z.unknown(), row.payload) }));
  },
  async add({ userId, kind, lane, payload }) {
    const sql = 'insert into outbox (userId, kind, lane, payload) values (?, ?, ?, ?)';
    const { lastInsertRowId } = await withDb((db) =>
      db.runAsync(sql, userId, kind, lane, JSON.stringify(payload)),
    );
    return lastInsertRowId;
  },
  async remove(id) {
    await withDb((db) => db.runAsync('delete from outbox where id = ?', id));
  },
};
