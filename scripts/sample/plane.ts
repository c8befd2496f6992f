import type { Position } from '@sentier/core/geo/sphere';
import { fromWorld, worldWidthM, type TileId } from '@sentier/core/map/tiles';
import { createNoise2D } from 'simplex-noise';

/** Kilometres up the valley (eastwards) and across it (northwards) from its centre, before it is bent. */
export type Spot = readonly [number, number];

/** The valley fills this tile, which in the real world is the west of the Millevaches plateau. */
export const HOME_TILE: TileId = { z: 10, x: 517, y: 366 };
const TILES_ACROSS = 2 ** HOME_TILE.z;
const SIDE_KM = worldWidthM((HOME_TILE.y + 0.5) / TILES_ACROSS) / TILES_ACROSS / 1000;

/** The valley is laid out straight, then bent by these two shifts, which can be undone one after the other. */
const northShiftKm = (eastKm: number): number => 0.22 * eastKm + 0.85 * Math.sin(eastKm / 2.1);
const eastShiftKm = (northKm: number): number => 0.45 * Math.sin(northKm / 1.3 + 2);

/** True kilometres east and north. */
export function bend([upKm, acrossKm]: Spot): Spot {
  const northKm = acrossKm + northShiftKm(upKm);
  return [upKm + eastShiftKm(northKm), northKm];
}

export function unbend([eastKm, northKm]: Spot): Spot {
  const upKm = eastKm - eastShiftKm(northKm);
  return [upKm, northKm - northShiftKm(upKm)];
}

export function toPosition(spot: Spot): Position {
  const [eastKm, northKm] = bend(spot);
  const { lat, lng } = fromWorld({
    x: (HOME_TILE.x + 0.5 + eastKm / SIDE_KM) / TILES_ACROSS,
    y: (HOME_TILE.y + 0.5 - northKm / SIDE_KM) / TILES_ACROSS,
  });
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

/** The spot at a column and row of a grid of `size` × `size` over the valley. Cell centres are at halves. */
export function gridSpot(column: number, row: number, size: number): Spot {
  return unbend([(column / size - 0.5) * SIDE_KM, (0.5 - row / size) * SIDE_KM]);
}

export const kmBetween = (a: Spot, b: Spot): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

/** The spot `share` of the way from `a` to `b`, then `asideKm` to the left. */
export function along(a: Spot, b: Spot, share: number, asideKm = 0): Spot {
  const [east, north] = [b[0] - a[0], b[1] - a[1]];
  const aside = asideKm / kmBetween(a, b);
  return [a[0] + east * share - north * aside, a[1] + north * share + east * aside];
}

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(value: number, from: number, to: number): number {
  const share = Math.max(0, Math.min(1, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

let seed = 20_270;
/** From 0 to 1, in the same order at every run. */
export const random = (): number => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

const simplex = createNoise2D(random);

/** Smooth noise from about -1 to 1, with bumps `sizeKm` wide and `octaves` levels of detail. */
export function noise([eastKm, northKm]: Spot, sizeKm: number, octaves = 1): number {
  let sum = 0;
  for (let i = 0; i < octaves; i++) {
    const size = sizeKm / 2 ** i;
    sum += simplex(eastKm / size + 7 * sizeKm + i, northKm / size - 3 * i) * 0.45 ** i;
  }
  return sum;
}
