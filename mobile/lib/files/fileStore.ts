import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './types';

const fileAt = (path: string): File => new File(Paths.document, path);

function makeRoomFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async download(url, path, { signal, onProgress } = {}) {
    await File.downloadFileAsync(url, makeRoomFor(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  },
  copyIn: async (sourceUri, path) => new File(sourceUri).copy(makeRoomFor(path), { overwrite: true }),
  uriOf: async (path) => fileAt(path).uri,
  async sizeBytes(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  async md5(path) {
    const file = fileAt(path);
    return file.exists ? file.md5 : null;
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};
