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
  points_one: '{{count, number}} point',
  points_other: '{{count, number}} points',
  noPoints: 'Aucun point',
  credited: 'Crédités',
  waiting: {
    network: 'En attente d’envoi',
    signIn: 'En attente de votre connexion',
    provider: 'Crédit en cours',
  },
  signIn: 'Se connecter pour l’envoyer',
  notOnServer:
    'Cette activité n’est plus dans votre compte. Ce téléphone la garde tant que vous ne la supprimez pas ici.',
  summary: {
    title: 'Votre sortie',
    saved: 'Enregistrée',
    total: 'Temps total',
    speed: 'Vitesse moyenne',
    kmh: '{{value}} km/h',
    simulated: 'Cette sortie était simulée\u00a0: elle n’est pas enregistrée et ne rapporte aucun point.',
    review: 'Donner mon avis',
    route: 'Voir l’itinéraire',
    makeRoute: 'En faire un itinéraire',
    done: 'Terminé',
    missing: 'Cette sortie est introuvable',
  },
  leftOut: {
    title: 'Non compté',
    vehicle: '{{distance}} en {{duration}}, à une vitesse que seul un véhicule peut tenir.',
    lift: '{{distance}} en {{duration}}, à l’allure d’une remontée mécanique. Son dénivelé ne compte pas non plus.',
    no_signal: '{{duration}} sans position GPS. Seul compte le temps nécessaire pour couvrir la distance.',
    gps_jump: 'De fausses positions GPS, qui auraient ajouté au moins {{distance}}.',
  },
  guest: {
    question_one: 'Cette sortie est-elle la vôtre\u00a0?',
    question_other: 'Ces {{count}} sorties sont-elles les vôtres\u00a0?',
    hint_one:
      'Elle a été faite sur ce téléphone, sans compte\u00a0: {{distance}}, le {{date}}. Elle ne compte pour vous que si vous l’ajoutez.',
    hint_other:
      'Elles ont été faites sur ce téléphone, sans compte\u00a0: {{distance}} en tout, la dernière le {{date}}. Elles ne comptent pour vous que si vous les ajoutez.',
    adopt: 'Ajouter à mon compte',
    decline: 'Ce n’est pas moi',
    noPoints:
      'Sortie faite sans compte. Pour rapporter des points, un compte fidélité doit être associé avant le départ.',
  },
  delete: {
    label: 'Supprimer cette activité',
    question: 'Supprimer cette activité\u00a0?',
    none: 'Ses chiffres et sa trace seront supprimés définitivement.',
    credited:
      'Ses chiffres et sa trace seront supprimés définitivement. Votre compte fidélité garde les {{points}}, qui comptent toujours dans la limite de ce jour-là.',
    pending:
      'Ses chiffres et sa trace seront supprimés définitivement, et vous perdrez les {{points}} pas encore crédités.',
    confirm: 'Supprimer',
    done: 'Activité supprimée',
  },
  reasons: {
    too_short: 'Les points commencent à {{minutes}} minutes en mouvement.',
    implausible:
      'Une vitesse moyenne de {{kmh}} km/h est invraisemblable\u00a0: la limite pour cette activité est de {{maxKmh}} km/h.',
    not_linked: 'Aucun compte fidélité n’était associé au début de cette activité.',
    before_link: 'Cette activité a commencé avant l’association de votre compte fidélité.',
    in_future:
      'Le temps qui n’est pas encore écoulé ne rapporte rien. Vérifiez l’horloge de votre téléphone.',
    too_old: 'Cette activité est parvenue au serveur plus de {{days}} jours après son début.',
    overlap: 'Une autre activité au même moment a déjà rapporté des points.',
    daily_cap: 'Vous avez atteint la limite de {{cap}} points par jour.',
    provider_refused: 'Le programme de fidélité a refusé ces points. Vérifiez votre compte fidélité.',
  },
  fields: { track: 'Trace GPS' },
  problems: { activity_id_taken: 'Elle appartient à un autre compte.' },
};
