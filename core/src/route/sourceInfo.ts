import { z } from 'zod';

/** What a route's source tells walkers, beside its description. */
export const practicalInfoSchema = z
  .object({
    statedDurationMin: z.int(),
    roadAccess: z.string(),
    publicTransport: z.string(),
    parking: z.string(),
    waymarking: z.string(),
  })
  .partial();
export type PracticalInfo = z.infer<typeof practicalInfoSchema>;

export const IMPORT_WARNING_CODES = [
  'length_mismatch',
  'unknown_difficulty',
  'unknown_activity',
  'return_added',
  'not_a_loop',
  'gap_bridged',
  'wrong_way',
] as const;

/** A doubt about an imported route, for the operator and the moderator. `message` gives the figures, in English. */
export interface ImportWarning {
  code: (typeof IMPORT_WARNING_CODES)[number];
  message: string;
}
