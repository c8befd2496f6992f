import { HAZARDS } from '@sentier/core/route/ground';
import type { RouteSummary } from '@sentier/core/route/model';
import { decodeOutline } from '@sentier/core/route/outline';
import { shapeOf } from '@sentier/core/route/shape';
import { z } from 'zod';

/** A route's summary as favorites and downloads hold it. A field that is added needs a default for older rows. */
export const storedSummaryFields = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  source: z.enum(['community', 'professional']),
  title: z.string(),
  description: z.string(),
  activity: z.enum(['hike', 'cycle']),
  difficulty: z.enum(['easy', 'medium', 'hard']),
  shape: z.enum(['loop', 'out_and_back', 'one_way']).optional(),
  isLoop: z.boolean(),
  hazards: z.array(z.enum(HAZARDS)).default([]),
  start: z.object({ lat: z.number(), lng: z.number() }),
  distanceM: z.number(),
  durationMin: z.number(),
  gainM: z.number(),
  lossM: z.number(),
  status: z.enum(['draft', 'pending', 'published', 'rejected', 'hidden']),
  rejectReason: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  photoIds: z.array(z.string()),
  updatedAt: z.string(),
  outline: z.string(),
  isSample: z.boolean(),
});

/** 0.1.0 stored no shape, and called an out-and-back a loop. */
export function withShape<Route extends z.infer<typeof storedSummaryFields>>(
  route: Route,
): Route & RouteSummary {
  const shape = route.shape ?? shapeOf(decodeOutline(route.outline), route.isLoop);
  return { ...route, shape, isLoop: shape === 'loop' };
}

export const storedRouteSummary: z.ZodType<RouteSummary> = storedSummaryFields.transform(withShape);
