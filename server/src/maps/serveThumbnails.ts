import { createHash } from 'node:crypto';
import { getRouteThumbnail } from '@sentier/core/api/maps';
import pLimit from 'p-limit';
import { requirePublished } from '../catalog/read';
import type { Feature } from '../http/api';
import { Refusal } from '../http/refusal';
import { FolderCache } from './folderCache';
import { gunzipTile, readCachedGzip } from './tileCache';

const MAX_WAITING = 200;
/** The address does not name the map's edition, so a picture follows a new map within this time. */
const MAX_AGE_SEC = 7 * 24 * 3600;

export const serveThumbnails: Feature = (api, { db, region }) => {
  const onDisk = new FolderCache(region.caches.tiles);
  // One at a time, so that a list of cards does not hold up the tiles of the map above it.
  const drawing = pLimit(1);

  async function thumbnailOf(outline: string): Promise<Uint8Array | null> {
    const { files, range } = await region.map();
    if (!range) return null;
    const name = `${files.edition}-${createHash('sha1').update(outline).digest('hex')}.webp.gz`;
    const cached = await readCachedGzip(onDisk, name);
    if (cached) return cached;
    if (drawing.pendingCount >= MAX_WAITING)
      throw new Refusal(503, 'unavailable', 'The server has too many pictures to draw: try again shortly');
    return drawing(() => region.workers.run('thumbnail', files, { name, outline }));
  }

  api.serve(getRouteThumbnail, async ({ params, reply }) => {
    const gzipped = await thumbnailOf((await requirePublished(db, params.id)).outline);
    if (!gzipped?.length) return reply.header('cache-control', 'no-cache').status(204).send();
    const picture = await gunzipTile(gzipped);
    return reply.type('image/webp').header('cache-control', `public, max-age=${MAX_AGE_SEC}`).send(picture);
  });
};
