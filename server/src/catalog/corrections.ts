import type { Corrections } from '@sentier/core/api/moderation';
import { durationMinFor } from '@sentier/core/route/figures';
import type { JsonText } from '../db/columns';
import type { RouteContent } from './write';

type Corrected = Pick<
  RouteContent,
  keyof Corrections | 'difficultyStated' | 'distanceM' | 'durationMin' | 'gainM'
>;

/** A route's content with a moderator's corrections, as `routes.corrections` holds them, and what follows from those. */
export function withCorrections<Content extends Corrected>(content: Content, stored: JsonText): Content {
  const corrections: Corrections = JSON.parse(stored);
  const { activity, distanceM, gainM } = { ...content, ...corrections };
  return {
    ...content,
    ...corrections,
    difficultyStated: content.difficultyStated || corrections.difficulty !== undefined,
    durationMin: durationMinFor(activity, distanceM, gainM),
  };
}
