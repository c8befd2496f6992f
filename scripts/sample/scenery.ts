import { contours } from 'd3-contour';
import { groundM, lakeRadius, RIVERS } from './land';
import { JUNCTIONS, STRETCHES, type JunctionName } from './network';
import { OsmText, type Tags } from './osm';
import { along, bend, gridSpot, kmBetween, noise, ramp, random, unbend, type Spot } from './plane';

const LANDMARKS: [JunctionName, Tags][] = [
  ['square', { place: 'village', name: 'Saint-Exemple' }],
  ['songes', { place: 'hamlet', name: 'Les Songes' }],
  ['nullePart', { place: 'hamlet', name: 'Nulle-Part' }],
  ['oeil', { place: 'hamlet', name: 'Trompe-l’Œil' }],
  ['mill', { place: 'hamlet', name: 'Moulin-à-Paroles' }],
  ['chalets', { place: 'locality', name: 'Chalets de Carton' }],
  ['barn', { place: 'locality', name: 'Grange des Contes' }],
  ['cascade', { tourism: 'viewpoint', name: 'Cascade des Fables' }],
  ['belvedere', { tourism: 'viewpoint', name: 'Belvédère des Mirages' }],
  ['beach', { tourism: 'camp_site', name: 'Camping du Décor' }],
  ['spring', { natural: 'spring', name: 'Source des Lutins' }],
  ['fountain', { amenity: 'drinking_water', name: 'Fontaine du Décor' }],
  ['tarn', { natural: 'spring' }],
  ['pasture', { natural: 'spring', drinking_water: 'yes' }],
  ['bridge', { amenity: 'parking', name: 'Parking du Pont' }],
  ['inlet', { amenity: 'parking' }],
  ['cross', { tourism: 'information', information: 'guidepost' }],
  ['glade', { tourism: 'information', information: 'guidepost' }],
  ['hut', { tourism: 'alpine_hut', name: 'Refuge des Fables' }],
  ['sheepfold', { amenity: 'shelter', name: 'Bergerie du Rêve' }],
  ['pass', { natural: 'saddle', name: 'Col des Chimères' }],
  ['southPass', { natural: 'saddle', name: 'Col Bobard' }],
  ['pic', { natural: 'peak', name: 'Pic Inventé' }],
  ['licorne', { natural: 'peak', name: 'Dent de la Licorne' }],
  ['mont', { natural: 'peak', name: 'Mont Fictif' }],
  ['puy', { natural: 'peak', name: 'Puy Postiche' }],
  ['tower', { natural: 'peak', name: 'Tour de Nulle-Histoire' }],
];

const SETTLEMENTS = LANDMARKS.filter(([, { place }]) => place === 'village' || place === 'hamlet').map(
  ([junction, { place }]) => ({ centre: JUNCTIONS[junction], radiusKm: place === 'village' ? 0.62 : 0.24 }),
);

/** Above 0 within a village or hamlet. */
function builtUp(spot: Spot): number {
  const shares = SETTLEMENTS.map(({ centre, radiusKm }) => 1 - kmBetween(spot, centre) / radiusKm);
  return Math.max(...shares) + 0.2 * noise(spot, 0.4);
}

/** Each cover lies where its function of a spot and its height is above 0. */
const COVERS: [Tags, (spot: Spot, heightM: number) => number][] = [
  [
    { landuse: 'forest' },
    (spot, heightM) => {
      const valleyFloor = 1 - ramp(Math.abs(spot[1] - 0.1), 0.35, 1.1);
      const belt = 1.1 * ramp(heightM, 560, 760) - 1.6 * ramp(heightM, 1300, 1750) - valleyFloor;
      return belt - 0.72 + 0.6 * noise(spot, 1.9, 4) - 2 * ramp(Math.hypot(...spot), 10, 12);
    },
  ],
  [{ landuse: 'meadow' }, (spot, heightM) => Math.min(heightM - 625, 1680 - heightM + 130 * noise(spot, 1.2, 3))],
  [{ natural: 'bare_rock' }, (spot, heightM) => heightM - 1900 + 130 * noise(spot, 0.8, 3)],
  [{ natural: 'water', name: 'Lac des Mirages' }, (spot) => 1 - lakeRadius(spot)],
];
const COVER_GRID = 512;
const MIN_RING_POINTS = 12;
const MOUNTAIN_PATH_M = 1200;

function addCover(osm: OsmText): void {
  const spots = Array.from({ length: COVER_GRID ** 2 }, (_, i) =>
    gridSpot((i % COVER_GRID) + 0.5, Math.floor(i / COVER_GRID) + 0.5, COVER_GRID),
  );
  const heights = spots.map(groundM);
  const town = spots.map(builtUp);
  function outline(values: number[], tags: Tags): void {
    for (const rings of contours().size([COVER_GRID, COVER_GRID]).contour(values, 0).coordinates) {
      if (rings[0].length < MIN_RING_POINTS) continue;
      const wide = rings.filter((ring) => ring.length >= MIN_RING_POINTS);
      osm.area(wide.map((ring) => ring.slice(1).map(([column, row]) => gridSpot(column, row, COVER_GRID))), tags);
    }
  }
  outline(town, { landuse: 'residential' });
  for (const [tags, strength] of COVERS) {
    outline(spots.map((spot, i) => (town[i] > 0 ? -town[i] : strength(spot, heights[i]))), tags);
  }
}

function addHouses(osm: OsmText): void {
  const streets = STRETCHES.flatMap(({ line }) => line);
  const houses: Spot[] = [];
  for (const { line } of STRETCHES) {
    line.slice(1).forEach((to, i) => {
      for (const asideKm of [-0.06, -0.025, 0.025, 0.06]) {
        const centre = along(line[i], to, random(), asideKm);
        if (random() > 1.3 * builtUp(centre)) continue;
        const isNear = (other: Spot): boolean => kmBetween(other, centre) < 0.021;
        if (houses.some(isNear) || streets.some(isNear)) continue;
        houses.push(centre);
        // Drawn on the bent valley, so that its corners stay square.
        const middle = bend(centre);
        const ahead = bend([centre[0] + to[0] - line[i][0], centre[1] + to[1] - line[i][1]]);
        const length = (0.005 + 0.004 * random()) / kmBetween(middle, ahead);
        const corners = [[1, 1], [-1, 1], [-1, -1], [1, -1]];
        osm.area([corners.map(([u, v]) => unbend(along(middle, ahead, u * length, v * 0.005)))], { building: 'yes' });
      }
    });
  }
}

/** The valley's one hazard is the ridge from the pass to the Dent de la Licorne. */
function gradeOf({ from, to, line }: (typeof STRETCHES)[number]): string {
  if (from === 'pass' && to === 'licorne') return 'alpine_hiking';
  return line.some((spot) => groundM(spot) > MOUNTAIN_PATH_M) ? 'mountain_hiking' : 'hiking';
}

/** The whole valley, as OpenStreetMap would hold it. */
export function drawValley(): OsmText {
  const osm = new OsmText();
  for (const stretch of STRETCHES) {
    const { line, highway, name } = stretch;
    osm.way(line, { highway, name, ...(highway === 'path' && { sac_scale: gradeOf(stretch) }) });
  }
  for (const { bed, name, isMain } of RIVERS)
    osm.way(bed.map(({ spot }) => spot).reverse(), { waterway: isMain ? 'river' : 'stream', name });
  for (const [junction, tags] of LANDMARKS)
    osm.node(JUNCTIONS[junction], { ...tags, ele: Math.round(groundM(JUNCTIONS[junction])) });
  addCover(osm);
  addHouses(osm);
  return osm;
}
