import { addFavorite } from '@sentier/core/api/favorites';
import { putReview } from '@sentier/core/api/reviews';
import { AxiosError } from 'axios';
import fc from 'fast-check';
import { z } from 'zod';
import { FakeRefusal, installFakeApi } from '../../../__tests__/fakeApi';
import { memoryStore } from '../../../__tests__/memoryStore';
import { http } from '../../api/http';
import { callApi } from '../../session/callApi';
import { setSession } from '../../session/store';
import { createOutbox } from '../createOutbox';
import { phoneStore } from '../phoneStore';

const never = () => new Promise(() => undefined);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const sleep = (ms) => new Promise((done) => setTimeout(done, ms));

let server, refusals;
beforeEach(() => {
  jest.useFakeTimers();
  server = installFakeApi();
  refusals = [];
});
afterEach(() => jest.useRealTimers());

/** One run of the app. Once killed, it sends nothing and stores nothing more. */
async function launch(store, userId = 'lea') {
  let alive = true;
  const whileAlive =
    (work) =>
    (...args) =>
      alive ? work(...args) : never();
  const outbox = createOutbox({ all: store.all, add: store.add, remove: whileAlive(store.remove) });
  const refused = whileAlive((payload, { code }) => void refusals.push([payload, code]));
  outbox.define('favorite', {
    stored: z.string(),
    send: whileAlive((id, asUser) => callApi(addFavorite, { params: { id } }, { asUser })),
    refused,
  });
  outbox.define('review', {
    stored: z.object({ id: z.string(), text: z.string() }),
    send: whileAlive(({ id, text }, asUser) =>
      callApi(putReview, { params: { id }, body: { stars: 3, text } }, { asUser }),
    ),
    refused,
  });
  const app = {
    ...outbox,
    favorite: (id, by = userId) => outbox.add({ userId: by, kind: 'favorite', lane: id, payload: id }),
    review: (id, text, by = userId) =>
      outbox.add({ userId: by, kind: 'review', lane: id, payload: { id, text } }),
    async signIn(id) {
      await setSession(server.sessionOf(id));
      await outbox.sendFor(id);
    },
    kill: () => (alive = false),
  };
  await app.signIn(userId);
  return app;
}

test.each(['timeout', 408, 429, 500, 503])(
  'a write that meets %s stays queued, and is sent again',
  async (fault) => {
    const app = await launch(memoryStore());
    server.failNext(addFavorite, fault);
    await app.favorite('a');
    await pass(500);
    expect([app.writes.getState().length, server.favoritesOf('lea').size]).toEqual([1, 0]);
    await pass(20_000);
    expect([app.writes.getState(), [...server.favoritesOf('lea')], refusals]).toEqual([[], ['a'], []]);
  },
);

test.each([
  ['a 404 page', 404, '<html>Not found</html>'],
  ['a 413 page', 413, '<html>Too large</html>'],
  ["a gateway's JSON", 403, { code: 'AccessDenied', message: 'No' }],
  ['a login page', 200, '<html>Wi-Fi</html>'],
  ['a notice of maintenance', 200, { maintenance: true }],
])('%s neither refuses a write nor takes it', async (_, status, data) => {
  const app = await launch(memoryStore());
  http.defaults.adapter = async (config) => {
    const response = { status, data, config, headers: {} };
    if (status === 200) return response;
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, response);
  };
  await app.favorite('a');
  await app.review('a', 'kept');
  await pass(60_000);
  expect([app.writes.getState().length, refusals]).toEqual([2, []]);
  http.defaults.adapter = server.adapter;
  await pass(300_000);
  expect([[...server.favoritesOf('lea')], server.reviews.get('a-lea').text]).toEqual([['a'], 'kept']);
});

test('a refusal drops the write with its reason, and the lane goes on', async () => {
  const store = memoryStore();
  const app = await launch(store);
  server.failNext(putReview, new FakeRefusal(410, 'withdrawn'));
  await app.review('a', 'first');
  await app.review('a', 'second');
  await pass(10);
  expect(refusals).toEqual([[{ id: 'a', text: 'first' }, 'withdrawn']]);
  expect([server.reviews.get('a-lea').text, await store.all()]).toEqual(['second', []]);
});

test('a stored write that cannot be read is kept, and holds up nothing', async () => {
  const store = memoryStore();
  await store.add({ userId: 'lea', kind: 'review', lane: 'a', payload: { words: 'of another release' } });
  const app = await launch(store);
  await app.review('a', 'readable');
  await pass(10);
  expect([server.reviews.get('a-lea').text, app.writes.getState()]).toEqual(['readable', []]);
  expect(await store.all()).toHaveLength(1);
});

test('retries thin out to one in five minutes, and a reconnection brings one at once', async () => {
  const app = await launch(memoryStore());
  server.fault = () => 'timeout';
  await app.favorite('a');
  await pass(3_600_000);
  expect(server.calls.length).toBeGreaterThan(15);
  expect(server.calls.length).toBeLessThan(22);
  server.fault = () => undefined;
  await app.sendFor('lea');
  await pass(1_000);
  expect(app.writes.getState()).toEqual([]);
});

test('a rate limit pauses the whole queue', async () => {
  const app = await launch(memoryStore());
  server.fault = () => 429;
  for (let n = 0; n < 50; n++) await app.favorite(`r${n}`);
  await pass(10_000);
  expect(server.calls.length).toBeLessThan(10);
});

test('slow uploads hold up neither another route nor another kind', async () => {
  const app = await launch(memoryStore());
  server.fault = ({ body }) => (body?.text === 'slow' ? never() : undefined);
  await app.review('a', 'slow');
  await app.review('a', 'behind it');
  await app.review('b', 'quick');
  for (const id of ['c', 'd', 'e']) await app.review(id, 'slow');
  await app.favorite('a');
  await pass(10);
  expect([[...server.reviews.keys()], [...server.favoritesOf('lea')]]).toEqual([['b-lea'], ['a']]);
});

test('a write outlives the session of its user, and waits for that user alone', async () => {
  const app = await launch(memoryStore());
  server.endSessions();
  await app.favorite('a');
  await pass(60_000);
  await app.signIn('tom');
  await pass(600_000);
  expect([server.favoritesOf('tom').size, server.favoritesOf('lea').size, refusals]).toEqual([0, 0, []]);
  await app.signIn('lea');
  await pass(10);
  expect([...server.favoritesOf('lea')]).toEqual(['a']);
});

test.each([
  ['in memory', memoryStore(), 1],
  ['in SQLite', phoneStore, 2],
])(
  '1,000 writes %s each arrive exactly once, through timeouts, 5xx, expired tokens and restarts',
  async (_, store, seed) => {
    const rolls = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 20_011 });
    let rolled = 0;
    const roll = () => rolls[rolled++ % rolls.length];
    const met = new Set();
    server.fault = async () => {
      const fault = ['timeout', 'lost', 500, 503, 429][Math.floor(roll() / 8)];
      met.add(fault);
      await sleep(fault === 'timeout' ? 15_000 : roll() * 5);
      return fault;
    };
    // Like the real server, this takes a repeat of the review that it has as no change.
    const arrived = {};
    let repeats = 0;
    server.serve(putReview, ({ userId, params, body }) => {
      const texts = (arrived[`${userId}/${params.id}`] ??= []);
      if (texts.at(-1) === body.text) repeats++;
      else texts.push(body.text);
      return {
        ...body,
        id: 'x',
        routeId: params.id,
        authorId: userId,
        authorName: '',
        hidden: false,
        createdAt: new Date().toISOString(),
      };
    });

    const queued = {};
    let userId = 'lea';
    let restarts = 0;
    let app = await launch(store, userId);
    async function step() {
      await pass(roll() * 20);
      const event = roll();
      if (event < 3) {
        app.kill();
        restarts++;
        app = await launch(store, userId);
      } else if (event < 5) await app.signIn((userId = userId === 'lea' ? 'tom' : 'lea'));
      else if (event < 8) server.expireAccessTokens();
    }
    for (let n = 0; n < 1000; n++) {
      const routeId = `route-${roll() % 40}`;
      await app.review(routeId, `write ${n}`, userId);
      (queued[`${userId}/${routeId}`] ??= []).push(`write ${n}`);
      await step();
    }
    for (let steps = 0; app.writes.getState().length > 0 && steps < 20_000; steps++) await step();

    expect(arrived).toEqual(queued);
    expect([await store.all(), refusals]).toEqual([[], []]);
    expect(met.size).toBe(6);
    expect(Math.min(restarts, repeats)).toBeGreaterThan(20);
  },
);
