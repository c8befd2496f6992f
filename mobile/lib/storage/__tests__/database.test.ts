import { ApiFailure } from '../../api/failure';
import { inTransaction } from '../database';
import { removeValues, storeValue, readValue } from '../keyValueStore';
import { networkFirst } from '../../api/networkFirst';

test('a transaction that fails takes no other write down with it', async () => {
  const failing = inTransaction(async (db) => {
    await db.runAsync("insert into kept values ('inside', '1')");
    throw new Error('midway');
  });
  const beside = storeValue('beside', 2);
  await expect(failing).rejects.toThrow('midway');
  await beside;
  expect([await readValue('inside'), await readValue('beside')]).toEqual([null, 2]);
});

test('a stored answer serves offline, but not once the server refuses', async () => {
  await networkFirst('page/1', async () => 'fresh');
  expect(await networkFirst('page/1', () => Promise.reject(new ApiFailure(null, null)))).toBe('fresh');
  const gone = new ApiFailure(404, { code: 'not_found', message: 'gone' });
  await expect(networkFirst('page/1', () => Promise.reject(gone))).rejects.toBe(gone);
  await removeValues('page/');
  expect(await readValue('page/1')).toBeNull();
});
