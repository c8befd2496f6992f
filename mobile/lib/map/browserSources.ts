import { flipRow } from '@sentier/core/map/tiles';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { AddProtocolAction } from 'maplibre-gl';
import { GLYPH_ASSETS } from '../../assets/glyphs';
import { fileStore } from '../files/fileStore';

/** Each open pack is held whole in memory. */
const OPEN_PACKS = 2;
const openPacks = new Map<string, Promise<SQLiteDatabase>>();

const nothing = (): { data: ArrayBuffer } => ({ data: new ArrayBuffer(0) });
const afterProtocol = (url: string): string => url.slice(url.indexOf('://') + 3);

async function loadPack(path: string): Promise<SQLiteDatabase> {
  const file = await fetch(await fileStore.uriOf(path));
  return deserializeDatabaseAsync(new Uint8Array(await file.arrayBuffer()));
}

function openPack(path: string): Promise<SQLiteDatabase> {
  const pack = openPacks.get(path) ?? loadPack(path);
  openPacks.delete(path);
  openPacks.set(path, pack);
  if (openPacks.size > OPEN_PACKS) {
    const [[oldestPath, oldest]] = openPacks;
    openPacks.delete(oldestPath);
    void oldest.then((database) => database.closeAsync());
  }
  return pack;
}

/** Answers `pack://{z}/{x}/{y}/{path}` from the same MBTiles file that a phone would read. */
const readPackTile: AddProtocolAction = async ({ url }) => {
  const [z, x, y, ...path] = afterProtocol(url).split('/');
  const database = await openPack(path.join('/'));
  const row = await database.getFirstAsync<{ tile_data: Uint8Array<ArrayBuffer> }>(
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

/** A static import would put the library in the chunk that every page waits for. */
export async function loadMapLibre(): Promise<typeof import('maplibre-gl')> {
  const maplibre = await import('maplibre-gl');
  // The version keeps the service worker from pairing a new app with an old worker.
  maplibre.setWorkerUrl(`/maplibre/maplibre-gl-worker.mjs?v=${maplibre.getVersion()}`);
  maplibre.addProtocol('pack', readPackTile);
  maplibre.addProtocol('glyphs', readGlyphs);
  return maplibre;
}
