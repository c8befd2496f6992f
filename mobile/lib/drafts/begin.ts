import type { VersionDetail } from '@sentier/core/api/submissions';
import type { ActivityKind } from '@sentier/core/route/model';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { readActivity } from '../walk/activities';
import { readBreadcrumbs } from '../walk/journal';
import { blankForm, draftOfVersion } from './draft';
import { cutIntoLegs } from './line';
import { changeDraft, openDraft, deleteUnusedDraftPhotos } from './store';

export async function beginDrawing(userId: string, activity: ActivityKind): Promise<void> {
  const id = randomUUID();
  await openDraft(userId, id, { id, userId, form: blankForm(activity), legs: [] });
  router.push(`/create/draw/${id}`);
  await deleteUnusedDraftPhotos(userId);
}

/** Goes on with the route's draft if it has one. */
export async function beginEdit(userId: string, version: VersionDetail): Promise<void> {
  await openDraft(userId, version.id, draftOfVersion(version, userId));
  router.navigate(`/create/${version.id}`);
}

/** Stores a recording as a draft of the same ID, so that doing it twice makes one. False if it is not this user's. */
export async function draftRecording(userId: string, id: string): Promise<boolean> {
  const recording = await readActivity(id);
  if (recording?.userId !== userId) return false;
  // A receiver that gives no heights measures no climb, which must not pass for a flat route.
  const ascentM = recording.gainM > 0 ? String(Math.round(recording.gainM)) : '';
  const form = { ...blankForm(recording.activity), ascentM };
  await openDraft(userId, id, { id, userId, form, legs: cutIntoLegs(await readBreadcrumbs(id)) });
  await changeDraft(id);
  return true;
}
