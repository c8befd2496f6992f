import { HAZARDS } from '@sentier/core/route/ground';
import { shapeOf, SHAPES } from '@sentier/core/route/shape';
import { z } from 'zod';
import { storedAttachment } from '../photos/attachments';
import { parseStored } from '../storage/parseStored';
import { blankForm, type DraftForm } from './draft';
import { joinLegs, type Leg } from './line';

const storedForm: z.ZodType<DraftForm & { isLoop: boolean | null }> = z.object({
  title: z.string(),
  description: z.string(),
  activity: z.enum(['hike', 'cycle']),
  difficulty: z.enum(['easy', 'medium', 'hard']).nullable(),
  shape: z.enum(SHAPES).nullable().default(null),
  /** 0.1.0 asked only this. */
  isLoop: z.boolean().nullable().default(null),
  ascentM: z.string(),
  photos: z.array(storedAttachment),
});
const storedLeg: z.ZodType<Leg> = z.object({
  straight: z.boolean(),
  points: z.array(z.object({ lat: z.number(), lng: z.number(), ele: z.number().optional() })),
  hazards: z.array(z.enum(HAZARDS)).optional(),
});

// A draft opens with whichever of its form and its line can be read.
export const parseLegs = (json: string): Leg[] => parseStored(z.array(storedLeg), json) ?? [];

export function parseForm(json: string, legs: Leg[] = []): DraftForm {
  const { isLoop, ...form } = parseStored(storedForm, json) ?? { ...blankForm('hike'), isLoop: null };
  const trace = isLoop === null ? [] : joinLegs(legs).trace;
  return trace.length < 2 ? form : { ...form, shape: shapeOf(trace, isLoop === true) };
}
