import { getMapInfo } from '@sentier/core/api/maps';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { staleWhileRevalidate } from '../api/staleWhileRevalidate';
import { callApi } from '../session/callApi';

const KEY = 'map-info';
const FRESH_MS = 600_000;
/** How long a phone's first map waits to learn where its tiles are, so that it is seldom built twice. */
const FIRST_WAIT_MS = 1_500;

const bounds = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const storedMapInfo = z.object({
  tiles: z.object({ path: z.string(), minZoom: z.number(), maxZoom: z.number(), bounds }).nullable(),
  terrainCredit: z.string().nullable().default(null),
});
type MapInfo = z.infer<typeof storedMapInfo>;

/** Where the server's tiles are. The last answer serves at once, since a weak signal can take 15 s to fail. */
export function useMapInfo(): { info: MapInfo | null; isWaiting: boolean } {
  const { data: info = null, isFetched } = useQuery({
    queryKey: [KEY],
    queryFn: staleWhileRevalidate<MapInfo>(KEY, () => callApi(getMapInfo, {}), storedMapInfo),
    staleTime: FRESH_MS,
  });
  const [mayWait, setMayWait] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setMayWait(false), FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return { info, isWaiting: !info && mayWait && !isFetched };
}
