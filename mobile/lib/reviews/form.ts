import { MAX_REVIEW_PHOTOS, putReview } from '@sentier/core/api/reviews';
import { z } from 'zod';
import type { Attachment } from '../photos/attachments';

const { stars, text } = putReview.body.shape;

export const reviewFormSchema = z.object({
  stars,
  text: text.unwrap(),
  photos: z.array(z.custom<Attachment>()).max(MAX_REVIEW_PHOTOS),
  walkedIt: z.boolean().refine(Boolean),
});
export type ReviewValues = z.infer<typeof reviewFormSchema>;
