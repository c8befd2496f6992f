import { along, kmBetween, noise, ramp, type Spot } from './plane';

const PLAIN_M = 600;
const LAKE_M = 800;

/** From its mouth to its source: kilometres east, kilometres north, and height in metres. */
// prettier-ignore
const COURSES: Record<string, [number, number, number][]> = {
  'La Chimère': [[-12.9, 0, 590], [-10, 0.2, 620], [-6.5, -0.4, 680], [-4.8, 0, 720], [-2.2, -0.2, 765], [-0.4, -0.2, 790], [0.9, 0, 799], [2.7, 0.1, 801], [3.7, 0.3, 825], [5.2, 0.6, 890], [7, 1.4, 1100], [8.4, 2.6, 1400]],
  'Torrent des Fables': [[-2.2, -0.2, 765], [-2.5, 2, 940], [-1.8, 3.8, 1280], [-2, 5, 1580]],
  'Torrent du Rêve': [[3.7, 0.3, 825], [3.4, 2.4, 1080], [4.2, 4.4, 1480]],
  'Ruisseau des Contes': [[-6.5, -0.4, 680], [-6.3, 2.5, 850], [-6.6, 4.6, 1100]],
  'Ruisseau des Lutins': [[-0.4, -0.2, 790], [-0.2, -2.4, 930], [0.8, -4.6, 1200]],
  'Ruisseau Bobard': [[-4.8, 0, 720], [-4.9, -2.5, 830], [-4, -4.8, 1050]],
  'Ruisseau des Illusions': [[5.2, 0.6, 890], [5.4, -2, 1100], [4.8, -4, 1340]],
};

export const RIVERS = Object.entries(COURSES).map(([name, bends], rank) => ({
  name,
  isMain: rank === 0,
  bed: bends.slice(1).flatMap(([east, north, toM], bend) => {
    const [fromEast, fromNorth, fromM] = bends[bend];
    const ends: [Spot, Spot] = [[fromEast, fromNorth], [east, north]];
    const steps = Math.ceil(kmBetween(...ends) / 0.06);
    return Array.from({ length: steps }, (_, step) => {
      const share = step / steps;
      const meanderKm = 0.13 * Math.sin(Math.PI * share) * noise(along(...ends, share), 0.9, 2);
      return { spot: along(...ends, share, meanderKm), heightM: fromM + (toM - fromM) * share };
    });
  }),
}));

/** Where the ground is raised, and by how many metres. */
const MASSIFS: [Spot, number][] = [
  [[0.8, 4.6], 700],
  [[-4.3, 4.6], 420],
  [[6.4, 4.6], 800],
  [[2.8, -3.6], 330],
  [[-2.4, -3.6], 60],
];

/** Under 1 in the lake, and 1 on its shore. */
export function lakeRadius(spot: Spot): number {
  return Math.hypot((spot[0] - 1.8) / 0.95, (spot[1] - 0.05) / 0.36) * (1 + 0.13 * noise(spot, 0.7));
}

/** The lesser of two heights, with the crease between them rounded over `overM`. */
function lower(a: number, b: number, overM: number): number {
  return Math.min(a, b) - (Math.max(0, overM - Math.abs(a - b)) / overM) ** 2 * (overM / 4);
}

/** Mountains on a plain, with a valley cut down to each river and gullies on the slopes. */
export function groundM(spot: Spot): number {
  const [east, north] = spot;
  const inland = 1 - ramp(Math.hypot(east - 0.5, north * 1.15) + 0.7 * noise(spot, 6), 5, 12.3);
  if (inland === 0) return PLAIN_M;
  let heightM = 900 + 22 * east + 14 * north + 110 * noise(spot, 4.5, 2);
  for (const [centre, riseM] of MASSIFS) heightM += riseM * Math.exp(-((kmBetween(spot, centre) / 1.7) ** 1.3));
  heightM = PLAIN_M + heightM * inland;

  let dryKm = Infinity;
  for (const { bed, isMain } of RIVERS) {
    const floorKm = isMain ? 0.55 : 0;
    let valleyM = Infinity;
    for (const point of bed) {
      const awayKm = kmBetween(spot, point.spot);
      const bankKm = Math.max(0, awayKm - floorKm);
      dryKm = Math.min(dryKm, bankKm);
      valleyM = Math.min(valleyM, point.heightM + 25 * awayKm + (430 * bankKm * bankKm) / (bankKm + 0.25));
    }
    heightM = lower(heightM, valleyM, 20 + 60 * ramp(dryKm, 0, 0.5));
  }
  const spursM = 125 * (0.45 - Math.hypot(noise(spot, 2.6, 2), 0.1)) + 20 * noise(spot, 0.9, 3);
  heightM += spursM * inland * (0.04 + ramp(dryKm, 0, 1.2));
  return LAKE_M + (heightM - LAKE_M) * ramp(lakeRadius(spot), 1, 1.5);
}

/** The top that is reached by always walking uphill from a spot. */
export function summitNear(spot: Spot): Spot {
  const around = Array.from({ length: 16 }, (_, i): Spot => [spot[0] + 0.03 * Math.cos((i * Math.PI) / 8), spot[1] + 0.03 * Math.sin((i * Math.PI) / 8)]);
  const highest = around.reduce((best, next) => (groundM(next) > groundM(best) ? next : best), spot);
  return highest === spot ? spot : summitNear(highest);
}
