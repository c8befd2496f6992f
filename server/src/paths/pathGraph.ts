import { createRequire } from 'node:module';
import path from 'node:path';
import type { Position } from '@sentier/core/geo/sphere';
import type { Extent } from '@sentier/core/geo/trace';
import pLimit from 'p-limit';
import type { MatchPiece } from './matchPlan';
import { decodeShape } from './matchSteps';
import type { MatchAnswer, MatchAnswers } from './matchTrace';
import { valhallaConfig } from './valhallaConfig';

/** JSON in and out. The package's wrapper would parse each answer on the event loop. */
type NativeActor = Record<'route' | 'traceAttributes', (query: string, isBinary: false) => Promise<string>>;

/** The part of the optional package that is used here. It is typed by hand, so that Sentier builds without it. */
export interface Valhalla {
  Actor: new (config: object) => { actor: NativeActor };
  getTileIdsFromBbox(...extentAndLevels: [...Extent, number[]]): { tileid(): number }[];
  VALHALLA_VERSION: string;
  builderProgram: string;
}

/** A built graph, ready for queries. They run on Node's thread pool. */
export interface PathGraph {
  route(ends: [Position, Position], options: object): Promise<Position[] | null>;
  /** Answers one piece at a time, so that other callers get theirs in between. */
  match(pieces: MatchPiece[], signal?: Pick<AbortSignal, 'throwIfAborted'>): Promise<MatchAnswers>;
  /** The files of the tiles under an extent, from the graph's folder, whether or not it has them. */
  tileFilesIn(extent: Extent): string[];
}

const PACKAGE = '@valhallajs/valhallajs';
const PATH_LEVEL = 2;
/** France's longest trail takes about a third of this. */
const MATCH_BUDGET_MS = 10_000;

/** The pool has four threads, and files and passwords need one too. */
const limitQueries = pLimit(3);
/** The binding caches each thread's state by its actor's address, so a freed actor could pass its graph to a new one. */
const everyActor: NativeActor[] = [];
const require = createRequire(import.meta.url);

/** Null where the package is not installed, or has no binary for this machine. */
export function loadValhalla(): Valhalla | null {
  try {
    const binaries = path.join(path.dirname(require.resolve(PACKAGE)), process.platform, process.arch);
    return { ...require(PACKAGE), builderProgram: path.join(binaries, 'valhalla_build_tiles') };
  } catch {
    return null;
  }
}

/** Answers without loading the binary. */
export function isValhallaInstalled(): boolean {
  try {
    return Boolean(require.resolve(PACKAGE));
  } catch {
    return false;
  }
}

/** Valhalla's numbered errors say that it found no path, or none near. Any other is a fault. */
function nullWithoutPath(error: { code?: unknown }): null {
  if (typeof error.code === 'number') return null;
  throw error;
}

export const toLocation = ({ lat, lng }: Position): object => ({ lat, lon: lng });

export function openPathGraph(valhalla: Valhalla, folder: string): PathGraph {
  const { actor } = new valhalla.Actor(valhallaConfig(folder));
  everyActor.push(actor);

  return {
    async route(ends, options) {
      const query = JSON.stringify({ ...options, locations: ends.map(toLocation), directions_type: 'none' });
      const answer = await limitQueries(() => actor.route(query, false)).catch(nullWithoutPath);
      return answer === null ? null : decodeShape(JSON.parse(answer).trip.legs[0].shape);
    },

    async match(pieces, signal) {
      let spentMs = 0;
      const ask = (piece: MatchPiece, query: MatchAnswer['query']): Promise<MatchAnswer> =>
        limitQueries(async () => {
          signal?.throwIfAborted();
          const startMs = performance.now();
          const json = await actor.traceAttributes(piece.queries[query].json, false).catch(nullWithoutPath);
          spentMs += performance.now() - startMs;
          return { query, json };
        });
      const answers: MatchAnswers = [];
      for (const piece of pieces) {
        if (spentMs > MATCH_BUDGET_MS) break;
        const answer = await ask(piece, 'sparse');
        answers.push(answer.json?.includes('"unmatched"') ? await ask(piece, 'full') : answer);
      }
      return answers;
    },

    // Tile 784107 of level 2 is the file 2/000/784/107.gph.
    tileFilesIn: (extent) =>
      valhalla.getTileIdsFromBbox(...extent, [PATH_LEVEL]).map((tile) => {
        const digits = String(tile.tileid()).padStart(9, '0');
        return `${PATH_LEVEL}${digits.replace(/\d{3}/g, `${path.sep}$&`)}.gph`;
      }),
  };
}
