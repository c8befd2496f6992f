import type { loyalty as english } from '../en/loyalty';

export const loyalty: typeof english = {
  title: 'Points de fidélité',
  link: 'Associer un compte fidélité',
  pitch: 'Gagnez des points en bougeant',
  rule: 'Une heure de sport rapporte {{perHour}} points, jusqu’à {{cap}} par jour. Échangez-les contre des récompenses sur le site du programme.',
  demo: 'Programme de démonstration',
  demoHint: 'Il n’est lié à aucune enseigne et ses points n’ont aucune valeur.',
  member: 'Numéro de membre {{memberId}}',
  noBalance: 'Solde indisponible pour le moment',
  rewards: 'Voir les récompenses',
  unlink: 'Dissocier',
  unlinkTitle: 'Dissocier votre compte fidélité\u00a0?',
  unlinkHint: 'Vous gardez vos points. Les activités commencées ensuite n’en rapporteront plus.',
  problems: {
    loyalty_unavailable: 'Ce serveur ne permet pas d’associer un compte fidélité.',
    provider_down: 'Le programme de fidélité est indisponible. Réessayez plus tard.',
    link_failed: 'Le programme de fidélité n’a pas confirmé votre connexion. Réessayez.',
    member_taken: 'Ce compte fidélité est déjà associé à un autre compte Sentier.',
  },
};
