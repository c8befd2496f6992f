import { statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { readConfig } from '../../config';
import { openDatabase, sqliteFileIn } from '../open';
import { LOG_BYTES } from '../wal';

async function setUp() {
  const sandbox = await createSandbox({ DATABASE_URL: '' });
  const db = await openDatabase(readConfig(sandbox.env));
  onTestFinished(() => db.destroy().then(sandbox.close));
  const add = (on, name) => on.insertInto('secrets').values({ name, value: '' }).execute();
  const names = async () => (await db.selectFrom('secrets').select('name').execute()).map(({ name }) => name);
  return { db, add, names, file: sqliteFileIn(sandbox.env.DATA_DIR) };
}

test("a write that waits for another process's lock holds up no read", async () => {
  const { db, add, names, file } = await setUp();
  const other = new Sqlite(file).exec('begin immediate');
  const writing = db.transaction().execute((trx) => add(trx, 'waited'));
  await new Promise(setImmediate);
  expect(await names()).toEqual([]);
  other.close();
  await writing;
  expect(await names()).toEqual(['waited']);
});

test('nobody sees a transaction that is open, or is rolled back with it', async () => {
  const { db, add, names } = await setUp();
  let beside;
  const failing = db.transaction().execute(async (trx) => {
    await add(trx, 'inside');
    beside = Promise.all([names(), add(db, 'beside')]);
    await new Promise(setImmediate);
    throw new Error('midway');
  });
  await expect(failing).rejects.toThrow('midway');
  expect([(await beside)[0], await names()]).toEqual([[], ['beside']]);
});

test('a write is answered only once the log is synced, and a slow disk holds up no read', async () => {
  const { db, add, names } = await setUp();
  const handle = await open(import.meta.filename);
  const syncs = [];
  const datasync = vi.spyOn(Object.getPrototypeOf(handle), 'datasync');
  datasync.mockImplementation(() => new Promise((resolve, reject) => syncs.push({ resolve, reject })));
  onTestFinished(() => datasync.mockRestore());
  await handle.close();

  const answered = [];
  const first = add(db, 'first').then(() => answered.push('first'));
  await expect.poll(() => syncs).toHaveLength(1);
  const later = Promise.allSettled([add(db, 'second'), db.transaction().execute((trx) => add(trx, 'third'))]);
  await expect.poll(names).toHaveLength(3);
  expect(answered).toEqual([]);
  syncs[0].resolve();
  await first;
  // The first sync began before those two commits, so it does not answer for them.
  await expect.poll(() => syncs).toHaveLength(2);
  syncs[1].reject(new Error('EIO'));
  expect((await later).map(({ reason }) => reason?.message)).toEqual(['EIO', 'EIO']);
});

test('the log starts anew under writes that never pause', async () => {
  const { db, add, file } = await setUp();
  const sizeOfLog = () => statSync(`${file}-wal`).size;
  let count = 0;
  const write = () => add(db, String(count++).padEnd(20_000));
  while (sizeOfLog() <= LOG_BYTES) await write();
  while (sizeOfLog() > LOG_BYTES) await Promise.all([write(), sleep(5)]);
  expect(sizeOfLog()).toBeLessThanOrEqual(LOG_BYTES);
  expect(statSync(file).size).toBeGreaterThan(LOG_BYTES / 8);
  expect(count).toBeLessThan(3000);
});
