import { acknowledgeNotice, listNotices } from '@sentier/core/api/notices';
import type { Feature } from '../http/api';

const NOTICES_PER_CALL = 20;

export const noticesApi: Feature = (api, { db }) => {
  api.serve(listNotices, async ({ viewer }) => ({
    items: await db
      .selectFrom('notices')
      .select(['id', 'kind', 'routeId', 'routeTitle', 'reason'])
      .where('userId', '=', viewer.id)
      .orderBy('createdAt')
      .orderBy('id')
      .limit(NOTICES_PER_CALL)
      .execute(),
  }));

  api.serve(acknowledgeNotice, async ({ params, viewer }) => {
    await db.deleteFrom('notices').where('id', '=', params.id).where('userId', '=', viewer.id).execute();
  });
};
