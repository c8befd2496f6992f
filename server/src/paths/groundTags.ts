// What OpenStreetMap's tags say of the ground.
import type { Hazard, LandmarkKind } from '@sentier/core/route/ground';
import type { Tags } from './osmPbf';

/** What `paths.osm.pbf` must hold, as expressions for `osmium tags-filter`. */
export const PATHS_FILTER = [
  'w/highway',
  'n/highway=ladder',
  'n/barrier=ladder',
  'n/ladder',
  'n/safety_rope',
  'n/rungs',
  'n/assisted_trail',
  'nwr/natural=glacier,water,peak,volcano,saddle,spring',
  'nwr/landuse=reservoir',
  'nwr/tourism=alpine_hut,wilderness_hut',
  'nwr/amenity=drinking_water,water_point,fountain,shelter,parking',
  'n/man_made=water_tap',
  'n/mountain_pass',
  'n/place',
];

/** A `ladder` is a node of a path. A `hazardous_way` only says where to match closely: its tags give its hazards. */
export type FeatureKind = LandmarkKind | 'settlement' | 'locality' | 'glacier' | 'ladder' | 'hazardous_way';

export interface FeatureTags {
  kind: FeatureKind;
  name: string | null;
  drinkable: boolean;
}

/** The SAC scale, from T1 to T6. Walkers' strolls count as T1. */
const SAC_GRADES = new Map([
  ['strolling', 1],
  ['hiking', 1],
  ['mountain_hiking', 2],
  ['demanding_mountain_hiking', 3],
  ['alpine_hiking', 4],
  ['demanding_alpine_hiking', 5],
  ['difficult_alpine_hiking', 6],
]);
export const DEMANDING_GRADE = 3;

const FERRATA_NAME = /\bvia[\s-]*ferra[td]a/i;
/** The path to or from a via ferrata often bears its name. */
const APPROACH_NAME = /acc[eèé]s|approche|retour|descente|sortie|chemin|sentier|cam[ií]/i;
const HUT_NAME = /^(refug|caban|bivou?ac)/i;
const NOT_LAKES = ['river', 'stream', 'canal', 'ditch', 'drain', 'wastewater', 'basin', 'fountain', 'lock'];
const MAX_NAME_CHARS = 120;

const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';
const isOneOf = (value: string | undefined, ...values: string[]): boolean => values.includes(value ?? '');

/** From 1 to 6, or 0 with no grade. Of several grades, such as `T3;T4`, the hardest. */
export function gradeOf({ sac_scale }: Tags): number {
  const words = sac_scale?.toLowerCase().match(/t[1-6]|[a-z_]+/g) ?? [];
  return Math.max(0, ...words.map((word) => SAC_GRADES.get(word) ?? (Number(word.slice(1)) || 0)));
}

export function hasLadder(tags: Tags): boolean {
  return (
    [tags.highway, tags.barrier].includes('ladder') ||
    [tags.ladder, tags.safety_rope, tags.rungs, tags.assisted_trail].some(isSet)
  );
}

function isViaFerrata({ highway, via_ferrata_scale, name = '' }: Tags): boolean {
  if (highway === 'via_ferrata' || isSet(via_ferrata_scale)) return true;
  return highway === 'steps' && FERRATA_NAME.test(name) && !APPROACH_NAME.test(name.split(FERRATA_NAME)[0]);
}

export function hazardsOfWay(tags: Tags): Hazard[] {
  const grade = gradeOf(tags);
  const hazards: Hazard[] = [];
  if (grade >= DEMANDING_GRADE) hazards.push(grade > DEMANDING_GRADE ? 'alpine' : 'demanding');
  if (isViaFerrata(tags)) hazards.push('via_ferrata');
  if (hasLadder(tags)) hazards.push('ladder');
  return hazards;
}

function isDrinkable({ drinking_water, amenity }: Tags): boolean {
  return drinking_water
    ? isOneOf(drinking_water, 'yes', 'treated')
    : isOneOf(amenity, 'drinking_water', 'water_point');
}

function kindOf(tags: Tags): FeatureKind | null {
  const { natural, amenity, name } = tags;
  if (natural === 'glacier') return 'glacier';
  if (name && isOneOf(natural, 'peak', 'volcano')) return 'summit';
  if (name && (natural === 'saddle' || isSet(tags.mountain_pass))) return 'pass';
  if (name && (natural === 'water' || tags.landuse === 'reservoir'))
    return isOneOf(tags.water, ...NOT_LAKES) || amenity ? null : 'lake';
  if (name && isOneOf(tags.place, 'city', 'town', 'village', 'hamlet', 'suburb')) return 'settlement';
  if (name && isOneOf(tags.place, 'locality', 'isolated_dwelling', 'neighbourhood')) return 'locality';
  if (isOneOf(tags.access, 'private', 'no')) return null;
  if (isOneOf(tags.tourism, 'alpine_hut', 'wilderness_hut')) return 'hut';
  if (amenity === 'shelter')
    return tags.shelter_type === 'basic_hut' || HUT_NAME.test(name ?? '') ? 'hut' : null;
  if (amenity === 'parking') return tags.access === 'customers' ? null : 'parking';
  const isSource =
    natural === 'spring' ||
    tags.man_made === 'water_tap' ||
    isOneOf(amenity, 'drinking_water', 'water_point');
  // Most fountains are ornaments.
  return isSource || (amenity === 'fountain' && isDrinkable(tags)) ? 'water' : null;
}

/** The landmark, place or glacier that an element is, if any. */
export function featureOf(tags: Tags): FeatureTags | null {
  const kind = kindOf(tags);
  const name =
    tags.name
      ?.replace(/\p{Cc}/gu, ' ')
      .trim()
      .slice(0, MAX_NAME_CHARS) || null;
  return kind && { kind, name, drinkable: kind === 'water' && isDrinkable(tags) };
}
