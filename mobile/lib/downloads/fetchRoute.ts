import { getRoute } from '@sentier/core/api/catalog';
import type { RouteDetail } from '@sentier/core/route/model';
import { callApi } from '../session/callApi';
import { ApiFailure } from '../api/failure';
import { updateStoredRoute } from './store';
import type { StoredRoute } from './storedRoute';

/** By the code and not the status, which a captive portal or a proxy could also send. */
export function isGone(error: unknown): error is ApiFailure {
  return error instanceof ApiFailure && ['withdrawn', 'not_found'].includes(error.problem?.code ?? '');
}

async function recordServerState(
  routeId: string,
  state: Pick<StoredRoute, 'isWithdrawn'> & { latestVersion?: string },
): Promise<void> {
  await updateStoredRoute(routeId, (current) => {
    if (!current) return current;
    const next = { ...current, ...state };
    const isSame = next.isWithdrawn === current.isWithdrawn && next.latestVersion === current.latestVersion;
    return isSame ? current : next;
    // A full disk costs the record, not the answer.
  }).catch(() => undefined);
}

/** Asks the server for a route, and records on the phone's copy whether it has changed or been withdrawn. */
export async function fetchRoute(routeId: string, signal?: AbortSignal): Promise<RouteDetail> {
  try {
    const route = await callApi(getRoute, { params: { id: routeId } }, { signal });
    await recordServerState(routeId, { isWithdrawn: false, latestVersion: route.updatedAt });
    return route;
  } catch (error) {
    if (isGone(error)) await recordServerState(routeId, { isWithdrawn: true });
    throw error;
  }
}
