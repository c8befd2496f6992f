import { randomUUID } from 'node:crypto';
import { lockRoutes, putVersions, touchRoutes, type NewVersion, type RouteContent } from '../catalog/write';
import { toFlag } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import { decide, type Outcome } from './decide';
import { candidatesFor, matchesOf, type Identity, type Source } from './identity';

export interface ImportedRoute {
  identity: Identity;
  content: RouteContent;
}

export interface StoreOptions {
  origin: Exclude<Tables['routes']['origin'], 'user'>;
  publish: boolean;
  professional: boolean;
}

type Placed = ImportedRoute & { routeId: string; source?: Source };

/** Stores the routes of one import, batch after batch. */
export class RouteStore {
  /** Two different routes of one import never become one, even with the same title and start. */
  private readonly claimed = new Set<string>();

  constructor(
    private readonly db: Db,
    private readonly options: StoreOptions,
  ) {}

  /** Stores a batch in one transaction, and gives the outcomes, in no set order. */
  store(routes: ImportedRoute[]): Promise<Outcome[]> {
    return this.db.transaction().execute(async (trx) => {
      await trx
        .updateTable('importState')
        .set((eb) => ({ regionStamp: eb.ref('regionStamp') }))
        .execute();
      const placed = await this.place(trx, routes);
      const outcomes = await this.write(trx, placed);
      return [...outcomes, ...Array<Outcome>(routes.length - placed.length).fill('repeated')];
    });
  }

  private async place(trx: Db, routes: ImportedRoute[]): Promise<Placed[]> {
    const identities = routes.map(({ identity }) => identity);
    const candidates = await candidatesFor(trx, identities, this.options.origin === 'sample');
    return routes.flatMap((route) => {
      const matches = matchesOf(route.identity, candidates);
      const isRepeat = matches.some(
        ({ routeId, contentHash }) => this.claimed.has(routeId) && contentHash === route.identity.contentHash,
      );
      if (isRepeat) return [];
      const source = matches.find(({ routeId }) => !this.claimed.has(routeId));
      const routeId = source?.routeId ?? randomUUID();
      this.claimed.add(routeId);
      candidates.push({ ...route.identity, routeId });
      return { ...route, routeId, source };
    });
  }

  private async write(trx: Db, placed: Placed[]): Promise<Outcome[]> {
    const { origin, publish, professional } = this.options;
    const stored = await this.lockAndRead(
      trx,
      placed.flatMap(({ source }) => source?.routeId ?? []),
    );
    const versions: NewVersion[] = [];
    const dropped: string[] = [];
    const touched: string[] = [];
    const outcomes = placed.map(({ routeId, source, content, identity }): Outcome => {
      if (!source) {
        versions.push({ routeId, status: publish ? 'published' : 'pending', content });
        touched.push(routeId);
        return 'added';
      }
      const [live, work] = ['live', 'work'].map((slot) =>
        stored.find((row) => row.routeId === routeId && row.slot === slot),
      );
      const { outcome, put, dropsWork } = decide({ live, work }, identity.contentHash, publish);
      if (put) versions.push({ routeId, status: put, content, rejectReason: work?.rejectReason });
      if (dropsWork && work) dropped.push(work.id);
      const getsBadge = professional && !(live ?? work)?.professional;
      if (put || getsBadge) touched.push(routeId);
      return getsBadge && outcome === 'unchanged' ? 'updated' : outcome;
    });

    const added = placed.filter(({ source }) => !source);
    if (added.length > 0) {
      const rows = added.map(({ routeId }) => ({
        id: routeId,
        origin,
        professional: toFlag(professional),
        createdAt: Date.now(),
      }));
      await trx.insertInto('routes').values(rows).execute();
    }
    await this.writeSources(trx, placed);
    if (dropped.length > 0) await trx.deleteFrom('routeVersions').where('id', 'in', dropped).execute();
    if (touched.length === 0) return outcomes;
    await putVersions(trx, versions);
    if (professional)
      await trx.updateTable('routes').set({ professional: 1 }).where('id', 'in', touched).execute();
    await touchRoutes(trx, (eb) => eb('id', 'in', touched));
    return outcomes;
  }

  /** The lock keeps a moderator from deciding between this read and the write. */
  private async lockAndRead(trx: Db, routeIds: string[]) {
    if (routeIds.length === 0) return [];
    await lockRoutes(trx, (eb) => eb('id', 'in', routeIds));
    return trx
      .selectFrom('routeVersions')
      .innerJoin('routes', 'routes.id', 'routeId')
      .select([
        'routeVersions.id',
        'routeId',
        'slot',
        'status',
        'contentHash',
        'rejectReason',
        'professional',
      ])
      .where('routeId', 'in', routeIds)
      .execute();
  }

  private async writeSources(trx: Db, placed: Placed[]): Promise<void> {
    const rows = placed
      .filter(({ identity, source }) =>
        Object.entries(identity).some(([key, value]) => source?.[key as keyof Identity] !== value),
      )
      .map(({ identity, routeId, source }) => ({
        ...identity,
        routeId,
        sourceId: identity.sourceId ?? source?.sourceId ?? null,
      }));
    if (rows.length === 0) return;
    await trx
      .deleteFrom('routeSources')
      .where(
        'routeId',
        'in',
        rows.map(({ routeId }) => routeId),
      )
      .execute();
    await trx.insertInto('routeSources').values(rows).execute();
  }
}
