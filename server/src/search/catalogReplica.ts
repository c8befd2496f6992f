import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { NotNull } from 'kysely';
import type { Db } from '../db/tables';
import { RouteIndex } from './routeIndex';

/** Routes read at a time, so that a large import never holds up requests for long. */
const BATCH_ROUTES = 5_000;

/** A `RouteIndex` that copies the database's changes, by the revisions that `touchRoutes` gives out. */
export class CatalogReplica {
  readonly index = new RouteIndex();
  /** Every route that has a revision, listed or not. */
  private readonly known = new Set<string>();
  private copiedRevision = 0;
  private checkedForDeletions = true;
  private readonly readClock;

  constructor(
    private readonly db: Db,
    private readonly listsSample: boolean,
  ) {
    this.readClock = db.selectFrom('catalogClock').select('revision').compile();
  }

  /** Copies what has changed. After a failure, the next call goes on from the last whole batch. */
  async catchUp(): Promise<void> {
    const [{ revision }] = (await this.db.executeQuery(this.readClock)).rows;
    const wasRestored = revision < this.copiedRevision;
    if (wasRestored) {
      this.copiedRevision = 0;
      this.checkedForDeletions = false;
    }
    while (this.copiedRevision < revision) {
      this.checkedForDeletions = false;
      await this.copyBatch(revision);
      await yieldToRequests();
    }
    if (!this.checkedForDeletions) await this.dropDeleted();
  }

  /** Makes the next catch-up look for deleted routes, even if no revision was given out. */
  suspectDeletions(): void {
    this.checkedForDeletions = false;
  }

  private async copyBatch(latest: number): Promise<void> {
    const changed = this.db.selectFrom('routes').where('revision', '>', this.copiedRevision);
    const batchEnd = await changed
      .select('revision')
      .orderBy('revision')
      .limit(1)
      .offset(BATCH_ROUTES)
      .executeTakeFirst();
    const upTo = Math.min(latest, batchEnd?.revision ?? latest);
    // The last batch has no upper bound: a route that has just changed again would fall outside it.
    const rows = await changed
      .$if(upTo < latest, (query) => query.where('revision', '<=', upTo))
      .leftJoin('routeVersions', (join) => join.onRef('routeId', '=', 'routes.id').on('slot', '=', 'live'))
      .select(['routes.id', 'revision', 'origin', 'hidden', 'startLat', 'startLng'])
      .select(['activity', 'difficulty', 'shape', 'distanceM', 'durationMin', 'gainM'])
      .$narrowType<Record<'activity' | 'difficulty' | 'distanceM' | 'durationMin' | 'gainM', NotNull>>()
      .execute();
    for (const row of rows) {
      const { id, revision, startLat: lat, startLng: lng } = row;
      const isSample = row.origin === 'sample';
      this.known.add(id);
      if (lat === null || lng === null || row.hidden || (isSample && !this.listsSample)) {
        this.index.remove(id);
      } else {
        this.index.put({ id, revision, lat, lng, isSample }, { ...row, isLoop: row.shape === 'loop' });
      }
    }
    this.copiedRevision = upTo;
  }

  /** A deleted route leaves no row to carry a revision: it shows as a count that is lower than ours. */
  private async dropDeleted(): Promise<void> {
    const revised = this.db.selectFrom('routes').where('revision', '>', 0);
    const { revision, count } = await this.db
      .selectFrom('catalogClock')
      .select(['revision', revised.select((eb) => eb.fn.countAll<number>().as('count')).as('count')])
      .executeTakeFirstOrThrow();
    // New routes would hide the shortfall, so the check waits until they are copied.
    if (revision !== this.copiedRevision) return;
    if (count !== this.known.size) {
      const stored = new Set((await revised.select('id').execute()).map(({ id }) => id));
      for (const id of this.known) {
        if (stored.has(id)) continue;
        this.known.delete(id);
        this.index.remove(id);
      }
    }
    this.checkedForDeletions = true;
  }
}
