import type { ActivityKind } from '@sentier/core/route/model';
import type { FeatureCollection } from 'geojson';
import { lineThrough, type JunctionName } from './network';
import { toPosition } from './plane';

const NOTICE = 'Itinéraire d’exemple : cette vallée est inventée.';

/** Difficulty and heights are left to the import, as for a real file. */
// prettier-ignore
const ROUTES: [string, ActivityKind, string, JunctionName[]][] = [
  ['Ruelles de Saint-Exemple', 'hike', 'Une courte flânerie par l’école, l’église et la fontaine, jusqu’à la plage du lac.',
    ['square', 'school', 'church', 'fountain', 'beach']],
  ['Tour du lac des Mirages', 'hike', 'Le tour du lac, presque à plat, par la roselière et la digue. Idéal en famille.',
    ['beach', 'northShore', 'inlet', 'reeds', 'southShore', 'dam', 'beach']],
  ['Le bois des Lutins', 'hike', 'Une boucle à l’ombre des hêtres, de la clairière à la source. Retour au bord de la rivière.',
    ['bridge', 'glade', 'spring', 'dam', 'bridge']],
  ['Balcon des Mirages', 'hike', 'Un sentier en balcon au-dessus du lac, du village aux chalets, puis une descente en lacets.',
    ['church', 'cross', 'belvedere', 'chalets', 'inlet']],
  ['Cascade des Fables', 'hike', 'On remonte le torrent jusqu’à la cascade, avant de rentrer par la clairière et le moulin.',
    ['school', 'cascade', 'clearing', 'mill', 'square', 'school']],
  ['La tour de Nulle-Histoire', 'hike', 'Aller et retour jusqu’aux ruines de la tour, qui dominent toute la vallée.',
    ['bridge', 'glade', 'tower', 'glade', 'bridge']],
  ['Pic Inventé par le refuge', 'hike', 'La grande boucle du val : alpages, refuge, sommet et col. Longue et raide, à réserver au beau temps.',
    ['church', 'cross', 'pasture', 'hut', 'pic', 'pass', 'tarn', 'chalets', 'belvedere', 'cross', 'church']],
  ['Dent de la Licorne', 'hike', 'Depuis Nulle-Part, une montée soutenue par la bergerie, puis la crête jusqu’au col.',
    ['nullePart', 'sheepfold', 'licorne', 'pass', 'tarn', 'sheepfold', 'nullePart']],
  ['Traversée du Puy Postiche', 'hike', 'Du lac au sommet par la hêtraie, puis retour au village par le col et le vallon des Lutins.',
    ['southShore', 'beeches', 'puy', 'southPass', 'spring', 'glade', 'bridge']],
  ['Voie verte de la Chimère', 'cycle', 'Une descente douce le long de la rivière, loin des voitures, jusqu’au hameau des Songes.',
    ['ford', 'oeil', 'orchard', 'songes']],
  ['Les trois hameaux à vélo', 'cycle', 'Une boucle roulante au fond de la vallée, par Trompe-l’Œil, le village et les rives du lac.',
    ['songes', 'orchard', 'oeil', 'ford', 'bridge', 'dam', 'southShore', 'reeds', 'inlet', 'northShore', 'beach', 'square', 'mill', 'contes', 'songes']],
  ['Piste des Contes à VTT', 'cycle', 'Une montée régulière jusqu’à la grange, une traversée en forêt et une belle descente sur le moulin.',
    ['contes', 'barn', 'clearing', 'mill', 'contes']],
  ['Grand tour du Val Imaginaire', 'cycle', 'Le tour complet du massif par la route des Confins. Aucun ravitaillement en chemin.',
    ['songes', 'northWest', 'north', 'northEast', 'east', 'southEast', 'southPass', 'southWest', 'farm', 'oeil', 'contes', 'songes']],
];

export const SAMPLE_ROUTES: FeatureCollection = {
  type: 'FeatureCollection',
  features: ROUTES.map(([name, activity, description, stops], i) => ({
    type: 'Feature',
    id: `val-imaginaire-${i + 1}`,
    properties: { name, activity, description: `${description}\n\n${NOTICE}` },
    geometry: {
      type: 'LineString',
      coordinates: lineThrough(stops).map(toPosition).map(({ lat, lng }) => [lng, lat]),
    },
  })),
};
