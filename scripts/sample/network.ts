import { groundM, summitNear } from './land';
import { along, kmBetween, noise, ramp, type Spot } from './plane';

// prettier-ignore
export const JUNCTIONS = {
  // The valley floor, from west to east.
  gate: [-12.8, 0.45], songes: [-8.6, 0.35], contes: [-5.6, 0.25], mill: [-2.9, 0.15], square: [-1.1, 0.2],
  church: [-1.05, 0.55], school: [-1.55, 0.45], fountain: [-0.6, 0.5], bridge: [-1.15, -0.55], beach: [0.45, 0.3],
  northShore: [1.8, 0.68], inlet: [3.15, 0.55], reeds: [3.1, -0.3], southShore: [1.8, -0.58], dam: [0.5, -0.35],
  nullePart: [5, 1], oeil: [-5.5, -0.6], ford: [-3.2, -0.65], orchard: [-8.5, -0.6],
  // The north side.
  cross: [-0.9, 1.15], belvedere: [0.5, 1.45], chalets: [2.3, 1.6], cascade: [-2.2, 2.1], pasture: [-0.7, 2.8],
  hut: [-1.2, 4.1], pic: summitNear([0.8, 4.6]), pass: [3.2, 5.2], tarn: [3.9, 3], licorne: summitNear([6.4, 4.6]),
  sheepfold: [6.2, 2.3], mont: summitNear([-4.3, 4.6]), barn: [-5.9, 2.6], clearing: [-4.1, 1.3],
  northWest: [-9.3, 4.6], north: [-3.5, 8], northEast: [4, 8.2], east: [9.3, 3.4],
  // The south side.
  glade: [-1.7, -1.25], spring: [-0.45, -1.7], tower: summitNear([-2.4, -3.6]), southPass: [0.6, -5.3],
  puy: summitNear([2.8, -3.6]), beeches: [2.2, -1.5], farm: [-5.3, -3.2], southWest: [-4.2, -6], southEast: [6, -4.6],
} satisfies Record<string, Spot>;

export type JunctionName = keyof typeof JUNCTIONS;

/** How far each kind of way wanders, the slope above which it zigzags, and the length of one zigzag. */
const KINDS = {
  secondary: { wanderKm: 0.06, maxSlope: 1, zigzagKm: 1 },
  residential: { wanderKm: 0.02, maxSlope: 1, zigzagKm: 1 },
  unclassified: { wanderKm: 0.2, maxSlope: 0.09, zigzagKm: 0.5 },
  track: { wanderKm: 0.11, maxSlope: 0.12, zigzagKm: 0.34 },
  path: { wanderKm: 0.11, maxSlope: 0.2, zigzagKm: 0.24 },
};

// prettier-ignore
const WAYS: [keyof typeof KINDS, string, JunctionName[]][] = [
  ['secondary', 'Route du Val Imaginaire', ['gate', 'songes', 'contes', 'mill', 'square', 'beach', 'northShore', 'inlet', 'nullePart']],
  ['residential', 'Rue de l’Exemple', ['bridge', 'square', 'church']],
  ['residential', 'Rue du Décor', ['square', 'school', 'church', 'fountain', 'beach']],
  ['unclassified', 'Route des Confins', ['songes', 'northWest', 'north', 'northEast', 'east', 'southEast', 'southPass', 'southWest', 'farm', 'oeil', 'contes']],
  ['unclassified', 'Route de Nulle-Part', ['nullePart', 'southEast']],
  ['track', 'Voie verte de la Chimère', ['songes', 'orchard', 'oeil', 'ford', 'bridge', 'dam', 'southShore', 'reeds', 'inlet']],
  ['track', 'Piste des Contes', ['contes', 'barn', 'clearing', 'mill']],
  ['track', 'Piste des Lutins', ['dam', 'spring', 'southPass']],
  ['track', 'Piste de la Bergerie', ['nullePart', 'sheepfold']],
  ['path', 'Chemin de la Plage', ['beach', 'dam']],
  ['path', 'Chemin du Gué', ['mill', 'ford']],
  ['path', 'Balcon des Mirages', ['church', 'cross', 'belvedere', 'chalets', 'inlet']],
  ['path', 'Raccourci du Belvédère', ['belvedere', 'beach']],
  ['path', 'Sentier de la Cascade', ['school', 'cascade', 'hut']],
  ['path', 'Sentier des Alpages', ['cross', 'pasture', 'hut', 'pic', 'pass', 'tarn', 'chalets']],
  ['path', 'Traverse des Fables', ['clearing', 'cascade', 'pasture']],
  ['path', 'Crête de la Licorne', ['pass', 'licorne', 'sheepfold', 'tarn']],
  ['path', 'Sentier du Mont Fictif', ['barn', 'mont', 'hut']],
  ['path', 'Sentier des Lutins', ['bridge', 'glade', 'spring', 'beeches', 'southShore']],
  ['path', 'Sentier de la Tour', ['glade', 'tower', 'farm']],
  ['path', 'Sentier du Puy', ['beeches', 'puy', 'southPass']],
];

const STEP_KM = 0.02;
/** Ways leave a junction straight, so that its branches are plain to see and never cross. */
const STRAIGHT_KM = 0.3;

function layOut(from: Spot, to: Spot, { wanderKm, maxSlope, zigzagKm }: (typeof KINDS)[keyof typeof KINDS]): Spot[] {
  const lengthKm = kmBetween(from, to);
  const steps = Math.ceil(lengthKm / STEP_KM);
  const reach = zigzagKm / lengthKm;
  const between = Array.from({ length: steps - 1 }, (_, step) => {
    const share = (step + 1) / steps;
    const here = along(from, to, share);
    const riseM = groundM(along(from, to, share + reach)) - groundM(along(from, to, share - reach));
    const steepness = Math.abs(riseM) / (2000 * zigzagKm) / maxSlope;
    const phase = (share / reach + 0.45 * noise(here, 4 * zigzagKm)) * 2 * Math.PI;
    const swingKm = zigzagKm * (0.24 + 0.17 * noise(here, 2 * zigzagKm)) * ramp(steepness, 1, 2.2);
    const zigzag = Math.asin(0.95 * Math.sin(phase)) * swingKm;
    const freedom = ramp(Math.min(share, 1 - share) * lengthKm, 0, STRAIGHT_KM + 2 * wanderKm);
    return along(from, to, share, freedom * (wanderKm * noise(here, 9 * wanderKm + 0.3, 3) + zigzag));
  });
  return [from, ...between, to];
}

/** Each stretch of way from one junction to the next. */
export const STRETCHES = WAYS.flatMap(([highway, name, stops]) =>
  stops.slice(1).map((to, i) => {
    const from = stops[i];
    return { highway, name, from, to, line: layOut(JUNCTIONS[from], JUNCTIONS[to], KINDS[highway]) };
  }),
);

export function lineThrough(stops: JunctionName[]): Spot[] {
  const rest = stops.slice(1).flatMap((next, i) => {
    const forward = STRETCHES.find(({ from, to }) => from === stops[i] && to === next);
    const backward = STRETCHES.find(({ from, to }) => from === next && to === stops[i]);
    const line = forward?.line ?? backward?.line.toReversed();
    if (!line) throw new Error(`No way leads from ${stops[i]} to ${next}`);
    return line.slice(1);
  });
  return [JUNCTIONS[stops[0]], ...rest];
}
