import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLine } from '../turns';

test('a long line goes ahead in order, a few in each turn, and starts again after it has emptied', async () => {
  const waitInLine = createLine();
  const served = [];
  const all = Array.from({ length: 30 }, (_, i) => waitInLine().then(() => served.push(i)));
  await nextTurn();
  expect(served).toEqual([0, 1, 2, 3]);
  await Promise.all(all);
  await waitInLine();
  expect(served).toEqual([...Array(30).keys()]);
});
