import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startChangePoller } from '../changePoller';

/** Each catch-up after the first hangs until the test ends it. */
let rounds;
let poller;
beforeEach(async () => {
  vi.useFakeTimers();
  rounds = undefined;
  poller = await startChangePoller(
    'Copy',
    async () => rounds && new Promise((end) => rounds.push(end)),
    vi.fn(),
  );
  rounds = [];
});
afterEach(() => vi.useRealTimers());

function waitForFresh() {
  const state = { isDone: false };
  poller.fresh().then(() => (state.isDone = true));
  return state;
}

test('a caller is not served by a catch-up that began before it, and callers share the next one', async () => {
  const first = waitForFresh();
  await vi.advanceTimersByTimeAsync(1);
  const later = [waitForFresh(), waitForFresh()];
  rounds[0]();
  await vi.advanceTimersByTimeAsync(1);
  expect([first, ...later].map(({ isDone }) => isDone)).toEqual([true, false, false]);
  rounds[1]();
  await vi.advanceTimersByTimeAsync(1);
  expect([...later.map(({ isDone }) => isDone), rounds.length]).toEqual([true, true, 2]);
});

test('a database that hangs delays one request by a second and the next ones not at all, until it answers', async () => {
  const first = waitForFresh();
  await vi.advanceTimersByTimeAsync(1000);
  const second = waitForFresh();
  await vi.advanceTimersByTimeAsync(0);
  expect([first.isDone, second.isDone]).toEqual([true, true]);
  rounds[0]();
  await vi.advanceTimersByTimeAsync(0);
  const third = waitForFresh();
  await vi.advanceTimersByTimeAsync(1);
  expect(third.isDone).toBe(false);
});

test('it catches up by itself within a second', async () => {
  await vi.advanceTimersByTimeAsync(999);
  expect(rounds).toHaveLength(1);
});
