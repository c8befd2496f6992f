import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const getHealth = {
  method: 'GET',
  path: '/api/health',
  summary: '200 once the server is ready and while its database answers and its folders can be written',
  access: 'guest',
  response: z.object({ status: z.literal('ok') }),
} as const satisfies Endpoint;
