import { MAP_ICONS } from '@sentier/core/map/style/icons';
import { flipRow } from '@sentier/core/map/tiles';
import { Asset } from 'expo-asset';
import type { AddProtocolAction, Map as GlMap } from 'maplibre-gl';
import { GLYPH_ASSETS } from '../../assets/glyphs';
import { ICON_ASSETS } from '../../assets/map';
import { queryPack } from '../downloads/queryPack';

const nothing = (): { data: ArrayBuffer } => ({ data: new ArrayBuffer(0) });
const afterProtocol = (url: string): string => url.slice(url.indexOf('://') + 3);

/** Answers `pack://{z}/{x}/{y}/{path}` from the same MBTiles file that a phone would read. */
const readPackTile: AddProtocolAction = async ({ url }) => {
  const [z, x, y, ...path] = afterProtocol(url).split('/');
  const [row] = await queryPack<{ tile_data: Uint8Array<ArrayBuffer> }>(
    path.join('/'),
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [Number(z), Number(x), flipRow({ z: Number(z), y: Number(y) })],
  );
  if (!row) return nothing();
  const tile = new Blob([row.tile_data]).stream().pipeThrough(new DecompressionStream('gzip'));
  return { data: await new Response(tile).arrayBuffer() };
};

/** Answers `glyphs://{fontstack}/{range}` from the app's assets. */
const readGlyphs: AddProtocolAction = async ({ url }) => {
  const module = GLYPH_ASSETS[afterProtocol(url)];
  if (module === undefined) return nothing();
  const response = await fetch(Asset.fromModule(module).uri);
  return { data: await response.arrayBuffer() };
};

/** Gives a map each icon from the app's assets, when it first needs it. */
export function provideIcons(map: GlMap): void {
  map.setMissingStyleImageResolver(async (id) => {
    const icon = MAP_ICONS.find((name) => name === id);
    const image = icon && (await map.loadImage(Asset.fromModule(ICON_ASSETS[icon]).uri).catch(() => null));
    if (image && !map.hasImage(id)) map.addImage(id, image.data);
  });
}

/** A static import would put the library in the chunk that every page waits for. */
export async function loadMapLibre(): Promise<typeof import('maplibre-gl')> {
  const maplibre = await import('maplibre-gl');
  // The version keeps the service worker from pairing a new app with an old worker.
  maplibre.setWorkerUrl(`/maplibre/maplibre-gl-worker.mjs?v=${maplibre.getVersion()}`);
  maplibre.addProtocol('pack', readPackTile);
  maplibre.addProtocol('glyphs', readGlyphs);
  return maplibre;
}
