import { z } from 'zod';
import { positionSchema } from '../route/model';
import type { Endpoint } from './endpoint';
import { optionalPositionQuery } from './query';

export const MAX_PLACE_QUERY_CHARS = 100;

const suggestedPlaceSchema = positionSchema.extend({
  name: z.string(),
  postalCode: z.string(),
  department: z.string().describe('Its name'),
  departmentCode: z.string(),
  commune: z
    .string()
    .optional()
    .describe('For a village that is part of a commune: the name of that commune'),
  approximate: z.boolean().describe('True where the position is that of its commune or of its neighbours'),
});
export type SuggestedPlace = z.infer<typeof suggestedPlaceSchema>;

export const suggestPlaces = {
  method: 'GET',
  path: '/api/places',
  summary: 'Places by name or postal code, best first. `lat` and `lng` settle ties in favour of the nearest',
  access: 'guest',
  query: optionalPositionQuery.safeExtend({ q: z.string().max(MAX_PLACE_QUERY_CHARS) }),
  response: z.object({ items: z.array(suggestedPlaceSchema) }),
} as const satisfies Endpoint;
