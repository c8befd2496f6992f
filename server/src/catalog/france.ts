import { readFileSync } from 'node:fs';
import type { Position } from '@sentier/core/geo/sphere';
import { packageFile } from '../packageFile';

type Vertex = [lng: number, lat: number];
/** The sides of the outline, south end first, filed under each band of latitude that they cross. */
type Bands = Map<number, [Vertex, Vertex][]>;

const BANDS_PER_DEG = 50;
const bandOf = (lat: number): number => Math.floor(lat * BANDS_PER_DEG);

let outline: Bands | undefined;

function loadOutline(): Bands {
  const rings: Vertex[][] = JSON.parse(readFileSync(packageFile('dist/data/france.json'), 'utf8'));
  const bands: Bands = new Map();
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [south, north] = ring[i - 1][1] < ring[i][1] ? [ring[i - 1], ring[i]] : [ring[i], ring[i - 1]];
      for (let band = bandOf(south[1]); band <= bandOf(north[1]); band++) {
        if (!bands.get(band)?.push([south, north])) bands.set(band, [[south, north]]);
      }
    }
  }
  return bands;
}

/** Whether a place is in metropolitan France or an overseas department. */
export function isInFrance({ lat, lng }: Position): boolean {
  outline ??= loadOutline();
  const sidesToTheEast = (outline.get(bandOf(lat)) ?? []).filter(
    ([[southLng, southLat], [northLng, northLat]]) =>
      southLat <= lat &&
      lat < northLat &&
      lng < southLng + ((northLng - southLng) * (lat - southLat)) / (northLat - southLat),
  );
  return sidesToTheEast.length % 2 === 1;
}
