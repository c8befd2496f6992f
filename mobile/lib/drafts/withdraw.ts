import { withdrawVersion, type VersionDetail } from '@sentier/core/api/submissions';
import { ApiFailure } from '../api/failure';
import { callApi } from '../session/callApi';
import { draftOfVersion } from './draft';
import { refreshMyRoutes } from './myRoutes';
import { changeDraft, openDraft } from './store';

/** Takes a version back from the moderators, and keeps it as a draft. The server lets its photos go with it. */
export async function withdrawToDraft(userId: string, version: VersionDetail): Promise<void> {
  const { id, versionId } = version;
  await callApi(withdrawVersion, { params: { id, versionId } }, { asUser: userId }).catch((error) => {
    // An earlier try, whose answer was lost, has done it.
    if (!(error instanceof ApiFailure && error.status === 404)) throw error;
  });
  await openDraft(userId, id, draftOfVersion({ ...version, photoIds: [] }, userId));
  await changeDraft(id);
  refreshMyRoutes();
}
