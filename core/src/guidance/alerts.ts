import type { GuidanceEvent } from './events';
import { BACK_ON_ROUTE_M, OFF_ROUTE, WEAK_GPS_MS } from './spec';

export interface Alerts {
  /** Accurate fixes in a row beyond `OFF_ROUTE.awayM`. */
  offRouteFixes: number;
  /** When the off-route alert last sounded. Null while on route. */
  soundedMs: number | null;
  /** When the signal was last known to be good. */
  signalMs: number;
  weakGps: boolean;
}

export function noAlerts(timeMs: number): Alerts {
  return { offRouteFixes: 0, soundedMs: null, signalMs: timeMs, weakGps: false };
}

/** After a usable fix, `awayM` from the nearest point of the whole trace. */
export function alertsAfterFix(
  alerts: Alerts,
  { timeMs, accuracyM }: { timeMs: number; accuracyM: number },
  awayM: number,
  events: GuidanceEvent[],
): Alerts {
  let { offRouteFixes, soundedMs } = alerts;
  if (accuracyM <= OFF_ROUTE.accuracyM) offRouteFixes = awayM > OFF_ROUTE.awayM ? offRouteFixes + 1 : 0;
  if (soundedMs !== null && awayM <= BACK_ON_ROUTE_M) {
    events.push({ type: 'back_on_route' });
    soundedMs = null;
    offRouteFixes = 0;
  } else if (soundedMs === null && offRouteFixes >= OFF_ROUTE.fixes) {
    events.push({ type: 'off_route' });
    soundedMs = timeMs;
  }
  return { offRouteFixes, soundedMs, signalMs: Math.max(alerts.signalMs, timeMs), weakGps: false };
}

/** After time has passed, whether a clock or a fix of any accuracy tells it. */
export function alertsAtTime(before: Alerts, timeMs: number, events: GuidanceEvent[]): Alerts {
  let alerts = before;
  if (alerts.soundedMs !== null && timeMs - alerts.soundedMs >= OFF_ROUTE.repeatMs) {
    events.push({ type: 'off_route' });
    alerts = { ...alerts, soundedMs: timeMs };
  }
  if (!alerts.weakGps && timeMs - alerts.signalMs >= WEAK_GPS_MS) {
    events.push({ type: 'weak_gps' });
    alerts = { ...alerts, weakGps: true };
  }
  return alerts;
}
