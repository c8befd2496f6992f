import { MANEUVERS, type ActivityKind, type RouteDetail, type TurnLists } from '@sentier/core/route/model';
import { z } from 'zod';
import { storedGround } from '../storage/storedGround';

/** All that is settled when a walk starts. */
export interface WalkPlan {
  /** Becomes the ID of the finished activity. */
  id: string;
  userId: string | null;
  activity: ActivityKind;
  /** A copy, so that the walk goes on if the download is updated or deleted. Null for a recording. */
  route: (Pick<RouteDetail, 'id' | 'title' | 'geometry' | 'hazardSections' | 'landmarks'> & TurnLists) | null;
  startedAtMs: number;
  simulated: boolean;
}

const position = z.object({ lat: z.number(), lng: z.number() });
const turns = z.array(position.extend({ distanceFromStartM: z.number(), maneuver: z.enum(MANEUVERS) }));

/** Parsing a route's detail with this leaves only what guidance needs. */
export const storedPlanRoute = z.object({
  id: z.string(),
  title: z.string(),
  geometry: z.array(position.extend({ ele: z.number().optional() })).min(2),
  instructions: turns,
  reverseInstructions: turns,
  hazardSections: storedGround.shape.hazardSections,
  landmarks: storedGround.shape.landmarks,
});

export const storedPlan: z.ZodType<WalkPlan> = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  activity: z.enum(['hike', 'cycle']),
  route: storedPlanRoute.nullable(),
  startedAtMs: z.number(),
  simulated: z.boolean(),
});
