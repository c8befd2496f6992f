import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { getMapInfo, type TileSet } from '@sentier/core/api/maps';
import { outdoorStyle, type TileSource } from '@sentier/core/map/style/outdoor';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { callApi } from '../session/callApi';
import { SERVER_URL } from '../api/serverUrl';
import { packOf, useStoredRoutes } from '../downloads/store';
import { networkFirst } from '../api/networkFirst';
import { packSource, prepareGlyphs } from './localSources';

const MAP_INFO_FRESH_MS = 600_000;
/** How long a map waits to learn where its tiles are, so that it is seldom built twice. */
const INFO_WAIT_MS = 1_500;

const bounds = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const storedMapInfo = z.object({
  tiles: z.object({ path: z.string(), minZoom: z.number(), maxZoom: z.number(), bounds }).nullable(),
});

export interface BaseMap {
  /** Changes with the style. */
  key: string;
  style: StyleSpecification;
}

function serverSource({ path, minZoom, maxZoom, bounds }: TileSet): TileSource {
  return { tiles: [SERVER_URL + path], minzoom: minZoom, maxzoom: maxZoom, bounds };
}

/**
 * The route's pack wherever there is one, since a signal that comes and goes draws worse than none. Otherwise
 * the server's tiles, and bare ground until the server has said where they are. Null until the phone's files are read.
 */
export function useBaseMap(routeId: string | undefined): BaseMap | null {
  const isLoaded = useStoredRoutes((state) => state.isLoaded);
  const pack = useStoredRoutes(({ byId }) => (routeId === undefined ? null : packOf(byId[routeId])));
  const glyphsUrl = useQuery({ queryKey: ['glyphs'], queryFn: prepareGlyphs, staleTime: Infinity }).data;
  const info = useQuery({
    queryKey: ['map-info'],
    queryFn: () => networkFirst('map-info', () => callApi(getMapInfo, {}), storedMapInfo),
    staleTime: MAP_INFO_FRESH_MS,
  });
  const [mayWait, setMayWait] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setMayWait(false), INFO_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  const online = pack ? null : info.data?.tiles;
  const isWaiting = !isLoaded || (!pack && !info.isFetched && mayWait);
  return useMemo(() => {
    if (isWaiting || !glyphsUrl) return null;
    const source = pack ? packSource(pack) : online ? serverSource(online) : null;
    return { key: JSON.stringify(source), style: outdoorStyle(source, glyphsUrl) };
  }, [isWaiting, glyphsUrl, pack, online]);
}
