import { z } from 'zod';
import { MAP_MAX_ZOOM } from '../map/pack';
import { idParams, type Endpoint } from './endpoint';

/** `no_map`: the region has no map of the route. `pack_changed`: ask for the pack's details again. */
export type MapsProblem = 'no_map' | 'pack_changed' | 'map_damaged';

const tileSetSchema = z.object({
  path: z
    .string()
    .describe('The address of a tile, from the root of the server, with `{z}`, `{x}` and `{y}`'),
  minZoom: z.int(),
  maxZoom: z.int(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).describe('West, south, east, north'),
});
export type TileSet = z.infer<typeof tileSetSchema>;

export const getMapInfo = {
  method: 'GET',
  path: '/api/map',
  summary: 'Where the map tiles are, and what they cover',
  access: 'guest',
  response: z.object({
    isSample: z.boolean().describe('True while the region is the made-up sample valley'),
    tiles: tileSetSchema.nullable().describe('Null where the region has no base map'),
    terrainCredit: z.string().nullable().describe('Who to credit for the contours and shading'),
  }),
} as const satisfies Endpoint;

const tileIndex = z.coerce.number().int().min(0);

export const getTile = {
  method: 'GET',
  path: '/api/tiles/:z/:x/:y',
  summary: 'A vector tile: the base map, with contours and relief shading. 204 where there is none',
  access: 'guest',
  params: z.object({ z: tileIndex.max(MAP_MAX_ZOOM), x: tileIndex, y: tileIndex }),
  query: z.object({ v: z.string().optional().describe('The edition of the map, as `/api/map` gives it') }),
} as const satisfies Endpoint;

/** The tiles' path as a map takes it, with `{z}`, `{x}` and `{y}`. */
export const TILE_PATH_TEMPLATE = getTile.path.replace(/:(\w)/g, '{$1}');

const md5Schema = z.string().regex(/^[0-9a-f]{32}$/, 'Expected an MD5 in hexadecimal');

const coverageSchema = z.number().describe('The share of the route, 0 to 1, that has a map');

const packSchema = z.object({
  sizeBytes: z.int(),
  md5: md5Schema,
  minZoom: z.int(),
  maxZoom: z.int(),
  reduced: z.boolean().describe('True when the top zooms were dropped to stay under the size cap'),
  coverage: coverageSchema,
});
export type Pack = z.infer<typeof packSchema>;

const packInfoSchema = z.discriminatedUnion('state', [
  packSchema.extend({ state: z.literal('ready') }),
  z.object({ state: z.literal('cutting') }).describe('Still being cut after several seconds: ask again'),
  z
    .object({ state: z.literal('no_map'), coverage: coverageSchema })
    .describe('The region has no map of this route'),
]);
export type PackState = z.infer<typeof packInfoSchema>;

export const getPackInfo = {
  method: 'GET',
  path: '/api/routes/:id/pack/info',
  summary: 'The size, checksum, zooms and coverage of the pack of a published route. The first call cuts it',
  access: 'guest',
  params: idParams,
  response: packInfoSchema,
} as const satisfies Endpoint;

export const getRouteThumbnail = {
  method: 'GET',
  path: '/api/routes/:id/thumbnail',
  summary: "A small WebP map of a published route's surroundings, without its trace. 204 where there is none",
  access: 'guest',
  params: idParams,
  query: z.object({ v: z.string().optional().describe("The route's `updatedAt`, for caches") }),
} as const satisfies Endpoint;

export const getPack = {
  method: 'GET',
  path: '/api/routes/:id/pack',
  summary: 'The offline map of a published route, as an MBTiles file',
  access: 'guest',
  params: idParams,
  query: z.object({ md5: md5Schema.optional().describe('Answers 409 unless the pack has this checksum') }),
} as const satisfies Endpoint;
