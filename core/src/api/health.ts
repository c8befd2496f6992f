import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const getHealth = {
  method: 'GET',
  path: '/api/health',
  summary: '200 once the server is ready and while its database answers',
  access: 'guest',
  response: z.object({ status: z.literal('ok') }),
} as const satisfies Endpoint;
