// Builds the ground index, in a thread of its own. A file lists nodes, then ways, then relations, so it is read three
// times: for the features, for the ways of those that are relations, and for the nodes of all those ways.
import { workerData } from 'node:worker_threads';
import { partitionPoint } from '@sentier/core/binarySearch';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import Sqlite from 'better-sqlite3';
import { CELLS_PER_DEG, GROUND_INDEX_SCHEMA } from './groundIndex';
import { featureOf, gradeOf, hasLadder, hazardsOfWay, type FeatureTags } from './groundTags';
import { readOsmPbf } from './osmPbf';

const { pathsFile, indexFile }: { pathsFile: string; indexFile: string } = workerData;
/** More than there are cells from pole to pole. */
const CELL_KEY_STRIDE = 100_000;

const db = new Sqlite(indexFile);
db.exec(`pragma journal_mode = off; ${GROUND_INDEX_SCHEMA} begin`);
const insertGraded = db.prepare('insert or ignore into gradedWays values (?)');
const insertHazards = db.prepare('insert or ignore into hazardousWays values (?, ?)');
const insertFeature = db.prepare('insert into features (kind, json) values (?, ?)');
const insertBox = db.prepare(
  'insert into featureBoxes (id, west, south, east, north) values (?, ?, ?, ?, ?)',
);
const insertCell = db.prepare('insert into mappedCells values (?, ?)');

function addFeature(feature: FeatureTags, lines: Position[][]): void {
  if (lines.length === 0) return;
  const { lastInsertRowid } = insertFeature.run(feature.kind, JSON.stringify({ ...feature, lines }));
  insertBox.run(lastInsertRowid, ...extentOf(lines.flat()));
}

/** The segments that close an area which the extract's edge has cut: each joins a loose end to the nearest other. */
function closingSegments(lines: Position[][]): Position[][] {
  const loose = new Map<string, Position>();
  for (const end of lines.flatMap((line) => [line[0], line[line.length - 1]])) {
    const key = `${end.lat} ${end.lng}`;
    if (!loose.delete(key)) loose.set(key, end);
  }
  const ends = [...loose.values()];
  return Array.from({ length: ends.length / 2 }, () => {
    const from = ends.pop() as Position;
    ends.sort((a, b) => metresBetween(from, b) - metresBetween(from, a));
    return [from, ends.pop() as Position];
  });
}

/** Reads the positions of these nodes, and gives a function that looks them up. An absent node is left out. */
function readPositions(nodeIds: Float64Array): (way: number[]) => Position[] {
  nodeIds.sort();
  const latLngs = new Float64Array(2 * nodeIds.length).fill(NaN);
  let next = 0;
  readOsmPbf(pathsFile, {
    node(id, lat, lng) {
      while (nodeIds[next] < id) next++;
      if (nodeIds[next] === id) latLngs.set([lat, lng], 2 * next);
    },
  });
  return (way) =>
    way.flatMap((id) => {
      const at = 2 * partitionPoint(nodeIds.length, (i) => nodeIds[i] < id);
      return Number.isNaN(latLngs[at]) ? [] : { lat: latLngs[at], lng: latLngs[at + 1] };
    });
}

const unnamed = (kind: FeatureTags['kind']): FeatureTags => ({ kind, name: null, drinkable: false });
const cells = new Set<number>();
const madeOfWays: { feature: FeatureTags; wayIds: number[] }[] = [];
/** Null for a relation's member, until it has been read. */
const nodesByWay = new Map<number, number[] | null>();

readOsmPbf(pathsFile, {
  node(_, lat, lng, tags) {
    const [x, y] = [Math.floor(lng * CELLS_PER_DEG), Math.floor(lat * CELLS_PER_DEG)];
    if (cells.size < cells.add(x * CELL_KEY_STRIDE + y).size) insertCell.run(x, y);
    const feature = tags && (hasLadder(tags) ? unnamed('ladder') : featureOf(tags));
    if (feature) addFeature(feature, [[{ lat, lng }]]);
  },
  way(id, tags, nodeIds) {
    const hazards = tags.highway ? hazardsOfWay(tags) : [];
    if (tags.highway && gradeOf(tags) > 0) insertGraded.run(id);
    if (hazards.length > 0) insertHazards.run(id, JSON.stringify(hazards));
    const feature = hazards.length > 0 ? unnamed('hazardous_way') : featureOf(tags);
    if (!feature) return;
    madeOfWays.push({ feature, wayIds: [id] });
    nodesByWay.set(id, nodeIds);
  },
  relation(tags, wayIds) {
    const feature = tags.type === 'multipolygon' && featureOf(tags);
    if (!feature) return;
    madeOfWays.push({ feature, wayIds });
    for (const id of wayIds) if (!nodesByWay.has(id)) nodesByWay.set(id, null);
  },
});
if ([...nodesByWay.values()].includes(null)) {
  readOsmPbf(pathsFile, { way: (id, _, nodeIds) => nodesByWay.has(id) && nodesByWay.set(id, nodeIds) });
}
const positionsOf = readPositions(Float64Array.from([...nodesByWay.values()].flatMap((ids) => ids ?? [])));
for (const { feature, wayIds } of madeOfWays) {
  const lines = wayIds.map((id) => positionsOf(nodesByWay.get(id) ?? [])).filter((line) => line.length > 0);
  addFeature(feature, feature.kind === 'glacier' ? [...lines, ...closingSegments(lines)] : lines);
}
db.exec('commit');
db.close();
