import { appendFileSync, cpSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { flipRow } from '@sentier/core/map/tiles';
import Sqlite from 'better-sqlite3';
import { PbfReader, PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { packageFile } from '../../packageFile';
import { MBTILES_SCHEMA } from '../archives/mbtiles';

export const VILLAGE = { lat: 45.455929, lng: 1.925246 };

/** A folder for this test alone, holding the named files of the sample. */
export function folderWith(...names) {
  const folder = mkdtempSync(path.join(tmpdir(), 'sentier-region-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  for (const name of names) cpSync(packageFile('sample', name), path.join(folder, name));
  return folder;
}

export const wholeMap = () => folderWith('basemap.mbtiles', 'terrain.mbtiles');

export async function serverOn(folder, settings = {}) {
  const server = await startTestServer({ REGION_DIR: folder, ...settings });
  onTestFinished(() => server.close());
  return server;
}

export const tileUrl = ({ z, x, y }) => `/api/tiles/${z}/${x}/${y}`;

/** The features of a vector tile, by layer. */
export function layersOf(bytes) {
  const { layers } = new VectorTile(new PbfReader(bytes[0] === 0x1f ? gunzipSync(bytes) : bytes));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, i) => layer.feature(i)),
    ]),
  );
}

/** Takes a path, or the bytes of a file. */
export function readMbtiles(source) {
  const db = new Sqlite(source, { readonly: true });
  const rows = db.prepare('select zoom_level z, tile_column x, tile_row y, tile_data data from tiles').all();
  const metadata = Object.fromEntries(db.prepare('select name, value from metadata').raw().all());
  db.close();
  return { metadata, tiles: rows.map((row) => ({ ...row, y: flipRow(row) })) };
}

export function writeMbtiles(file, tiles, metadata = {}) {
  const db = new Sqlite(file).exec(`pragma synchronous = off; ${MBTILES_SCHEMA}`);
  for (const entry of Object.entries(metadata)) db.prepare('insert into metadata values (?, ?)').run(entry);
  for (const tile of tiles)
    db.prepare('insert into tiles values (?, ?, ?, ?)').run(tile.z, tile.x, flipRow(tile), tile.data);
  db.close();
  return file;
}

function directory(entries) {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ id }, i) => writer.writeVarint(id - (entries[i - 1]?.id ?? 0)));
  for (const { run } of entries) writer.writeVarint(run);
  for (const { bytes } of entries) writer.writeVarint(bytes.length);
  for (const { offset } of entries) writer.writeVarint(offset + 1);
  return gzipSync(writer.finish());
}

function laidOut(entries) {
  let end = 0;
  return entries.map((entry) => ({ ...entry, offset: (end += entry.bytes.length) - entry.bytes.length }));
}

/** A PMTiles 3 file with leaf directories. `gapBytes` of nothing, which take no room on disk, come before the tiles. */
export function writePmtiles(file, tiles, { metadata = {}, gapBytes = 0 } = {}) {
  const entries = laidOut(
    tiles
      .map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), run: 1, bytes: data }))
      .sort((a, b) => a.id - b.id),
  );
  const leaves = laidOut(
    entries.flatMap(({ id }, i) => (i % 8 ? [] : { id, run: 0, bytes: directory(entries.slice(i, i + 8)) })),
  );
  const [leafBytes, data] = [leaves, entries].map((list) => Buffer.concat(list.map(({ bytes }) => bytes)));
  const parts = [directory(leaves), gzipSync(JSON.stringify(metadata)), leafBytes];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  laidOut([...parts, data].map((bytes) => ({ bytes }))).forEach(({ offset, bytes }, i) => {
    header.writeBigUInt64LE(BigInt(127 + offset + (i === 3 ? gapBytes : 0)), 8 + 16 * i);
    header.writeBigUInt64LE(BigInt(bytes.length), 16 + 16 * i);
  });
  const zooms = tiles.map(({ z }) => z);
  const isVector = data[0] === 0x1f;
  header.set([1, 2, isVector ? 2 : 1, isVector ? 1 : 2, Math.min(...zooms), Math.max(...zooms)], 96);
  [-180, -85, 180, 85].forEach((degrees, i) => header.writeInt32LE(degrees * 1e7, 102 + 4 * i));
  const front = Buffer.concat([header, ...parts]);
  writeFileSync(file, front);
  truncateSync(file, front.length + gapBytes);
  appendFileSync(file, data);
  return file;
}

/** Each encoding as its own documentation gives it. */
const TO_RGB = {
  mapbox: (heightM) => Math.round((heightM + 10_000) * 10),
  terrarium: (heightM) => Math.round((heightM + 32_768) * 256),
};

/** A terrain tile whose pixels have the heights `heightAt(column, row)`. */
export async function terrainTile(tile, heightAt, { size = 64, encoding = 'mapbox', format = 'png' } = {}) {
  const pixels = Buffer.alloc(size * size * 3);
  for (let i = 0; i < size * size; i++)
    pixels.writeUIntBE(TO_RGB[encoding](heightAt(i % size, Math.floor(i / size))), 3 * i, 3);
  const image = sharp(pixels, { raw: { width: size, height: size, channels: 3 } });
  return { ...tile, data: await image.toFormat(format, { lossless: true }).toBuffer() };
}
