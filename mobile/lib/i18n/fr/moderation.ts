import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  title: 'Modération',
  closed: 'Réservé aux modérateurs',
  closedHint: 'Connectez-vous avec un compte de modérateur.',
  queues: { submitted: 'Proposés', imported: 'Importés', reviews: 'Avis signalés', hidden: 'Masqués' },
  empty: 'Rien à examiner ici',
  open: 'Modérer cet itinéraire',
  approve: 'Valider',
  approved: 'Itinéraire validé et publié.',
  reject: 'Refuser',
  rejectTitle: 'Refuser cet itinéraire',
  reasonHint: 'L’auteur lira ce motif. Dites ce qu’il faut changer.',
  confirmReject: 'Envoyer le refus',
  rejected: 'Itinéraire refusé.',
  hide: 'Masquer l’itinéraire publié',
  hidden: 'Itinéraire masqué.',
  restore: 'Rétablir l’itinéraire publié',
  restored: 'Itinéraire rétabli.',
  professional: 'Badge professionnel',
  professionalHint: 'Le badge s’affiche sur tous les itinéraires de cet auteur.',
  review: {
    flags_one: '{{count}} signalement',
    flags_other: '{{count}} signalements',
    line: '{{name}} · {{stars}}/5 · {{when}}',
    isHidden: 'Masqué par les signalements',
    hide: 'Masquer',
    keep: 'Conserver',
    restore: 'Rétablir',
  },
  test: {
    fire: 'Afficher une notification d’essai',
    title: 'Itinéraire d’essai',
    reason: 'Ceci n’est qu’un essai.',
  },
  fields: { reason: 'Motif' },
  problems: {
    already_decided:
      'Un autre modérateur a agi avant vous, ou l’auteur a modifié l’itinéraire. Vérifiez-le à nouveau.',
  },
};
