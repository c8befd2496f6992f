import { createWriteStream, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openPromise as openZip } from 'yauzl';
import { localFile, type Source } from './sources';
import type { Workspace } from './workspace';

const SHAPEFILE_PARTS = ['.shp', '.shx', '.dbf'];
/** Where a shapefile's header holds the four sides of its box. */
const BOX = { offset: 36, sides: 4 };
/** The sea's polygons overlap the antimeridian a little. */
const MAX_DEG = 181;

async function unzipShapefile(zipFile: string, shapefile: string): Promise<void> {
  const zip = await openZip(zipFile);
  const missing = new Set(SHAPEFILE_PARTS);
  for await (const entry of zip.eachEntry()) {
    const extension = path.extname(entry.fileName).toLowerCase();
    if (path.basename(entry.fileName).startsWith('.') || !missing.delete(extension)) continue;
    const target = createWriteStream(shapefile.replace(/\.shp$/, extension));
    await pipeline(await zip.openReadStreamPromise(entry), target);
  }
  if (missing.size > 0) throw new Error(`it holds no ${[...missing].join(' or ')} file`);
}

/** A shapefile is several files, so an address must be that of a zip. */
export function checkSeaSource({ name, extension, remote }: Source): void {
  if (extension === '.zip') return;
  if (remote || extension !== '.shp')
    throw new Error(`--sea takes a .shp file or a .zip of one, not ${name}`);
  const parts = SHAPEFILE_PARTS.map((part) => name.slice(0, -extension.length) + part);
  const missing = parts.find((part) => !statSync(part, { throwIfNoEntry: false }));
  if (missing) throw new Error(`${missing} does not exist, and the shapefile needs it`);
}

/** tilemaker would take metres for degrees, and draw no sea without a word. */
async function isInDegrees(shapefile: string): Promise<boolean> {
  const file = await open(shapefile);
  const box = new Float64Array(BOX.sides);
  await file.read(box, 0, box.byteLength, BOX.offset).finally(() => file.close());
  return box.every((side) => Math.abs(side) <= MAX_DEG);
}

export async function seaShapefile(workspace: Workspace, sea: Source): Promise<string> {
  const file = await localFile(workspace, sea);
  const make = (output: string): Promise<void> =>
    unzipShapefile(file, output).catch(({ message }: Error) => {
      throw new Error(`${sea.name} is not a zipped shapefile: ${message}`);
    });
  const step = {
    name: 'sea',
    title: 'Sea polygons',
    inputs: [sea.name, sea.version],
    output: 'sea.shp',
    make,
  };
  const shapefile = sea.extension === '.zip' ? await workspace.run(step) : file;
  if (await isInDegrees(shapefile)) return shapefile;
  throw new Error(`${sea.name} is not in degrees: take the WGS 84 (EPSG:4326) polygons`);
}
