import type { Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('activities')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('routeId', 'text')
    .addColumn('title', 'text')
    .addColumn('activity', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .addColumn('movingSec', 'bigint', required)
    .addColumn('distanceM', 'bigint', required)
    .addColumn('gainM', 'bigint', required)
    .addColumn('pointsStatus', 'text', required)
    .addColumn('points', 'integer', required)
    .addColumn('pointsReason', 'text')
    .addColumn('creditMemberId', 'text')
    .addColumn('creditDueAt', 'bigint')
    .execute();
  await schema
    .createIndex('activities_history')
    .on('activities')
    .columns(['userId', 'startedAt', 'id'])
    .execute();
  await schema.createIndex('activities_route').on('activities').columns(['userId', 'routeId']).execute();
  await schema.createIndex('activities_due').on('activities').column('creditDueAt').execute();
  await schema
    .createTable('activityTracks')
    .addColumn('activityId', 'text', (column) => ownedBy('activities')(column).primaryKey())
    .addColumn('gzippedJson', 'bytea', required)
    .execute();
  await schema
    .createTable('earnings')
    .addColumn('memberHash', 'text', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .addColumn('points', 'integer', required)
    .execute();
  await schema.createIndex('earnings_member').on('earnings').column('memberHash').execute();
  await schema.createIndex('earnings_age').on('earnings').column('endedAt').execute();
  await schema
    .createTable('demoLoyaltyRecords')
    .addColumn('id', 'text', key)
    .addColumn('payload', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('demoLoyaltyCredits')
    .addColumn('memberId', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('points', 'integer', required)
    .addPrimaryKeyConstraint('demoLoyaltyCredits_key', ['memberId', 'reference'])
    .execute();
}
