import type { RouteSummary } from '@sentier/core/route/model';
import { z } from 'zod';

/** A route's summary as favorites and downloads hold it. A field that is added needs a default for older rows. */
export const storedRouteSummary = z.object({
  id: z.string(),
  authorId: z.string().nullable(),
  source: z.enum(['community', 'professional']),
  title: z.string(),
  description: z.string(),
  activity: z.enum(['hike', 'cycle']),
  difficulty: z.enum(['easy', 'medium', 'hard']),
  isLoop: z.boolean(),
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
}) satisfies z.ZodType<RouteSummary>;
