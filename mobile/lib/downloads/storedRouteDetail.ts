import { MANEUVERS, type RouteDetail } from '@sentier/core/route/model';
import { practicalInfoSchema } from '@sentier/core/route/sourceInfo';
import { z } from 'zod';
import { storedGround } from '../storage/storedGround';
import { storedSummaryFields, withShape } from '../storage/storedRouteSummary';

const position = z.object({ lat: z.number(), lng: z.number() });
const instruction = position.extend({
  routeId: z.string(),
  index: z.number(),
  distanceFromStartM: z.number(),
  maneuver: z.enum(MANEUVERS),
  text: z.string(),
});

/** The `detail` column of `stored_routes`. A field that `RouteDetail` gains needs a safe default here. */
export const storedRouteDetail: z.ZodType<RouteDetail> = storedSummaryFields
  .extend({
    authorName: z.string().nullable(),
    credit: z.string().nullable(),
    geometry: z.array(position.extend({ ele: z.number().optional() })),
    instructions: z.array(instruction),
    reverseInstructions: z.array(instruction),
    practicalInfo: practicalInfoSchema.default({}),
    ...storedGround.shape,
  })
  .transform(withShape);
