import { PointIndex } from '@sentier/core/geo/pointIndex';
import { metresBetween } from '@sentier/core/geo/sphere';
import { nameKey } from '@sentier/core/search/text/words';
import { isInFrance } from '../catalog/france';
import type { NamedFeature, NamedFeatureKind } from '../maps/namedFeatures';
import { inSlices } from './inSlices';
import { roundedPosition, type NamedPlace } from './place';

/** What each feature of the map is offered as, and the population that it ranks with. */
const FEATURES: Record<NamedFeatureKind, Pick<NamedPlace, 'kind' | 'population'>> = {
  city: { kind: 'village', population: 20_000 },
  town: { kind: 'village', population: 2_000 },
  village: { kind: 'village', population: 200 },
  hamlet: { kind: 'village', population: 0 },
  summit: { kind: 'summit', population: 50 },
  pass: { kind: 'pass', population: 50 },
  lake: { kind: 'lake', population: 100 },
  hut: { kind: 'hut', population: 50 },
};
export const SEARCHED_FEATURES = Object.keys(FEATURES) as NamedFeatureKind[];
/** Among summits of one name, and those that begin alike, the highest is most often the one meant. */
const SUMMIT_METRES_PER_INHABITANT = 20;
/** Namesakes this close, such as the lakes of one group, make one suggestion. */
const SAME_PLACE_M = 1_500;

/** How far from a known place the map may show it. Hamlets share their names far more often than villages do. */
function maxOffsetM({ kind, approximate }: NamedPlace, feature: NamedFeature): number {
  if (feature.kind === 'hamlet') return approximate ? 10_000 : 3_000;
  return approximate && kind === 'commune' ? 50_000 : 16_000;
}

/** Pairs each settlement of the map with the nearest place of its name. A place keeps its largest, then its nearest. */
async function pairSettlements(
  places: NamedPlace[],
  features: NamedFeature[],
): Promise<Map<NamedPlace, NamedFeature>> {
  const settlements = features.filter(({ kind }) => FEATURES[kind].kind === 'village');
  const pairs = new Map<NamedPlace, NamedFeature>();
  if (settlements.length === 0) return pairs;
  const byName = new Map<string, NamedPlace[]>();
  await inSlices(places, (place) => {
    const key = nameKey(place.name);
    if (!byName.get(key)?.push(place)) byName.set(key, [place]);
  });
  await inSlices(settlements, (feature) => {
    const [place] = (byName.get(nameKey(feature.name)) ?? [])
      .filter((namesake) => metresBetween(namesake, feature) <= maxOffsetM(namesake, feature))
      .sort((a, b) => metresBetween(a, feature) - metresBetween(b, feature));
    if (!place || !isInFrance(feature)) return;
    const rival = pairs.get(place) ?? feature;
    const larger = FEATURES[feature.kind].population - FEATURES[rival.kind].population;
    if ((larger || metresBetween(place, rival) - metresBetween(place, feature)) >= 0)
      pairs.set(place, feature);
  });
  return pairs;
}

/** Moves places to where the map shows them. A village with no position of its own follows its commune. */
function movedTo(places: NamedPlace[], pairs: Map<NamedPlace, NamedFeature>): NamedPlace[] {
  const communes = new Map<string, NamedFeature>();
  for (const [{ kind, departmentCode, name }, feature] of pairs) {
    if (kind === 'commune') communes.set(`${departmentCode} ${name}`, feature);
  }
  return places.map((place) => {
    const own = pairs.get(place);
    const position = own ?? (place.approximate && communes.get(`${place.departmentCode} ${place.commune}`));
    return position ? { ...place, ...roundedPosition(position), approximate: !own } : place;
  });
}

/** The map's names are made up in the sample valley, so they belong to no commune. */
function toPlace(feature: NamedFeature, neighbour: NamedPlace | undefined): NamedPlace {
  const { kind, population } = FEATURES[feature.kind];
  return {
    name: feature.name,
    kind,
    postalCodes: neighbour?.postalCodes ?? [],
    departmentCode: neighbour?.departmentCode ?? null,
    commune: neighbour?.commune ?? neighbour?.name,
    population:
      population + (kind === 'summit' ? Math.max(0, feature.eleM ?? 0) / SUMMIT_METRES_PER_INHABITANT : 0),
    ...roundedPosition(feature),
    approximate: false,
  };
}

export interface RegionPlaces {
  /** Communes, their villages, then the map's own features. */
  places: NamedPlace[];
  /** The communes and their villages whose position is their own. */
  settlements: PointIndex<NamedPlace>;
}

/** Adds the named features of a region's map to the known places, and takes their positions from it where it has them. */
export async function withRegionPlaces(
  known: NamedPlace[],
  features: NamedFeature[],
  isSample: boolean,
): Promise<RegionPlaces> {
  const pairs = await pairSettlements(known, isSample ? [] : features);
  const places = movedTo(known, pairs);
  const settlements = new PointIndex(
    places.filter(({ approximate }) => !approximate),
    (place) => place,
  );
  const paired = new Set(pairs.values());
  const added = new Map<string, NamedFeature[]>();
  await inSlices(features, (feature) => {
    const namesakes = added.get(`${feature.kind} ${feature.name}`) ?? [];
    if (paired.has(feature) || namesakes.some((other) => metresBetween(other, feature) < SAME_PLACE_M))
      return;
    namesakes.push(feature);
    added.set(`${feature.kind} ${feature.name}`, namesakes);
    const [neighbour] = !isSample && isInFrance(feature) ? settlements.nearest(feature) : [];
    places.push(toPlace(feature, neighbour));
  });
  return { places, settlements };
}
