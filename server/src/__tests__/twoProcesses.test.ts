import { afterAll, expect, test } from 'vitest';
import { picture } from '../photos/__tests__/upload';
import { readConfig } from '../config';
import { openDatabase } from '../db/open';
import { backdateLinks, signInAtDemo } from './loyaltySignIn';
import { caller, formWith, signUpAt } from './overHttp';
import { createSandbox } from './sandbox';
import { steadyTrack } from './steadyTrack';

// Started at the same moment on an empty database, so that they also race to migrate it and to load the sample.
const sandbox = await createSandbox({ REGION_DIR: '' });
afterAll(sandbox.close);
const servers = await Promise.all([sandbox.serve(), sandbox.serve()]);
const account = await signUpAt(servers[0].url);
const [one, two] = servers.map(({ url }) => caller(url, account.accessToken));

test('each accepts the other’s tokens, and serves its photos', async () => {
  const { body: photo } = await one('POST', '/api/photos', formWith(await picture().jpeg().toBuffer()));
  expect((await two('GET', `/api/photos/${photo.id}`)).status).toBe(200);
  const { body: tokens } = await two('POST', '/api/auth/refresh', { refreshToken: account.refreshToken });
  expect((await caller(servers[0].url, tokens.accessToken)('GET', '/api/me')).body.email).toBe(account.email);
});

test('a route hidden through one is gone from the other’s very next search', async () => {
  await sandbox.sentier('promote', account.email);
  const search = async (call) => (await call('GET', '/api/routes?lat=45.4559&lng=1.9252')).body;
  const before = await search(two);
  expect(new Set(before.items.map(({ title }) => title)).size).toBe(before.total);
  await one('PUT', `/api/moderation/routes/${before.items[0].id}/hidden`, { hidden: true });
  expect((await search(two)).items).toEqual(before.items.slice(1));
});

test('a link begun on one ends on the other, and an activity sent to both is credited once', async () => {
  const { url, ticket } = (await one('GET', '/api/loyalty/sign-in?returnTo=app')).body;
  expect(
    (await two('POST', '/api/loyalty/link', { ticket, resultUrl: await signInAtDemo(url, '1234') })).status,
  ).toBe(200);
  const db = await openDatabase(readConfig(sandbox.env));
  await backdateLinks(db).finally(() => db.destroy());
  const body = { track: steadyTrack() };
  await Promise.all(
    [one, two, one, two].flatMap((call) =>
      ['a', 'b'].map((id) => call('PUT', `/api/activities/${id}`, body)),
    ),
  );
  expect((await one('GET', '/api/loyalty')).body.balance).toBe(150);
  expect((await two('GET', '/api/me/stats')).body).toMatchObject({ activityCount: 2, points: 150 });
});
