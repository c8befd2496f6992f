import { sql, type Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('postalTable')
    .addColumn('edition', 'integer', required)
    .addColumn('communes', 'text', required)
    .execute();
  await sql`insert into "postalTable" values (0, '{}')`.execute(db);
}
