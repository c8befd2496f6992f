import { VectorTile } from '@mapbox/vector-tile';
import { COVER_COLORS, MAP_COLORS, RELIEF_LAYERS } from '@sentier/core/map/style/parts';
import { PATH_STYLES, ROADS } from '@sentier/core/map/style/ways';
import { THUMBNAIL_PT, thumbnailFrame, toThumbnail, type ThumbnailFrame } from '@sentier/core/map/thumbnail';
import { fromWorld, tilesIn, type TileId } from '@sentier/core/map/tiles';
import { decodeOutline } from '@sentier/core/route/outline';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import type { RegionTiles } from './regionTiles';
import { gunzipTile } from './tileCache';

/** Sharp enough for a backdrop: the trace on it is drawn by the app, at the screen's own density. */
const PIXELS_PER_PT = 1.5;
const WIDTH_PX = THUMBNAIL_PT.width * PIXELS_PER_PT;
const HEIGHT_PX = THUMBNAIL_PT.height * PIXELS_PER_PT;
const WEBP = { quality: 70, effort: 1 };
const POLYGON = 3;

interface Paint {
  layer: string;
  /** Every feature of the layer, unless given. */
  classes?: string[];
  /** SVG attributes. With `fill` the layer's polygons are drawn, and otherwise its lines. */
  attributes: string;
}

const fill = (color: string, opacity = 1): string => `fill="${color}" fill-opacity="${opacity}"`;
const stroke = (color: string, widthPx: number, opacity = 1): string =>
  `stroke="${color}" stroke-width="${widthPx}" stroke-opacity="${opacity}"`;

/** The map's style without its labels, from the bottom. */
const PAINTS: Paint[] = [
  { layer: 'landuse', classes: ['residential'], attributes: fill(MAP_COLORS.builtUp) },
  ...Object.entries(COVER_COLORS).map(([cover, color]) => ({
    layer: 'landcover',
    classes: [cover],
    attributes: fill(color),
  })),
  { layer: RELIEF_LAYERS.shade, attributes: fill(MAP_COLORS.shade, 0.034) },
  { layer: RELIEF_LAYERS.contours, attributes: stroke(MAP_COLORS.contour, 0.7, 0.35) },
  { layer: 'waterway', attributes: stroke(MAP_COLORS.stream, 0.9) },
  { layer: 'water', attributes: fill(MAP_COLORS.water) },
  { layer: 'building', attributes: fill(MAP_COLORS.building, 0.7) },
  {
    layer: 'transportation',
    classes: ['path', 'track'],
    attributes: stroke(PATH_STYLES.hiking.color, 0.7, 0.5),
  },
  ...ROADS.map(({ classes, fill: color, widths }) => ({
    layer: 'transportation',
    classes,
    attributes: stroke(color, widths[1]),
  })),
];

/** One tile as SVG, cut to its own square, since tiles overlap at their edges. */
function drawTile(frame: ThumbnailFrame, { z, x, y }: TileId, bytes: Uint8Array): string {
  const { layers } = new VectorTile(new PbfReader(bytes));
  const [left, top, right, bottom] = [0, 1]
    .flatMap((edge) => toThumbnail(frame, { x: (x + edge) / 2 ** z, y: (y + edge) / 2 ** z }))
    .map((pt) => Math.round(pt * PIXELS_PER_PT));

  function drawLayer({ layer: name, classes, attributes }: Paint): string {
    const layer = layers[name];
    let paths = '';
    for (let i = 0; i < (layer?.length ?? 0); i++) {
      const feature = layer.feature(i);
      if ((feature.type === POLYGON) !== attributes.startsWith('fill')) continue;
      if (classes && !classes.includes(String(feature.properties.class))) continue;
      const [scaleX, scaleY] = [(right - left) / layer.extent, (bottom - top) / layer.extent];
      const d = feature
        .loadGeometry()
        .filter(
          (line) =>
            line.some((p) => top + p.y * scaleY > 0) && line.some((p) => top + p.y * scaleY < HEIGHT_PX),
        )
        .map(
          (line) =>
            `M${line.map((p) => `${Math.round(p.x * scaleX * 10) / 10} ${Math.round(p.y * scaleY * 10) / 10}`).join(' ')}`,
        );
      if (d.length > 0) paths += `<path d="${d.join('')}"/>`;
    }
    return `<g ${attributes}>${paths}</g>`;
  }

  return `<svg x="${left}" y="${top}" width="${right - left}" height="${bottom - top}">${PAINTS.map(drawLayer).join('')}</svg>`;
}

/** The surroundings of a route's outline as WebP, from the map's own tiles. Null where the region has none. */
export async function drawThumbnail(regionTiles: RegionTiles, outline: string): Promise<Buffer | null> {
  if (!regionTiles.basemap) return null;
  const { minZoom, maxZoom } = regionTiles.basemap.range;
  const frame = thumbnailFrame(decodeOutline(outline));
  const z = Math.min(maxZoom, Math.round(frame.zoom));
  if (z < minZoom) return null;
  const { topLeft, worldPt } = frame;
  const northWest = fromWorld(topLeft);
  const southEast = fromWorld({
    x: topLeft.x + THUMBNAIL_PT.width / worldPt,
    y: topLeft.y + THUMBNAIL_PT.height / worldPt,
  });

  let drawn = '';
  for (const tile of tilesIn([northWest.lng, southEast.lat, southEast.lng, northWest.lat], z)) {
    const gzipped = await regionTiles.tile(tile);
    if (gzipped) drawn += drawTile(frame, tile, await gunzipTile(gzipped));
  }
  if (!drawn) return null;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}" fill="none">
    <rect width="100%" height="100%" fill="${MAP_COLORS.ground}"/>${drawn}</svg>`;
  // The tiles of a city make an SVG past the parser's usual limit.
  return sharp(Buffer.from(svg), { unlimited: true }).removeAlpha().webp(WEBP).toBuffer();
}
