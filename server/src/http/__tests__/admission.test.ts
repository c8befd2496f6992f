import { setImmediate as nextIteration } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { admitInOrder } from '../admission';

test('requests start in the order that they came, and one with several steps is not overtaken by all the rest', async () => {
  const app = Fastify();
  admitInOrder(app);
  const [started, ended] = [[], []];
  app.get('/:n', async ({ params: { n } }) => {
    started.push(n);
    if (n === '0') for (let step = 0; step < 3; step++) await nextIteration();
    return String(ended.push(n));
  });
  await app.ready();
  const names = Array.from({ length: 100 }, (_, n) => String(n));
  await Promise.all(names.map((n) => app.inject(`/${n}`)));
  expect(started).toEqual(names);
  expect(ended.indexOf('0')).toBeLessThan(20);
});
