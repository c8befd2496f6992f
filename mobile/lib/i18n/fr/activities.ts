import type { activities as english } from '../en/activities';

export const activities: typeof english = {
  history: 'Historique des activités',
  stats: 'Vos statistiques',
  none: 'Vos statistiques commencent à votre première sortie.',
  emptyHistory: 'Aucune activité pour l’instant',
  emptyHistoryHint: 'Chaque sortie terminée s’ajoute ici.',
  count: 'Activités',
  movingTime: 'En mouvement',
  pointsEarned: 'Points gagnés',
  phoneOnly: 'Sur ce téléphone seulement',
  partial: 'Les activités de vos autres appareils peuvent manquer.',
  refused: 'Le serveur n’a pas accepté votre activité, qui reste sur ce téléphone. {{reason}}',
  points_one: '{{count}} point',
  points_other: '{{count}} points',
  noPoints: 'Aucun point',
  credited: 'Crédités',
  pending: 'En attente de synchronisation',
  reasons: {
    too_short: 'Les points commencent à {{minutes}} minutes en mouvement.',
    implausible:
      'Une vitesse moyenne de {{kmh}} km/h est invraisemblable\u00a0: la limite pour cette activité est de {{maxKmh}} km/h.',
    not_linked: 'Vos activités rapportent des points dès qu’un compte fidélité est associé.',
    before_link: 'Cette activité a commencé avant l’association de votre compte fidélité.',
    in_future: 'Cette activité est datée dans le futur. Vérifiez l’horloge de votre téléphone.',
    too_old: 'Cette activité est parvenue au serveur plus de {{days}} jours après son début.',
    overlap: 'Une autre activité au même moment a déjà rapporté des points.',
    daily_cap: 'Vous avez atteint la limite de {{cap}} points par jour.',
    provider_refused: 'Le programme de fidélité a refusé ces points. Vérifiez votre compte fidélité.',
  },
  fields: { track: 'Trace GPS' },
  problems: { activity_id_taken: 'Elle appartient à un autre compte.' },
};
