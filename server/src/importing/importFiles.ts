import path from 'node:path';
import type { ActivityKind } from '@sentier/core/route/model';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { ImportLog, type ImportCounts, type RouteLocation } from './importLog';
import { prepareImport, queuedRouteOf, sourceKeyOf } from './prepareImport';
import { openSourceFile } from './sourceFile';
import { InvalidRouteError, type FieldNames, type SourceEntry } from './sourceRoute';
import { RouteStore, type ImportedRoute, type StoreOptions } from './store';

interface ImportOptions extends StoreOptions {
  fields?: FieldNames;
  /** The credit of routes whose file gives none. */
  credit?: string;
  /** The activity of a file's routes that name none. */
  activityFor(file: string): ActivityKind | undefined;
}

/** A route on its way to the store. An error waits here for its turn, so that messages come in the file's order. */
interface Pending {
  location: RouteLocation;
  result: Promise<ImportedRoute | Error>;
}

/** A batch is one transaction, short enough for a running server's writes not to notice the wait. */
const BATCH = { routes: 100, bytes: 2_500_000 };
/** Enough to keep the terrain's and the paths' threads busy. */
const ROUTES_AT_ONCE = 32;
const PROGRESS_EVERY_MS = 2000;

/** Imports route files. Each refusal is reported with its reason, and stops nothing else. */
export async function importFiles(
  services: Services,
  files: string[],
  options: ImportOptions,
): Promise<ImportCounts> {
  const { db, report } = services;
  const log = new ImportLog(report);
  const store = new RouteStore(db, options);
  const limit = pLimit(ROUTES_AT_ONCE);
  const keysInFile = new Set<string>();
  let [filling, waiting]: Pending[][] = [[], []];
  let batchBytes = 0;
  let progressAtMs = 0;

  /** Stores the batch before the one that has just filled, whose routes keep the other threads busy meanwhile. */
  async function nextBatch(): Promise<void> {
    const batch = waiting;
    [waiting, filling, batchBytes] = [filling, [], 0];
    const routes: ImportedRoute[] = [];
    for (const { location, result } of batch) {
      const route = await result;
      if (route instanceof InvalidRouteError) {
        log.refused({ ...location, title: location.title || route.title }, route);
      } else if (route instanceof Error) {
        limit.clearQueue();
        throw route;
      } else {
        for (const warning of route.content.warnings ?? []) log.warn(location, warning);
        routes.push(route);
      }
    }
    if (routes.length > 0) for (const outcome of await store.store(routes)) log.counts[outcome]++;
  }

  async function prepare(
    entry: SourceEntry,
    location: RouteLocation,
    fallbackTitle: string,
  ): Promise<ImportedRoute> {
    const source = entry.read();
    location.title = source.title ||= fallbackTitle;
    source.credit ||= options.credit ?? '';
    // An ID that a file gives to several routes identifies none but the first.
    const key = sourceKeyOf(source);
    if (keysInFile.has(key)) source.id = '';
    keysInFile.add(key);
    const route = queuedRouteOf(source, location.file, options.activityFor(location.file));
    batchBytes += route.sizeBytes;
    return limit(prepareImport, services, route);
  }

  for (const [index, file] of files.entries()) {
    const source = await openSourceFile(file, options.fields).catch((error) => log.unreadFile(file, error));
    if (!source) continue;
    keysInFile.clear();
    const fallbackTitle = source.isNamedByFile ? path.parse(file).name : '';
    let done = 0;
    for await (const entry of source.entries) {
      const location = { file, label: entry.label, title: '' };
      filling.push({
        location,
        result: prepare(entry, location, fallbackTitle).catch((error: Error) => error),
      });
      done++;
      if (filling.length >= BATCH.routes || batchBytes >= BATCH.bytes) await nextBatch();
      if (performance.now() >= progressAtMs) {
        report(`Importing ${file} (file ${index + 1} of ${files.length}): route ${done} of ${source.count}`);
        progressAtMs = performance.now() + PROGRESS_EVERY_MS;
      }
    }
  }
  while (filling.length + waiting.length > 0) await nextBatch();
  return log.finish();
}
