import type { Kysely } from 'kysely';
import { fromZero, key, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('uploadHash', 'text')
    .addColumn('storagePath', 'text', required)
    .addColumn('width', 'integer', fromZero)
    .addColumn('height', 'integer', fromZero)
    .addColumn('keptUntil', 'bigint', required)
    .addUniqueConstraint('photos_upload', ['ownerId', 'uploadHash'])
    .execute();
}
