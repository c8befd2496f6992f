// Decides what to say of the turns and hazards ahead. Only the next turn is cued, once at each distance per approach.
import { hazardAhead, turnsAhead, type TurnAhead } from './ahead';
import { shorterWayM, type Course, type TravelDirection } from './course';
import type { GuidanceEvent } from './events';
import type { Itinerary } from './itinerary';
import type { Motion } from './motion';
import type { RouteMatcher } from './routeMatcher';
import { FAR_CUE_FLOOR_M, FAR_CUE_M, HAZARD_WARNING_M, NEAR_CUE_M } from './spec';

/** What has been said on the way to a turn. */
interface CuedTurn {
  direction: TravelDirection;
  atM: number;
  /** The nearest cue that is spent, by being said or by being too late. */
  spentM: number | null;
}

export interface CueMemory {
  /** The turns close ahead and close behind, since noise carries a walker back and forth across them. */
  turns: CuedTurn[];
  alongM: number | null;
  /** The hazard last warned of, and where the walker last had it near ahead or underfoot. */
  hazard: { id: number; direction: TravelDirection; alongM: number } | null;
}

export const NO_CUES: CueMemory = { turns: [], alongM: null, hazard: null };

/** Nearer than this, "in 100 metres" would mislead, whatever kept it from being said in time. */
const FAR_CUE_STALE_M = 60;
/** Between sparse fixes a cue may come this much early, where the next fix would be too late for it. */
const MAX_EARLY_M = 30;
/** What noise can add to the next step. */
const NOISE_MARGIN_M = 12;
/** Backing this far out of a cue's range begins a new approach. */
const NEW_APPROACH_M = 60;
/** From `fromMps`, faster than anyone walks, a cue starts early by the time that it takes to say, up to `mostM`. */
const RIDING = { fromMps: 2.5, cueSec: 3, mostM: 50 };
/** A warning waits while a turn cue is due within the time that it takes to say, but not beyond `latestM` before. */
const WARNING = { sec: 6, latestM: 20 };

/** How early each of a turn's cues comes. */
function cueLeadsM(
  { paceMps }: RouteMatcher['hypotheses'][number],
  motion: Motion,
): { near: number; far: number } {
  const ridingM =
    motion.speedMps > RIDING.fromMps ? Math.min(RIDING.mostM, motion.speedMps * RIDING.cueSec) : 0;
  const leadM = (roomM: number): number =>
    Math.max(ridingM, Math.min(MAX_EARLY_M, paceMps * motion.intervalSec + NOISE_MARGIN_M - roomM));
  return { near: leadM(NEAR_CUE_M), far: leadM(FAR_CUE_M - FAR_CUE_STALE_M) };
}

/** Says the cue that is due, if any, and gives the nearest cue that is then spent. */
function cueTurn(
  { maneuver, atM, inM, then }: TurnAhead,
  spentM: number | null,
  leadsM: { near: number; far: number },
  events: GuidanceEvent[],
): number | null {
  if (inM <= NEAR_CUE_M + leadsM.near) {
    if (spentM !== NEAR_CUE_M && maneuver !== 'arrive')
      events.push({ type: 'cue', maneuver, inM: NEAR_CUE_M, atM, ...(then && { then }) });
    return NEAR_CUE_M;
  }
  if (spentM !== null || inM > FAR_CUE_M + leadsM.far) return spentM;
  if (inM >= FAR_CUE_STALE_M) events.push({ type: 'cue', maneuver, inM: FAR_CUE_M, atM });
  return FAR_CUE_M;
}

/** Warns of the hazard ahead if that is due. `quietM` is how far the walker can go before the next turn cue. */
function warnOfHazard(
  course: Course,
  itinerary: Itinerary,
  warned: CueMemory['hazard'],
  { quietM, leadM }: { quietM: number; leadM: number },
  { speedMps }: Motion,
  events: GuidanceEvent[],
): CueMemory['hazard'] {
  const ahead = hazardAhead(course, itinerary);
  const rangeM = HAZARD_WARNING_M + leadM;
  const { direction, alongM } = itinerary;
  if (!ahead || ahead.inM > rangeM)
    return warned && Math.abs(shorterWayM(course, alongM - warned.alongM)) < NEW_APPROACH_M ? warned : null;
  const { id, ...warning } = ahead;
  // Turning back on a section is no news.
  if (warned?.id === id && (warned.direction === direction || ahead.inM === 0))
    return { id, direction, alongM };
  const mustWait = quietM <= speedMps * WARNING.sec && ahead.inM > WARNING.latestM + leadM;
  if (mustWait) return warned;
  events.push({ type: 'hazard', ...warning });
  return { id, direction, alongM };
}

/** Says what is due, if anything, now that the walker is where `itinerary` has them. */
export function nextCues(
  course: Course,
  memory: CueMemory,
  itinerary: Itinerary,
  { hypotheses: [leader], travel }: RouteMatcher,
  motion: Motion,
  events: GuidanceEvent[],
): CueMemory {
  const { direction, alongM } = itinerary;
  if (leader.direction !== direction || itinerary.isFinished) return memory;
  const aheadOf = (atM: number): number => shorterWayM(course, atM - alongM) * direction;
  const leadsM = cueLeadsM(leader, motion);
  const turns = memory.turns.filter(({ direction: cued, atM, spentM }) => {
    // Until the direction has settled it can waver, which is no new approach.
    if (cued !== direction) return !travel.isSettled;
    return aheadOf(atM) > -FAR_CUE_M && aheadOf(atM) < (spentM ?? FAR_CUE_M) + leadsM.far + NEW_APPROACH_M;
  });
  const [next] = turnsAhead(course, itinerary, 2);
  const known = turns.find((turn) => turn.direction === direction && turn.atM === next.atM);
  // A turn became the next one as the last was passed, which was up to two steps before this fix.
  const stepsM = Math.min(2 * leader.paceMps * motion.intervalSec, -aheadOf(memory.alongM ?? alongM));
  const isTooNear =
    Math.min(next.spacingM, next.inM + stepsM) < FAR_CUE_FLOOR_M && next.inM < FAR_CUE_FLOOR_M;
  const wasSpentM = known ? known.spentM : isTooNear ? FAR_CUE_M : null;

  let spentM = wasSpentM;
  let { hazard } = memory;
  if (travel.isSure) {
    if (next.maneuver !== 'arrive' || itinerary.isFinishTold)
      spentM = cueTurn(next, wasSpentM, leadsM, events);
    const dueM =
      spentM === null ? FAR_CUE_M + leadsM.far : spentM === FAR_CUE_M ? NEAR_CUE_M + leadsM.near : 0;
    const quietM = spentM === wasSpentM ? next.inM - dueM : 0;
    hazard = warnOfHazard(course, itinerary, hazard, { quietM, leadM: leadsM.far }, motion, events);
  }
  if (known?.spentM === spentM || next.inM > FAR_CUE_M + leadsM.far) return { turns, alongM, hazard };
  return {
    turns: [...turns.filter((turn) => turn !== known), { direction, atM: next.atM, spentM }],
    alongM,
    hazard,
  };
}
