import { PHOTO_SIDE_PX } from '@sentier/core/api/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { storePhoto, type PhotoPurpose, type Attachment } from './attachments';

const JPEG_QUALITY = 0.8;

interface Picked {
  photos: Attachment[];
  problem?: 'denied' | 'unreadable' | 'tooMany';
}

/** A JPEG no larger than the server keeps. The server cannot read HEIC, and a full photo is slow to send from a hill. */
async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    const side = PHOTO_SIDE_PX.full;
    if (Math.max(width, height) > side) {
      const smaller = await context.resize(width > height ? { width: side } : { height: side }).renderAsync();
      image.release();
      image = smaller;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

const isDenial = (error: unknown): boolean => /permission/i.test(String((error as { code?: string }).code));

/** Lets the user choose up to `room` photos. The system's picker needs no access to the whole library. */
export async function pickPhotos(userId: string, purpose: PhotoPurpose, room: number): Promise<Picked> {
  const picked: Picked = { photos: [] };
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
    });
    for (const { uri } of assets ?? []) {
      // A browser's picker has no limit.
      if (picked.photos.length === room) return { ...picked, problem: 'tooMany' };
      try {
        picked.photos.push(await storePhoto(await shrink(uri), userId, purpose));
      } catch {
        picked.problem = 'unreadable';
      }
    }
  } catch (error) {
    picked.problem = isDenial(error) ? 'denied' : 'unreadable';
  }
  return picked;
}
