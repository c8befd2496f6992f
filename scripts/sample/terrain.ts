import { flipRow, tileExtent } from '@sentier/core/map/tiles';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { MBTILES_SCHEMA } from '../../server/src/maps/archives/mbtiles';
import { ENCODINGS } from '../../server/src/maps/terrain/heightImage';
import { groundM } from './land';
import { gridSpot, HOME_TILE } from './plane';

const TILE_PX = 256;
const TOP_ZOOM = 12;
/** Heights are rounded to this many steps of the encoding, which halves the file. */
const ROUNDING_STEPS = 2;

function drawTile(column: number, row: number, tilesAcross: number): Promise<Buffer> {
  const { floorM, stepM } = ENCODINGS.mapbox;
  const pixels = Buffer.alloc(TILE_PX * TILE_PX * 3);
  for (let y = 0; y < TILE_PX; y++) {
    for (let x = 0; x < TILE_PX; x++) {
      const spot = gridSpot(column * TILE_PX + x + 0.5, row * TILE_PX + y + 0.5, tilesAcross * TILE_PX);
      const steps = Math.round((groundM(spot) - floorM) / stepM / ROUNDING_STEPS) * ROUNDING_STEPS;
      pixels.writeUIntBE(steps, (y * TILE_PX + x) * 3, 3);
    }
  }
  return sharp(pixels, { raw: { width: TILE_PX, height: TILE_PX, channels: 3 } }).webp({ lossless: true }).toBuffer();
}

export async function writeTerrain(file: string): Promise<void> {
  const db = new Sqlite(file).exec(MBTILES_SCHEMA);
  const metadata = { name: 'Val Imaginaire', format: 'webp', bounds: String(tileExtent(HOME_TILE)) };
  for (const entry of Object.entries(metadata)) db.prepare('insert into metadata values (?, ?)').run(entry);
  const insert = db.prepare('insert into tiles values (?, ?, ?, ?)');
  for (let z = HOME_TILE.z; z <= TOP_ZOOM; z++) {
    const across = 2 ** (z - HOME_TILE.z);
    for (let row = 0; row < across; row++) {
      for (let column = 0; column < across; column++) {
        const y = flipRow({ z, y: HOME_TILE.y * across + row });
        insert.run(z, HOME_TILE.x * across + column, y, await drawTile(column, row, across));
      }
    }
  }
  db.close();
}
