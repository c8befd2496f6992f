// The app's queue against the real server, with no browser.
import { createRequire } from 'node:module';
import fc from 'fast-check';
import { z } from 'zod';
import { shortTrack } from '../server/src/accounts/__tests__/shortTrack';
import { createAccount } from './support/account';
import { expect, test } from './support/test';

// To Node, the app's package is CommonJS.
const load = createRequire(import.meta.url);
const { memoryStore } = load('../mobile/__tests__/memoryStore.ts');
const { ApiFailure } = load('../mobile/lib/api/failure.ts');
const { createOutbox } = load('../mobile/lib/outbox/createOutbox.ts');

test('1,000 queued writes each count once, through lost answers, 5xx, and kills of the app and the server', async ({
  server,
}) => {
  const account = await createAccount(server);
  const routes = (await account.call('GET', '/api/routes?lat=45.4559&lng=1.9252')).items.map(({ id }) => id);
  const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed: 1, numRuns: 10_007 });
  let rolled = 0;
  const roll = () => rolls[rolled++ % rolls.length];
  const track = shortTrack();
  const store = memoryStore();
  const refusals = [];
  let running = server;

  async function send({ method, path, body }) {
    const fate = roll();
    if (fate < 3) throw new ApiFailure(null, null);
    if (fate < 6) throw new ApiFailure(503, { code: 'unavailable', message: '' });
    const response = await fetch(running.url + path, {
      method,
      headers: {
        authorization: `Bearer ${account.accessToken}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const answer = await response.text();
    if (fate < 12) throw new ApiFailure(null, null);
    if (!response.ok) throw new ApiFailure(response.status, JSON.parse(answer));
  }

  /** A killed app's last calls still reach the server, but it never learns how they ended. */
  async function launch() {
    let alive = true;
    const underWay = new Set();
    const outbox = createOutbox({ ...store, remove: async (id) => void (alive && (await store.remove(id))) });
    for (const kind of ['favorite', 'review', 'activity']) {
      outbox.define(kind, {
        stored: z.any(),
        send(request) {
          const call = send(request);
          underWay.add(call);
          return call;
        },
        refused: (_, problem) => void refusals.push(problem),
      });
    }
    await outbox.sendFor(account.id);
    return {
      add: (kind, lane, method, path, body) =>
        outbox.add({ userId: account.id, kind, lane, payload: { method, path, body } }),
      async kill() {
        alive = false;
        await outbox.sendFor(null);
        await Promise.allSettled(underWay);
      },
    };
  }

  const favorites = new Set();
  const reviews = new Map();
  let activityCount = 0;
  let app = await launch();
  for (let n = 1; n <= 1000; n++) {
    const id = routes[roll() % routes.length];
    if (n % 5 === 0) {
      const method = favorites.delete(id) ? 'DELETE' : favorites.add(id) && 'PUT';
      await app.add('favorite', id, method, `/api/favorites/${id}`);
    } else if (n % 5 === 1) {
      reviews.set(id, { stars: 1 + (roll() % 5), text: `Write ${n}` });
      await app.add('review', id, 'PUT', `/api/routes/${id}/review`, { ...reviews.get(id), walkedIt: true });
    } else {
      activityCount++;
      await app.add('activity', `walk-${n}`, 'PUT', `/api/activities/walk-${n}`, { routeId: id, track });
    }
    await new Promise((done) => setTimeout(done, 5));
    if (n % 400 === 0) {
      await running.stop('SIGKILL');
      running = await server.serve({ PORT: new URL(server.url).port });
    } else if (n % 50 === 0) {
      await app.kill();
      app = await launch();
    }
  }
  await expect.poll(async () => (await store.all()).length, { timeout: 240_000 }).toBe(0);

  expect(refusals).toEqual([]);
  expect(await account.call('GET', '/api/me/stats')).toMatchObject({ activityCount });
  expect(new Set((await account.call('GET', '/api/favorites')).items.map(({ id }) => id))).toEqual(favorites);
  for (const [id, review] of reviews) {
    const expected = { ratingCount: 1, ratingAvg: review.stars, items: [review] };
    expect(await account.call('GET', `/api/routes/${id}/reviews`)).toMatchObject(expected);
  }
});
