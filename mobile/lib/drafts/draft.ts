import { routeFormSchema, type VersionDetail } from '@sentier/core/api/submissions';
import type { ActivityKind } from '@sentier/core/route/model';
import { shapeOf } from '@sentier/core/route/shape';
import { z } from 'zod';
import type { Attachment } from '../photos/attachments';
import { cutIntoLegs, type Leg } from './line';

/** The server's rules, applied to the values that the form's controls hold. */
export const draftFormSchema = routeFormSchema.extend({
  shape: routeFormSchema.shape.shape.unwrap(),
  ascentM: z
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .refine((digits) => /^\d*$/.test(digits))
    .transform((digits) => (digits ? Number(digits) : null))
    .pipe(routeFormSchema.shape.ascentM.unwrap()),
  photos: z.custom<Attachment[]>(),
});
export type DraftForm = z.input<typeof draftFormSchema>;
export type CheckedForm = z.output<typeof draftFormSchema>;

/** A route in the making, complete or not. It stays on the phone until it is submitted. */
export interface Draft {
  /** The ID that the route has, or will have, on the server. */
  id: string;
  userId: string;
  form: DraftForm;
  legs: Leg[];
}

export function blankForm(activity: ActivityKind): DraftForm {
  return { title: '', description: '', activity, difficulty: null, shape: null, ascentM: '', photos: [] };
}

export function draftOfVersion(version: VersionDetail, userId: string): Draft {
  const { id, title, description, activity, shape, geometry } = version;
  const form: DraftForm = {
    title,
    description,
    activity,
    // A shape that the line gives goes on following the line.
    shape: shape === shapeOf(geometry) ? null : shape,
    difficulty: version.difficultyStated ? version.difficulty : null,
    ascentM: geometry[0].ele === undefined ? String(version.gainM) : '',
    photos: version.photoIds.map((photoId) => ({ id: photoId })),
  };
  return { id, userId, form, legs: cutIntoLegs(geometry) };
}
