import { getMyRoute, listMyRoutes, submitRoute, withdrawVersion } from '@sentier/core/api/submissions';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import pLimit from 'p-limit';
import { selectVersions, type VersionQuery, type VersionRow } from '../catalog/read';
import { createDetailSender } from '../catalog/sendDetail';
import type { Feature } from '../http/api';
import { notFound } from '../http/refusal';
import type * as jobs from './submissions.worker';
import { storeSubmission } from './submit';
import { latestOf, pageVersions, summarizeVersions, versionFieldsOf } from './versions';
import { withdraw } from './withdraw';

/** Room for three numbers at full precision, with their keys. */
const BYTES_PER_POINT = 100;
/** Each holds tens of megabytes between its jobs. The rest wait with their bodies on disk. */
const LARGE_SUBMISSIONS_AT_ONCE = 2;

export const submissionsApi: Feature = (api, services) => {
  const { db } = services;
  const run = services.workers.jobsOf<typeof jobs>('submissions');
  const limitLarge = pLimit(LARGE_SUBMISSIONS_AT_ONCE);
  const sendDetail = createDetailSender(api, services);
  const versionsBy = (authorId: string): VersionQuery => selectVersions(db).where('authorId', '=', authorId);

  api.serveUpload(
    submitRoute,
    MAX_ROUTE_POINTS * BYTES_PER_POINT,
    async ({ params, body, viewer, signal }) => {
      async function submit(): Promise<VersionRow> {
        const submission = await run('parseSubmission', body, {
          isLong: body.isLarge,
          signal,
          owner: viewer.id,
        });
        return storeSubmission(services, { routeId: params.id, authorId: viewer.id, signal }, submission);
      }
      const [version] = await summarizeVersions(db, [await (body.isLarge ? limitLarge(submit) : submit())]);
      return version;
    },
  );

  api.serve(listMyRoutes, ({ query, viewer }) => pageVersions(db, versionsBy(viewer.id), query));

  api.serve(getMyRoute, async (call) => {
    const row = await latestOf(versionsBy(call.viewer.id).where('routes.id', '=', call.params.id));
    if (!row) throw notFound('route');
    return sendDetail(call, row, { extra: await versionFieldsOf(db, row) });
  });

  api.serve(withdrawVersion, ({ params, viewer }) => withdraw(db, viewer.id, params.id, params.versionId));
};
