import { createHash } from 'node:crypto';
import path from 'node:path';
import type { ActivityKind } from '@sentier/core/route/model';
import pLimit from 'p-limit';
import { prepareRoute } from '../catalog/prepare';
import { traceToBytes } from '../catalog/traceBytes';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { ImportOutcome } from './planUpdate';
import { plainLine } from './plainText';
import { quoted, rawRouteOf } from './rawRoute';
import { openSourceFile } from './sourceFile';
import { InvalidRouteError, type FieldNames, type SourceEntry, type SourceRoute } from './sourceRoute';
import { RouteStore, type ImportedRoute, type StoreOptions } from './store';
import { foldText } from './vocabulary';

interface ImportOptions extends StoreOptions {
  fields?: FieldNames;
  /** The activity of a file's routes that name none. */
  activityFor(file: string): ActivityKind | undefined;
}

export type ImportCounts = Record<ImportOutcome | 'refused' | 'unreadFiles', number>;

/** A batch is one transaction, short enough for a running server's writes not to notice the wait. */
const BATCH = { routes: 100, bytes: 10_000_000 };
/** Enough to keep the terrain's and the paths' threads busy. More would push short-lived data into V8's old space. */
const ROUTES_AT_ONCE = 6;
const BYTES_PER_POINT = 100;
const PROGRESS_EVERY_MS = 2000;
const MAX_KEY_CHARS = 200;
const OUTCOME_WORDS: Record<ImportOutcome | 'refused', string> = {
  added: 'added',
  updated: 'updated',
  unchanged: 'unchanged',
  repeated: 'given twice',
  awaiting: 'with a change that awaits a moderator',
  rejected: 'still rejected',
  refused: 'refused',
};

/** Such as "181 added, 4 refused". */
export function describeImportCounts({ unreadFiles, ...routes }: ImportCounts): string {
  const parts = Object.entries(routes).flatMap(([key, count]) =>
    count ? `${count} ${OUTCOME_WORDS[key as ImportOutcome]}` : [],
  );
  const files = unreadFiles
    ? `; ${unreadFiles} ${unreadFiles === 1 ? 'file' : 'files'} could not be read`
    : '';
  return `Routes: ${parts.join(', ') || 'none'}${files}`;
}

function bytesOf({ parts, ...fields }: SourceRoute): number {
  const texts = Object.values(fields).flat().map(String);
  return (
    parts.reduce((sum, part) => sum + part.length * BYTES_PER_POINT, 0) +
    texts.reduce((sum, text) => sum + text.length, 0)
  );
}

const keyOf = (text: string): string => foldText(plainLine(text.slice(0, MAX_KEY_CHARS)));

async function prepareImport(
  services: Services,
  source: SourceRoute,
  file: string,
  options: ImportOptions,
): Promise<ImportedRoute> {
  const raw = rawRouteOf(source, options.activityFor(file));
  const content = await prepareRoute(services, raw).catch((error) => {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    const isAscentUnread = error.code === 'no_elevation' && source.ascent;
    throw new InvalidRouteError(
      isAscentUnread
        ? `It has no elevation, and its ascent, ${quoted(source.ascent)}, is not a clear number of metres`
        : error.message,
    );
  });
  const { geometry, ...rest } = content;
  const contentHash = createHash('sha256')
    .update(JSON.stringify(rest))
    .update(traceToBytes(geometry))
    .digest('base64');
  const identity = {
    sourceId: source.id.slice(0, MAX_KEY_CHARS).replaceAll('\0', '') || null,
    producer: keyOf(source.producer),
    fileName: path.basename(file),
    title: keyOf(source.title),
    startLat: geometry[0].lat,
    startLng: geometry[0].lng,
    distanceM: content.distanceM,
    contentHash,
  };
  return { identity, content: { ...content, contentHash } };
}

/** Imports GPX and GeoJSON files. Each refusal is reported by name and reason, and stops nothing else. */
export async function importFiles(
  services: Services,
  files: string[],
  options: ImportOptions,
): Promise<ImportCounts> {
  const { db, report } = services;
  const counts = Object.fromEntries(
    [...Object.keys(OUTCOME_WORDS), 'unreadFiles'].map((key) => [key, 0]),
  ) as ImportCounts;
  const store = new RouteStore(db, options);
  const limit = pLimit(ROUTES_AT_ONCE);
  const unknownDifficulties = new Set<string>();
  const idsInFile = new Set<string>();
  let batch: Promise<ImportedRoute | null | Error>[] = [];
  let batchBytes = 0;
  let progressAtMs = 0;

  async function flush(): Promise<void> {
    const settled = await Promise.all(batch);
    [batch, batchBytes] = [[], 0];
    const routes = settled.flatMap((one) => {
      if (one instanceof Error) throw one;
      return one ?? [];
    });
    if (routes.length > 0) for (const outcome of await store.store(routes)) counts[outcome]++;
  }

  async function importEntry(
    file: string,
    entry: SourceEntry,
    fallbackTitle: string,
  ): Promise<ImportedRoute | null | Error> {
    let title = '';
    try {
      const source = entry.read();
      title = source.title ||= fallbackTitle;
      batchBytes += bytesOf(source);
      // An ID that a file gives to several routes identifies none but the first.
      const scopedId = JSON.stringify([keyOf(source.producer), source.id.slice(0, MAX_KEY_CHARS)]);
      if (idsInFile.has(scopedId)) source.id = '';
      idsInFile.add(scopedId);
      const route = await limit(() => prepareImport(services, source, file, options));
      const level = source.difficulty && !route.content.difficultyStated && quoted(source.difficulty);
      if (level && !unknownDifficulties.has(level)) {
        unknownDifficulties.add(level);
        report(`${file}: the difficulty ${level} is not known, so distance and gain decide`);
      }
      return route;
    } catch (error) {
      if (!(error instanceof InvalidRouteError)) return error as Error;
      counts.refused++;
      title ||= error.title;
      report(
        `Refused ${title && `${quoted(title, MAX_KEY_CHARS)}, `}${entry.label} of ${file}: ${error.message}`,
      );
      return null;
    }
  }

  for (const [index, file] of files.entries()) {
    const source = await openSourceFile(file, options.fields).catch((error: Error) => {
      counts.unreadFiles++;
      report(`Cannot read ${file}: ${error.message}`);
    });
    if (!source) continue;
    idsInFile.clear();
    let done = 0;
    for await (const entry of source.entries) {
      batch.push(importEntry(file, entry, source.isNamedByFile ? path.parse(file).name : ''));
      done++;
      if (batch.length >= BATCH.routes || batchBytes >= BATCH.bytes) await flush();
      if (performance.now() >= progressAtMs) {
        report(`Importing ${file} (file ${index + 1} of ${files.length}): route ${done} of ${source.count}`);
        progressAtMs = performance.now() + PROGRESS_EVERY_MS;
      }
    }
  }
  await flush();
  return counts;
}
