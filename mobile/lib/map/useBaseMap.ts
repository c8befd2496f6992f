import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { TILE_PATH_TEMPLATE, type TileSet } from '@sentier/core/api/maps';
import type { Extent } from '@sentier/core/geo/trace';
import { MAP_CREDIT, outdoorStyle, withFallback, type TileSource } from '@sentier/core/map/style/outdoor';
import { tileKey } from '@sentier/core/map/tiles';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { SERVER_URL } from '../api/serverUrl';
import { readPackTiles } from '../downloads/packTiles';
import { packOf, useStoredRoutes } from '../downloads/store';
import { packSource, prepareGlyphs } from './localSources';
import { useMapInfo } from './useMapInfo';
import type { PackArea } from './view';

export interface BaseMap {
  /** Changes with the style. */
  key: string;
  style: StyleSpecification;
  credit: string;
  /** Null where the server's tiles are the only ones. */
  pack: PackArea | null;
  /** What the server's map covers: null for nothing, and undefined until it has said. */
  serverBounds: Extent | null | undefined;
}

/** With no edition in it, so that a map drawn from a pack never waits for the server, nor is rebuilt by its answer. */
const FALLBACK_TILES = SERVER_URL + TILE_PATH_TEMPLATE;

function serverSource({ path, minZoom, maxZoom, bounds }: TileSet): TileSource {
  return { tiles: [SERVER_URL + path], minzoom: minZoom, maxzoom: maxZoom, bounds };
}

/**
 * The route's pack wherever there is one, since a signal that comes and goes draws worse than none, with the server's
 * tiles around it. Otherwise the server's tiles, and bare ground until the server has said where they are.
 * Null until the phone's files are read.
 */
export function useBaseMap(routeId: string | undefined): BaseMap | null {
  const isLoaded = useStoredRoutes((state) => state.isLoaded);
  const pack = useStoredRoutes(({ byId }) => (routeId === undefined ? null : packOf(byId[routeId])));
  const glyphsUrl = useQuery({ queryKey: ['glyphs'], queryFn: prepareGlyphs, staleTime: Infinity }).data;
  const packTiles = useQuery({
    queryKey: ['pack-tiles', pack?.path],
    // A pack that cannot be listed is still drawn, over the server's tiles.
    queryFn: () => (pack ? readPackTiles(pack.path).catch(() => []) : []),
    enabled: pack !== null,
    staleTime: Infinity,
  }).data;
  const { info, isWaiting } = useMapInfo();
  const online = pack ? null : info?.tiles;
  const isReady = isLoaded && (pack ? packTiles !== undefined : !isWaiting);

  const drawn = useMemo(() => {
    if (!isReady || !glyphsUrl) return null;
    const source = pack ? packSource(pack) : online ? serverSource(online) : null;
    const alone = { key: JSON.stringify(source), style: outdoorStyle(source, glyphsUrl), pack: null };
    if (!pack || !packTiles) return alone;
    const { maxZoom } = pack;
    const style = withFallback(alone.style, packTiles, { tiles: [FALLBACK_TILES], maxzoom: maxZoom });
    return { key: alone.key, style, pack: { maxZoom, tileKeys: new Set(packTiles.map(tileKey)) } };
  }, [isReady, glyphsUrl, pack, packTiles, online]);

  const credit = [MAP_CREDIT, info?.terrainCredit].filter(Boolean).join(' · ');
  const serverBounds = info ? (info.tiles?.bounds ?? null) : undefined;
  return drawn && { ...drawn, credit, serverBounds };
}
