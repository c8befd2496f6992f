import { z } from 'zod';
import { HAZARDS } from '../route/ground';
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
    hazards: z
      .enum(['avoid', 'allow'])
      .default('avoid')
      .describe('`allow` takes a hazardous way where there is no other'),
  }),
  response: z.object({
    points: z.array(tracePointSchema).describe('Both ends included. Every point has `ele`, or none has'),
    snapped: z.boolean().describe('False for a straight segment, where no safe path joins the two taps'),
    hazards: z
      .array(z.enum(HAZARDS))
      .describe('Those of the way. For a straight segment, those of the way that it avoids'),
  }),
} as const satisfies Endpoint;
