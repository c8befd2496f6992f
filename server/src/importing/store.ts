import { randomUUID } from 'node:crypto';
import { withCorrections } from '../catalog/corrections';
import { lockRoutes, putVersions, touchRoutes, type NewVersion, type RouteContent } from '../catalog/write';
import { toFlag } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import { planUpdate, type ImportOutcome } from './planUpdate';
import { candidatesFor, matchesOf, type RouteIdentity, type StoredSource } from './identity';

export interface ImportedRoute {
  identity: RouteIdentity;
  content: RouteContent;
}

export interface StoreOptions {
  origin: Exclude<Tables['routes']['origin'], 'user'>;
  publish: boolean;
  professional: boolean;
}

/** A route with its row of `routeSources` as it will be, and as it was unless the route is new. */
interface MatchedRoute {
  content: RouteContent;
  source: StoredSource;
  before?: StoredSource;
}

const idsOf = (matched: MatchedRoute[]): string[] => matched.map(({ source }) => source.routeId);

async function writeSources(trx: Db, matched: MatchedRoute[]): Promise<void> {
  const changed = matched.filter(({ source, before }) =>
    Object.entries(source).some(([column, value]) => before?.[column as keyof StoredSource] !== value),
  );
  if (changed.length === 0) return;
  await trx.deleteFrom('routeSources').where('routeId', 'in', idsOf(changed)).execute();
  await trx
    .insertInto('routeSources')
    .values(changed.map(({ source }) => source))
    .execute();
}

/** The lock keeps a moderator from deciding between this read and the write. */
async function lockVersions(trx: Db, routeIds: string[]) {
  if (routeIds.length === 0) return [];
  await lockRoutes(trx, (eb) => eb('id', 'in', routeIds));
  return trx
    .selectFrom('routeVersions')
    .innerJoin('routes', 'routes.id', 'routeId')
    .select(['routeVersions.id', 'routeId', 'slot', 'status', 'contentHash', 'rejectReason', 'corrections'])
    .where('routeId', 'in', routeIds)
    .execute();
}

/** Stores the routes of one import, batch after batch. */
export class RouteStore {
  /** Two different routes of one import never become one, even with the same title and start. */
  private readonly claimed = new Set<string>();

  constructor(
    private readonly db: Db,
    private readonly options: StoreOptions,
  ) {}

  /** Stores a batch in one transaction, and gives the outcomes, in no set order. */
  store(routes: ImportedRoute[]): Promise<ImportOutcome[]> {
    return this.db.transaction().execute(async (trx) => {
      // Imports lock this row, or two could each find a route missing and both add it.
      await trx
        .updateTable('importState')
        .set((eb) => ({ regionStamp: eb.ref('regionStamp') }))
        .execute();
      const matched = await this.match(trx, routes);
      const outcomes = await this.write(trx, matched);
      return [...outcomes, ...Array<ImportOutcome>(routes.length - matched.length).fill('repeated')];
    });
  }

  /** Matches each route to a stored one, and leaves out those that this import has given already. */
  private async match(trx: Db, routes: ImportedRoute[]): Promise<MatchedRoute[]> {
    const identities = routes.map(({ identity }) => identity);
    const stored = await candidatesFor(trx, identities, this.options.origin === 'sample');
    const candidates = new Map(stored.map((source) => [source.routeId, source]));
    return routes.flatMap(({ identity, content }) => {
      const matches = matchesOf(identity, [...candidates.values()]);
      const isClaimed = ({ routeId }: StoredSource): boolean => this.claimed.has(routeId);
      if (matches.some((match) => isClaimed(match) && match.contentHash === identity.contentHash)) return [];
      const before = matches.find((match) => !isClaimed(match));
      const source = {
        ...identity,
        routeId: before?.routeId ?? randomUUID(),
        sourceId: identity.sourceId ?? before?.sourceId ?? null,
        gaveBadge: toFlag(this.options.professional || before?.gaveBadge === 1),
      };
      this.claimed.add(source.routeId);
      candidates.set(source.routeId, source);
      return { content, source, before };
    });
  }

  private async write(trx: Db, matched: MatchedRoute[]): Promise<ImportOutcome[]> {
    const { origin, publish } = this.options;
    const stored = await lockVersions(trx, idsOf(matched.filter(({ before }) => before)));
    const badged = idsOf(matched.filter(({ source, before }) => source.gaveBadge && !before?.gaveBadge));
    const versions: NewVersion[] = [];
    const dropped: string[] = [];
    const outcomes = matched.map(({ content, source: { routeId, contentHash }, before }): ImportOutcome => {
      const [live, work] = ['live', 'work'].map((slot) =>
        stored.find((row) => row.routeId === routeId && row.slot === slot),
      );
      const { outcome, put, dropsWork } = planUpdate({ live, work }, contentHash, publish);
      const corrections = (live ?? work)?.corrections;
      const corrected = corrections ? withCorrections(content, corrections) : content;
      if (put) versions.push({ routeId, status: put, content: corrected, rejectReason: work?.rejectReason });
      if (dropsWork && work) dropped.push(work.id);
      if (!before) return 'added';
      return outcome === 'unchanged' && badged.includes(routeId) ? 'updated' : outcome;
    });

    const added = idsOf(matched.filter(({ before }) => !before)).map((id) => ({
      id,
      origin,
      createdAt: Date.now(),
    }));
    if (added.length > 0) await trx.insertInto('routes').values(added).execute();
    await writeSources(trx, matched);
    if (dropped.length > 0) await trx.deleteFrom('routeVersions').where('id', 'in', dropped).execute();
    await putVersions(trx, versions);
    if (badged.length > 0)
      await trx.updateTable('routes').set({ professional: 1 }).where('id', 'in', badged).execute();
    const touched = [...badged, ...versions.map(({ routeId }) => routeId)];
    if (touched.length > 0) await touchRoutes(trx, (eb) => eb('id', 'in', touched));
    return outcomes;
  }
}
