import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { reviewFormSchema, type ReviewValues } from './form';
import { useOwnReview } from './useOwnReview';

interface ReviewForm {
  form: UseFormReturn<ReviewValues>;
  /** False where an activity, or an earlier review, already vouches for the user. */
  mustConfirm: boolean;
  isHidden: boolean;
}

/** The form opens at once. An earlier review fills the fields that are untouched when it arrives. */
export function useReviewForm(routeId: string): ReviewForm {
  const { queued, refused, published, hasActivity } = useOwnReview(routeId);
  const earlier =
    queued ??
    refused?.values ??
    (published && { ...published, photos: published.photoIds.map((id) => ({ id })) });
  const walkedIt = hasActivity || earlier !== undefined;
  const form = useForm<ReviewValues>({
    resolver: zodResolver(reviewFormSchema),
    values: {
      stars: earlier?.stars ?? 0,
      text: earlier?.text ?? '',
      photos: earlier?.photos ?? [],
      walkedIt,
    },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  return { form, mustConfirm: !walkedIt, isHidden: published?.hidden ?? false };
}
