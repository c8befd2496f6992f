import type { ActivityKind, RouteDetail } from '@sentier/core/route/model';

/** What a walk keeps of its route, so that it goes on even if the download is updated or deleted meanwhile. */
type WalkedRoute = Pick<RouteDetail, 'id' | 'title' | 'geometry' | 'instructions' | 'reverseInstructions'>;

/** All that is settled when a walk starts. */
export interface WalkPlan {
  /** Becomes the ID of the finished activity. */
  id: string;
  userId: string | null;
  activity: ActivityKind;
  /** Null when the walker is recording a route of their own. */
  route: WalkedRoute | null;
  startedAtMs: number;
  simulated: boolean;
}

export function walkedRouteOf({
  id,
  title,
  geometry,
  instructions,
  reverseInstructions,
}: RouteDetail): WalkedRoute {
  return { id, title, geometry, instructions, reverseInstructions };
}
