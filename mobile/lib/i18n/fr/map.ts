import type { map as english } from '../en/map';

export const map: typeof english = {
  missing: { no_map: 'Pas de carte de cette zone', no_network: 'Ici, la carte a besoin du réseau' },
  legend: 'Légende',
  lines: {
    route: 'Votre itinéraire',
    hiking: 'Sentier de randonnée (T1, T2)',
    demanding: 'Sentier exigeant (T3)',
    alpine: 'Itinéraire alpin (T4 et plus)',
    via_ferrata: 'Via ferrata',
    ungraded: 'Sentier de difficulté inconnue',
    track: 'Piste ou voie cyclable',
    private: 'Chemin privé ou interdit',
    cliff: 'Falaise',
  },
  icons: {
    hazard: 'Danger sur votre itinéraire',
    hut: 'Refuge',
    shelter: 'Abri',
    drinking_water: 'Eau potable',
    spring: 'Eau, potabilité non garantie',
    summit: 'Sommet',
    pass: 'Col',
    guidepost: 'Poteau indicateur',
    viewpoint: 'Point de vue',
    camp_site: 'Camping',
    parking: 'Parking',
  },
};
