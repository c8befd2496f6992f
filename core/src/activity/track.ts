import { z } from 'zod';
import { ACTIVITY_KINDS, positionSchema } from '../route/model';
import { USABLE_ACCURACY_M } from './rules';

export const MAX_TRACK_FIXES = 200_000;
/** The last moment that a `Date` can hold. */
const MAX_TIME_MS = 8.64e15;
const timeMs = z.number().min(0).max(MAX_TIME_MS).describe('Milliseconds since 1970, UTC');

export const fixSchema = positionSchema.extend({
  timeMs,
  accuracyM: z.number().nullable().describe('Null, zero or negative where the receiver gave none'),
  ele: z.number().optional().describe('Only its changes count, so one track must keep to one datum'),
});
export type Fix = z.infer<typeof fixSchema>;

const trackEntrySchema = z.discriminatedUnion('type', [
  fixSchema.extend({ type: z.literal('fix') }),
  z.object({ type: z.literal('pause'), timeMs }),
  z.object({ type: z.literal('resume'), timeMs }),
]);
export type TrackEntry = z.infer<typeof trackEntrySchema>;

/** All that an activity's figures depend on: its fixes and pauses, in the order that guidance was given them. */
export const trackSchema = z.object({
  activity: z.enum(ACTIVITY_KINDS),
  entries: z
    .array(trackEntrySchema)
    .max(MAX_TRACK_FIXES, `A track holds at most ${MAX_TRACK_FIXES} fixes and pauses`),
});
export type Track = z.infer<typeof trackSchema>;

export type UsableFix = Fix & { accuracyM: number };

export function isUsable<T extends Fix>(fix: T): fix is T & UsableFix {
  const accuracyM = fix.accuracyM ?? 0;
  return accuracyM > 0 && accuracyM <= USABLE_ACCURACY_M && Number.isFinite(fix.lat + fix.lng);
}

/** An activity's totals, in whole numbers. */
export interface Totals {
  movingSec: number;
  distanceM: number;
  gainM: number;
}
