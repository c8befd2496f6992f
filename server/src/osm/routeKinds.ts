import type { ActivityKind } from '@sentier/core/route/model';

/** The values of a relation's `route` tag that Sentier imports. The tag may list several, as in "hiking;mtb". */
export const ROUTE_KINDS = new Map<string, ActivityKind>([
  ['hiking', 'hike'],
  ['foot', 'hike'],
  ['walking', 'hike'],
  ['bicycle', 'cycle'],
  ['mtb', 'cycle'],
]);

/** The same, as expressions of `osmium tags-filter`. */
export const ROUTE_RELATIONS_FILTER = [...ROUTE_KINDS.keys()].map((kind) => `r/route=*${kind}*`);
