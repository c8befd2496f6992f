import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { findPostgres, startPostgres } from '../../../../scripts/postgres';
import { createSandbox } from '../../__tests__/sandbox';
import { touchRoutes } from '../../catalog/write';
import { readConfig } from '../../config';
import { openDatabase } from '../open';

const programs = findPostgres();

describe.skipIf(!programs)('on PostgreSQL', { concurrent: true }, async () => {
  const postgres = programs && startPostgres(programs);
  const sandbox = await createSandbox({ DATABASE_URL: '' });
  afterAll(() => sandbox.close().then(postgres?.remove));
  const open = (DATABASE_URL) => openDatabase(readConfig({ ...sandbox.env, DATABASE_URL }));

  test('a connection that falls silent fails its query, and is never used again', async () => {
    const socket = '.s.PGSQL.5432';
    const links = [];
    const relay = createServer((near) => {
      const far = connect(path.join(new URL(postgres.url).searchParams.get('host'), socket));
      near.pipe(far).pipe(near);
      links.push(...[near, far].map((end) => end.on('error', () => undefined)));
    }).listen(path.join(sandbox.dir, socket));
    await once(relay, 'listening');
    const db = await open(`postgres://sentier@localhost/postgres?host=${sandbox.dir}`);
    const readClock = () => db.selectFrom('catalogClock').selectAll().execute();
    await readClock();

    for (const end of links) end.unpipe();
    await expect(readClock()).rejects.toThrow('Connection terminated');
    expect(await readClock()).toHaveLength(1);
    await db.destroy();
    for (const end of links) end.destroy();
    relay.close();
  });

  test("a process that vanishes with the catalog's lock does not keep it", async () => {
    const [vanished, other] = [await open(postgres.url), await open(postgres.url)];
    const touch = (trx) => touchRoutes(trx, (eb) => eb('id', '=', 'none'));
    const abandoned = await vanished.startTransaction().execute();
    await touch(abandoned);
    await other.transaction().execute(touch);
    expect(await other.selectFrom('catalogClock').selectAll().execute()).toEqual([{ revision: 1 }]);
    await other.destroy();
  });
});
