import { sql, type Kysely } from 'kysely';
import { fromZero, ownedBy, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.createIndex('routeVersions_screened').on('routeVersions').column('screened').execute();
  await schema
    .createTable('screenings')
    .addColumn('versionId', 'text', (column) => ownedBy('routeVersions')(column).primaryKey())
    .addColumn('routeId', 'text', required)
    .addColumn('queue', 'text', required)
    .addColumn('rank', 'bigint', required)
    .addColumn('source', 'text')
    .addColumn('words', 'text', required)
    .addColumn('warnings', 'text', required)
    .addColumn('activity', 'text', required)
    .addColumn('distanceM', 'integer', required)
    .addColumn('centreLat', 'double precision', required)
    .addColumn('centreLng', 'double precision', required)
    .execute();
  await schema
    .createIndex('screenings_queue')
    .on('screenings')
    .columns(['queue', 'rank', 'versionId'])
    .execute();
  await schema
    .createIndex('screenings_centre')
    .on('screenings')
    .columns(['centreLat', 'centreLng'])
    .execute();
  await schema
    .createTable('duplicates')
    .addColumn('versionId', 'text', ownedBy('routeVersions'))
    .addColumn('otherId', 'text', ownedBy('routeVersions'))
    .addPrimaryKeyConstraint('duplicates_key', ['versionId', 'otherId'])
    .execute();
  await schema.createIndex('duplicates_other').on('duplicates').column('otherId').execute();
  await schema
    .createTable('decisions')
    .addColumn('versionId', 'text', (column) => ownedBy('routeVersions')(column).primaryKey())
    .addColumn('id', 'text', required)
    .addColumn('moderatorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('decidedAt', 'bigint', required)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('wasHidden', 'integer', required)
    .execute();
  await schema.createIndex('decisions_id').on('decisions').column('id').execute();

  await schema.alterTable('reviewFlags').addColumn('raisedAt', 'bigint', fromZero).execute();
  await schema.alterTable('reviews').addColumn('restored', 'integer', fromZero).execute();
  await schema
    .createIndex('reviews_hidden')
    .on('reviews')
    .columns(['hidden', 'flagged', 'createdAt', 'id'])
    .where(sql.ref('hidden'), '=', 1)
    .execute();
  await sql`update reviews set restored = 1
    where hidden = 0 and id in (select "reviewId" from "reviewFlags" where settled = 1)`.execute(db);
}
