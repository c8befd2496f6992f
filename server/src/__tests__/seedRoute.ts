import { randomUUID } from 'node:crypto';
import { travel } from '@sentier/core/geo/sphere';
import { storedLineOf } from '../catalog/storedLine';
import { putVersion, touchRoute } from '../catalog/write';

/** Stores a straight route that heads north, and gives its ID. `route` overrides columns, the rest overrides content. */
export async function seedRoute(
  db,
  { start = { lat: 45.92, lng: 6.87 }, status = 'published', route = {}, isLoop = false, ...content } = {},
) {
  const id = randomUUID();
  const distanceM = content.distanceM ?? 2000;
  const end = travel(start, 0, distanceM);
  const arriveAt = (place) => [{ ...place, distanceFromStartM: distanceM, maneuver: 'arrive' }];
  const {
    geometry = [
      { ...start, ele: 1000 },
      { ...end, ele: 1100 },
    ],
    instructions = arriveAt(end),
    reverseInstructions = arriveAt(start),
    ...fields
  } = content;
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('routes')
      .values({ id, origin: 'import', createdAt: Date.now(), ...route })
      .execute();
    await putVersion(trx, id, status, {
      title: 'Straight north',
      description: '',
      activity: 'hike',
      difficulty: 'easy',
      difficultyStated: false,
      shape: isLoop ? 'loop' : 'one_way',
      distanceM,
      durationMin: 34,
      gainM: 100,
      lossM: 0,
      credit: null,
      photoIds: [],
      line: storedLineOf(geometry, { instructions, reverseInstructions }),
      ...fields,
    });
    await touchRoute(trx, id);
  });
  return id;
}
