import { z } from 'zod';
import { idParams, type Endpoint } from './endpoint';

export const MAX_PHOTO_MB = 20;
/** The longest side of each stored size. */
export const PHOTO_SIDE_PX = { full: 1600, card: 720 } as const;
export type PhotoSize = keyof typeof PHOTO_SIDE_PX;

export type PhotoProblem =
  | 'photo_too_large'
  | 'photo_too_many_pixels'
  | 'photo_unreadable'
  | 'photo_unknown'
  | 'photo_lost'
  | 'too_many_loose_photos';

const photoSchema = z.object({ id: z.string(), width: z.int(), height: z.int() });
export type Photo = z.infer<typeof photoSchema>;

export const uploadPhoto = {
  method: 'POST',
  path: '/api/photos',
  summary: `Stores the JPEG, PNG or WebP file of a multipart form (${MAX_PHOTO_MB} MB at most). The same file again gives the same ID`,
  access: 'member',
  response: photoSchema,
} as const satisfies Endpoint;

export const getPhoto = {
  method: 'GET',
  path: '/api/photos/:id',
  summary: 'A photo as JPEG. Private until it is on a published route or a visible review',
  access: 'guest',
  personal: true,
  params: idParams,
  query: z.object({ size: z.enum(['full', 'card']).default('full') }),
} as const satisfies Endpoint;
