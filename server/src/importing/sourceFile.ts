import { open, stat } from 'node:fs/promises';
import { openGeoJson } from './geojson';
import { openGpx } from './gpxRoutes';
import { openOsmExtract } from './osm/relations';
import type { FieldNames, SourceFile } from './sourceRoute';

const HEAD_BYTES = 4096;
/** The first block of a PBF file has this type, after its length and its field's key. */
const PBF_START = /^.{6}OSMHeader/s;

async function headOf(file: string): Promise<string> {
  const stats = await stat(file).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(code === 'ENOENT' ? 'No such file' : message);
  });
  if (!stats.isFile()) throw new Error('Not a file; name the route files themselves');
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEAD_BYTES)).finally(() => handle.close());
  return buffer.toString('utf8', 0, bytesRead);
}

/** Opens GPX, GeoJSON or an OpenStreetMap extract, whatever the file is called. Throws an Error that names the cause. */
export async function openSourceFile(file: string, chosen: FieldNames = {}): Promise<SourceFile> {
  const head = await headOf(file);
  if (PBF_START.test(head)) return openOsmExtract(file);
  const opening = /^[\s\0\uFFFD]*(.?)/.exec(head)?.[1];
  if (!opening) throw new Error('The file is empty');
  if (!'<{['.includes(opening))
    throw new Error('Not GPX, GeoJSON or an .osm.pbf extract. If it is an archive, unpack it first');
  if (opening !== '<' && head.includes('\0'))
    throw new Error('The text is not UTF-8; save the file as UTF-8');
  const source = await (opening === '<' ? openGpx(file) : openGeoJson(file, chosen));
  if (source.count === 0) throw new Error('The file holds no track or line');
  return source;
}
