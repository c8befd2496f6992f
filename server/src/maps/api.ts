import type { Feature } from '../http/api';
import { servePacks } from './servePacks';
import { serveThumbnails } from './serveThumbnails';
import { serveTiles } from './serveTiles';

export const mapsApi: Feature = async (api, services) => {
  const { files } = await services.region.map();
  if (!files.basemap) services.report('The region has no basemap file: routes show and guide without a map.');
  if (!files.terrain)
    services.report('The region has no terrain file: no contours, and no heights for routes.');
  await serveTiles(api, services);
  await servePacks(api, services);
  await serveThumbnails(api, services);
};
