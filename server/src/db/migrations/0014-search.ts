import type { Kysely } from 'kysely';

/** One revision can cover thousands of routes, which search copies a batch at a time, in the order of their IDs. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.dropIndex('routes_revision').execute();
  await schema.createIndex('routes_revision').on('routes').columns(['revision', 'id']).execute();
}
