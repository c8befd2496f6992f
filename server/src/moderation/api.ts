import {
  approveVersion,
  correctVersion,
  countModerationQueues,
  getRouteToModerate,
  listFlaggedReviews,
  listRoutesToModerate,
  putDecision,
  rejectVersion,
  reopenVersion,
  setProfessionalBadge,
  setReviewHidden,
  setRouteHidden,
  undoDecision,
  type DecisionBody,
  type ModerationProblem,
} from '@sentier/core/api/moderation';
import { selectVersions } from '../catalog/read';
import { createDetailSender } from '../catalog/sendDetail';
import type { Feature } from '../http/api';
import { notFound, Refusal } from '../http/refusal';
import { repeatWhileOpen } from '../http/repeat';
import { countReviewQueues, reviewQueue, settleReview } from '../reviews/flags';
import { versionFieldsOf } from '../submissions/versions';
import { decide, expireDecisions, reopen, versionIdsOfDecision } from './decisions';
import { countQueues, describeScreenings, matchingVersionIds, pageOfQueue } from './queues';
import { correct, setHidden, setProfessional } from './routeEdits';
import { screenVersions } from './screening';

const MOST_URGENT_FIRST = ['pending', 'published', 'rejected'];
const SCREEN_EVERY_MS = 2_000;
const EXPIRE_EVERY_MS = 3_600_000;

const conflict = (code: ModerationProblem, message: string): Refusal => new Refusal(409, code, message);

function requireApplied(applied: number | boolean): void {
  if (!applied)
    throw conflict('already_decided', 'This version has been decided or replaced: load the route again');
}

export const moderationApi: Feature = (api, services) => {
  const { db } = services;
  const closing = new AbortController();
  api.app.addHook('preClose', async () => closing.abort());
  const screen = (): Promise<void> => screenVersions(db, closing.signal);
  repeatWhileOpen(api.app, EXPIRE_EVERY_MS, () => expireDecisions(db));
  repeatWhileOpen(api.app, SCREEN_EVERY_MS, async () => {
    const waiting = db.selectFrom('routeVersions').select('id').where('status', '=', 'pending').limit(1);
    if (await waiting.executeTakeFirst()) await screen();
  });

  api.serve(listRoutesToModerate, ({ query }) => screen().then(() => pageOfQueue(services, query)));

  api.serve(countModerationQueues, async ({ query }) => {
    await screen();
    return { ...(await countQueues(db, query)), reviews: await countReviewQueues(db) };
  });

  const sendDetail = createDetailSender(api, services);
  api.serve(getRouteToModerate, async (call) => {
    const rows = await selectVersions(db).where('routes.id', '=', call.params.id).execute();
    const [row] = MOST_URGENT_FIRST.flatMap((status) => rows.filter((each) => each.status === status));
    if (!row) throw notFound('route');
    if (row.status === 'pending') await screen();
    const [screening] = await describeScreenings(services, [row]);
    return sendDetail(call, row, { extra: { ...(await versionFieldsOf(db, row)), ...screening } });
  });

  async function decideOne(id: string, moderatorId: string, rejectReason: string | null): Promise<void> {
    requireApplied(await decide(db, [id], { id, moderatorId, rejectReason }));
  }
  api.serve(approveVersion, ({ params, viewer }) => decideOne(params.id, viewer.id, null));
  api.serve(rejectVersion, ({ params, viewer, body }) => decideOne(params.id, viewer.id, body.reason));
  api.serve(reopenVersion, async ({ params }) => requireApplied(await reopen(db, [params.id])));
  api.serve(correctVersion, async ({ params, body }) => requireApplied(await correct(db, params.id, body)));

  async function chosenVersionIds(id: string, { versions, rejectReason }: DecisionBody): Promise<string[]> {
    if (Array.isArray(versions)) return [...new Set(versions)];
    await screen();
    // A call that is sent again goes on from where it was cut off.
    const done = await versionIdsOfDecision(db, id);
    const ids = new Set([...done, ...(await matchingVersionIds(db, versions.filter, rejectReason === null))]);
    if (ids.size === versions.count) return [...ids];
    throw conflict('queue_changed', `${ids.size} routes match now, not ${versions.count}: confirm again`);
  }

  api.serve(putDecision, async ({ params: { id }, viewer, body }) => {
    const ids = await chosenVersionIds(id, body);
    const applied = await decide(db, ids, { id, moderatorId: viewer.id, rejectReason: body.rejectReason });
    requireApplied(applied);
    return { applied, skipped: ids.length - applied };
  });

  api.serve(undoDecision, async ({ params }) => {
    const ids = await versionIdsOfDecision(db, params.id);
    const applied = await reopen(db, ids);
    return { applied, skipped: ids.length - applied };
  });

  api.serve(setRouteHidden, ({ params, body }) => setHidden(db, params.id, body.hidden));
  api.serve(setProfessionalBadge, ({ params, body }) => setProfessional(db, params.id, body.professional));

  api.serve(listFlaggedReviews, ({ query }) => reviewQueue(db, query));
  api.serve(setReviewHidden, ({ params, body }) => settleReview(db, params.id, body));
};
