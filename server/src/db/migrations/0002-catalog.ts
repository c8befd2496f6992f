import { sql, type Kysely } from 'kysely';
import { fromZero, key, ownedBy, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema.createTable('catalogClock').addColumn('revision', 'bigint', required).execute();
  await sql`insert into "catalogClock" values (0)`.execute(db);
  await schema
    .createTable('routes')
    .addColumn('id', 'text', key)
    .addColumn('authorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('origin', 'text', required)
    .addColumn('professional', 'integer', fromZero)
    .addColumn('hidden', 'integer', fromZero)
    .addColumn('ratingSum', 'integer', fromZero)
    .addColumn('ratingCount', 'integer', fromZero)
    .addColumn('revision', 'bigint', fromZero)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('routes_revision').on('routes').column('revision').execute();
  await schema.createIndex('routes_author').on('routes').column('authorId').execute();
  await schema
    .createTable('routeVersions')
    .addColumn('id', 'text', key)
    .addColumn('routeId', 'text', ownedBy('routes'))
    .addColumn('slot', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('activity', 'text', required)
    .addColumn('difficulty', 'text', required)
    .addColumn('difficultyStated', 'integer', required)
    .addColumn('isLoop', 'integer', required)
    .addColumn('startLat', 'double precision', required)
    .addColumn('startLng', 'double precision', required)
    .addColumn('distanceM', 'integer', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('gainM', 'integer', required)
    .addColumn('lossM', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('contentHash', 'text')
    .addColumn('title', 'text', required)
    .addColumn('rejectReason', 'text')
    .addColumn('credit', 'text')
    .addColumn('photoIds', 'text', required)
    .addColumn('outline', 'text', required)
    .addColumn('description', 'text', required)
    .addUniqueConstraint('routeVersions_slot', ['routeId', 'slot'])
    .execute();
  await schema
    .createIndex('routeVersions_queue')
    .on('routeVersions')
    .columns(['status', 'updatedAt', 'id'])
    .execute();
  await schema
    .createTable('routeTraces')
    .addColumn('versionId', 'text', (column) => ownedBy('routeVersions')(column).primaryKey())
    .addColumn('turns', 'text', required)
    .addColumn('geometry', 'bytea', required)
    .execute();
  await schema
    .createTable('routeSources')
    .addColumn('routeId', 'text', (column) => ownedBy('routes')(column).primaryKey())
    .addColumn('sourceId', 'text')
    .addColumn('producer', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('startLat', 'double precision', required)
    .addColumn('startLng', 'double precision', required)
    .addColumn('distanceM', 'integer', required)
    .addColumn('contentHash', 'text', required)
    .addColumn('gaveBadge', 'integer', fromZero)
    .execute();
  await schema.createIndex('routeSources_id').on('routeSources').column('sourceId').execute();
  await schema.createIndex('routeSources_title').on('routeSources').columns(['title', 'startLat']).execute();
  await schema.createTable('importState').addColumn('regionStamp', 'text', required).execute();
  await sql`insert into "importState" values ('')`.execute(db);
}
