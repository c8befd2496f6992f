import { snapSegment } from '@sentier/core/api/paths';
import { withTerrainHeights } from '@sentier/core/route/heights';
import type { Feature } from '../http/api';

export const pathsApi: Feature = (api, { paths, region }) => {
  api.serve(snapSegment, async ({ query }) => {
    const from = { lat: query.fromLat, lng: query.fromLng };
    const to = { lat: query.toLat, lng: query.toLng };
    const way = await paths.wayBetween(from, to, query.activity);
    const line = way ?? [from, to];
    const draped = await withTerrainHeights(line, (points) => region.heightsAt(points));
    return { points: [...(draped ?? line)], snapped: way !== null };
  });
};
