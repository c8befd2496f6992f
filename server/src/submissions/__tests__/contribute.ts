import { randomUUID } from 'node:crypto';
import { travel } from '@sentier/core/geo/sphere';

export const START = { lat: 45.92, lng: 6.87 };

/** A line that heads north and climbs evenly. */
export function lineOf(lengthM, { start = START, points = 21, gainM = 100 } = {}) {
  return Array.from({ length: points }, (_, i) => ({
    ...travel(start, 0, (lengthM * i) / (points - 1)),
    ele: 1000 + (gainM * i) / (points - 1),
  }));
}

export function submission(changes = {}) {
  return {
    title: 'Up the valley',
    description: 'Follow the stream.',
    activity: 'hike',
    difficulty: null,
    isLoop: false,
    photoIds: [],
    geometry: lineOf(2000),
    ...changes,
  };
}

/** Submits a route, or an edit of route `id`, and gives the stored version. */
export async function submit(author, changes = {}, id = randomUUID()) {
  const { status, body } = await author.put(`/api/my-routes/${id}`, submission(changes));
  if (status !== 200) throw new Error(`The submission was refused: ${JSON.stringify(body)}`);
  return body;
}

export const approve = (moderator, version) =>
  moderator.post(`/api/moderation/versions/${version.versionId}/approve`);

export const reject = (moderator, version, reason = 'Crosses private land') =>
  moderator.post(`/api/moderation/versions/${version.versionId}/reject`, { reason });
