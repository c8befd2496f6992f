import {
  approveVersion,
  getRouteToModerate,
  listFlaggedReviews,
  listRoutesToModerate,
  rejectVersion,
  setProfessionalBadge,
  setReviewHidden,
  setRouteHidden,
  type RouteQueue,
} from '@sentier/core/api/moderation';
import { selectLive, selectVersions, type VersionQuery } from '../catalog/read';
import type { Db } from '../db/tables';
import type { Feature } from '../http/api';
import { notFound } from '../http/refusal';
import { flaggedReviews, settleReview } from '../reviews/flags';
import { loadVersion, pageVersions } from '../submissions/versions';
import { approve, reject, setHidden, setProfessional } from './decisions';

const MOST_URGENT_FIRST = ['pending', 'published', 'rejected'];

function selectQueue(db: Db, queue?: RouteQueue): VersionQuery {
  // The two short queues start from their routes. Written plainly, SQLite reads every version to find them.
  if (queue === 'hidden') {
    return selectLive(db).where(
      'routes.id',
      'in',
      db.selectFrom('routes').select('id').where('hidden', '=', 1),
    );
  }
  if (queue === 'submitted') {
    return selectVersions(db)
      .where('authorId', 'in', db.selectFrom('users').select('id'))
      .where('slot', '=', 'work')
      .where('status', '!=', 'rejected');
  }
  const pending = selectVersions(db).where('status', '=', 'pending');
  return queue ? pending.where('origin', '!=', 'user') : pending;
}

export const moderationApi: Feature = (api, { db }) => {
  api.serve(listRoutesToModerate, ({ query }) => pageVersions(db, selectQueue(db, query.queue), query));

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

  api.serve(listFlaggedReviews, ({ query }) => flaggedReviews(db, query));
  api.serve(setReviewHidden, ({ params, body }) => settleReview(db, params.id, body));
};
