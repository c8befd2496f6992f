import { getMyRoute, listMyRoutes, submitRoute } from '@sentier/core/api/submissions';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import { selectVersions, type VersionQuery } from '../catalog/read';
import type { Feature } from '../http/api';
import { notFound } from '../http/refusal';
import { storeSubmission } from './submit';
import { latestOf, loadVersion, pageVersions, summarizeVersions } from './versions';

/** Room for three numbers at full precision, with their keys. */
const BYTES_PER_POINT = 100;

export const submissionsApi: Feature = (api, services) => {
  const { db } = services;
  const versionsBy = (authorId: string): VersionQuery => selectVersions(db).where('authorId', '=', authorId);

  api.serve(
    submitRoute,
    async ({ params, body, viewer }) => {
      const [version] = await summarizeVersions(db, [
        await storeSubmission(services, params.id, viewer.id, body),
      ]);
      return version;
    },
    { bodyLimit: MAX_ROUTE_POINTS * BYTES_PER_POINT },
  );

  api.serve(listMyRoutes, ({ query, viewer }) => pageVersions(db, versionsBy(viewer.id), query));

  api.serve(getMyRoute, async ({ params, viewer }) => {
    const row = await latestOf(versionsBy(viewer.id).where('routes.id', '=', params.id));
    if (!row) throw notFound('route');
    return loadVersion(db, row);
  });
};
