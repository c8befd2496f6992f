import { z } from 'zod';

/** The body of every 4xx and 5xx. The app words `code` and `field` in the user's language. */
export const problemSchema = z.object({
  /** In lower case, which also tells it from what most gateways answer. */
  code: z.string().regex(/^[a-z_]+$/),
  message: z.string(),
  field: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The codes that any endpoint can answer with. Each feature lists its own beside its endpoints. */
export type CommonProblem =
  | 'invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'withdrawn'
  | 'too_large'
  | 'rate_limited'
  | 'unavailable'
  | 'internal';
