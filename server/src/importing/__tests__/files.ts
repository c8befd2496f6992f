import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { onPlan } from '@sentier/core/__tests__/plan';

export const CLIMB = [
  [0, 0, 100],
  [0, 1000, 200],
  [500, 1000, 250],
];

export const positions = (corners) =>
  corners.map(onPlan).map(({ lat, lng, ele }) => (ele === undefined ? [lng, lat] : [lng, lat, ele]));

export const feature = (properties = {}, corners = CLIMB, more = {}) => ({
  type: 'Feature',
  properties: { name: 'Le Puy', activity: 'hike', ...properties },
  geometry: { type: 'LineString', coordinates: positions(corners) },
  ...more,
});

export const collection = (...features) => ({ type: 'FeatureCollection', features });

export const trackPoints = (corners = CLIMB, tag = 'trkpt') =>
  corners
    .map(onPlan)
    .map(({ lat, lng, ele }) => `<${tag} lat="${lat}" lon="${lng}"><ele>${ele}</ele></${tag}>`)
    .join('\n');

export const gpx = (
  body = `<trk><name>Crête</name><trkseg>${trackPoints()}</trkseg></trk>`,
  encoding = 'UTF-8',
) =>
  `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;

/** Writes text, bytes or JSON, and gives the file's path. */
export function write(dir, name, content) {
  const file = path.join(dir, name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(
    file,
    typeof content === 'string' || content instanceof Uint8Array ? content : JSON.stringify(content),
  );
  return file;
}
