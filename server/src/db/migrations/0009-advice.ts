import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('articles')
    .addColumn('id', 'text', key)
    .addColumn('language', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('publishedAt', 'bigint', required)
    .addColumn('shippedHash', 'text')
    .addColumn('cover', 'bytea')
    .addColumn('body', 'text', required)
    .execute();
}
