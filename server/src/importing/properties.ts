import type { Field, FieldNames, SourceRoute } from './sourceRoute';
import { foldText, parseActivity } from './vocabulary';

/**
 * The properties that hold each field, best first: the national schema's, Geotrek's, and plain French and English.
 * Case, accents and separators do not matter. All values of `description` and `difficulty` count.
 */
const USUAL_NAMES: Record<Field | 'producer' | 'licence' | 'link', string[]> = {
  id: ['id_local', 'eid', 'uuid', 'id', 'identifiant', 'pk', 'gid', 'id_osm', 'osm_id'],
  title: ['nom_itineraire', 'name', 'nom', 'title', 'titre', 'libelle', 'intitule', 'ref'],
  description: [
    'presentation_courte',
    'description_teaser',
    'presentation',
    'ambiance',
    'description',
    'descriptif',
    'desc',
    'instructions',
  ],
  advice: ['recommandations', 'recommandation', 'advice', 'conseils', 'securite', 'avertissement', 'warning'],
  activity: [
    'pratique',
    'activity',
    'activite',
    'practice',
    'pratiques',
    'type_pratique',
    'type_activite',
    'usages',
    'sport',
  ],
  difficulty: ['difficulte', 'difficulty', 'niveau', 'cotation', 'sac_scale', 'niveau_difficulte'],
  ascent: ['denivele_positif', 'ascent', 'denivele_pos', 'denivele', 'denivelee', 'dplus', 'elevation_gain'],
  descent: ['denivele_negatif', 'descent', 'denivele_neg', 'dmoins', 'elevation_loss'],
  length: ['longueur', 'length', 'distance', 'longueur_km', 'distance_km', 'length_km'],
  shape: ['type_itineraire', 'type_parcours', 'shape', 'route'],
  duration: ['duree', 'duration', 'temps', 'temps_parcours'],
  access: ['acces_routier', 'access', 'acces'],
  transport: ['transports', 'public_transport', 'transport'],
  parking: ['parking_info', 'advised_parking', 'parking', 'stationnement'],
  waymarking: ['balisage', 'waymarking', 'networks', 'symbol'],
  credit: ['credit', 'attribution', 'producteur', 'proprietaire', 'structure', 'author', 'auteur', 'source'],
  producer: ['producteur', 'proprietaire', 'structure'],
  licence: ['licence', 'license'],
  link: ['url', 'lien_web', 'origin'],
};
/** These name the activity in what OpenStreetMap and GPX converters export, and other things elsewhere. */
const LOOSE_ACTIVITY_NAMES = ['route', 'type'];
/** Such an export writes one word, and not one for a kind of path. */
const ACTIVITY_CODE = /^(?!(sentier|trail|pr|grp?)$)[a-z_;]+$/i;
const MAX_NAME_CHARS = 64;

type SourceFields = Omit<SourceRoute, 'parts' | 'recorded' | 'warnings'>;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A value as text. Of a nested one, its label, its French or English wording, or a feature's properties. */
function textOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(textOf).filter(Boolean).join(', ');
  if (isRecord(value) && isRecord(value.properties)) return textOf(Object.values(value.properties));
  if (isRecord(value)) return textOf(value.label ?? value.name ?? value.nom ?? value.fr ?? value.en);
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

const keyOf = (name: string): string => foldText(name.slice(0, MAX_NAME_CHARS)).replace(/[ _-]/g, '');
const USUAL_KEYS = new Map(Object.entries(USUAL_NAMES).map(([field, names]) => [field, names.map(keyOf)]));

export function hasProperty(feature: unknown, name: string): boolean {
  const properties = isRecord(feature) && isRecord(feature.properties) ? feature.properties : {};
  return Object.keys(properties).some((own) => keyOf(own) === keyOf(name));
}

function readerOf(properties: Record<string, unknown>, chosen: FieldNames) {
  const byKey = new Map(Object.entries(properties).map(([name, value]) => [keyOf(name), value]));
  const all = (field: keyof typeof USUAL_NAMES): string[] => {
    const name = chosen[field as Field];
    const keys = name === undefined ? (USUAL_KEYS.get(field) ?? []) : [keyOf(name)];
    return keys.map((key) => textOf(byKey.get(key))).filter(Boolean);
  };
  const first = (field: keyof typeof USUAL_NAMES): string => all(field)[0] ?? '';
  return { all, first, named: (name: string): string => textOf(byKey.get(keyOf(name))) };
}

/** What a feature's properties say. `collection` is the file's top level, which may hold the credit. */
export function readProperties(
  properties: Record<string, unknown>,
  collection: Record<string, unknown>,
  chosen: FieldNames,
): SourceFields {
  const { all, first, named } = readerOf(properties, chosen);
  const ofFile = readerOf(collection, {}).first;
  // Where a source could not measure a route, it writes 0 for its highest point as well as for its ascent.
  const isUnmeasured = (named('altitude_max') || named('max_elevation')) === '0';
  return {
    id: first('id'),
    title: first('title'),
    description: all('description'),
    advice: all('advice').join('\n\n'),
    activity:
      first('activity') ||
      (LOOSE_ACTIVITY_NAMES.map(named).find((text) => ACTIVITY_CODE.test(text) && parseActivity(text)) ?? ''),
    difficulty: all('difficulty'),
    ascent: isUnmeasured && first('ascent') === '0' ? '' : first('ascent'),
    descent: first('descent'),
    length: first('length'),
    shape: first('shape'),
    duration: first('duration'),
    access: first('access'),
    transport: first('transport'),
    parking: first('parking'),
    waymarking: first('waymarking'),
    propertyNames: Object.keys(properties),
    producer: first('producer'),
    credit: (['credit', 'licence', 'link'] as const)
      .map((field) => first(field) || ofFile(field))
      .filter(Boolean)
      .join(', '),
  };
}
