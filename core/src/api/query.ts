import { z } from 'zod';
import type { Position } from '../geo/sphere';
import { latSchema, lngSchema } from '../route/model';

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export function numberParam(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}

export const positionQuery = z.object({ lat: numberParam(latSchema), lng: numberParam(lngSchema) });

export const optionalPositionQuery = positionQuery.partial().superRefine(({ lat, lng }, context) => {
  if ((lat === undefined) === (lng === undefined)) return;
  const path = [lat === undefined ? 'lat' : 'lng'];
  context.addIssue({ code: 'custom', path, message: 'Give both lat and lng, or neither' });
});

export function positionIn({ lat, lng }: Partial<Position>): Position | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}
