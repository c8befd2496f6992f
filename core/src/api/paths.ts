import { z } from 'zod';
import { ACTIVITY_KINDS, latSchema, lngSchema, tracePointSchema } from '../route/model';
import type { Endpoint } from './endpoint';

const inQuery = (degrees: z.ZodNumber) =>
  z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(degrees);

export const snapSegment = {
  method: 'GET',
  path: '/api/paths/snap',
  summary: 'The way from one tap to the next along paths. Give the same point twice to snap a first tap',
  access: 'member',
  query: z.object({
    activity: z.enum(ACTIVITY_KINDS),
    fromLat: inQuery(latSchema),
    fromLng: inQuery(lngSchema),
    toLat: inQuery(latSchema),
    toLng: inQuery(lngSchema),
  }),
  response: z.object({
    points: z.array(tracePointSchema).describe('Both ends included. Every point has `ele`, or none has'),
    snapped: z.boolean().describe('False for a straight segment, where no known path joins the two taps'),
  }),
} as const satisfies Endpoint;
