import { createWriteStream, statSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openPromise as openZip } from 'yauzl';
import { download, probe, type RemoteFile } from './remoteFile';
import { shortHash, type Workspace } from './workspace';

/** A file or an address that the operator named. */
export interface Source {
  /** The address, or the file's absolute path. */
  name: string;
  /** In lower case, with its dot. */
  extension: string;
  sizeBytes: number;
  /** Differs once the source has changed. */
  version: string;
  remote?: RemoteFile;
}

const SHAPEFILE_PARTS = ['.shp', '.shx', '.dbf'];

/** Checks that a source is there, without reading it. */
export async function findSource(given: string): Promise<Source> {
  if (/^https?:\/\//i.test(given)) {
    const remote = await probe(given);
    const extension = path.extname(new URL(given).pathname).toLowerCase();
    return { name: given, extension, sizeBytes: remote.sizeBytes ?? 0, version: remote.version, remote };
  }
  const stats = statSync(given, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${given} ${stats ? 'is not a file' : 'does not exist'}`);
  const version = `${stats.size} ${stats.mtimeMs}`;
  const extension = path.extname(given).toLowerCase();
  return { name: path.resolve(given), extension, sizeBytes: stats.size, version };
}

/** The source as a file on this machine, which is downloaded unless an earlier run has done so. */
export async function localFile(workspace: Workspace, source: Source): Promise<string> {
  const { name, extension, version, remote } = source;
  if (!remote) return name;
  return workspace.run({
    name: `download-${shortHash(name)}`,
    title: `Download of ${name}`,
    inputs: version,
    output: `source${extension}`,
    isResumable: true,
    make: (file) => download(remote, file, workspace.report),
  });
}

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

export async function seaShapefile(workspace: Workspace, sea: Source): Promise<string> {
  const file = await localFile(workspace, sea);
  if (sea.extension !== '.zip') return file;
  return workspace.run({
    name: 'sea',
    title: 'Sea polygons',
    inputs: [sea.name, sea.version],
    output: 'sea.shp',
    make: (shapefile) =>
      unzipShapefile(file, shapefile).catch(({ message }: Error) => {
        throw new Error(`${sea.name} is not a zipped shapefile: ${message}`);
      }),
  });
}
