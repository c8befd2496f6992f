import { z } from 'zod';
import { storedAttachment } from '../photos/attachments';
import { parseStored } from '../storage/parseStored';
import { blankForm, type DraftForm } from './draft';
import type { Leg } from './line';

const storedForm: z.ZodType<DraftForm> = z.object({
  title: z.string(),
  description: z.string(),
  activity: z.enum(['hike', 'cycle']),
  difficulty: z.enum(['easy', 'medium', 'hard']).nullable(),
  isLoop: z.boolean().nullable(),
  ascentM: z.string(),
  photos: z.array(storedAttachment),
});
const storedPoint = z.object({ lat: z.number(), lng: z.number(), ele: z.number().optional() });
const storedLeg: z.ZodType<Leg> = z.object({ straight: z.boolean(), points: z.array(storedPoint) });

// A draft opens with whichever of its form and its line can be read.
export const parseForm = (json: string): DraftForm => parseStored(storedForm, json) ?? blankForm('hike');
export const parseLegs = (json: string): Leg[] => parseStored(z.array(storedLeg), json) ?? [];
