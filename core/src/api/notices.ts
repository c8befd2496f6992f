import { z } from 'zod';
import { idParams, type Endpoint } from './endpoint';

const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(['route_approved', 'route_rejected']),
  routeId: z.string(),
  routeTitle: z.string(),
  reason: z.string().nullable(),
});
export type RouteNotice = z.infer<typeof noticeSchema>;

export const listNotices = {
  method: 'GET',
  path: '/api/notices',
  summary: 'The oldest notices that the caller has not acknowledged',
  access: 'member',
  response: z.object({ items: z.array(noticeSchema) }),
} as const satisfies Endpoint;

export const acknowledgeNotice = {
  method: 'DELETE',
  path: '/api/notices/:id',
  summary: 'Forgets a notice that the caller has seen. Safe to repeat',
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;
