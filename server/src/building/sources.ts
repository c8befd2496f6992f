import { statSync } from 'node:fs';
import path from 'node:path';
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
