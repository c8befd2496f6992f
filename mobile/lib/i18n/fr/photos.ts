import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  label: 'Photos ({{max}} au plus)',
  add: 'Ajouter des photos',
  remove: 'Retirer la photo {{n}}',
  open: 'Ouvrir la photo {{n}}',
  viewer: 'Photo',
  pickProblems: {
    denied: 'Sentier n’a pas accès à vos photos. Vous pouvez continuer sans elles.',
    unreadable: 'Une photo n’a pas pu être lue ou enregistrée. Essayez-en une autre.',
    tooMany: '{{max}} photos au plus\u00a0: les autres n’ont pas été ajoutées.',
  },
  fields: { photo: 'Photo', photoIds: 'Photos' },
  problems: {
    photo_too_large: 'Une photo est trop lourde.',
    photo_too_many_pixels: 'Une photo a trop de pixels.',
    photo_unreadable: 'Une photo est abîmée, ou n’est pas une image JPEG, PNG ou WebP.',
    photo_lost: 'Cette photo ne peut plus être affichée.',
    photo_unknown: 'Une photo n’est plus disponible. Retirez-la, puis ajoutez-la de nouveau.',
    too_many_loose_photos: 'Vous avez envoyé trop de photos. Réessayez demain.',
  },
};
