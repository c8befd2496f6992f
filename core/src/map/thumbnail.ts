// A card's picture is drawn in two parts that must line up: the surroundings by the server, and the trace by the app.
import type { Position } from '../geo/sphere';
import { extentOf } from '../geo/trace';
import { TILE_PT, toWorld, zoomToFit, type WorldPoint } from './tiles';

export const THUMBNAIL_PT = { width: 480, height: 150 };
/** The trace keeps to the middle, which a card of any width shows. */
const TRACE_PT = { width: 250, height: 112 };
/** A short route is not enlarged past the detail that the map has. */
const MAX_ZOOM = 14.5;

export interface ThumbnailFrame {
  zoom: number;
  /** The width of the whole world at that zoom. */
  worldPt: number;
  topLeft: WorldPoint;
}

export function thumbnailFrame(outline: readonly Position[]): ThumbnailFrame {
  const extent = extentOf(outline);
  const zoom = Math.min(MAX_ZOOM, zoomToFit(extent, TRACE_PT.width, TRACE_PT.height));
  const worldPt = TILE_PT * 2 ** zoom;
  const a = toWorld({ lng: extent[0], lat: extent[1] });
  const b = toWorld({ lng: extent[2], lat: extent[3] });
  const x = (a.x + b.x - THUMBNAIL_PT.width / worldPt) / 2;
  const y = (a.y + b.y - THUMBNAIL_PT.height / worldPt) / 2;
  return { zoom, worldPt, topLeft: { x, y } };
}

/** Points from the picture's top left corner. */
export function toThumbnail({ worldPt, topLeft }: ThumbnailFrame, { x, y }: WorldPoint): [number, number] {
  return [(x - topLeft.x) * worldPt, (y - topLeft.y) * worldPt];
}
