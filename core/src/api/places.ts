import { z } from 'zod';
import { positionSchema, routeSummarySchema } from '../route/model';
import type { Endpoint } from './endpoint';
import { optionalPositionQuery } from './query';

export const MAX_PLACE_QUERY_CHARS = 100;

export const PLACE_KINDS = ['commune', 'village', 'summit', 'pass', 'lake', 'hut'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

const suggestedPlaceSchema = positionSchema.extend({
  name: z.string(),
  kind: z.enum(PLACE_KINDS),
  postalCode: z
    .string()
    .nullable()
    .describe('Null, like the department, outside France and in the sample valley'),
  department: z.string().nullable().describe('Its name'),
  departmentCode: z.string().nullable(),
  commune: z
    .string()
    .optional()
    .describe('The commune that a village is part of, or the one nearest to a feature of the map'),
  approximate: z.boolean().describe('True where the position is that of its commune or of its neighbours'),
});
export type SuggestedPlace = z.infer<typeof suggestedPlaceSchema>;

const suggestedRouteSchema = routeSummarySchema.pick({
  id: true,
  title: true,
  activity: true,
  start: true,
  distanceM: true,
  durationMin: true,
});
export type SuggestedRoute = z.infer<typeof suggestedRouteSchema>;

export const suggestPlaces = {
  method: 'GET',
  path: '/api/places',
  summary:
    'Places by name or postal code, and routes by title, each best first. Nearness to `lat` and `lng` counts',
  access: 'guest',
  query: optionalPositionQuery.safeExtend({ q: z.string().max(MAX_PLACE_QUERY_CHARS) }),
  response: z.object({ items: z.array(suggestedPlaceSchema), routes: z.array(suggestedRouteSchema) }),
} as const satisfies Endpoint;
