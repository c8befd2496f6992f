import { z } from 'zod';
import { inTransaction } from '../database';
import { removeValues, storeValue, readValue } from '../keyValueStore';

test('a transaction that fails takes no other write down with it', async () => {
  const failing = inTransaction(async (db) => {
    await db.runAsync("insert into kept values ('inside', '1')");
    throw new Error('midway');
  });
  const beside = storeValue('beside', 2);
  await expect(failing).rejects.toThrow('midway');
  await beside;
  expect([await readValue('inside', z.number()), await readValue('beside', z.number())]).toEqual([null, 2]);
});

test('values are removed by their prefix', async () => {
  for (const key of ['page/1', 'pages']) await storeValue(key, 1);
  await removeValues('page/');
  expect([await readValue('page/1', z.number()), await readValue('pages', z.number())]).toEqual([null, 1]);
});
