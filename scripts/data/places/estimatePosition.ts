// Estimates where a commune lies from the groups that it belongs to, by kernel-weighted nearest neighbours. Each cell of a
// grid belongs to a group as much as the located communes around it do. The estimate is the mean of the cells, weighted
// by how well they fit all of the commune's groups.
import { PointIndex } from '@sentier/core/geo/pointIndex';
import { M_PER_DEG_LAT, metresBetween, type Position } from '@sentier/core/geo/sphere';

const CELL_DEG = 0.025;
/** Cells further than this from every located commune are left out: most are at sea or abroad. */
const MAX_CELL_AWAY_M = 9_000;
const NEIGHBOURS = 6;
/** A neighbour's weight falls with this power of its distance, plus a margin that keeps it finite. */
const KERNEL = { power: 4, marginM: 500 };
/** What a cell that is outside one of the groups still counts for, since groups overlap only roughly. */
const OUTSIDE_GROUP_WEIGHT = 0.003;
/** A commune is seldom at another one's centre: cells gain weight up to this far from a located commune. */
const COMMUNE_SPACING_M = 4_000;

export interface Located {
  position: Position;
  groups: string[];
}

interface Cell extends Position {
  prior: number;
  /** From 0 to 1, for each group that a neighbour belongs to. */
  shares: Map<string, number>;
}

function cellCentresAround(located: readonly Located[]): Position[] {
  const reach = Math.ceil((1.5 * MAX_CELL_AWAY_M) / M_PER_DEG_LAT / CELL_DEG);
  const centres = new Map<number, Position>();
  for (const { position } of located) {
    const [row, column] = [position.lat, position.lng].map((deg) => Math.round(deg / CELL_DEG));
    for (let y = row - reach; y <= row + reach; y++) {
      for (let x = column - reach; x <= column + reach; x++) {
        centres.set((y * 360) / CELL_DEG + x, { lat: y * CELL_DEG, lng: x * CELL_DEG });
      }
    }
  }
  return [...centres.values()];
}

function cellsByGroup(located: readonly Located[]): Map<string, Cell[]> {
  const index = new PointIndex(located, ({ position }) => position);
  const byGroup = new Map<string, Cell[]>();
  for (const centre of cellCentresAround(located)) {
    const neighbours = index.nearest(centre, NEIGHBOURS);
    const awayM = neighbours.map(({ position }) => metresBetween(centre, position));
    if (awayM[0] > MAX_CELL_AWAY_M) continue;
    const weights = awayM.map((metres) => (metres + KERNEL.marginM) ** -KERNEL.power);
    const total = weights.reduce((sum, weight) => sum + weight);
    const cell: Cell = { ...centre, prior: Math.min(awayM[0], COMMUNE_SPACING_M), shares: new Map() };
    neighbours.forEach(({ groups }, i) => {
      for (const group of groups) cell.shares.set(group, (cell.shares.get(group) ?? 0) + weights[i] / total);
    });
    for (const group of cell.shares.keys()) if (!byGroup.get(group)?.push(cell)) byGroup.set(group, [cell]);
  }
  return byGroup;
}

/** Gives the estimator. Its groups come smallest first, and at least one must hold a located commune. */
export function createEstimator(located: readonly Located[]): (groups: string[]) => Position {
  const byGroup = cellsByGroup(located);
  return (groups) => {
    const known = groups.filter((group) => byGroup.has(group));
    const sum = { lat: 0, lng: 0, weight: 0 };
    for (const { lat, lng, prior, shares } of byGroup.get(known[0])!) {
      const weight = known.reduce(
        (fit, group) => fit * ((shares.get(group) ?? 0) + OUTSIDE_GROUP_WEIGHT),
        prior,
      );
      sum.lat += lat * weight;
      sum.lng += lng * weight;
      sum.weight += weight;
    }
    return { lat: Number((sum.lat / sum.weight).toFixed(3)), lng: Number((sum.lng / sum.weight).toFixed(3)) };
  };
}
