// The map is given the route once, in numbered pieces. Each fix then changes only the piece under the walker, and a
// filter says which of the others are done: the work does not grow with the route or with the walk.
import type { Position } from '@sentier/core/geo/sphere';
import { pointAt, segmentAt } from '@sentier/core/geo/trace';
import type { Course } from '@sentier/core/guidance/course';
import type { Feature, FeatureCollection, LineString } from 'geojson';

const PIECE_M = 250;

type Line = Pick<Course, 'trace' | 'along' | 'lengthM'>;

export function lineFeature(
  points: readonly Position[],
  properties: Feature['properties'],
): Feature<LineString> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  };
}

function stretchOf({ trace, along }: Line, fromM: number, toM: number): Position[] {
  const between = trace.slice(segmentAt(along, fromM) + 1, segmentAt(along, toM) + 1);
  return [pointAt(trace, along, fromM), ...between, pointAt(trace, along, toM)];
}

export function pieceAt(line: Line, alongM: number): number {
  return Math.min(Math.floor(alongM / PIECE_M), Math.ceil(line.lengthM / PIECE_M) - 1);
}

export function piecesOf(line: Line): FeatureCollection<LineString> {
  const features = Array.from({ length: pieceAt(line, line.lengthM) + 1 }, (_, piece) =>
    lineFeature(stretchOf(line, piece * PIECE_M, (piece + 1) * PIECE_M), { piece }),
  );
  return { type: 'FeatureCollection', features };
}

/** The piece under the walker, cut in two where they stand. */
export function splitPiece(line: Line, alongM: number, isForward: boolean): FeatureCollection<LineString> {
  const startM = pieceAt(line, alongM) * PIECE_M;
  return {
    type: 'FeatureCollection',
    features: [
      lineFeature(stretchOf(line, startM, alongM), { done: isForward }),
      lineFeature(stretchOf(line, alongM, startM + PIECE_M), { done: !isForward }),
    ],
  };
}
