import type { ActivityKind, RouteDetail } from '@sentier/core/route/model';
import { router } from 'expo-router';
import { storeTrace } from '../downloads/store';
import { askForGuidanceAccess } from '../location/access';
import { currentUser } from '../session/store';
import { storedPlanRoute } from './plan';
import { startWalk } from './controller';

export interface Outing {
  activity: ActivityKind;
  /** Null to record a route. */
  route: RouteDetail | null;
}

/** What Go does. It stops short, on the same screen, if the user refuses location. */
export async function startOuting({ activity, route }: Outing, simulated: boolean): Promise<void> {
  if (!simulated && !(await askForGuidanceAccess())) return;
  // The walk has its own copy, so a full disk costs only the next one.
  if (route && !simulated) await storeTrace(route).catch(() => undefined);
  const userId = simulated ? null : (currentUser()?.id ?? null);
  await startWalk({ activity, route: route && storedPlanRoute.parse(route), userId, simulated });
  router.replace('/guidance');
}
