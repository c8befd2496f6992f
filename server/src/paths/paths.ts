import { setTimeout as sleep } from 'node:timers/promises';
import type { Position } from '@sentier/core/geo/sphere';
import type { Trace } from '@sentier/core/geo/trace';
import type { ActivityKind, TurnLists } from '@sentier/core/route/model';
import { turnListsOf } from '@sentier/core/route/turns/turnLists';
import type { Config } from '../config';
import { Refusal } from '../http/refusal';
import { ensureGraph, graphFolderFor } from './graphFolder';
import { loadValhalla, openPathGraph, type PathGraph, type Valhalla } from './pathGraph';
import { safeWay } from './safeWay';
import { matchTrace } from './matchTrace';

/** The region's path network. Everything here also works without one, and without Valhalla. */
export interface Paths {
  /** From junctions where the network covers the trace, else from its clear turns. Waits for the graph. */
  turnsAlong(trace: Trace): Promise<TurnLists>;
  /** Null where no known path joins the two places, or while the graph is not ready. */
  wayBetween(from: Position, to: Position, activity: ActivityKind): Promise<Position[] | null>;
  close(): Promise<void>;
}

/** Someone who is drawing gets a straight segment rather than wait longer than this for the graph. */
const DRAWING_WAIT_MS = 10_000;
const RETRY_BUILD_AFTER_MS = 60_000;

export function openPaths(
  pathsFile: string | null,
  { DATA_DIR }: Pick<Config, 'DATA_DIR'>,
  report: (line: string) => void,
): Paths {
  const closing = new AbortController();
  let valhalla: Valhalla | null | undefined;
  let current: { folder: string; graph: Promise<PathGraph>; retryAtMs: number } | undefined;

  async function buildAndOpen(engine: Valhalla, file: string, folder: string): Promise<PathGraph> {
    try {
      await ensureGraph(folder, {
        pathsFile: file,
        program: engine.builderProgram,
        report,
        signal: closing.signal,
      });
      return await openPathGraph(engine, folder);
    } catch (error) {
      if (current?.folder === folder) current.retryAtMs = Date.now() + RETRY_BUILD_AFTER_MS;
      if (!closing.signal.aborted)
        report(`Valhalla could not build a graph from ${file}: ${(error as Error).message}`);
      throw new Refusal(503, 'unavailable', "The region's path graph could not be built");
    }
  }

  /** The network of the paths file as it is now. The first call, and the first after a change, builds it. */
  async function graph(): Promise<PathGraph | null> {
    if (!pathsFile) return null;
    if (valhalla === undefined) {
      valhalla = loadValhalla();
      if (!valhalla)
        report('Valhalla is not installed: turns come from the trace, and drawn segments are straight.');
    }
    if (!valhalla) return null;
    const folder = graphFolderFor(pathsFile, DATA_DIR, valhalla.VALHALLA_VERSION);
    if (current?.folder !== folder || Date.now() > current.retryAtMs) {
      current = { folder, graph: buildAndOpen(valhalla, pathsFile, folder), retryAtMs: Infinity };
    }
    return current.graph;
  }

  return {
    async turnsAlong(trace) {
      const known = await graph();
      return turnListsOf(trace, known?.mayCover(trace) ? await matchTrace(known, trace) : undefined);
    },

    async wayBetween(from, to, activity) {
      const waited = new AbortController();
      const known = await Promise.race([graph(), sleep(DRAWING_WAIT_MS, null, { signal: waited.signal })])
        .catch(() => null)
        .finally(() => waited.abort());
      return known && safeWay(known, [from, to], activity);
    },

    async close() {
      closing.abort();
      await current?.graph.catch(() => null);
    },
  };
}
