import { HAZARDS, LANDMARK_KINDS, UNCHECKED_GROUND, type Ground } from '@sentier/core/route/ground';
import { z } from 'zod';

/** 0.1.0 stored none of this, so its routes read as not checked. */
export const storedGround = z.object({
  hazardSections: z
    .array(z.object({ hazard: z.enum(HAZARDS), fromM: z.number(), toM: z.number() }))
    .default([]),
  landmarks: z
    .array(
      z.object({
        kind: z.enum(LANDMARK_KINDS),
        name: z.string().nullable(),
        atM: z.number(),
        drinkable: z.boolean(),
      }),
    )
    .default([]),
  groundCoverage: z
    .object({ checkedShare: z.number(), gradedShare: z.number(), roadShare: z.number() })
    .default(UNCHECKED_GROUND.groundCoverage),
  startPlace: z.string().nullable().default(null),
}) satisfies z.ZodType<Ground>;
