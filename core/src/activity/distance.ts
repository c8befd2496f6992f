// Path length with the bias of GPS error removed. Error makes a line of fixes longer than the walk. A bend changes only
// direction, and a change of pace only speed, while error scatters both alike: the lesser scatter estimates it.
import { lengthOf } from '../geo/segment';

/** Metres east and north, on a clock that runs only on the move. */
export interface Waypoint {
  sec: number;
  x: number;
  y: number;
}

/** Speed is taken between points this far apart in time: the least that stands clear of the error. */
const SPANS_SEC = [0, 9, 14, 19, 29, 39, 59];
const MIN_SPEED_PER_SCATTER = 2.6; // The signal-to-noise ratio from which the correction holds.
/** An error lasts a while, so a few steps lie between the chords compared. */
const APART = { steps: 3, sec: 16 };
/** The standard deviation of a normal variable, over the mean gap between two draws of it. */
const SIGMA_PER_GAP = Math.sqrt(Math.PI) / 2;

interface Chord {
  vx: number;
  vy: number;
  speedMps: number;
  sec: number;
  /** The chord to compare it with. */
  next: number;
}

/** For each step, the chord from its start that lasts `spanSec`. The last few steps share one. */
function chordsOf(path: readonly Waypoint[], spanSec: number): Chord[] {
  const chords: Chord[] = [];
  for (let first = 0, last = 1; first < path.length - 1; first++) {
    const from = path[first];
    while (last < path.length - 1 && (last <= first || path[last].sec - from.sec < spanSec)) last++;
    const sec = path[last].sec - from.sec;
    const next = last + Math.min(APART.steps, Math.floor((APART.sec * (last - first)) / sec));
    const vx = (path[last].x - from.x) / sec;
    const vy = (path[last].y - from.y) / sec;
    chords.push(
      sec < spanSec && first > 0 ? chords[first - 1] : { vx, vy, speedMps: lengthOf(vx, vy), sec, next },
    );
  }
  return chords;
}

/** The error in the chords' speeds, as a share of their mean, up to what `errorM` can explain. */
function scatterOf(chords: readonly Chord[], errorM: number): number {
  let along = 0;
  let across = 0;
  let limit = 0;
  let speeds = 0;
  for (const { vx, vy, speedMps, sec, next } of chords) {
    const later = chords[next] as Chord | undefined;
    if (!later) break;
    const gap = later.speedMps - speedMps;
    along += Math.abs(gap);
    across += Math.sqrt(Math.max(0, (later.vx - vx) ** 2 + (later.vy - vy) ** 2 - gap ** 2));
    limit += errorM / sec;
    speeds += (later.speedMps + speedMps) / 2;
  }
  return speeds > 0 ? Math.min(SIGMA_PER_GAP * Math.min(along, across), limit) / speeds : 0;
}

/** The ground really covered in the first `steps` of a path. The rest of it helps to measure the error. */
export function debiasedLengthM(path: readonly Waypoint[], steps: number, errorM: number): number {
  let chords: Chord[] = [];
  let scatter = 0;
  for (const spanSec of SPANS_SEC) {
    chords = chordsOf(path, spanSec);
    scatter = scatterOf(chords, errorM);
    if (scatter * MIN_SPEED_PER_SCATTER <= 1) break;
  }
  let chordsM = 0;
  for (let i = 0; i < steps; i++) chordsM += chords[i].speedMps * (path[i + 1].sec - path[i].sec);
  // Error across the path lengthens each chord as one side of a right angle does.
  return chordsM * Math.sqrt(1 - Math.min(scatter, 1 / MIN_SPEED_PER_SCATTER) ** 2);
}
