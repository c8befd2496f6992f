import type { route as english } from '../en/route';

export const route: typeof english = {
  activity: { hike: 'Randonnée', cycle: 'Vélo' },
  difficulty: { easy: 'Facile', medium: 'Moyen', hard: 'Difficile' },
  loop: 'Boucle',
  professional: 'Professionnel',
  sample: 'Exemple fictif',
  withdrawn: 'Retiré',
  downloaded: 'Hors ligne',
  downloadedWithoutMap: 'Hors ligne, sans carte',
  distance: 'Distance',
  duration: 'Durée',
  gain: 'Dénivelé positif',
  loss: 'Dénivelé négatif',
  here: 'Départ ici',
  away: 'à {{distance}}',
  rating_one: 'Noté {{stars}} sur 5, {{count}} avis',
  rating_other: 'Noté {{stars}} sur 5, {{count}} avis',
};
