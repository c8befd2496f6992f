import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import type { TileId } from '@sentier/core/map/tiles';
import {
  Compression,
  PMTiles,
  ResolvedValueCache,
  tileIdToZxy,
  zxyToTileId,
  type Entry,
  type Source,
} from 'pmtiles';
import { gunzipPart, MAX_PART_BYTES, SAMPLE_COUNT, type Archive } from './archive';

/** A directory of a large archive lists thousands of tiles. */
const CACHED_DIRECTORIES = 16;
/** The format's own readers go no deeper. */
const MAX_DIRECTORY_DEPTH = 3;

function tileOf(tileId: number): TileId {
  const [z, x, y] = tileIdToZxy(tileId);
  return { z, x, y };
}

async function decompress(bytes: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  switch (compression) {
    case Compression.Unknown:
    case Compression.None:
      return bytes;
    case Compression.Gzip:
      return new Uint8Array(gunzipPart(new Uint8Array(bytes))).buffer;
    case Compression.Brotli:
      return new Uint8Array(brotliDecompressSync(bytes, { maxOutputLength: MAX_PART_BYTES })).buffer;
    default:
      throw new Error('its compression is neither gzip nor Brotli');
  }
}

async function readArchive(descriptor: number): Promise<Omit<Archive, 'close'>> {
  const { size } = fstatSync(descriptor);
  const source: Source = {
    getKey: () => 'file',
    async getBytes(offset, length) {
      if (length > MAX_PART_BYTES || offset >= size) throw new Error('a part of it is missing');
      const bytes = new Uint8Array(Math.min(length, size - offset));
      if (readSync(descriptor, bytes, 0, bytes.length, offset) < bytes.length)
        throw new Error('it is cut short');
      return { data: bytes.buffer };
    },
  };
  const cache = new ResolvedValueCache(CACHED_DIRECTORIES, true, decompress);
  const tiles = new PMTiles(source, cache, decompress);
  const header = await tiles.getHeader();
  const fullSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (size < fullSize) throw new Error(`it is cut short, at ${size} of ${fullSize} bytes`);

  const entries = await cache.getDirectory(
    source,
    header.rootDirectoryOffset,
    header.rootDirectoryLength,
    header,
  );
  const step = Math.ceil(entries.length / SAMPLE_COUNT);
  return {
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
    metadata: header.jsonMetadataLength ? { ...((await tiles.getMetadata()) as object) } : {},
    samples: entries.filter((_, i) => i % step === step - 1).map(({ tileId }) => tileOf(tileId)),
    async tilesAt(z) {
      // Tiles are numbered a zoom at a time, starting in the north-west corner.
      const firstId = zxyToTileId(z, 0, 0);
      const endId = firstId + 4 ** z;
      const found: TileId[] = [];
      async function list(directory: Entry[], depth: number): Promise<void> {
        if (depth > MAX_DIRECTORY_DEPTH) throw new Error('its directories are nested too deep');
        for (const { tileId, runLength, offset, length } of directory) {
          if (tileId >= endId) return;
          for (let id = Math.max(tileId, firstId); id < Math.min(tileId + runLength, endId); id++)
            found.push(tileOf(id));
          // An entry with no run points to another directory.
          if (runLength === 0)
            await list(
              await cache.getDirectory(source, header.leafDirectoryOffset + offset, length, header),
              depth + 1,
            );
        }
      }
      await list(entries, 0);
      return found;
    },
    async read({ z, x, y }) {
      const found = await tiles.getZxy(z, x, y);
      return found ? Buffer.from(found.data) : null;
    },
  };
}

export async function openPmtiles(file: string): Promise<Archive> {
  const descriptor = openSync(file, 'r');
  const close = (): void => closeSync(descriptor);
  try {
    return { ...(await readArchive(descriptor)), close };
  } catch (error) {
    close();
    throw error;
  }
}
