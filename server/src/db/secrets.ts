import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

/** The secret of that name, made at first use. Processes that race for it all get the same one. */
export async function getOrCreateSecret(
  db: Db,
  name: string,
  make: () => string = () => randomBytes(32).toString('base64url'),
): Promise<string> {
  const stored = db.selectFrom('secrets').select('value').where('name', '=', name);
  if (!(await stored.executeTakeFirst())) {
    await db
      .insertInto('secrets')
      .values({ name, value: make() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return (await stored.executeTakeFirstOrThrow()).value;
}
