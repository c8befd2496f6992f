// What Valhalla's graph does not hold: the hazards of each way, features by place, and where the map has data.
import type { Position } from '@sentier/core/geo/sphere';
import type { Extent } from '@sentier/core/geo/trace';
import type { Hazard } from '@sentier/core/route/ground';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { FeatureTags } from './groundTags';

export const GROUND_INDEX_SCHEMA = `
  create table gradedWays (id integer primary key);
  create table hazardousWays (id integer primary key, hazards text not null);
  create table features (id integer primary key, kind text not null, json text not null);
  create index featureKinds on features (kind);
  create virtual table featureBoxes using rtree (id, west, east, south, north);
  create table mappedCells (x integer, y integer, primary key (x, y)) without rowid;`;

/** About a kilometre. */
export const CELLS_PER_DEG = 100;

export interface GroundFeature extends FeatureTags {
  /** One point, one way, or the ways that make up an area's rings. */
  lines: Position[][];
}

export interface GroundIndex {
  /** False where no way has a grade, as in a file made from map tiles: the lack of a hazard then means nothing. */
  hasGrades: boolean;
  /** False for a file of ways alone. */
  hasPlaces: boolean;
  isGraded(wayId: number): boolean;
  hazardsOf(wayId: number): Hazard[];
  /** Each feature whose box meets one of the extents, once. */
  featuresIn(extents: Extent[]): GroundFeature[];
  /** Whether the map has anything in the cells that the extent touches. */
  hasDataIn(extent: Extent): boolean;
}

const CACHED_FEATURE_POINTS = 200_000;
/** The one in use, and the one before it for the jobs that are still under way. */
const OPEN_INDEXES = 2;

function open(file: string): GroundIndex {
  const db = new Sqlite(file, { readonly: true, fileMustExist: true });
  // It keeps its read lock, as taking one costs ten times what a look-up does.
  db.pragma('locking_mode = exclusive');
  const query = <T>(sql: string): Sqlite.Statement<unknown[], T> => db.prepare<unknown[], T>(sql).pluck();
  const graded = query('select 1 from gradedWays where id = ?');
  const hazards = query<string>('select hazards from hazardousWays where id = ?');
  const json = query<string>('select json from features where id = ?');
  const boxes = query<number>(
    'select id from featureBoxes where east >= ? and north >= ? and west <= ? and south <= ?',
  );
  const cells = query('select 1 from mappedCells where x >= ? and y >= ? and x <= ? and y <= ? limit 1');
  const features = new LRUCache<number, GroundFeature>({
    maxSize: CACHED_FEATURE_POINTS,
    sizeCalculation: ({ lines }) => lines.reduce((sum, line) => sum + line.length, 0),
    memoMethod: (id) => JSON.parse(json.get(id) as string),
  });
  return {
    hasGrades: query('select 1 from gradedWays limit 1').get() === 1,
    hasPlaces: query("select 1 from features where kind = 'settlement' limit 1").get() === 1,
    isGraded: (wayId) => graded.get(wayId) === 1,
    hazardsOf: (wayId) => JSON.parse(hazards.get(wayId) ?? '[]'),
    featuresIn: (extents) =>
      [...new Set(extents.flatMap((extent) => boxes.all(...extent)))].map((id) => features.memo(id)),
    hasDataIn: (extent) => cells.get(...extent.map((deg) => Math.floor(deg * CELLS_PER_DEG))) === 1,
  };
}

const opened = new LRUCache<string, GroundIndex>({ max: OPEN_INDEXES, memoMethod: open });

/** Each thread opens a file once. Its path names its content, so it never changes. */
export const groundIndexAt = (file: string): GroundIndex => opened.memo(file);
