import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from './test';

/** A line that runs east from the sample village, in steps short enough for an import to take it for a path. */
export const eastwards = (degrees, lat = 45.4559) =>
  Array.from({ length: 11 }, (_, i) => [1.9252 + (degrees * i) / 10, lat]);

/** Publishes one route, or updates it, with `sentier import`. Gives the route as the API lists it. */
export async function publishRoute(server, { coordinates = eastwards(0.02), flags = [], ...properties }) {
  const file = path.join(server.dir, 'route.geojson');
  const geometry = { type: 'LineString', coordinates };
  writeFileSync(
    file,
    JSON.stringify({ type: 'Feature', id: 'one', properties: { activity: 'hike', ...properties }, geometry }),
  );
  expect(await server.sentier('import', '--publish', ...flags, file)).toMatchObject({ code: 0 });
  const [lng, lat] = coordinates[0];
  return listedRoute(server, properties.name, { lat, lng });
}

export async function listedRoute(server, title, { lat, lng } = { lat: 45.4559, lng: 1.9252 }) {
  let found;
  await expect(async () => {
    const { items } = await (await fetch(`${server.url}/api/routes?lat=${lat}&lng=${lng}&limit=100`)).json();
    found = items.find((route) => route.title === title);
    expect(found).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return found;
}
