import { sql, type Kysely } from 'kysely';
import { key, ownedBy, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.alterTable('activities').addColumn('leftOut', 'text').execute();
  await schema.alterTable('activities').addColumn('creditAttempts', 'integer').execute();
  await schema
    .createTable('earningLocks')
    .addColumn('memberHash', 'text', key)
    .addColumn('lockedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('pastLoyaltyLinks')
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('memberId', 'text', required)
    .addColumn('linkedAt', 'bigint', required)
    .addColumn('unlinkedAt', 'bigint', required)
    .execute();
  await schema.createIndex('pastLoyaltyLinks_user').on('pastLoyaltyLinks').column('userId').execute();
  // One fix dated next year made an earning that overlaps every walk until then. An hour earns 100 points.
  await sql`update earnings set "endedAt" = "startedAt" + points * 36000
    where "endedAt" > "startedAt" + 86400000 and "endedAt" > ${Date.now()}`.execute(db);
}
