import { projectOnSegment } from '@sentier/core/geo/segment';
import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '@sentier/core/geo/sphere';
import { cumulativeM, extentOf, resample, type Extent, type Trace } from '@sentier/core/geo/trace';
import Flatbush from 'flatbush';
import type { Span } from './spans';

const SAMPLE_STEP_M = 10; // Finer than a map is true.
const MAX_SAMPLES = 100_000; // Bounds the cost: past 1,000 km, the steps get longer.
const EXTENT_STEP_M = 100; // The trace strays at most half of this from the points that its boxes are made of.
const STEPS_PER_EXTENT = 20; // One box around a long trail would hold half the country.

/** The box around some points, grown on every side. */
export function extentAround(points: readonly Position[], marginM: number): Extent {
  const [west, south, east, north] = extentOf(points);
  const latDeg = marginM / M_PER_DEG_LAT;
  const lngDeg = latDeg / Math.cos(south * RAD_PER_DEG);
  return [west - lngDeg, south - latDeg, east + lngDeg, north + latDeg];
}

/** A line of one point has one segment, of no length. */
function forEachSegment(lines: Position[][], visit: (a: Position, b: Position) => void): void {
  for (const line of lines) {
    for (let i = Math.min(1, line.length - 1); i < line.length; i++) visit(line[Math.max(0, i - 1)], line[i]);
  }
}

/** A trace with points at even steps along it, to ask which parts of it are near a feature, or inside one. */
export class SampledTrace {
  readonly along: Float64Array;
  readonly lengthM: number;
  readonly stepM: number;
  private readonly steps: number;
  /** Made when first needed: most traces pass no feature of the kinds that a job asks about. */
  private indexed?: { samples: Position[]; tree: Flatbush };

  constructor(readonly trace: Trace) {
    this.along = cumulativeM(trace);
    this.lengthM = this.along[trace.length - 1];
    this.steps = Math.min(MAX_SAMPLES, Math.ceil(this.lengthM / SAMPLE_STEP_M));
    this.stepM = this.lengthM / this.steps;
  }

  /** Boxes that hold everything within `marginM` of the trace. */
  extents(marginM: number): Extent[] {
    const points = resample(this.trace, Math.ceil(this.lengthM / EXTENT_STEP_M) + 1, this.along);
    return Array.from({ length: Math.ceil(points.length / STEPS_PER_EXTENT) }, (_, i) =>
      extentAround(
        points.slice(i * STEPS_PER_EXTENT, (i + 1) * STEPS_PER_EXTENT),
        marginM + EXTENT_STEP_M / 2,
      ),
    );
  }

  /** The distance from the lines of each sample that is within `radiusM` of them, by the sample's index. */
  distancesTo(lines: Position[][], radiusM: number): Map<number, number> {
    const { samples, tree } = this.index();
    const distancesM = new Map<number, number>();
    const mPerDegLng = M_PER_DEG_LAT * Math.cos(lines[0][0].lat * RAD_PER_DEG);
    forEachSegment(lines, (a, b) => {
      const [dx, dy] = [(b.lng - a.lng) * mPerDegLng, (b.lat - a.lat) * M_PER_DEG_LAT];
      for (const i of tree.search(...extentAround([a, b], radiusM))) {
        const { lat, lng } = samples[i];
        const { distance } = projectOnSegment(
          (lng - a.lng) * mPerDegLng,
          (lat - a.lat) * M_PER_DEG_LAT,
          dx,
          dy,
        );
        if (distance <= (distancesM.get(i) ?? radiusM)) distancesM.set(i, distance);
      }
    });
    return distancesM;
  }

  /** The samples inside an area, by the even-odd rule, for which its rings may come in pieces. */
  inside(lines: Position[][]): Set<number> {
    const { samples, tree } = this.index();
    const inside = new Set<number>();
    const [west] = extentOf(lines.flat());
    forEachSegment(lines, (a, b) => {
      const toTheWest: Extent = [
        west,
        Math.min(a.lat, b.lat),
        Math.max(a.lng, b.lng),
        Math.max(a.lat, b.lat),
      ];
      for (const i of tree.search(...toTheWest)) {
        const { lat, lng } = samples[i];
        const isCrossed =
          a.lat > lat !== b.lat > lat && lng < a.lng + ((b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat);
        if (isCrossed && !inside.delete(i)) inside.add(i);
      }
    });
    return inside;
  }

  /** Groups samples into the stretches that they make, joined across gaps of up to `gapM`. */
  stretchesOf(samples: Iterable<number>, gapM = 0): (Span & { samples: number[] })[] {
    const stretches: (Span & { samples: number[] })[] = [];
    for (const i of Uint32Array.from(samples).sort()) {
      const [fromM, toM] = [
        Math.max(0, i - 0.5) * this.stepM,
        Math.min(this.lengthM, (i + 0.5) * this.stepM),
      ];
      const last = stretches.at(-1);
      if (last && fromM - last.toM <= gapM) Object.assign(last, { toM }).samples.push(i);
      else stretches.push({ fromM, toM, samples: [i] });
    }
    return stretches;
  }

  private index(): { samples: Position[]; tree: Flatbush } {
    if (this.indexed) return this.indexed;
    const samples = resample(this.trace, this.steps + 1, this.along);
    const tree = new Flatbush(samples.length);
    for (const { lat, lng } of samples) tree.add(lng, lat);
    tree.finish();
    return (this.indexed = { samples, tree });
  }
}
