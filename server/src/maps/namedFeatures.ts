import { setImmediate as nextTick } from 'node:timers/promises';
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { fromWorld, type TileId } from '@sentier/core/map/tiles';
import { PbfReader } from 'pbf';
import type { Basemap } from './basemap';

export type NamedFeatureKind = 'city' | 'town' | 'village' | 'hamlet' | 'summit' | 'pass' | 'lake' | 'hut';

export interface NamedFeature extends Position {
  kind: NamedFeatureKind;
  name: string;
  eleM?: number;
}

/** For each layer of the OpenMapTiles schema, the kind of each `class`, or in `poi` of each `subclass`. */
const KINDS: Record<string, Partial<Record<string, NamedFeatureKind>>> = {
  place: { city: 'city', town: 'town', village: 'village', hamlet: 'hamlet' },
  mountain_peak: { peak: 'summit', volcano: 'summit', saddle: 'pass' },
  water_name: { lake: 'lake' },
  poi: { alpine_hut: 'hut', wilderness_hut: 'hut' },
};
/** Some tools leave passes out. The signs and spots that bear a pass's name then stand for it. */
const AT_A_PASS = {
  name: /^Col (de |du |des |d['’])/,
  classes: ['locality', 'information', 'viewpoint', 'bus_stop'],
};
/** The schema holds every feature at this zoom, and only the main ones further out. */
const COMPLETE_ZOOM = 14;
const LINE = 2;
/** Namesakes this close are one feature: a hut's node and its building, or the pieces of a lake's centre line. */
const SAME_WITHIN_M = { point: 300, line: 10_000 };

/** Null for a feature that lies in the margin that a tile shares with its neighbour. */
function positionOf(feature: VectorTileFeature, { z, x, y }: TileId): Position | null {
  const [points] = feature.loadGeometry();
  const middle = points?.[points.length >> 1];
  const [east, south] = [middle?.x / feature.extent, middle?.y / feature.extent];
  if (!(east >= 0 && east <= 1 && south >= 0 && south <= 1)) return null;
  const { lat, lng } = fromWorld({ x: (x + east) / 2 ** z, y: (y + south) / 2 ** z });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** Reads every tile of one zoom, and gives way to the thread's other jobs after each. */
export async function scanNamedFeatures({ range, tilesAt, read }: Basemap): Promise<NamedFeature[]> {
  const mapped = new Map<string, NamedFeature[]>();
  const passesByName = new Map<string, NamedFeature[]>();

  function add(layer: string, feature: VectorTileFeature, tile: TileId): void {
    const { properties } = feature;
    const name = String(properties['name:latin'] ?? properties.name ?? '').trim();
    // The lakes of regions that 0.1.0 built have no class.
    const className = String(layer === 'poi' ? properties.subclass : (properties.class ?? 'lake'));
    const isAtPass = AT_A_PASS.classes.includes(className) && AT_A_PASS.name.test(name);
    const kind = isAtPass ? 'pass' : KINDS[layer][className];
    const position = kind && name ? positionOf(feature, tile) : null;
    if (!kind || !position) return;
    const found = isAtPass ? passesByName : mapped;
    const namesakes = found.get(`${kind} ${name}`) ?? [];
    const sameWithinM = feature.type === LINE ? SAME_WITHIN_M.line : SAME_WITHIN_M.point;
    if (namesakes.some((other) => metresBetween(other, position) < sameWithinM)) return;
    const eleM = Number(properties.ele);
    found.set(`${kind} ${name}`, [...namesakes, { kind, name, ...position, ...(eleM > 0 && { eleM }) }]);
  }

  for (const tile of await tilesAt(Math.min(range.maxZoom, COMPLETE_ZOOM))) {
    const { layers } = new VectorTile(new PbfReader((await read(tile)) ?? new Uint8Array()));
    for (const layer of Object.keys(KINDS))
      for (let i = 0; i < (layers[layer]?.length ?? 0); i++) add(layer, layers[layer].feature(i), tile);
    await nextTick();
  }
  const features = [...mapped.values()].flat();
  return features.some(({ kind }) => kind === 'pass') ? features : features.concat(...passesByName.values());
}
