import type { TileSource } from '@sentier/core/map/style/outdoor';
import type { StoredPack } from '../downloads/storedRoute';

// `browserSources.ts` answers both protocols.

export function packSource({ path, minZoom, maxZoom }: StoredPack): TileSource {
  return { tiles: [`pack://{z}/{x}/{y}/${path}`], minzoom: minZoom, maxzoom: maxZoom };
}

export async function prepareGlyphs(): Promise<string> {
  return 'glyphs://{fontstack}/{range}';
}
