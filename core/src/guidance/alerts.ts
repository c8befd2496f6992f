import type { GuidanceEvent } from './events';

export const OFF_ROUTE_M = 40;
export const BACK_ON_ROUTE_M = 25;
const OFF_ROUTE_FIXES = 3;
const OFF_ROUTE_ACCURACY_M = 25;
const OFF_ROUTE_REPEAT_MS = 60_000;
export const WEAK_GPS_MS = 30_000;

export interface Alerts {
  /** Accurate fixes in a row beyond `OFF_ROUTE_M`. */
  strayFixes: number;
  /** When the off-route alert last sounded. Null while on route. */
  soundedMs: number | null;
  /** When the signal was last known to be good. */
  signalMs: number;
  weakGps: boolean;
}

export function noAlerts(timeMs: number): Alerts {
  return { strayFixes: 0, soundedMs: null, signalMs: timeMs, weakGps: false };
}

/** After a usable fix, `awayM` from the nearest point of the whole trace. */
export function alertsAfterFix(
  alerts: Alerts,
  { timeMs, accuracyM }: { timeMs: number; accuracyM: number },
  awayM: number,
  events: GuidanceEvent[],
): Alerts {
  let { strayFixes, soundedMs } = alerts;
  if (accuracyM <= OFF_ROUTE_ACCURACY_M) strayFixes = awayM > OFF_ROUTE_M ? strayFixes + 1 : 0;
  if (soundedMs !== null && awayM <= BACK_ON_ROUTE_M) {
    events.push({ type: 'back_on_route' });
    soundedMs = null;
    strayFixes = 0;
  } else if (soundedMs === null && strayFixes >= OFF_ROUTE_FIXES) {
    events.push({ type: 'off_route' });
    soundedMs = timeMs;
  }
  return { strayFixes, soundedMs, signalMs: Math.max(alerts.signalMs, timeMs), weakGps: false };
}

/** After time has passed, whether a clock or a fix of any accuracy tells it. */
export function alertsAtTime(before: Alerts, timeMs: number, events: GuidanceEvent[]): Alerts {
  let alerts = before;
  if (alerts.soundedMs !== null && timeMs - alerts.soundedMs >= OFF_ROUTE_REPEAT_MS) {
    events.push({ type: 'off_route' });
    alerts = { ...alerts, soundedMs: timeMs };
  }
  if (!alerts.weakGps && timeMs - alerts.signalMs >= WEAK_GPS_MS) {
    events.push({ type: 'weak_gps' });
    alerts = { ...alerts, weakGps: true };
  }
  return alerts;
}
