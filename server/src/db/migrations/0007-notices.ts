import type { Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('routeId', 'text', ownedBy('routes'))
    .addColumn('kind', 'text', required)
    .addColumn('routeTitle', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('notices_user').on('notices').columns(['userId', 'createdAt']).execute();
  await schema.createIndex('notices_route').on('notices').column('routeId').execute();
}
