import { uploadPhoto } from '@sentier/core/api/photos';
import { callApi } from '../session/callApi';
import { ApiFailure } from '../api/failure';
import { fileStore } from '../files/fileStore';
import type { Attachment } from './attachments';
import { formFile } from './formFile';

/** Half a megabyte over a weak signal takes far longer than any other call. */
const UPLOAD_TIMEOUT_MS = 120_000;
/** Well within the day for which the server keeps a photo that nothing uses. */
const REUSE_MS = 3_600_000;

/** So that a failure on the third photo does not send the first two again. */
const sent = new Map<string, { id: string; atMs: number }>();

async function upload(path: string, asUser: string): Promise<string> {
  const earlier = sent.get(path);
  if (earlier && Date.now() - earlier.atMs < REUSE_MS) return earlier.id;
  if ((await fileStore.sizeBytes(path)) === null)
    throw new ApiFailure(400, { code: 'photo_unknown', message: 'The file is no longer on the phone' });
  const data = new FormData();
  data.append('photo', await formFile(await fileStore.uriOf(path)));
  const headers = { 'Content-Type': 'multipart/form-data' };
  const { id } = await callApi(uploadPhoto, {}, { data, headers, asUser, timeout: UPLOAD_TIMEOUT_MS });
  sent.set(path, { id, atMs: Date.now() });
  return id;
}

/** The server's IDs of these photos, in order, uploading those that it lacks. Safe to repeat. */
export async function uploadPhotos(photos: Attachment[], asUser: string): Promise<string[]> {
  const ids = [];
  for (const photo of photos) ids.push('id' in photo ? photo.id : await upload(photo.path, asUser));
  return ids;
}
