import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('routeVersions').addColumn('groundStamp', 'text').execute();
}
