import { travel } from '@sentier/core/geo/sphere';
import { THUMBNAIL_PT, thumbnailFrame, toThumbnail } from '@sentier/core/map/thumbnail';
import { toWorld } from '@sentier/core/map/tiles';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadPicture } from '../../photos/__tests__/upload';
import { seedRoute } from '../../__tests__/seedRoute';
import { folderWith, serverOn, VILLAGE, wholeMap } from './fixtures';

async function thumbnailOn(server, route) {
  return server.guest.get(`/api/routes/${await seedRoute(server.db, route)}/thumbnail`);
}

test("a thumbnail is small, and has the lake where the app's frame puts it", async () => {
  const server = await serverOn(wholeMap());
  const [lake] = await server.region.namedFeatures(['lake']);
  const geometry = [VILLAGE, travel(lake, 20, 2000)];
  // The limits on members' photos must not apply to it.
  await uploadPicture(await server.member());
  const { raw, headers } = await thumbnailOn(server, { geometry });
  expect([headers['content-type'], raw.length < 40_000]).toEqual(['image/webp', true]);

  const pixels = await sharp(raw).resize(THUMBNAIL_PT).raw().toBuffer();
  function isBlue(position) {
    const [x, y] = toThumbnail(thumbnailFrame(geometry), toWorld(position)).map(Math.round);
    const [red, , blue] = pixels.subarray(3 * (y * THUMBNAIL_PT.width + x));
    return blue > red + 40;
  }
  expect([lake, ...geometry].map(isBlue)).toEqual([true, false, false]);
});

test('there is none off the map, and none for a route that is not published', async () => {
  const server = await serverOn(folderWith('basemap.mbtiles'));
  expect((await thumbnailOn(server, { start: { lat: 48.85, lng: 2.35 } })).status).toBe(204);
  expect((await thumbnailOn(server, { start: VILLAGE, status: 'pending' })).status).toBe(404);
  expect((await thumbnailOn(server, { start: VILLAGE })).status).toBe(200);
});
