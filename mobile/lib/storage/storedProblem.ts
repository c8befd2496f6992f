import type { Problem } from '@sentier/core/api/problem';
import { z } from 'zod';

export const storedProblem: z.ZodType<Problem> = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
