import type { favorites as english } from '../en/favorites';

export const favorites: typeof english = {
  add: 'Ajouter aux favoris',
  remove: 'Retirer des favoris',
  removed: '«\u00a0{{title}}\u00a0» a été retiré de vos favoris.',
  undo: 'Annuler',
  empty: 'Pas encore de favoris — touchez le cœur d’un itinéraire.',
  refused: '«\u00a0{{title}}\u00a0» n’a pas pu être modifié dans vos favoris. {{reason}}',
};
