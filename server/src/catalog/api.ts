import { getRoute } from '@sentier/core/api/catalog';
import type { Feature } from '../http/api';
import { loadDetail, requirePublished } from './read';

export const catalogApi: Feature = (api, { db }) => {
  api.serve(getRoute, async ({ params, reply }) => {
    const detail = await loadDetail(db, await requirePublished(db, params.id));
    // Checking every point against the schema would take longer than reading them.
    return reply.type('application/json').send(JSON.stringify(detail));
  });
};
