import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { readConfig } from '../../config';
import { openDatabase, sqliteFileIn } from '../open';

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
