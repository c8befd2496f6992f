import { isOnEarth, toWorld, type TileId } from '@sentier/core/map/tiles';
import { LRUCache } from 'lru-cache';
import { openArchive } from '../archives/open';
import { RegionError, unreadableFileError } from '../regionError';
import { decodeHeights, ENCODINGS, type HeightImage, type TerrainEncoding } from './heightImage';

/** Heights at the corners of `cells` × `cells` squares over a tile, and `margin` more on each side. NaN is no data. */
export interface HeightGrid {
  cells: number;
  margin: number;
  /** The length of a row: `cells + 1 + 2 × margin`. */
  side: number;
  heights: Float32Array;
}

export interface Terrain {
  /** As the archive states it, which may be in HTML. */
  attribution: string;
  /** Takes latitude and longitude in turn. Null unless the terrain covers every point. */
  heightsAt(latLngs: Float64Array): Promise<number[] | null>;
  /** Null where the terrain has nothing for this tile. */
  gridFor(tile: TileId, cells: number, margin: number): Promise<HeightGrid | null>;
  close(): void;
}

/** Pixels across the world at about 13 m each in France. Finer data would add noise and work, not a better map. */
const FINEST_WORLD_PX = 2 ** 21;
const CACHED_BYTES = 16_000_000;
/** A map tile is not worth reading more terrain tiles than this for. */
const MAX_IMAGES_PER_GRID = 36;

/** Bilinear. Next to a gap in the data, the nearest of the four pixels decides. */
function blend(nw: number, ne: number, sw: number, se: number, east: number, south: number): number {
  const blended = (nw + (ne - nw) * east) * (1 - south) + (sw + (se - sw) * east) * south;
  if (!Number.isNaN(blended)) return blended;
  return south < 0.5 ? (east < 0.5 ? nw : ne) : east < 0.5 ? sw : se;
}

/** `defaultEncoding` is for an archive that does not state its own. */
export function openTerrain(file: string, defaultEncoding: TerrainEncoding): Promise<Terrain> {
  return openArchive(file, async (archive) => {
    const { encoding, attribution } = archive.metadata;
    const stated = (Object.keys(ENCODINGS) as TerrainEncoding[]).find((known) => known === encoding);

    async function decode(tile: TileId): Promise<HeightImage | null> {
      const bytes = isOnEarth(tile) ? await archive.read(tile) : null;
      if (!bytes) return null;
      return decodeHeights(bytes, stated ?? defaultEncoding).catch((error) => {
        // No setting would help, as the usual message suggests.
        if (stated && error instanceof RegionError)
          throw new Error(`it is not in the ${stated} encoding that it states`);
        throw error;
      });
    }

    const size = (await Promise.all(archive.samples.map(decode))).find(Boolean)?.size ?? 0;
    if (!size) throw new Error('it holds no tiles');

    const images = new LRUCache<string, Promise<Float32Array | null>>({
      max: Math.min(256, Math.ceil(CACHED_BYTES / (size * size * Float32Array.BYTES_PER_ELEMENT))),
    });
    function imageAt(z: number, x: number, y: number): Promise<Float32Array | null> {
      const key = `${z}/${x}/${y}`;
      let image = images.get(key);
      if (!image) {
        image = decode({ z, x, y })
          .then((found) => {
            if (found && found.size !== size) throw new Error('its tiles differ in size');
            return found?.heights ?? null;
          })
          .catch((error) => {
            images.delete(key);
            throw unreadableFileError(file, error);
          });
        images.set(key, image);
      }
      return image;
    }

    const zoomFor = (worldPx: number): number => {
      const wanted = Math.ceil(Math.log2(Math.min(worldPx, FINEST_WORLD_PX) / size));
      return Math.max(archive.minZoom, Math.min(archive.maxZoom, wanted));
    };

    /** A square of `side` pixels of zoom `z`, across however many tiles it covers. Null where none of them exists. */
    async function windowAt(
      z: number,
      left: number,
      top: number,
      side: number,
    ): Promise<Float32Array | null> {
      const pixels = new Float32Array(side * side).fill(NaN);
      const copy = async (x: number, y: number): Promise<boolean> => {
        const image = await imageAt(z, x, y);
        if (!image) return false;
        const from = Math.max(left, x * size);
        const to = Math.min(left + side, (x + 1) * size);
        for (let row = Math.max(top, y * size); row < Math.min(top + side, (y + 1) * size); row++) {
          const start = (row - y * size) * size - x * size;
          pixels.set(image.subarray(start + from, start + to), (row - top) * side + from - left);
        }
        return true;
      };
      const copies = [];
      for (let y = Math.floor(top / size); y * size < top + side; y++)
        for (let x = Math.floor(left / size); x * size < left + side; x++) copies.push(copy(x, y));
      return (await Promise.all(copies)).includes(true) ? pixels : null;
    }

    return {
      attribution: typeof attribution === 'string' ? attribution : '',
      close: archive.close,

      async heightsAt(latLngs) {
        const z = zoomFor(FINEST_WORLD_PX);
        const worldPx = size * 2 ** z;
        const heights: number[] = [];
        let held = { x: NaN, y: NaN, image: null as Float32Array | null };
        for (let i = 0; i < latLngs.length; i += 2) {
          const world = toWorld({ lat: latLngs[i], lng: latLngs[i + 1] });
          // A pixel's height is that of its centre.
          const [column, row] = [world.x * worldPx - 0.5, world.y * worldPx - 0.5];
          const [left, top] = [Math.floor(column), Math.floor(row)];
          const [x, y] = [Math.floor(left / size), Math.floor(top / size)];
          const astride = (left + 1) % size === 0 || (top + 1) % size === 0;
          if (x !== held.x || y !== held.y) held = { x, y, image: await imageAt(z, x, y) };
          const pixels = astride ? await windowAt(z, left, top, 2) : held.image;
          if (!pixels) return null;
          const [at, side] = astride ? [0, 2] : [(top % size) * size + (left % size), size];
          const heightM = blend(
            pixels[at],
            pixels[at + 1],
            pixels[at + side],
            pixels[at + side + 1],
            column - left,
            row - top,
          );
          if (Number.isNaN(heightM)) return null;
          heights.push(heightM);
        }
        return heights;
      },

      async gridFor(tile, cells, margin) {
        const z = zoomFor(cells * 2 ** tile.z);
        const pxPerCell = (size * 2 ** (z - tile.z)) / cells;
        const side = cells + 1 + 2 * margin;
        const firstColumn = (tile.x * cells - margin) * pxPerCell - 0.5;
        const firstRow = (tile.y * cells - margin) * pxPerCell - 0.5;
        const [left, top] = [Math.floor(firstColumn), Math.floor(firstRow)];
        const span = Math.ceil((side - 1) * pxPerCell) + 3;
        if ((span / size + 1) ** 2 > MAX_IMAGES_PER_GRID) return null;
        const pixels = await windowAt(z, left, top, span);
        if (!pixels) return null;
        const heights = new Float32Array(side * side);
        for (let j = 0; j < side; j++) {
          const row = firstRow - top + j * pxPerCell;
          for (let i = 0; i < side; i++) {
            const column = firstColumn - left + i * pxPerCell;
            const at = Math.floor(row) * span + Math.floor(column);
            heights[j * side + i] = blend(
              pixels[at],
              pixels[at + 1],
              pixels[at + span],
              pixels[at + span + 1],
              column % 1,
              row % 1,
            );
          }
        }
        return { cells, margin, side, heights };
      },
    };
  });
}
