import {
  approveVersion,
  getRouteToModerate,
  listRoutesToModerate,
  rejectVersion,
  setProfessionalBadge,
  setRouteHidden,
} from '@sentier/core/api/moderation';
import { selectLive, selectVersions } from '../catalog/read';
import type { Feature } from '../http/api';
import { notFound } from '../http/refusal';
import { loadVersion, pageVersions } from '../submissions/versions';
import { approve, reject, setHidden, setProfessional } from './decisions';

const MOST_URGENT_FIRST = ['pending', 'published', 'rejected'];

export const moderationApi: Feature = (api, { db }) => {
  api.serve(listRoutesToModerate, ({ query }) => {
    const versions =
      query.status === 'hidden'
        ? selectLive(db).where('hidden', '=', 1)
        : selectVersions(db).where('status', '=', 'pending');
    return pageVersions(db, versions, 'asc', query);
  });

  api.serve(getRouteToModerate, async ({ params }) => {
    const rows = await selectVersions(db).where('routes.id', '=', params.id).execute();
    const [row] = MOST_URGENT_FIRST.flatMap((status) => rows.filter((each) => each.status === status));
    if (!row) throw notFound('route');
    return loadVersion(db, row);
  });

  api.serve(approveVersion, ({ params }) => approve(db, params.id));
  api.serve(rejectVersion, ({ params, body }) => reject(db, params.id, body.reason));
  api.serve(setRouteHidden, ({ params, body }) => setHidden(db, params.id, body.hidden));
  api.serve(setProfessionalBadge, ({ params, body }) => setProfessional(db, params.id, body.professional));
};
