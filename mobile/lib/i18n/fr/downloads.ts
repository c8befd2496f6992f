import type { downloads as english } from '../en/downloads';

export const downloads: typeof english = {
  title: 'Téléchargements',
  total_one: '{{count}} itinéraire · {{size}}',
  total_other: '{{count}} itinéraires · {{size}}',
  empty: 'Aucun téléchargement',
  emptyHint: 'Touchez «\u00a0Télécharger\u00a0» sur un itinéraire pour l’utiliser sans réseau.',
  offer: { route: 'Télécharger', map: 'Télécharger la carte', update: 'Mettre à jour la copie hors ligne' },
  large: 'Cette carte pèse {{size}}',
  preparing: 'Préparation de la carte…',
  fetching: 'Téléchargement\u00a0: {{percent}}\u00a0% de {{size}}',
  cancel: 'Annuler le téléchargement',
  status: {
    whole: 'Disponible hors ligne · {{size}}',
    outdated: 'Ancienne version enregistrée · {{size}}',
    partial: 'Enregistré avec une partie de sa carte · {{size}}',
    none: 'Enregistré sans carte · {{size}}',
  },
  tag: {
    whole: 'Téléchargé',
    outdated: 'À mettre à jour',
    partial: 'Enregistré, carte partielle',
    none: 'Enregistré sans carte',
  },
  outdated: 'Cet itinéraire a changé depuis son téléchargement. Mettez-le à jour avant de partir.',
  partialTitle: 'La carte ne couvre pas tout l’itinéraire',
  partial:
    'Elle n’en couvre que {{percent}}\u00a0%. Le tracé et le guidage vocal fonctionnent de bout en bout.',
  elsewhere:
    'La carte enregistrée est celle d’une autre zone. Le tracé et le guidage vocal fonctionnent de bout en bout.',
  reduced:
    'Pour rester sous {{cap}}, la carte de ce long itinéraire est moins détaillée\u00a0: elle s’arrête au zoom {{zoom}}.',
  gap: {
    declined: 'Le tracé et le guidage vocal fonctionnent hors ligne. La carte a besoin du réseau.',
    no_map: 'Il n’y a pas de carte de cette zone. Le tracé et le guidage vocal fonctionnent sans.',
    lost: 'La carte enregistrée est absente ou abîmée. Le tracé et le guidage vocal fonctionnent toujours.',
  },
  failed: 'Le téléchargement a échoué',
  failedButKept: 'Le téléchargement a échoué. Votre copie hors ligne est intacte.',
  failedElsewhere: '«\u00a0{{title}}\u00a0» n’a pas pu être téléchargé.',
  retrying: {
    no_network:
      'Il n’y a pas de réseau. Le téléchargement reprendra tout seul, tant que l’application est ouverte.',
    server:
      'Le serveur est injoignable. Le téléchargement reprendra tout seul, tant que l’application est ouverte.',
    interrupted: 'Il s’est arrêté avant la fin. Il reprendra tout seul, tant que l’application est ouverte.',
  },
  failure: {
    unconfirmed: 'Cette carte est lourde ou incomplète. Réessayez pour en voir d’abord le détail.',
    interrupted: 'Il s’est arrêté avant la fin. Vérifiez votre connexion, puis réessayez.',
    damaged: 'La carte est arrivée abîmée. Réessayez.',
    over_cap: 'Cette carte dépasse la limite de {{cap}}.',
    no_space:
      'Espace insuffisant\u00a0: il faut {{needed}} et il reste {{free}}. Libérez-en, puis réessayez.',
    storage: 'Impossible de l’enregistrer sur cet appareil. Libérez de l’espace, puis réessayez.',
  },
  remove: {
    label: 'Supprimer {{title}}',
    title: 'Supprimer ce téléchargement\u00a0?',
    hint: '«\u00a0{{title}}\u00a0» aura de nouveau besoin du réseau, pour sa carte comme pour son guidage vocal.',
    hintFavorite:
      'La carte de «\u00a0{{title}}\u00a0» aura de nouveau besoin du réseau. Ce favori garde son guidage vocal.',
    hintWithdrawn:
      '«\u00a0{{title}}\u00a0» a été retiré. Sa carte et son guidage vocal ne pourront plus être téléchargés.',
    failed: 'Le téléchargement n’a pas pu être supprimé. Réessayez.',
  },
  problems: {
    no_map: 'Il n’y a pas de carte de cette zone.',
    pack_changed: 'La carte vient de changer. Réessayez.',
    map_damaged: 'Le serveur ne peut pas lire sa carte. Réessayez plus tard.',
  },
};
