import { foldText } from './vocabulary';

const MAX_QUANTITY_CHARS = 200;
const MAX_CLIMB_M = 500_000;
const M_PER_UNIT: Record<string, number> = { m: 1, km: 1000, mi: 1609.344 };
/** Less is a blank, or a length in degrees from a GIS. */
const MIN_STATED_LENGTH_M = 400;
const MIN_PER_DAY = 24 * 60;
/** A bare number is hours, as in the national schema, unless it is this large and a likely time in minutes. */
const MIN_BARE_MINUTES = 10;
const BRISK_RIDE_M_PER_MIN = 350;
const FASTEST_M_PER_MIN = 700;
/** Even with nights on the way, nobody states a time that is slower than this. */
const SLOWEST_M_PER_MIN = 3;

const compact = (text: string): string => foldText(text.slice(0, MAX_QUANTITY_CHARS)).replace(/\s/g, '');

/** Reads "140", "-140.5", "D+ 1 250 m" and the like. Null where it is no height, or could be two, as "1,250" could. */
export function parseMetres(text: string): number | null {
  const [, whole, decimals = ''] =
    /^d?[+-]?(\d+)(?:[.,](\d+))?(?:m|metres?|meters?)?(?:d?[+-])?$/.exec(compact(text)) ?? [];
  if (!whole || (decimals.length === 3 && /^[1-9]\d?$/.test(whole))) return null;
  const metres = Number(`${whole}.${decimals}`);
  return metres <= MAX_CLIMB_M ? metres : null;
}

/** Reads "12,5 km", "2484" and the like. Without a unit, it is metres or kilometres: whichever is nearer `drawnM`. */
export function parseLengthM(text: string, drawnM: number): number | null {
  const [, digits, unit] = /^(\d+(?:[.,]\d+)?)(km|mi|m)?(?:s|les?|etres?|eters?)?$/.exec(compact(text)) ?? [];
  const amount = Number(digits?.replace(',', '.'));
  const isKm = amount * Math.sqrt(M_PER_UNIT.km) < drawnM;
  // "m" is held against the trace too: "12,500 m" is not twelve and a half metres.
  const lengthM = amount * M_PER_UNIT[unit && unit !== 'm' ? unit : isKm ? 'km' : 'm'];
  return lengthM >= MIN_STATED_LENGTH_M ? lengthM : null;
}

/** Reads "2h40", "02:40", "PT2H40M", "90 min", "2 jours" and "1.5". Null where it is no time for `lengthM`. */
export function parseDurationMin(text: string, lengthM: number): number | null {
  const written = compact(text)
    .replace(',', '.')
    .replace(/^(environ|env\.?|~|pt?)|(environ|env\.?)$/g, '');
  const isPossible = (minutes: number): boolean =>
    lengthM / minutes >= SLOWEST_M_PER_MIN && lengthM / minutes <= FASTEST_M_PER_MIN;
  if (/^\d+(\.\d+)?$/.test(written)) {
    const amount = Number(written);
    const isMinutes = amount >= MIN_BARE_MINUTES && lengthM / amount <= BRISK_RIDE_M_PER_MIN;
    const minutes = Math.round(isMinutes ? amount : amount * 60);
    return isPossible(minutes) ? minutes : null;
  }
  const [, days = 0, hours = 0, minutes = 0] =
    /^(?:([\d.]+)(?:j|jours?|d|days?)t?)?(?:([\d.]+)(?::|h|hrs?|heures?|hours?))?(?:(\d+)(?::\d\d|m|mn|mins?|minutes?)?)?$/.exec(
      written,
    ) ?? [];
  const total = Math.round(Number(days) * MIN_PER_DAY + Number(hours) * 60 + Number(minutes));
  return isPossible(total) ? total : null;
}
