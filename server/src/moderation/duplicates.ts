import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '@sentier/core/geo/sphere';
import { resample } from '@sentier/core/geo/trace';
import { coverSameGround } from '@sentier/core/route/duplicates';
import { decodeOutline } from '@sentier/core/route/outline';
import type { Db, Tables } from '../db/tables';

const CENTRE_SAMPLES = 32;
/** Copies of a route differ in length by less than this share, and their centres by less than half of it. */
const LENGTH_TOLERANCE = 0.1;
/** A hundred copies of one route must not make five thousand pairs. */
const MAX_CANDIDATES = 8;

/** The mean position along an outline, which depends on neither its direction nor its start. */
export function centreOf(outline: string): Position {
  const samples = resample(decodeOutline(outline), CENTRE_SAMPLES);
  const mean = (axis: keyof Position): number =>
    samples.reduce((sum, point) => sum + point[axis], 0) / CENTRE_SAMPLES;
  return { lat: mean('lat'), lng: mean('lng') };
}

/** The versions of other routes that cover the same ground, where one of the two waits for a moderator. */
export async function findDuplicates(
  trx: Db,
  version: Tables['screenings'],
  outline: string,
): Promise<string[]> {
  const { queue, routeId, activity, distanceM, centreLat, centreLng } = version;
  if (queue === 'rejected' || queue === 'hidden') return [];
  const toleranceM = distanceM * LENGTH_TOLERANCE;
  const latDeg = toleranceM / 2 / M_PER_DEG_LAT;
  const lngDeg = latDeg / Math.cos(centreLat * RAD_PER_DEG);
  const candidates = await trx
    .selectFrom('screenings')
    .select((eb) => [
      'versionId',
      eb
        .selectFrom('routeVersions')
        .select('outline')
        .whereRef('id', '=', 'versionId')
        .$asScalar()
        .as('outline'),
    ])
    .where((eb) =>
      eb.and([
        eb.between('centreLat', centreLat - latDeg, centreLat + latDeg),
        eb.between('centreLng', centreLng - lngDeg, centreLng + lngDeg),
        eb.between('distanceM', Math.floor(distanceM - toleranceM), Math.ceil(distanceM + toleranceM)),
      ]),
    )
    .where('activity', '=', activity)
    .where('routeId', '!=', routeId)
    // Said by exclusion, or SQLite would read the whole queue in place of the centres' index.
    .where(
      'queue',
      'not in',
      queue === 'published' ? ['rejected', 'hidden', 'published'] : ['rejected', 'hidden'],
    )
    .orderBy((eb) => eb.fn('abs', [eb('centreLat', '-', centreLat)]))
    .limit(MAX_CANDIDATES)
    .execute();
  return candidates
    .filter((other) => coverSameGround(decodeOutline(outline), decodeOutline(other.outline)))
    .map(({ versionId }) => versionId);
}
