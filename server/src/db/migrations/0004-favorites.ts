import type { Kysely } from 'kysely';
import { ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('favorites')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('routeId', 'text', ownedBy('routes'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('favorites_key', ['routeId', 'userId'])
    .execute();
  await schema
    .createIndex('favorites_page')
    .on('favorites')
    .columns(['userId', 'createdAt', 'routeId'])
    .execute();
}
