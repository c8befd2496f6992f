import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { Compression, PMTiles, ResolvedValueCache, tileIdToZxy, type Source } from 'pmtiles';
import { gunzipPart, MAX_PART_BYTES, SAMPLE_COUNT, type Archive } from './archive';

/** A directory of a large archive lists thousands of tiles. */
const CACHED_DIRECTORIES = 16;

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
    samples: entries
      .filter((_, i) => i % step === step - 1)
      .map(({ tileId }) => tileIdToZxy(tileId))
      .map(([z, x, y]) => ({ z, x, y })),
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
