import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { PHOTO_SIDE_PX, type PhotoSize } from '@sentier/core/api/photos';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';

/** A baseline JPEG, which is what cameras write, is shrunk as it is read. The rest costs far more memory. */
const BASELINE_JPEG_LIMIT = { megapixels: 110, sidePx: 20_000 };
const OTHER_LIMIT = { megapixels: 13, sidePx: 6000 };
const JPEG_QUALITY = 80;
/**
 * How a JPEG, a PNG and a WebP begin. Reading so much as the header of an SVG or a TIFF runs a large parser on a
 * stranger's file, and `sharp.block` would also stop the SVG that the server draws for itself.
 */
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const SIGNATURE_BYTES = 12;

sharp.cache(false);

// One at a time, so that memory does not grow with the number of uploads.
const limit = pLimit(1);

interface EncodedPhoto {
  sizes: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

function refuseUnreadable(): never {
  const message = 'photo: Not a JPEG, PNG or WebP image, or a damaged one';
  throw new Refusal(415, 'photo_unreadable', message, 'photo');
}

function checkPixels({ width, height, format, isProgressive }: Metadata): void {
  const { megapixels, sidePx } = format === 'jpeg' && !isProgressive ? BASELINE_JPEG_LIMIT : OTHER_LIMIT;
  if (width * height <= megapixels * 1e6 && Math.max(width, height) <= sidePx) return;
  const allowed = `${megapixels} megapixels or ${sidePx} pixels a side, the limit for this kind of file`;
  throw new Refusal(413, 'photo_too_many_pixels', `photo: ${width} × ${height} is over ${allowed}`, 'photo');
}

function fitted(image: Sharp, size: PhotoSize): Sharp {
  const side = PHOTO_SIDE_PX[size];
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY });
}

export const cardOf = (full: Buffer): Promise<Buffer> => fitted(sharp(full), 'card').toBuffer();

/** Both sizes of an uploaded image: upright, in sRGB, and with none of its metadata. */
export async function encodePhoto(file: string): Promise<EncodedPhoto> {
  const start = await buffer(createReadStream(file, { end: SIGNATURE_BYTES - 1 }));
  if (!SIGNATURE.test(start.toString('latin1'))) refuseUnreadable();
  // Cameras write JPEGs with harmless quirks, which the default would refuse.
  const image = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  checkPixels(await image.metadata().catch(refuseUnreadable));
  return limit(async () => {
    const { data: full, info } = await fitted(image.flatten({ background: 'white' }), 'full')
      .toBuffer({ resolveWithObject: true })
      .catch(refuseUnreadable);
    const card = await cardOf(full);
    return { sizes: { full, card }, width: info.width, height: info.height };
  });
}
