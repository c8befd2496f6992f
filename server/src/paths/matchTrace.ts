import { metresBetween, turnDeg, type Position } from '@sentier/core/geo/sphere';
import { cumulativeM, nearestAlong, pointAt, type Trace } from '@sentier/core/geo/trace';
import { cornersOf } from '@sentier/core/route/turns/corners';
import type { Branch, Junction } from '@sentier/core/route/turns/junction';
import { isCovered, type NetworkMatch } from '@sentier/core/route/turns/turnLists';
import { stepsAlong, type MatchedJunction } from './matchSteps';
import type { PathGraph } from './pathGraph';

const SAMPLE_STEP_M = 30; // Closer samples of a noisy trace split the match.
const PIECE = { samples: 400, overlap: 8 }; // So that no one query takes long. The overlap settles each end.
const ON_TRACE_M = 25; // A path farther than this from the trace is not the one that it follows.
const CROSSROADS_M = 9; // Junctions this close are one crossroads to someone who stands in it.
const ROUNDABOUT_M = 150; // The longest way round that is still one turn.
const SPUR_M = 70; // A match that is back at a junction within this only entered a side path, after a stray sample.
const SAME_PLACE_M = 1; // Valhalla rounds positions to about a tenth of this.
const MIN_COVERED_M = 100; // A trace that is near paths for no longer than this only crosses them.
const REVERSAL_M = 12; // This near where the route turns back, "turn around" says it all.

interface PlacedJunction extends MatchedJunction, Junction {
  sample: number;
}

const apartDeg = (a: Branch, b: Branch): number => Math.abs(turnDeg(a.headingDeg, b.headingDeg));

/** Makes one junction of each crossroads and roundabout, and of each that the match left only to come back. */
function mergeJunctions(placed: PlacedJunction[]): PlacedJunction[] {
  const merged: PlacedJunction[] = [];
  for (const junction of placed) {
    const { matchM, exitM, place, ahead, entersRoundabout } = junction;
    const earlier = merged.findLastIndex(
      (one) => matchM - one.matchM < SPUR_M && metresBetween(one.place, place) < SAME_PLACE_M,
    );
    const last = merged.at(-1);
    if (earlier >= 0) {
      const [first] = merged.splice(earlier);
      const [, ...others] = [first.ahead, ...first.others].sort(
        (a, b) => apartDeg(a, ahead) - apartDeg(b, ahead),
      );
      merged.push({ ...first, matchM, exitM, ahead, entersRoundabout, others });
    } else if (last && matchM - last.matchM < (last.entersRoundabout ? ROUNDABOUT_M : CROSSROADS_M)) {
      merged[merged.length - 1] = {
        ...last,
        exitM,
        ahead,
        entersRoundabout,
        others: [...last.others, ...junction.others],
      };
    } else {
      merged.push(junction);
    }
  }
  return merged;
}

/** Finds the junctions along a trace, and the stretches of it that follow the network. */
export async function matchTrace(graph: PathGraph, trace: Trace): Promise<NetworkMatch> {
  const along = cumulativeM(trace);
  const match: NetworkMatch = { junctions: [], covered: [] };

  function cover(fromM: number, toM: number): void {
    const last = match.covered.at(-1);
    if (last && fromM - last.toM < SAME_PLACE_M) last.toM = toM;
    else match.covered.push({ fromM, toM });
  }

  /** A leg never turns back on itself, which a matcher handles badly. */
  async function matchLeg(startM: number, endM: number): Promise<void> {
    const count = Math.ceil((endM - startM) / SAMPLE_STEP_M);
    const sampleM = (sample: number): number => startM + ((endM - startM) * sample) / count;
    const locate = (place: Position, sample: number): { atM: number; awayM: number } =>
      nearestAlong(
        trace,
        along,
        place,
        sampleM(Math.max(0, sample - 1)),
        sampleM(Math.min(count, sample + 2)),
      );

    for (let own = 0; own < count; own += PIECE.samples) {
      const first = Math.max(0, own - PIECE.overlap);
      const last = Math.min(count, own + PIECE.samples + PIECE.overlap);
      const samples = Array.from({ length: last - first + 1 }, (_, i) =>
        pointAt(trace, along, sampleM(first + i)),
      );
      if (!graph.mayCover(samples)) continue;
      const isOwn = (sample: number): boolean => sample >= own && sample < own + PIECE.samples;
      const placed: PlacedJunction[] = [];
      for (const step of await stepsAlong(graph, samples)) {
        const sample = first + step.sample;
        if (step.way.some((place) => locate(place, sample).awayM > ON_TRACE_M)) continue;
        if (isOwn(sample)) cover(sampleM(sample), sampleM(sample + 1));
        for (const junction of step.junctions) {
          const { atM } = locate(junction.place, sample);
          placed.push({ ...junction, sample, atM, exitM: atM });
        }
      }
      for (const { sample, atM, exitM, back, ahead, others } of mergeJunctions(placed)) {
        if (!isOwn(sample) || exitM - startM < REVERSAL_M || endM - atM < REVERSAL_M) continue;
        // The network's order holds, also where the trace passes two junctions at one point.
        const afterM = (match.junctions.at(-1)?.exitM ?? 0) + SAME_PLACE_M;
        match.junctions.push({
          atM: Math.max(atM, afterM),
          exitM: Math.max(atM, exitM, afterM),
          back,
          ahead,
          others,
        });
      }
    }
  }

  const reversalsM = cornersOf(trace, along).flatMap(({ atM, isReversal }) => (isReversal ? [atM] : []));
  let startM = 0;
  for (const endM of [...reversalsM, along[along.length - 1]]) {
    await matchLeg(startM, endM);
    startM = endM;
  }
  const covered = match.covered.filter(({ fromM, toM }) => toM - fromM > MIN_COVERED_M);
  return { covered, junctions: match.junctions.filter(({ atM }) => isCovered(covered, atM, SAMPLE_STEP_M)) };
}
