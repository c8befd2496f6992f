import type { Kysely } from 'kysely';
import { fromZero, key, ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('authSubject', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('walker'))
    .addColumn('isProfessional', 'integer', fromZero)
    .addColumn('betaTester', 'integer', fromZero)
    .addColumn('loyaltyMemberId', 'text', (column) => column.unique())
    .addColumn('loyaltyLinkedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
    .addColumn('previousHash', 'text', (column) => column.unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_user').on('sessions').column('userId').execute();
  await schema
    .createTable('signInAttempts')
    .addColumn('emailHash', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('firstAt', 'bigint', required)
    .execute();
}
