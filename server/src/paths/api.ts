import { snapSegment } from '@sentier/core/api/paths';
import { withTerrainHeights } from '@sentier/core/route/heights';
import type { Feature } from '../http/api';

export const pathsApi: Feature = (api, { paths, region }) => {
  api.serve(snapSegment, async ({ query }) => {
    const from = { lat: query.fromLat, lng: query.fromLng };
    const to = { lat: query.toLat, lng: query.toLng };
    const { line: way, hazards } = await paths.wayBetween(
      from,
      to,
      query.activity,
      query.hazards === 'allow',
    );
    const line = way ?? [from, to];
    const draped = await withTerrainHeights(line, (points) => region.heightsAt(points));
    return { points: [...(draped ?? line)], snapped: way !== null, hazards };
  });
};
