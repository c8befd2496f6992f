import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../geo/sphere';
import { segmentsNear, visitNearest, type Probe } from './boxTree';
import { SIMPLIFY_TOLERANCE_M, type Course } from './course';

/** The point of a segment that is nearest to a position. */
interface Foot {
  segment: number;
  /** From 0 at the segment's start to 1 at its end. */
  share: number;
  awayM: number;
}

/** A place where the route passes a position. An out-and-back passes each place twice. */
export interface Candidate {
  segment: number;
  simplifiedM: number;
  awayM: number;
}

export function probeAt({ lat, lng }: Position): Probe {
  return { lat, lng, mPerLat: M_PER_DEG_LAT, mPerLng: M_PER_DEG_LAT * Math.cos(lat * RAD_PER_DEG) };
}

function footOn(line: readonly Position[], segment: number, probe: Probe): Foot {
  const a = line[segment];
  const b = line[segment + 1];
  const x = (probe.lng - a.lng) * probe.mPerLng;
  const y = (probe.lat - a.lat) * probe.mPerLat;
  const dx = (b.lng - a.lng) * probe.mPerLng;
  const dy = (b.lat - a.lat) * probe.mPerLat;
  const dot = x * dx + y * dy;
  const square = dx * dx + dy * dy;
  const share = dot <= 0 ? 0 : dot >= square ? 1 : dot / square;
  const awayX = x - dx * share;
  const awayY = y - dy * share;
  return { segment, share, awayM: Math.sqrt(awayX * awayX + awayY * awayY) };
}

export function distanceAlong(along: Float64Array, { segment, share }: Foot): number {
  return along[segment] + (along[segment + 1] - along[segment]) * share;
}

/** The nearest point of the trace itself, within one segment of the spine. */
export function footOnTrace({ trace, traceIndex }: Course, spineSegment: number, probe: Probe): Foot {
  let best = footOn(trace, traceIndex[spineSegment], probe);
  for (let i = traceIndex[spineSegment] + 1; i < traceIndex[spineSegment + 1]; i++) {
    const foot = footOn(trace, i, probe);
    if (foot.awayM < best.awayM) best = foot;
  }
  return best;
}

/** The nearest point of the whole trace, however far away. */
export function nearestFoot(course: Course, probe: Probe): Foot {
  let best: Foot = { segment: 0, share: 0, awayM: Infinity };
  visitNearest(course.tree, probe, (segment) => {
    const foot = footOnTrace(course, segment, probe);
    if (foot.awayM < best.awayM) best = foot;
    return foot.awayM + SIMPLIFY_TOLERANCE_M;
  });
  return best;
}

/** Each place within `radiusM` where the route comes closest before it draws away again, nearest first. */
export function candidatesNear(course: Course, probe: Probe, radiusM: number): Candidate[] {
  const { simplifiedTrace: spine, simplifiedAlong: spineAlong, tree } = course;
  const feet = segmentsNear(tree, probe, radiusM).map((segment) => footOn(spine, segment, probe));
  const passes: Candidate[] = [];
  for (let i = 0; i < feet.length; i++) {
    const { segment, share, awayM } = feet[i];
    if (awayM > radiusM) continue;
    // A corner belongs to the segment before it, and counts only if the next segment comes no closer.
    if (share === 0 && segment > 0) continue;
    if (share === 1 && feet[i + 1]?.segment === segment + 1 && feet[i + 1].awayM < awayM - 1e-6) continue;
    passes.push({ segment, simplifiedM: distanceAlong(spineAlong, feet[i]), awayM });
  }
  return passes.sort((a, b) => a.awayM - b.awayM || a.simplifiedM - b.simplifiedM);
}
