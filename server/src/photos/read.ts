import type { PhotoSize } from '@sentier/core/api/photos';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { photoFiles, readJpeg, writeDurably } from './files';

/** One size of a stored photo. A lost card is made again, and a lost full size is reported. */
export async function readPhoto(
  { config, folders, report }: Services,
  storagePath: string,
  size: PhotoSize,
): Promise<Buffer> {
  const files = photoFiles(config, storagePath);
  const bytes = await readJpeg(files[size]);
  if (bytes) return bytes;
  await folders.check();
  const full = await readJpeg(files.full);
  if (!full) {
    report(`The photo ${files.full} is missing or damaged. Copy it back from a backup, or check PHOTO_DIR.`);
    throw new Refusal(404, 'photo_lost', "The server has lost this photo's file");
  }
  const card = await (await import('./encode')).cardOf(full);
  await writeDurably(files.card, card);
  report(`The photo ${files.card} was missing or damaged, and has been made again.`);
  return card;
}
