import { cleanName } from '@sentier/core/api/text';
import { sql, type Kysely } from 'kysely';
import { fromZero, key, required } from './columns';

async function cleanDisplayNames(db: Kysely<unknown>): Promise<void> {
  const users = await sql<{ id: string; displayName: string }>`select id, "displayName" from users`.execute(
    db,
  );
  for (const { id, displayName } of users.rows) {
    const cleaned = cleanName(displayName) || '?';
    if (cleaned !== displayName)
      await sql`update users set "displayName" = ${cleaned} where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('users').addColumn('isErasing', 'integer', fromZero).execute();
  await schema.alterTable('users').addColumn('storedBytes', 'bigint').execute();
  await schema.createIndex('users_erasing').on('users').column('isErasing').execute();
  await schema.alterTable('photos').addColumn('sizeBytes', 'integer', fromZero).execute();
  await schema.alterTable('sessions').addColumn('familyHash', 'text').execute();
  await schema.createIndex('sessions_family').on('sessions').column('familyHash').execute();
  await schema.createTable('deletedAccounts').addColumn('idHash', 'text', key).execute();
  await schema.dropTable('signInAttempts').execute();
  await schema
    .createTable('passwordAttempts')
    .addColumn('emailHash', 'text', required)
    .addColumn('clientHash', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('firstAt', 'bigint', required)
    .addPrimaryKeyConstraint('passwordAttempts_key', ['emailHash', 'clientHash'])
    .execute();
  await cleanDisplayNames(db);

  await schema.createTable('lastRegion').addColumn('folder', 'text').execute();
  // A database that has users has been served, and serving the sample would have loaded its routes.
  await sql`
    insert into "lastRegion" select case
      when exists (select 1 from routes where origin = 'region') then ''
      when exists (select 1 from users) and not exists (select 1 from routes where origin = 'sample') then ''
    end`.execute(db);
}
