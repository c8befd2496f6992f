import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: 'Se connecter',
  signUp: 'Créer un compte',
  toSignIn: 'J’ai déjà un compte',
  toSignUp: 'Première visite\u00a0? Créer un compte',
  why: 'Le compte est gratuit. Il permet de garder des favoris, de laisser des avis, de partager des itinéraires et de gagner des points.',
  passwordHint: 'Au moins {{min}} caractères.',
  nameHint: 'Affiché avec vos avis et vos itinéraires.',
  showPassword: 'Afficher le mot de passe',
  forgotten:
    'Mot de passe oublié\u00a0? La personne qui gère ce serveur Sentier peut vous en donner un nouveau.',
  guestTitle: 'Mode invité',
  needed: 'Connectez-vous pour continuer',
  moderator: 'Modérateur',
  waiting_one: '{{count}} modification attend d’être envoyée.',
  waiting_other: '{{count}} modifications attendent d’être envoyées.',
  waitingForYou_one: '{{count}} modification sera envoyée quand vous vous reconnecterez avec {{email}}.',
  waitingForYou_other:
    '{{count}} modifications seront envoyées quand vous vous reconnecterez avec {{email}}.',
  waitingForAuthor_one:
    '{{count}} modification faite sur cet appareil sera envoyée quand son auteur se reconnectera.',
  waitingForAuthor_other:
    '{{count}} modifications faites sur cet appareil seront envoyées quand leur auteur se reconnectera.',
  password: {
    hint: 'Votre session reste ouverte ici. Vos autres appareils sont déconnectés.',
    changed: 'Votre mot de passe a été modifié.',
  },
  menu: {
    outings: 'Sorties',
    history: 'Historique des activités',
    downloads: 'Téléchargements',
    loyalty: 'Points de fidélité',
    linked: 'Associé',
    routes: 'Itinéraires',
    create: 'Créer un itinéraire',
    myRoutes: 'Mes itinéraires',
    moderation: 'Modération',
    account: 'Compte',
    beta: 'Bêta-testeur',
    password: 'Changer de mot de passe',
    signOut: 'Se déconnecter',
    delete: 'Supprimer le compte',
    deleting: 'Suppression…',
  },
  signOutQuestion: {
    title: 'Se déconnecter\u00a0?',
    hint: 'Vos données sont masquées sur cet appareil jusqu’à votre prochaine connexion. Les téléchargements restent.',
    unsent:
      'Des modifications n’ont pas été envoyées. Elles le seront à votre prochaine connexion sur cet appareil.',
  },
  deleteQuestion: {
    title: 'Supprimer votre compte\u00a0?',
    hint: 'Votre profil, vos favoris, avis, photos, activités et itinéraires non publiés sont effacés définitivement. Vos itinéraires publiés restent, sans votre nom.',
    pendingPoints_one: '{{count}} point n’est pas encore sur votre carte de fidélité, et serait perdu.',
    pendingPoints_other:
      '{{count}} points ne sont pas encore sur votre carte de fidélité, et seraient perdus.',
    confirm: 'Supprimer définitivement',
  },
  fields: {
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    displayName: 'Nom affiché',
    currentPassword: 'Mot de passe actuel',
    newPassword: 'Nouveau mot de passe',
  },
  problems: {
    email_taken: 'Un compte existe déjà avec cette adresse. Connectez-vous.',
    wrong_credentials: 'Adresse e-mail ou mot de passe incorrect.',
    wrong_password: 'Ce n’est pas votre mot de passe actuel.',
    quota_exceeded:
      'L’espace de votre compte est plein. Supprimez des activités, des itinéraires ou des photos.',
    session_ended: 'Votre session a pris fin. Reconnectez-vous depuis l’onglet Profil.',
    account_deleted: 'Votre compte a été supprimé.',
  },
};
