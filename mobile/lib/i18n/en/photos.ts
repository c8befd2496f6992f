import type { PhotoProblem } from '@sentier/core/api/photos';

export const photos = {
  label: 'Photos (up to {{max}})',
  add: 'Add photos',
  remove: 'Remove photo {{n}}',
  open: 'Open photo {{n}}',
  viewer: 'Photo',
  pickProblems: {
    denied: 'Sentier may not open your photos. You can go on without them.',
    unreadable: 'A photo could not be read or saved. Try another.',
    tooMany: 'Only {{max}} photos fit, so the others were left out.',
  },
  fields: { photo: 'Photo', photoIds: 'Photos' },
  problems: {
    photo_too_large: 'A photo is too large.',
    photo_too_many_pixels: 'A photo has too many pixels.',
    photo_unreadable: 'A photo is damaged, or is not a JPEG, PNG or WebP image.',
    photo_lost: 'This photo can no longer be shown.',
    photo_unknown: 'A photo is no longer available. Remove it, then add it again.',
    too_many_loose_photos: 'You have sent too many photos. Try again tomorrow.',
  } satisfies Record<PhotoProblem, string>,
};
