import { expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../../../scripts/postgres';
import { caller, signUpAt } from '../overHttp';
import { createSandbox } from '../sandbox';

const programs = findPostgres();

test.skipIf(!programs)(
  'while PostgreSQL is gone the server says so and still searches, and it recovers by itself',
  async () => {
    const postgres = startPostgres(programs);
    onTestFinished(postgres.remove);
    const sandbox = await createSandbox({ DATABASE_URL: '', REGION_DIR: '' });
    onTestFinished(sandbox.close);
    const server = await sandbox.serve({ DATABASE_URL: postgres.url });
    const [guest, member] = [
      caller(server.url),
      caller(server.url, (await signUpAt(server.url)).accessToken),
    ];
    const search = () => guest('GET', '/api/routes?lat=45.4559&lng=1.9252');
    const before = await search();
    const favorite = (i) => member('PUT', `/api/favorites/${before.body.items[i].id}`);
    await favorite(0);

    postgres.halt();
    const unavailable = { status: 503, body: { code: 'unavailable' } };
    expect([await guest('GET', '/api/health'), await favorite(1)]).toMatchObject([unavailable, unavailable]);
    expect(await search()).toEqual(before);

    postgres.start();
    expect((await favorite(1)).status).toBe(204);
    expect((await member('GET', '/api/favorites')).body.items).toHaveLength(2);
    expect(server.log()).not.toMatch(/45\.4559|Bearer/);
  },
);
