import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { NotNull } from 'kysely';
import type { Db } from '../db/tables';
import { RouteIndex } from './routeIndex';

/** Routes read at a time: about 10 ms of work, which is all that a search ever waits for. */
const BATCH_ROUTES = 500;

type LiveColumn = 'title' | 'activity' | 'difficulty' | 'shape' | 'distanceM' | 'durationMin' | 'gainM';

/** A `RouteIndex` that copies the database's changes, by the revisions that `touchRoutes` gives out. */
export class CatalogReplica {
  readonly index = new RouteIndex();
  /** Every route that has a revision, listed or not. */
  private readonly known = new Set<string>();
  /** Routes are copied in the order of their revision, then of their ID. With no ID, the whole revision is copied. */
  private copied: { revision: number; id?: string } = { revision: 0 };
  private checkedForDeletions = true;
  private backlog: Promise<void> | null = null;
  private readonly readClock;

  constructor(
    private readonly db: Db,
    private readonly listsSample: boolean,
  ) {
    this.readClock = db.selectFrom('catalogClock').select('revision').compile();
  }

  /** Copies what has changed. Past one batch, the rest follows in the background, and no caller waits for it. */
  async catchUp(): Promise<void> {
    if (this.backlog || (await this.copyBatch())) return;
    // After a failure, the next call goes on from the last batch, and reports the failure if it meets it too.
    this.backlog = this.copyAll()
      .catch(() => undefined)
      .finally(() => (this.backlog = null));
  }

  /** Copies every change, and lets requests through between batches. */
  async copyAll(): Promise<void> {
    do await yieldToRequests();
    while (!(await this.copyBatch()));
  }

  /** Resolves once nothing is being copied in the background. */
  async settled(): Promise<void> {
    await this.backlog;
  }

  /** Makes the next catch-up look for deleted routes, even if no revision was given out. */
  suspectDeletions(): void {
    this.checkedForDeletions = false;
  }

  /** Says whether that was the last batch. */
  private async copyBatch(): Promise<boolean> {
    const [{ revision: latest }] = (await this.db.executeQuery(this.readClock)).rows;
    const wasRestored = latest < this.copied.revision;
    if (wasRestored) this.copied = { revision: 0 };
    if (wasRestored || this.copied.id || this.copied.revision < latest) {
      this.checkedForDeletions = false;
      const rows = await this.readChanges();
      for (const row of rows) this.apply(row);
      const last = rows.at(-1);
      if (last && rows.length === BATCH_ROUTES) {
        this.copied = { revision: last.revision, id: last.id };
        return false;
      }
      this.copied = { revision: Math.max(latest, last?.revision ?? 0) };
    }
    if (!this.checkedForDeletions) await this.dropDeleted();
    return true;
  }

  private readChanges() {
    const { revision, id } = this.copied;
    return this.db
      .selectFrom('routes')
      .leftJoin('routeVersions', (join) => join.onRef('routeId', '=', 'routes.id').on('slot', '=', 'live'))
      .select([
        'routes.id',
        'revision',
        'origin',
        'hidden',
        'ratingSum',
        'ratingCount',
        'startLat',
        'startLng',
      ])
      .select(['title', 'activity', 'difficulty', 'shape', 'distanceM', 'durationMin', 'gainM'])
      .$narrowType<Record<LiveColumn, NotNull>>()
      .where((eb) =>
        id
          ? eb(eb.refTuple('revision', 'routes.id'), '>', eb.tuple(revision, id))
          : eb('revision', '>', revision),
      )
      .orderBy('revision')
      .orderBy('routes.id')
      .limit(BATCH_ROUTES)
      .execute();
  }

  private apply(row: Awaited<ReturnType<CatalogReplica['readChanges']>>[number]): void {
    const {
      id,
      revision,
      title,
      activity,
      distanceM,
      durationMin,
      ratingCount,
      startLat: lat,
      startLng: lng,
    } = row;
    const isSample = row.origin === 'sample';
    this.known.add(id);
    // With no start, the route has no published version.
    if (lat === null || lng === null || row.hidden || (isSample && !this.listsSample))
      return this.index.remove(id);
    const ratingAvg = ratingCount && row.ratingSum / ratingCount;
    this.index.put(
      { id, revision, lat, lng, isSample, title, activity, distanceM, durationMin, ratingAvg, ratingCount },
      row,
    );
  }

  /** A deleted route leaves no row to carry a revision: it shows as a count that is lower than ours. */
  private async dropDeleted(): Promise<void> {
    const revised = this.db.selectFrom('routes').where('revision', '>', 0);
    const { revision, count } = await this.db
      .selectFrom('catalogClock')
      .select(['revision', revised.select((eb) => eb.fn.countAll<number>().as('count')).as('count')])
      .executeTakeFirstOrThrow();
    // New routes would hide the shortfall, so the check waits until they are copied.
    if (revision !== this.copied.revision) return;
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
