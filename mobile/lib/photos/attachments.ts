import { randomUUID } from 'expo-crypto';
import { fileStore } from '../files/fileStore';
import { ownFolder } from '../session/ownData';

/** A photo that the server has, or a file on the phone. It is JSON, and stays good across restarts. */
export type Attachment = { id: string } | { path: string };

/** What the photos were picked for. Each use tidies its own files. */
export type PhotoPurpose = 'review' | 'route';

const prefixOf = (userId: string, album: PhotoPurpose): string => `${ownFolder(userId)}/${album}-`;

export const attachmentKey = (photo: Attachment): string => ('id' in photo ? photo.id : photo.path);

/** An open form may hold these. */
const pickedThisRun = new Set<string>();

export async function storePhoto(uri: string, userId: string, album: PhotoPurpose): Promise<Attachment> {
  const path = `${prefixOf(userId, album)}${randomUUID()}.jpg`;
  pickedThisRun.add(path);
  await fileStore.copyIn(uri, path);
  return { path };
}

/** Deletes the files of an album that an earlier run left and that are not in `inUse`. */
export async function removeUnusedPhotos(
  userId: string,
  album: PhotoPurpose,
  inUse: Attachment[],
): Promise<void> {
  const spared = new Set(inUse.map(attachmentKey));
  for (const path of await fileStore.list(ownFolder(userId))) {
    const isLeftOver =
      path.startsWith(prefixOf(userId, album)) && !spared.has(path) && !pickedThisRun.has(path);
    if (isLeftOver) await fileStore.remove(path);
  }
}

export async function discardPhotos(photos: Attachment[]): Promise<void> {
  for (const photo of photos) if ('path' in photo) await fileStore.remove(photo.path);
}
