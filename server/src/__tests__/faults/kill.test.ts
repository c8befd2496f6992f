import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../config';
import { openDatabase } from '../../db/open';
import { picture } from '../../photos/__tests__/upload';
import { caller, formWith, signUpAt } from '../overHttp';
import { createSandbox } from '../sandbox';
import { seedRoute } from '../seedRoute';
import { steadyTrack } from '../steadyTrack';

const KILLS = 50;

test(
  `no acknowledged write is lost over ${KILLS} kills in the middle of writes`,
  { timeout: 900_000 },
  async () => {
    const sandbox = await createSandbox();
    onTestFinished(sandbox.close);
    const db = await openDatabase(readConfig(sandbox.env));
    const route = await seedRoute(db).finally(() => db.destroy());
    const track = steadyTrack({ minutes: 5 });
    const acknowledged = [];
    let [lastReview, reviewCount, photoCount] = [0, 0, 0];
    let server = await sandbox.serve();
    let { refreshToken } = await signUpAt(server.url);

    async function connect() {
      const { body } = await caller(server.url)('POST', '/api/auth/refresh', { refreshToken });
      ({ refreshToken } = body);
      return caller(server.url, body.accessToken);
    }

    for (let round = 0; round < KILLS; round++) {
      const call = await connect();
      const { body: own } = await call('GET', `/api/routes/${route}/review`);
      expect(Number(own.review?.text ?? 0)).toBeGreaterThanOrEqual(lastReview);

      const write = async (...request) => {
        const { status, body } = await call(...request);
        expect(status).toBe(200);
        return body;
      };
      const activity = async () =>
        acknowledged.push(
          `/api/activities/${(await write('PUT', `/api/activities/${randomUUID()}`, { track })).id}/track`,
        );
      const photo = async () => {
        const form = formWith(
          await picture(20 + ++photoCount, 20)
            .jpeg()
            .toBuffer(),
        );
        acknowledged.push(`/api/photos/${(await write('POST', '/api/photos', form)).id}`);
      };
      const review = async () => {
        const text = String(++reviewCount);
        lastReview = Number(
          (
            await write('PUT', `/api/routes/${route}/review`, {
              stars: 1 + (reviewCount % 5),
              text,
              walkedIt: true,
            })
          ).text,
        );
      };
      const forever = async (once) => {
        for (;;) await once();
      };
      await activity();
      // One photo a round, since an account may hold only so many that nothing uses.
      const writers = Promise.allSettled([forever(activity), forever(activity), forever(review), photo()]);
      await sleep(20 + ((round * 37) % 150));
      await server.stop('SIGKILL');
      // A cut connection is a TypeError. Anything else is a wrong answer.
      expect((await writers).filter(({ reason }) => reason && !(reason instanceof TypeError))).toEqual([]);
      server = await sandbox.serve();
    }

    const call = await connect();
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILLS);
    for (const path of acknowledged) expect([path, (await call('GET', path)).status]).toEqual([path, 200]);
    const { body: reviews } = await call('GET', `/api/routes/${route}/reviews`);
    expect(reviews).toMatchObject({ ratingCount: 1, ratingAvg: reviews.items[0].stars });
  },
);
