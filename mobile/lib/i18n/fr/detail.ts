import type { detail as english } from '../en/detail';

export const detail: typeof english = {
  title: 'Itinéraire',
  start: 'Démarrer',
  startBlocked: 'Le guidage a besoin de votre position.',
  up: 'Montée',
  down: 'Descente',
  about: 'À propos de l’itinéraire',
  photos: 'Photos',
  author: 'Partagé par {{name}}',
  credit: 'Source\u00a0: {{credit}}',
  withdrawn: 'Cet itinéraire a été retiré',
  withdrawnHint: 'Il est peut-être fermé ou dangereux. Voici la copie enregistrée sur votre téléphone.',
  findAnother: 'Trouver un autre itinéraire',
  map: {
    label: 'Carte',
    open: 'Ouvrir la carte',
    close: 'Fermer la carte',
    failed: 'La carte ne peut pas s’afficher sur cet appareil.',
  },
  profile: {
    title: 'Profil altimétrique',
    none: 'Cet itinéraire n’a pas de profil altimétrique.',
    range: 'Point bas {{lowest}} · point haut {{highest}}',
    label: 'Profil altimétrique sur {{distance}}\u00a0: point bas {{lowest}}, point haut {{highest}}',
  },
  directions: {
    open: 'Aller au départ',
    choose: 'Quelle appli de navigation\u00a0?',
    chooseHint: 'Sentier retiendra votre choix.',
    change: 'Changer d’appli de navigation',
    appleMaps: 'Plans',
    failed: 'Aucune appli de navigation n’a pu s’ouvrir. Le départ est à {{coordinates}}.',
  },
};
