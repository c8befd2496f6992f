import { ApiFailure } from '../../api/failure';
import { inTransaction } from '../database';
import { forgetKept, freshOrKept, keep, readKept } from '../kept';

test('a transaction that fails takes no other write down with it', async () => {
  const failing = inTransaction(async (db) => {
    await db.runAsync("insert into kept values ('inside', '1')");
    throw new Error('midway');
  });
  const beside = keep('beside', 2);
  await expect(failing).rejects.toThrow('midway');
  await beside;
  expect([await readKept('inside'), await readKept('beside')]).toEqual([null, 2]);
});

test('a kept answer serves offline, but not once the server refuses', async () => {
  await freshOrKept('page/1', async () => 'fresh');
  expect(await freshOrKept('page/1', () => Promise.reject(new ApiFailure(null, null)))).toBe('fresh');
  const gone = new ApiFailure(404, { code: 'not_found', message: 'gone' });
  await expect(freshOrKept('page/1', () => Promise.reject(gone))).rejects.toBe(gone);
  await forgetKept('page/');
  expect(await readKept('page/1')).toBeNull();
});
