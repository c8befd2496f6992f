import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  retry: 'Réessayer',
  loading: 'Chargement',
  more: 'Afficher la suite',
  findRoute: 'Trouver un itinéraire',
  justNow: 'à l’instant',
  openSettings: 'Ouvrir les réglages',
  offline: 'Vous êtes hors ligne',
  offlineHint: 'Le chargement reprendra tout seul au retour du réseau.',
  outage: {
    offline: {
      title: 'Vous êtes hors ligne',
      hint: 'Le chargement reprendra tout seul au retour du réseau.',
    },
    login_page: {
      title: 'Ce Wi-Fi demande une connexion',
      hint: 'Connectez-vous dans votre navigateur, ou coupez le Wi-Fi. Le chargement reprendra tout seul.',
    },
    server_down: {
      title: 'Le serveur de Sentier ne répond pas',
      hint: 'Le chargement reprendra tout seul à son retour.',
    },
  },
  failed: 'Un problème est survenu',
  tabs: { discover: 'Découvrir', favorites: 'Favoris', profile: 'Profil' },
  units: { megabytes: '{{value}} Mo', kilobytes: '{{value}} ko' },
  missingPage: {
    title: 'Page introuvable',
    hint: 'Ce lien ne mène nulle part dans Sentier.',
    home: 'Revenir à l’accueil',
  },
  startFailure: {
    otherTab: 'Sentier est ouvert dans un autre onglet',
    otherTabHint: 'Fermez l’autre onglet et Sentier s’ouvrira ici.',
    storage: 'Sentier n’a pas pu démarrer',
  },
  leave: {
    title: 'Quitter sans enregistrer\u00a0?',
    hint: 'Votre saisie sera perdue.',
    confirm: 'Quitter',
    stay: 'Continuer la saisie',
  },
  check: {
    required: 'Ce champ est obligatoire.',
    tooShort: 'Au moins {{limit}} caractères.',
    tooLong: 'Au plus {{limit}} caractères.',
    email: 'Saisissez une adresse e-mail, par exemple nom@example.org.',
    other: 'Cette valeur n’est pas acceptée.',
  },
  invalidField: '{{field}}\u00a0: cette valeur n’est pas acceptée.',
  problems: {
    invalid: 'Le serveur n’a pas accepté cette demande.',
    unauthenticated: 'Reconnectez-vous pour continuer.',
    forbidden: 'Votre compte ne permet pas cette action.',
    not_found: 'Cet élément n’existe plus.',
    withdrawn: 'Cet itinéraire a été retiré.',
    too_large: 'Cet envoi est trop volumineux.',
    rate_limited: 'Trop de tentatives. Patientez une minute, puis réessayez.',
    unavailable: 'Le serveur est indisponible. Réessayez dans un instant.',
    internal: 'Le serveur a rencontré une erreur. Réessayez dans un instant.',
  },
};
