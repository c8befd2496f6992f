import { shapeOf } from '@sentier/core/route/shape';
import { sql, type Kysely } from 'kysely';
import { fromZero } from './columns';

const BATCH = 200;
const POINT_BYTES = 12;
const UNITS_PER_DEG = 1e7;

/** A route keeps its author's word where that differed from its two ends. */
async function fillShapes(db: Kysely<unknown>): Promise<void> {
  for (let after = ''; ;) {
    const { rows } = await sql<{ id: string; isLoop: number; geometry: Buffer }>`
      select id, "isLoop", geometry from "routeVersions" join "routeTraces" on "versionId" = id
      where id > ${after} order by id limit ${BATCH}`.execute(db);
    if (rows.length === 0) return;
    for (const { id, isLoop, geometry } of rows) {
      const trace = Array.from({ length: geometry.length / POINT_BYTES }, (_, i) => ({
        lat: geometry.readInt32LE(i * POINT_BYTES) / UNITS_PER_DEG,
        lng: geometry.readInt32LE(i * POINT_BYTES + 4) / UNITS_PER_DEG,
      }));
      await sql`update "routeVersions" set shape = ${shapeOf(trace, isLoop === 1)} where id = ${id}`.execute(
        db,
      );
      after = id;
    }
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const addText = (table: string, name: string, initial: string): Promise<void> =>
    db.schema
      .alterTable(table)
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(initial))
      .execute();
  await addText('routes', 'corrections', '{}');
  await addText('routeVersions', 'shape', 'one_way');
  await addText('routeVersions', 'hazards', '[]');
  await addText('routeVersions', 'warnings', '[]');
  await addText('routeTraces', 'practicalInfo', '{}');
  await db.schema.alterTable('routeTraces').addColumn('ground', 'text').execute();
  await db.schema.alterTable('routeVersions').addColumn('screened', 'integer', fromZero).execute();
  await fillShapes(db);
  await db.schema.alterTable('routeVersions').dropColumn('isLoop').execute();
}
