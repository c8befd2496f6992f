import type { RouteProblem } from '@sentier/core/api/catalog';
import { submitRoute, type VersionSummary } from '@sentier/core/api/submissions';
import { MAX_ROUTE_POINTS, MIN_ROUTE_LENGTH_M } from '@sentier/core/route/model';
import { callApi } from '../session/callApi';
import { ApiFailure } from '../api/failure';
import { uploadPhotos } from '../photos/upload';
import { draftFormSchema, type Draft } from './draft';
import { joinLegs, type Line } from './line';
import { refreshMyRoutes } from './myRoutes';
import { discardDraft, currentDraft } from './store';

/** A day's recording is a megabyte, and may go over a weak signal. */
const SUBMIT_TIMEOUT_MS = 120_000;

/** What can be told without the server, so that no photo is sent for a line that it would refuse. */
function problemOf({ trace, distanceM }: Line): RouteProblem | null {
  if (Math.round(distanceM) < MIN_ROUTE_LENGTH_M) return 'route_too_short';
  return trace.length > MAX_ROUTE_POINTS ? 'route_too_long' : null;
}

/** Sends a draft for review. It is deleted only once the server has it, and only if it has not changed since. */
export async function submitDraft(draft: Draft): Promise<VersionSummary> {
  const { id, userId } = draft;
  const line = joinLegs(draft.legs);
  const code = problemOf(line);
  if (code) throw new ApiFailure(422, { code, message: code, field: 'geometry' });
  const { photos, ...fields } = draftFormSchema.parse(draft.form);
  const body = { ...fields, photoIds: await uploadPhotos(photos, userId), geometry: line.trace };
  const version = await callApi(
    submitRoute,
    { params: { id }, body },
    { asUser: userId, timeout: SUBMIT_TIMEOUT_MS },
  );
  if (currentDraft(id) === draft) await discardDraft(draft);
  refreshMyRoutes();
  return version;
}
