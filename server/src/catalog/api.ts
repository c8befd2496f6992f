import { getRoute } from '@sentier/core/api/catalog';
import type { Feature } from '../http/api';
import { loadDetail, requirePublished } from './read';

export const catalogApi: Feature = (api, { db }) => {
  api.serve(getRoute, async ({ params }) => loadDetail(db, await requirePublished(db, params.id)));
};
