import sharp from 'sharp';
import type { Config } from '../../config';
import { RegionError } from '../regionError';

// Decoded tiles are kept as heights, so the image library's own cache would only hold memory.
sharp.cache(false);

export type TerrainEncoding = Config['TERRAIN_ENCODING'];

/** One terrain tile: `size` rows of `size` heights in metres, NaN where it has no data. */
export interface HeightImage {
  size: number;
  heights: Float32Array;
}

/** The height of a pixel is `floorM + rgb × stepM`, with its three colours read as one number. */
export const ENCODINGS = {
  mapbox: { floorM: -10_000, stepM: 0.1 },
  terrarium: { floorM: -32_768, stepM: 1 / 256 },
} as const;

const DEEPEST_M = -11_100;
const HIGHEST_M = 8_900;
/** Real files have stray pixels. The wrong encoding spoils nearly all. */
const MAX_IMPOSSIBLE_SHARE = 0.1;
const MAX_SIZE_PX = 1024;
const SHORE_M = 30;

/** 0 m is the sea in some files and "no data" in others. It is the sea where most of the land beside it is low. */
function zeroIsSea({ size, heights }: HeightImage): boolean {
  let lowLessHigh = 0;
  const vote = (a: number, b: number): number =>
    (a === 0) === (b === 0) || Number.isNaN(a + b) ? 0 : a + b < SHORE_M ? 1 : -1;
  for (let row = 1; row < size; row++) {
    for (let i = row * size + 1; i < (row + 1) * size; i++)
      lowLessHigh += vote(heights[i], heights[i - 1]) + vote(heights[i], heights[i - size]);
  }
  return lowLessHigh > 0;
}

export async function decodeHeights(bytes: Buffer, encoding: TerrainEncoding): Promise<HeightImage> {
  const { data, info } = await sharp(bytes, { limitInputPixels: MAX_SIZE_PX ** 2, ignoreIcc: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width: size, height, channels } = info;
  if (size !== height) throw new Error('a tile is not square');
  return heightsFrom(data, size, channels, encoding);
}

function heightsFrom(data: Buffer, size: number, channels: number, encoding: TerrainEncoding): HeightImage {
  const { floorM, stepM } = ENCODINGS[encoding];
  const zero = Math.round(-floorM / stepM);
  const heights = new Float32Array(size * size).fill(NaN);
  let atOrBelowZero = 0;
  let impossible = 0;
  let exampleM = 0;
  for (let i = 0, at = 0; i < heights.length; i++, at += channels) {
    const rgb = (data[at] << 16) | (data[at + 1] << 8) | data[at + 2];
    if (rgb === 0 || (channels === 4 && data[at + 3] === 0)) continue;
    const heightM = (rgb - zero) * stepM;
    if (heightM < DEEPEST_M || heightM > HIGHEST_M) {
      impossible++;
      exampleM = heightM;
    } else {
      heights[i] = heightM;
      if (rgb <= zero) atOrBelowZero++;
    }
  }
  if (impossible > heights.length * MAX_IMPOSSIBLE_SHARE) {
    const other = encoding === 'mapbox' ? 'terrarium' : 'mapbox';
    throw new RegionError(
      `The region's terrain gives impossible heights, such as ${Math.round(exampleM)} m, in the ${encoding} encoding. ` +
        `If it is in the ${other} encoding, set TERRAIN_ENCODING=${other}.`,
    );
  }

  if (atOrBelowZero === 0) return { size, heights };
  const zeroM = zeroIsSea({ size, heights }) ? 0 : NaN;
  for (let i = 0; i < heights.length; i++) {
    // Some files chart the sea bed, which would drag a coastal path under water.
    if (heights[i] <= 0) heights[i] = heights[i] === 0 ? zeroM : 0;
  }
  return { size, heights };
}
