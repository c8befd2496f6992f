import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { fileStore } from '../files/fileStore';
import { ownFolder } from '../session/ownData';

/** A photo that the server has, or a file on the phone. It is JSON, and stays good across restarts. */
export type Attachment = { id: string } | { path: string };
export const storedAttachment: z.ZodType<Attachment> = z.union([
  z.object({ id: z.string() }),
  z.object({ path: z.string() }),
]);

/** What the photos were picked for. Each purpose removes its own unused files. */
export type PhotoPurpose = 'review' | 'route';

const prefixOf = (userId: string, purpose: PhotoPurpose): string => `${ownFolder(userId)}/${purpose}-`;

export const attachmentKey = (photo: Attachment): string => ('id' in photo ? photo.id : photo.path);

/** An open form may hold these. */
const pickedThisRun = new Set<string>();

export async function storePhoto(uri: string, userId: string, purpose: PhotoPurpose): Promise<Attachment> {
  const path = `${prefixOf(userId, purpose)}${randomUUID()}.jpg`;
  pickedThisRun.add(path);
  await fileStore.copyIn(uri, path);
  return { path };
}

/** Deletes the files of one purpose that an earlier run left and that are not in `inUse`. */
export async function removeUnusedPhotos(
  userId: string,
  purpose: PhotoPurpose,
  inUse: Attachment[],
): Promise<void> {
  const used = new Set(inUse.map(attachmentKey));
  for (const path of await fileStore.list(ownFolder(userId))) {
    const isLeftOver =
      path.startsWith(prefixOf(userId, purpose)) && !used.has(path) && !pickedThisRun.has(path);
    if (isLeftOver) await fileStore.remove(path);
  }
}

export async function discardPhotos(photos: Attachment[]): Promise<void> {
  for (const photo of photos) if ('path' in photo) await fileStore.remove(photo.path);
}
