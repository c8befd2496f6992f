import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import polyline from '@mapbox/polyline';
import type { Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import pLimit from 'p-limit';
import type { MatchAnswer } from './matchSteps';
import { valhallaConfig } from './valhallaConfig';

interface Actor {
  route(query: object): Promise<{ trip: { legs: { shape: string }[] } }>;
  traceAttributes(query: object): Promise<MatchAnswer>;
}

/** The part of the optional package that is used here. It is typed by hand, so that Sentier builds without it. */
export interface Valhalla {
  Actor: new (config: object) => Actor;
  getTileIdsFromBbox(...extentAndLevels: [number, number, number, number, number[]]): { tileid(): number }[];
  VALHALLA_VERSION: string;
  builderProgram: string;
}

/** A built graph, ready for questions. They run on Node's thread pool. */
export interface PathGraph {
  /** False where the graph surely has nothing near these points. */
  mayCover(points: readonly Position[]): boolean;
  route(ends: [Position, Position], costing: object): Promise<Position[] | null>;
  match(
    points: readonly Position[],
    attributes: string[],
    how: 'map_snap' | 'walk_or_snap',
  ): Promise<MatchAnswer | null>;
}

const PACKAGE = '@valhallajs/valhallajs';
const PATH_LEVEL = 2;
const SHAPE_DECIMALS = 6;
/** A route is matched to the paths that it takes, whether or not Sentier would have chosen them. */
const ANY_PATH = {
  costing: 'pedestrian',
  costing_options: {
    pedestrian: {
      max_hiking_difficulty: 6,
      ignore_access: true,
      ignore_oneways: true,
      ignore_restrictions: true,
    },
  },
};

/** The pool has four threads, and files and passwords need one too. */
const limitQueries = pLimit(3);
/** The binding caches each thread's state by its actor's address, so a freed actor could pass its graph to a new one. */
const everyActor: Actor[] = [];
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

/** Valhalla keeps no more decimals, and long numbers are slow to write and to read. */
const rounded = (deg: number): number => Math.round(deg * 10 ** SHAPE_DECIMALS) / 10 ** SHAPE_DECIMALS;

export function decodeShape(shape: string): Position[] {
  return polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
}

/** Valhalla's numbered errors say that it found no path, or none near. Any other is a fault. */
function nullWithoutPath(error: { code?: unknown }): null {
  if (typeof error.code === 'number') return null;
  throw error;
}

export async function openPathGraph(valhalla: Valhalla, folder: string): Promise<PathGraph> {
  const actor = new valhalla.Actor(valhallaConfig(folder));
  everyActor.push(actor);
  const files = await readdir(folder, { recursive: true });
  // Tile 784107 of level 2 is the file 2/000/784/107.gph.
  const tileIds = new Set(
    files.filter((file) => file.endsWith('.gph')).map((file) => Number(file.slice(1).replace(/\D/g, ''))),
  );
  const toLocations = (points: readonly Position[]): object[] =>
    points.map(({ lat, lng }) => ({ lat: rounded(lat), lon: rounded(lng) }));

  return {
    mayCover: (points) =>
      valhalla
        .getTileIdsFromBbox(...extentOf(points), [PATH_LEVEL])
        .some((tile) => tileIds.has(tile.tileid())),

    async route(ends, costing) {
      const query = { ...costing, locations: toLocations(ends), directions_type: 'none' };
      const answer = await limitQueries(() => actor.route(query)).catch(nullWithoutPath);
      return answer && decodeShape(answer.trip.legs[0].shape);
    },

    match(points, attributes, how) {
      const filters = { action: 'include', attributes };
      const query = { ...ANY_PATH, shape: toLocations(points), shape_match: how, filters };
      return limitQueries(() => actor.traceAttributes(query)).catch(nullWithoutPath);
    },
  };
}

/** Answers without loading the binary. */
export function isValhallaInstalled(): boolean {
  try {
    return Boolean(require.resolve(PACKAGE));
  } catch {
    return false;
  }
}
