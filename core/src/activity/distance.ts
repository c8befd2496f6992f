// Path length with the bias of GPS error removed. Error makes a line of fixes longer than the walk. A bend changes only
// direction, and a change of pace only speed, while error scatters both alike: the lesser scatter estimates it.
import { lengthOf } from '../geo/segment';
import { GAP_SEC } from './jumps';

/** Metres east and north, on a clock that runs only on the move. */
export interface Waypoint {
  sec: number;
  x: number;
  y: number;
}

/** Speed is taken between points this far apart in time: the least that stands clear of the error. */
const SPANS_SEC = [6, 9, 14, 19, 29, 39, 59];
/** Scatter up to which its bias can be removed. Near that limit, short chords may be noise that measured low. */
const MAX_SCATTER = 1 / 2.6;
const SURE_SCATTER = 0.3;
/** Chords of mere noise shrink by more than this factor over the next span. Those of a walk do not. */
const MAX_SHRINKAGE = 1.22;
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

const lengthOfChord = ({ speedMps, sec }: Chord): number => speedMps * sec;
const speedOf = ({ speedMps }: Chord): number => speedMps;
const totalOf = (chords: readonly Chord[], valueOf: (chord: Chord) => number): number =>
  chords.reduce((sum, chord) => sum + valueOf(chord), 0);

/** The shortest chords that stand clear of the error, and the scatter that it leaves in them. */
function clearestChords(path: readonly Waypoint[], errorM: number): { chords: Chord[]; scatter: number } {
  let chords = chordsOf(path, 0);
  const stepSec = path[path.length - 1].sec / (path.length - 1);
  // A span of under two steps would give the same chords as the next, or as the steps themselves.
  for (const spanSec of SPANS_SEC.filter((sec) => sec + 1 >= 2 * Math.min(stepSec, SPANS_SEC[1] / 2))) {
    const scatter = scatterOf(chords, errorM);
    const isLong = totalOf(chords, lengthOfChord) >= errorM * chords.length;
    if (scatter <= (isLong ? MAX_SCATTER : SURE_SCATTER)) return { chords, scatter };
    const longer = chordsOf(path, spanSec);
    if (scatter <= MAX_SCATTER && totalOf(chords, speedOf) <= MAX_SHRINKAGE * totalOf(longer, speedOf))
      return { chords, scatter };
    chords = longer;
  }
  return { chords, scatter: Math.min(scatterOf(chords, errorM), MAX_SCATTER) };
}

/** One step: its metres east and north, and the ground that it really covered. */
export interface MeasuredStep {
  x: number;
  y: number;
  lengthM: number;
  /** How much of that length may still be noise. */
  noiseM: number;
  /** How much may be missing from it: cut from tight bends by filtering, or walked between fixes that are far apart. */
  cutM: number;
  unseenM: number;
  /** The error of the fixes, as measured. */
  errorM: number;
}

/** Measured on simulated walks: straight ones run long by up to this multiple of the scatter's square. */
const LONG_PER_SQUARED_SCATTER = 2.8;
/** A walk is no longer than its unfiltered steps, but for the bends within each: a share for each second, if fixes are noisy. */
const CUT = { sharePerSec: 0.03, maxSharePerErrorM: 0.1 };
/** Between fixes further apart than `fromSec`, a brisk walker may have taken a whole switchback. */
const UNSEEN = { fromSec: 20, briskMps: 1.6, maxLengths: 3 };

/** Estimates the error along a whole path, and gives the function that measures each of its steps. */
export function measureSteps(path: readonly Waypoint[], errorM: number): (index: number) => MeasuredStep {
  const { chords, scatter } = clearestChords(path, errorM);
  const scatterM = (scatter * totalOf(chords, lengthOfChord)) / chords.length;
  // Error across the path lengthens each chord as one side of a right angle does.
  const trueShare = Math.sqrt(1 - scatter ** 2);
  return (index) => {
    const chord = chords[index];
    const sec = path[index + 1].sec - path[index].sec;
    const lengthM = chord.speedMps * sec * (sec > GAP_SEC ? 1 : trueShare);
    const x = path[index + 1].x - path[index].x;
    const y = path[index + 1].y - path[index].y;
    const cutShare = CUT.sharePerSec * sec;
    const longestM = lengthOf(x, y) * (1 + Math.min(cutShare, CUT.maxSharePerErrorM * scatterM));
    const unseenM = Math.min(UNSEEN.maxLengths * lengthM, UNSEEN.briskMps * sec - lengthM);
    return {
      errorM: scatterM,
      x,
      y,
      lengthM,
      noiseM: lengthM * scatter ** 2 * LONG_PER_SQUARED_SCATTER,
      cutM: longestM - lengthM,
      unseenM: sec > UNSEEN.fromSec ? Math.max(0, unseenM) : 0,
    };
  };
}
