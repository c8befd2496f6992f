import type { Db } from '../db/tables';
import { readBundledTable } from './bundledTable';
import { Gazetteer } from './gazetteer';
import { readPostalTable, type PostalTable } from './postalTable';

/** The gazetteer for what the database holds, built on first use. */
export class CurrentGazetteer {
  private edition = 0;
  private postal: PostalTable = {};
  private built: Promise<Gazetteer> | undefined;

  constructor(private readonly db: Db) {}

  async catchUp(): Promise<void> {
    const { edition } = await this.db.selectFrom('postalTable').select('edition').executeTakeFirstOrThrow();
    if (edition === this.edition) return;
    this.postal = await readPostalTable(this.db);
    this.edition = edition;
    this.built = undefined;
  }

  get(): Promise<Gazetteer> {
    return (this.built ??= Gazetteer.build(readBundledTable(), this.postal));
  }
}
