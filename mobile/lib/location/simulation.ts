import type { Fix } from '@sentier/core/activity/track';
import { bearingDeg, travel } from '@sentier/core/geo/sphere';
import { cumulativeM, pointAt, type Trace } from '@sentier/core/geo/trace';
import type { ActivityKind } from '@sentier/core/route/model';
import { Platform } from 'react-native';
import { create } from 'zustand';

export const CAN_SIMULATE = Platform.OS === 'web' || __DEV__;
export const SIMULATION_SPEEDS = [1, 5, 20] as const;

const PACE_M_PER_SEC: Record<ActivityKind, number> = { hike: 1.25, cycle: 4.5 };
const BEAT_MS = 250;
const FURTHEST_STRAY_M = 120;
const ACCURACY_M = 5;

interface SimulationControls {
  /** Simulated seconds for each real one. */
  speed: (typeof SIMULATION_SPEEDS)[number];
  /** The walker leaves the trace at a right angle, and walks back to it once this is false again. */
  straying: boolean;
}

export const useSimulation = create<SimulationControls>(() => ({ speed: 5, straying: false }));

export interface SimulatedWalk {
  trace: Trace;
  activity: ActivityKind;
  standsStill: () => boolean;
}

/** Gives one fix for each simulated second of a walk along the trace. Returns the function that stops it. */
export function simulateFixes(
  { trace, activity, standsStill }: SimulatedWalk,
  onFixes: (fixes: Fix[]) => void,
): () => void {
  const along = cumulativeM(trace);
  const strideM = PACE_M_PER_SEC[activity];
  let timeMs = Date.now();
  let owedMs = 1000;
  let atM = 0;
  let asideM = 0;

  function nextFix(): Fix {
    if (!standsStill()) {
      if (useSimulation.getState().straying) asideM = Math.min(FURTHEST_STRAY_M, asideM + strideM);
      else if (asideM > 0) asideM = Math.max(0, asideM - strideM);
      else atM = Math.min(along[along.length - 1], atM + strideM);
    }
    const onTrace = pointAt(trace, along, atM);
    const heading = bearingDeg(pointAt(trace, along, atM - 10), pointAt(trace, along, atM + 10));
    timeMs += 1000;
    return { ...onTrace, ...travel(onTrace, heading + 90, asideM), timeMs, accuracyM: ACCURACY_M };
  }

  useSimulation.setState(useSimulation.getInitialState());
  const timer = setInterval(() => {
    owedMs += BEAT_MS * useSimulation.getState().speed;
    const fixes = Array.from({ length: Math.floor(owedMs / 1000) }, nextFix);
    owedMs %= 1000;
    if (fixes.length > 0) onFixes(fixes);
  }, BEAT_MS);
  return () => clearInterval(timer);
}
