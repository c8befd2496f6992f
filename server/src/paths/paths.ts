import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Position } from '@sentier/core/geo/sphere';
import type { Extent, Trace } from '@sentier/core/geo/trace';
import type { ActivityKind, TurnLists } from '@sentier/core/route/model';
import type { Config } from '../config';
import { Refusal } from '../http/refusal';
import type { MatchPlan } from './matchPlan';
import type { MatchAnswers } from './matchTrace';
import {
  areWhole,
  ensurePathData,
  INDEX_FILE,
  PATH_DATA_FOLDER,
  pathDataKey,
  readFileSizes,
} from './pathData';
import { loadValhalla, openPathGraph, type PathGraph, type Valhalla } from './pathGraph';
import { safeWay, type SnappedWay } from './safeWay';
import { extentAround } from './sampledTrace';
import { finishSurvey, planSurvey } from './survey';

export interface PathData {
  /** Changes with the content of the paths file. */
  key: string;
  graph: PathGraph;
  indexFile: string;
  /** Whether the index, and the tiles under these extents, are still on disk. Valhalla takes a lost tile for empty land. */
  isWhole(extents: Extent[]): boolean;
}

/** The region's path network. Everything here also works without one, and without Valhalla. */
export interface Paths {
  /** The data of the paths file as it is now, built first if it is missing or damaged. */
  data(): Promise<PathData | null>;
  match(plan: MatchPlan, signal?: AbortSignal): Promise<MatchAnswers>;
  /** The turns that an import gives, worked out on the calling thread. */
  turnsAlong(trace: Trace): Promise<TurnLists>;
  /** It finds no way while the graph is not ready. */
  wayBetween(
    from: Position,
    to: Position,
    activity: ActivityKind,
    allowsHazards?: boolean,
  ): Promise<SnappedWay>;
  close(): Promise<void>;
}

/** Someone who is drawing gets a straight segment rather than wait longer than this for the graph. */
const DRAWING_WAIT_MS = 10_000;
/** The tiles this near each end of a drawn segment are checked before it is snapped. */
const DETOUR_M = 10_000;
const RETRY_BUILD_AFTER_MS = 60_000;
const FOLDER_NAME_CHARS = 16;

export function openPaths(
  pathsFile: string | null,
  { DATA_DIR }: Pick<Config, 'DATA_DIR'>,
  report: (line: string) => void,
): Paths {
  const closing = new AbortController();
  let valhalla: Valhalla | null | undefined;
  let current: { edition: string; data: Promise<PathData>; retryAtMs: number } | undefined;

  /** The region's own path data if it is whole, else a copy built in the data folder. */
  async function buildAndOpen(engine: Valhalla, file: string): Promise<PathData> {
    const key = await pathDataKey(file, engine);
    let folder = path.join(path.dirname(file), PATH_DATA_FOLDER, key);
    if (!readFileSizes(folder)) {
      folder = path.join(DATA_DIR, PATH_DATA_FOLDER, hash('sha256', file).slice(0, FOLDER_NAME_CHARS), key);
      await ensurePathData(folder, { pathsFile: file, valhalla: engine, report, signal: closing.signal });
    }
    const sizes = readFileSizes(folder);
    if (!sizes) throw new Error(`${folder} was removed as it was built`);
    const graph = openPathGraph(engine, folder);
    const isWhole = (extents: Extent[]): boolean =>
      areWhole(folder, sizes, [INDEX_FILE, ...new Set(extents.flatMap(graph.tileFilesIn))]);
    return { key, graph, isWhole, indexFile: path.join(folder, INDEX_FILE) };
  }

  async function dataFor(extents: Extent[]): Promise<PathData | null> {
    if (!pathsFile) return null;
    if (valhalla === undefined) {
      valhalla = loadValhalla();
      if (!valhalla)
        report(
          'Valhalla is not installed: turns come from the trace, drawn segments are straight, and no ground is checked.',
        );
    }
    if (!valhalla) return null;
    const stats = statSync(pathsFile, { throwIfNoEntry: false });
    const edition = `${stats?.ino} ${stats?.size} ${stats?.mtimeMs}`;
    if (current?.edition !== edition || Date.now() > current.retryAtMs) {
      const opening = { edition, retryAtMs: Infinity, data: buildAndOpen(valhalla, pathsFile).catch(refuse) };
      function refuse(error: Error): never {
        opening.retryAtMs = Date.now() + RETRY_BUILD_AFTER_MS;
        if (!closing.signal.aborted)
          report(`No path graph could be built from ${pathsFile}: ${error.message}`);
        throw new Refusal(503, 'unavailable', "The region's path graph could not be built");
      }
      current = opening;
    }
    const opened = current;
    const data = await opened.data;
    if (data.isWhole(extents)) return data;
    if (current === opened) {
      report(`Files are missing from ${path.dirname(data.indexFile)}: the path graph is built again.`);
      current = undefined;
    }
    return dataFor(extents);
  }

  async function match({ pieces }: MatchPlan, signal?: AbortSignal): Promise<MatchAnswers> {
    if (pieces.length === 0) return [];
    const extents = pieces.map(({ extent }) => extent);
    const data = await dataFor(extents);
    if (!data) return [];
    const answers = await data.graph.match(pieces, {
      throwIfAborted: () => [closing.signal, signal].forEach((one) => one?.throwIfAborted()),
    });
    if (!data.isWhole(extents))
      throw new Refusal(503, 'unavailable', "The region's path graph has just changed: try again");
    return answers;
  }

  return {
    data: () => dataFor([]),
    match,

    async turnsAlong(trace) {
      const data = await dataFor([]);
      const plan = planSurvey(trace, data?.indexFile ?? null);
      return finishSurvey(trace, { plan, match: await match(plan.match), features: [] }).turnLists;
    },

    async wayBetween(from, to, activity, allowsHazards = false) {
      const waited = new AbortController();
      const around = [from, to].map((end) => extentAround([end], DETOUR_M));
      const data = await Promise.race([
        dataFor(around),
        sleep(DRAWING_WAIT_MS, null, { signal: waited.signal }),
      ])
        .catch(() => null)
        .finally(() => waited.abort());
      return data ? safeWay(data, [from, to], activity, allowsHazards) : { line: null, hazards: [] };
    },

    async close() {
      closing.abort();
      await current?.data.catch(() => null);
    },
  };
}
