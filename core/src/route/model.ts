import { z } from 'zod';
import { groundSchema, HAZARDS } from './ground';
import { SHAPES } from './shape';
import { practicalInfoSchema } from './sourceInfo';

export const ACTIVITY_KINDS = ['hike', 'cycle'] as const;
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const MANEUVERS = [
  'left',
  'right',
  'slight_left',
  'slight_right',
  'straight',
  'uturn',
  'arrive',
] as const;
export const ROUTE_STATUSES = ['draft', 'pending', 'published', 'rejected', 'hidden'] as const;

export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
export type Difficulty = (typeof DIFFICULTIES)[number];
export type Maneuver = (typeof MANEUVERS)[number];
export type RouteStatus = (typeof ROUTE_STATUSES)[number];

export const MIN_ROUTE_LENGTH_M = 500;
export const MAX_ROUTE_LENGTH_M = 10_000_000;
export const MAX_ROUTE_POINTS = 100_000;
export const MIN_TITLE_CHARS = 3;
export const MAX_TITLE_CHARS = 80;
export const MAX_DESCRIPTION_CHARS = 20_000;

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const positionSchema = z.object({ lat: latSchema, lng: lngSchema });
export const tracePointSchema = positionSchema.extend({ ele: z.number().min(-1000).max(9000).optional() });

/** Where the walker must act. `distanceFromStartM` counts from the start of the direction that its list is for. */
export const turnSchema = positionSchema.extend({ distanceFromStartM: z.int(), maneuver: z.enum(MANEUVERS) });
export type Turn = z.infer<typeof turnSchema>;

/** The turns of a route in walking order, as drawn and the other way. Each list ends with `arrive`. */
export interface TurnLists {
  instructions: Turn[];
  reverseInstructions: Turn[];
}

export const instructionSchema = turnSchema.extend({ routeId: z.string(), index: z.int(), text: z.string() });
export type Instruction = z.infer<typeof instructionSchema>;

export const routeSummarySchema = z.object({
  id: z.string(),
  authorId: z.string().nullable().describe('Null for an imported route, and once its author has left'),
  source: z.enum(['community', 'professional']),
  title: z.string(),
  description: z.string(),
  activity: z.enum(ACTIVITY_KINDS),
  difficulty: z.enum(DIFFICULTIES),
  shape: z.enum(SHAPES),
  isLoop: z.boolean().describe('Whether `shape` is `loop`'),
  hazards: z
    .array(z.enum(HAZARDS))
    .describe('Those found. An empty list does not say that the ground was checked'),
  start: positionSchema,
  distanceM: z.int(),
  durationMin: z.int(),
  gainM: z.int(),
  lossM: z.int(),
  status: z.enum(ROUTE_STATUSES),
  rejectReason: z.string().nullable(),
  ratingAvg: z.number().describe('0 while there is no review'),
  ratingCount: z.int(),
  photoIds: z.array(z.string()),
  updatedAt: z.iso.datetime(),
  outline: z.string().describe('A coarse trace, as an encoded polyline with 5 decimals'),
  isSample: z.boolean().describe('True for a route of the made-up sample valley'),
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

export const routeDetailSchema = routeSummarySchema.extend({
  authorName: z.string().nullable(),
  credit: z.string().nullable().describe('Who published the source data, and under which licence'),
  geometry: z.array(tracePointSchema).describe('Every point has `ele`, or none has'),
  instructions: z.array(instructionSchema),
  reverseInstructions: z.array(instructionSchema),
  practicalInfo: practicalInfoSchema,
  ...groundSchema.shape,
});
export type RouteDetail = z.infer<typeof routeDetailSchema>;
