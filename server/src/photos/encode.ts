import { MAX_PHOTO_MEGAPIXELS, PHOTO_SIDE_PX, type PhotoSize } from '@sentier/core/api/photos';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';

const MAX_SIDE_PX = 16_384;
/** A baseline JPEG or a plain PNG is shrunk as it is read. The others sit whole in memory first. */
const MAX_WHOLE_MEGAPIXELS = 25;
const JPEG_QUALITY = 80;

// Reading so much as the header of an SVG or a TIFF runs a large parser on a stranger's file.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
sharp.cache(false);

// One at a time, so that memory does not grow with the number of uploads.
const inTurn = pLimit(1);

export interface EncodedPhoto {
  sizes: Record<PhotoSize, Buffer>;
  width: number;
  height: number;
}

function refuseUnreadable(): never {
  throw new Refusal(
    415,
    'photo_unreadable',
    'photo: Not a JPEG, PNG or WebP image, or a damaged one',
    'photo',
  );
}

function checkPixels({ width, height, format, isProgressive, depth }: Metadata): void {
  const at8Bits = isProgressive || format === 'webp' ? MAX_WHOLE_MEGAPIXELS : MAX_PHOTO_MEGAPIXELS;
  const maxMegapixels = depth === 'uchar' ? at8Bits : at8Bits / 2;
  if (width * height <= maxMegapixels * 1e6 && Math.max(width, height) <= MAX_SIDE_PX) return;
  const limit = `${maxMegapixels} megapixels or ${MAX_SIDE_PX} pixels a side`;
  throw new Refusal(413, 'photo_too_many_pixels', `photo: ${width} × ${height} is over ${limit}`, 'photo');
}

function fitted(image: Sharp, size: PhotoSize): Sharp {
  const side = PHOTO_SIDE_PX[size];
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY });
}

/** Both sizes of an uploaded image: upright, in sRGB, and with none of its metadata. */
export async function encodePhoto(file: string): Promise<EncodedPhoto> {
  // Cameras write JPEGs with harmless quirks, which the default would refuse.
  const image = sharp(file, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  checkPixels(await image.metadata().catch(refuseUnreadable));
  return inTurn(async () => {
    const { data: full, info } = await fitted(image.flatten({ background: 'white' }), 'full')
      .toBuffer({ resolveWithObject: true })
      .catch(refuseUnreadable);
    const card = await fitted(sharp(full), 'card').toBuffer();
    return { sizes: { full, card }, width: info.width, height: info.height };
  });
}
