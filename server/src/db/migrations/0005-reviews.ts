import type { Kysely } from 'kysely';
import { fromZero, key, ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('reviews')
    .addColumn('id', 'text', key)
    .addColumn('routeId', 'text', ownedBy('routes'))
    .addColumn('authorId', 'text', ownedBy('users'))
    .addColumn('stars', 'integer', required)
    .addColumn('flagged', 'integer', fromZero)
    .addColumn('hidden', 'integer', fromZero)
    .addColumn('writtenAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('photoIds', 'text', required)
    .addColumn('text', 'text', required)
    .addUniqueConstraint('reviews_author', ['authorId', 'routeId'])
    .execute();
  // With `stars`, a route's rating is recounted from the index alone.
  await schema
    .createIndex('reviews_page')
    .on('reviews')
    .columns(['routeId', 'hidden', 'createdAt', 'id', 'stars'])
    .execute();
  await schema.createIndex('reviews_queue').on('reviews').columns(['flagged', 'createdAt', 'id']).execute();
  await schema
    .createTable('reviewFlags')
    .addColumn('reviewId', 'text', ownedBy('reviews'))
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('settled', 'integer', fromZero)
    .addPrimaryKeyConstraint('reviewFlags_key', ['reviewId', 'userId'])
    .execute();
  await schema.createIndex('reviewFlags_user').on('reviewFlags').column('userId').execute();
}
