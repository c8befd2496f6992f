// The leading hypothesis can change at any fix, but a walker must not be told that they turned back, and then that
// they did not. So the place and direction that guidance speaks for follow the leader with hysteresis. Above all,
// retracing what may have been a wrong fork is no turn-back.
import { partitionPoint } from '../binarySearch';
import { metresBetween, type Position } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import {
  marksInDirection,
  progressInDirection,
  shorterWayM,
  simplifiedLengthM,
  type Course,
  type TravelDirection,
} from './course';
import { expectedStrideM, isOnTrace, noiseReachM, type Hypothesis, type Move } from './hypotheses';
import { overlap, SAME_PATH_M, type Preference } from './overlaps';

export interface TravelState {
  direction: TravelDirection;
  /** Where the walker is taken to be. Both hold while the leader is elsewhere. */
  alongM: number;
  simplifiedM: number;
  /** The last place on the simplified trace where they were surely on the route. */
  provenM: number;
  /** The most headway seen in this direction. */
  headwayM: number;
  /** How much of the latest headway may have been on a wrong fork. Under zero, they have retraced the route itself. */
  unsureM: number;
  /** The headway still to come that counts as unsure, wherever the fixes lie. */
  probationM: number;
  /** The leader's headway since it began to disagree, in place or direction. */
  contraryM: number;
  /** The route that the latest move left out. */
  skippedM: number;
  /** Whether the walker has gone far enough for a change of direction to be a turn-back. */
  isSettled: boolean;
  /** Whether the leader agrees, and is sure enough to give cues from. */
  isSure: boolean;
}

/** Further along the route than noise or a cut corner can explain. */
const ELSEWHERE_M = 60;
/** Headway that shows a walker's direction through noise. From the start of a line there is only one. */
const SURE_RUN_M = { anywhere: 20, loopStart: 8, lineStart: 0 };
/** A run that began this near the start began at the start. */
const START_M = 40;
/** Headway that settles the direction. Joined on a switchback, it can take a whole leg. */
const SETTLED_RUN_M = { usual: 50, inDoubt: 150 };
/** Headway that bears out a leader elsewhere. One that may go against the route can be on a wrong fork. */
const ELSEWHERE_RUN_M = { onward: 15, against: 80 };
/** A fix may be on another path from `from` sigmas off what the leader expects, and surely is from `sure`. */
const STRAYING_SIGMAS = { from: 2.5, sure: 4 };
/** The route to retrace for a turn-back: more than noise at a junction, or than a wrong fork leads back beside it. */
const RETRACED_M = { on: 25, beside: 120 };
/** A wrong fork can run beside the route, and pass for it, this far from a turn. */
const NEAR_TURN_M = { straight: 75, along: 130 };
/**
 * Unsure headway, before and after the fixes stray. A walker who comes back to the route may meet it at the wrong
 * place, and one who hears of a skip needs time to turn. Nothing is unsure for over `mostM`.
 */
const UNSURE = { beforeStrayingM: 50, afterStrayingM: 90, afterSkipM: 200, mostM: 250 };
/** Among overlaps, turning back counts as this far: where the route itself doubles back, the walker follows it. */
const TURN_BACK_REMOTENESS_M = 320;
/** The longest that a turn-back waits for a clear lead. One error can last a cyclist this far. */
const MAX_WAIT_M = 150;
/** Leads over the other direction: odds of about 20 and 150 to one. */
const LEAD_COST = { clear: 3, decisive: 5 };
/**
 * A skip is worth telling from `minM`, beyond `perStride` times what the walker could have covered.
 * One of `probes` points on it must lie `awayM` off, since a recorded route scribbles on the spot at each rest.
 */
const TOLD_SKIP = { minM: 200, perStride: 1.5, awayM: 50, probes: 8 };

function gapM(course: Course, fromM: number, { at }: Hypothesis): number {
  return shorterWayM(course, at.simplifiedM - fromM, simplifiedLengthM(course));
}

export function isElsewhere(course: Course, fromM: number, hypothesis: Hypothesis, move: Move): boolean {
  return Math.abs(gapM(course, fromM, hypothesis)) > ELSEWHERE_M + expectedStrideM(hypothesis, move);
}

function simplifiedProgressM(course: Course, { at, direction }: Hypothesis): number {
  return direction === 1 ? at.simplifiedM : simplifiedLengthM(course) - at.simplifiedM;
}

/** The preference among overlaps: the nearest to where the walker was, or at first the earliest as drawn. */
function remotenessM(course: Course, travel: TravelState | null, hypothesis: Hypothesis, move: Move): number {
  const { direction } = hypothesis;
  if (!travel?.isSettled)
    return simplifiedProgressM(course, hypothesis) + (direction === 1 ? 0 : simplifiedLengthM(course));
  const nearestM = Math.min(
    Math.abs(gapM(course, travel.simplifiedM, hypothesis)),
    Math.abs(gapM(course, travel.provenM, hypothesis)),
  );
  const turnM = direction === travel.direction ? 0 : TURN_BACK_REMOTENESS_M;
  return Math.max(0, nearestM - expectedStrideM(hypothesis, move)) + turnM;
}

const isFromStart = (course: Course, hypothesis: Hypothesis): boolean =>
  simplifiedProgressM(course, hypothesis) - hypothesis.runM < START_M;

export function preferenceOf(
  course: Course,
  travel: TravelState | null,
  previous: Hypothesis | null,
  move: Move,
): Preference {
  const continues = (hypothesis: Hypothesis): boolean =>
    hypothesis.direction === previous?.direction &&
    !isElsewhere(course, previous.at.simplifiedM, hypothesis, move);
  return {
    remotenessM: (hypothesis) => remotenessM(course, travel, hypothesis, move),
    isFirm: (hypothesis) => (travel?.isSettled ? continues(hypothesis) : isFromStart(course, hypothesis)),
  };
}

/** How much cheaper the leader is than the best hypothesis in the other direction. */
function leadOverOpposite(ranked: Hypothesis[]): number {
  const rival = ranked.find(({ direction }) => direction !== ranked[0].direction);
  return rival ? rival.cost - ranked[0].cost : Infinity;
}

/** The headway since the earliest turn that may have been missed. */
function sinceTurnM(course: Course, { at, direction }: Hypothesis): number {
  const alongM =
    course.along[course.traceIndex[at.segment]] + at.simplifiedM - course.simplifiedAlong[at.segment];
  const { turns } = marksInDirection(course, direction);
  const progressM = progressInDirection(course, direction, alongM);
  const placeAt = (atM: number): Position => pointAt(course.trace, course.along, atM);
  let i = partitionPoint(turns.length, (k) => turns[k].progressM < progressM - NEAR_TURN_M.along);
  for (; i < turns.length && turns[i].progressM < progressM; i++) {
    const turn = placeAt(progressInDirection(course, direction, turns[i].progressM));
    if (metresBetween(turn, placeAt(alongM)) <= NEAR_TURN_M.straight) return progressM - turns[i].progressM;
  }
  return 0;
}

/** From 0 for a walker on the route to 1 for one who has surely left it. */
function strayingShare({ residualM }: Hypothesis, { hasLeft, noiseM }: Move): number {
  const { from, sure } = STRAYING_SIGMAS;
  return hasLeft ? 1 : Math.min(1, Math.max(0, (residualM / noiseM - from) / (sure - from)));
}

function isSureOf(course: Course, leader: Hypothesis, headwayM: number, move: Move): boolean {
  const sureRunM =
    SURE_RUN_M[!isFromStart(course, leader) ? 'anywhere' : course.isLoop ? 'loopStart' : 'lineStart'];
  return leader.slipM <= noiseReachM(move) && headwayM >= sureRunM;
}

/** The travel of a walker who is where the leader has them, and goes its way. */
function following(
  course: Course,
  leader: Hypothesis,
  alongM: number,
  headwayM: number,
  move: Move,
): TravelState {
  return {
    direction: leader.direction,
    alongM,
    simplifiedM: leader.at.simplifiedM,
    provenM: leader.at.simplifiedM,
    headwayM,
    unsureM: 0,
    probationM: 0,
    contraryM: 0,
    skippedM: 0,
    isSettled: true,
    isSure: isSureOf(course, leader, headwayM, move),
  };
}

/** Until the direction has settled, the leader is followed at once. */
function settling(
  course: Course,
  before: TravelState | null,
  ranked: Hypothesis[],
  alongM: number,
  move: Move,
): TravelState {
  const [leader] = ranked;
  const headwayM = Math.max(before?.direction === leader.direction ? before.headwayM : 0, leader.runM);
  // A walker who joins on a switchback may at first be taken for one going the other way on the next leg.
  const isClear = isFromStart(course, leader) || leadOverOpposite(ranked) >= LEAD_COST.decisive;
  const isSettled = headwayM >= SETTLED_RUN_M[isClear ? 'usual' : 'inDoubt'];
  return { ...following(course, leader, alongM, headwayM, move), isSettled };
}

/** Whether `aheadM` of route left out is news: not if the walker may have covered it unseen, or it goes nowhere. */
function isWorthTelling(
  course: Course,
  before: TravelState,
  aheadM: number,
  leader: Hypothesis,
  move: Move,
): boolean {
  const { minM, perStride, awayM, probes } = TOLD_SKIP;
  if (aheadM - (move.hasLeft ? 1 : perStride) * expectedStrideM(leader, move) < minM) return false;
  const [from, ...others] = Array.from({ length: probes }, (_, i) =>
    pointAt(course.trace, course.along, before.alongM + (before.direction * aheadM * i) / probes),
  );
  return others.some((other) => metresBetween(from, other) > awayM);
}

/** The walker has gone on at another place, in the same direction. */
function landing(
  course: Course,
  before: TravelState,
  leader: Hypothesis,
  alongM: number,
  contraryM: number,
  move: Move,
): TravelState {
  const travel = following(course, leader, alongM, before.headwayM, move);
  // Before the leader moved, the walker's headway on the new stretch may have passed for retracing the old one.
  const aheadM = (alongM - before.alongM) * leader.direction - contraryM + 2 * Math.min(0, before.unsureM);
  const isSkip = isWorthTelling(course, before, aheadM, leader, move);
  travel.provenM = before.provenM;
  travel.skippedM = isSkip ? aheadM : 0;
  travel.unsureM = Math.min(UNSURE.mostM, Math.max(0, aheadM) + contraryM + UNSURE.beforeStrayingM);
  travel.probationM = isSkip ? UNSURE.afterSkipM : UNSURE.afterStrayingM;
  return travel;
}

/** The hypotheses in the other direction that the fixes may yet bear out. */
function closeRivals([leader, ...others]: Hypothesis[]): Hypothesis[] {
  return others.filter(
    (rival) =>
      rival.direction !== leader.direction &&
      rival.cost < leader.cost + LEAD_COST.clear &&
      !overlap(rival, leader, SAME_PATH_M),
  );
}

/** Whether a walker who seems to have turned back may only have cut across to the next leg of a switchback. */
function mayHaveCut(course: Course, ranked: Hypothesis[], contraryM: number, move: Move): boolean {
  const isCut = (rival: Hypothesis): boolean => isElsewhere(course, ranked[0].at.simplifiedM, rival, move);
  return contraryM < MAX_WAIT_M && closeRivals(ranked).some(isCut);
}

/** `ranked` follows on from the hypotheses that `previous` led. `alongM` is its leader's place on the trace. */
export function nextTravel(
  course: Course,
  before: TravelState | null,
  previous: Hypothesis | null,
  ranked: Hypothesis[],
  alongM: number,
  move: Move,
): TravelState {
  if (!before?.isSettled || !previous) return settling(course, before, ranked, alongM, move);
  const [leader] = ranked;
  const { direction } = before;
  // A leader that turns where it stands is undoing its headway.
  const runM = leader.direction === previous.direction ? before.contraryM : -before.contraryM;
  const contraryM = isElsewhere(course, previous.at.simplifiedM, leader, move)
    ? 0
    : runM + gapM(course, previous.at.simplifiedM, leader) * leader.direction;
  const reversed = (): TravelState => following(course, leader, alongM, leader.runM, move);

  if (isElsewhere(course, before.simplifiedM, leader, move)) {
    const borneOutM = isOnTrace(leader, move.noiseM) ? contraryM : 0;
    const onwardM = ELSEWHERE_RUN_M[closeRivals(ranked).length > 0 ? 'against' : 'onward'];
    if (leader.direction === direction && borneOutM >= onwardM)
      return landing(course, before, leader, alongM, contraryM, move);
    if (borneOutM >= ELSEWHERE_RUN_M.against && !mayHaveCut(course, ranked, contraryM, move))
      return reversed();
    return { ...before, contraryM, skippedM: 0, isSure: false };
  }

  const aheadM = gapM(course, before.simplifiedM, leader) * direction;
  const straying = strayingShare(leader, move);
  // A path that strays left the route some way before it showed.
  const earlierM = UNSURE.beforeStrayingM * Math.max(0, straying - before.probationM / UNSURE.afterStrayingM);
  const unsureM = Math.min(UNSURE.mostM, before.unsureM + aheadM + earlierM);
  const servedM = before.probationM > 0 ? Math.min(aheadM, move.chordM) : 0;
  const probationM = Math.max(straying * UNSURE.afterStrayingM, before.probationM - servedM);
  if (leader.direction === direction) {
    const travel = following(course, leader, alongM, Math.max(before.headwayM, leader.runM), move);
    const isProven = probationM === 0 && aheadM > 0;
    travel.unsureM = isProven ? Math.min(unsureM, sinceTurnM(course, leader)) : unsureM;
    travel.probationM = probationM;
    if (!isProven) travel.provenM = before.provenM;
    return travel;
  }
  const isRetraced =
    unsureM <= -RETRACED_M[straying > 0 ? 'beside' : 'on'] && leader.runM >= SURE_RUN_M.anywhere;
  if (isRetraced && !mayHaveCut(course, ranked, contraryM, move)) return reversed();
  const { simplifiedM } = leader.at;
  return { ...before, alongM, simplifiedM, unsureM, probationM, contraryM, skippedM: 0, isSure: false };
}
