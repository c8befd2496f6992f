import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore } from './types';

const blobs = createStore('sentier-files', 'files');
const objectUrls = new Map<string, string>();

const blobAt = (path: string): Promise<Blob | undefined> => get<Blob>(path, blobs);

function releaseUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

export const fileStore: FileStore = {
  async download(url, path, { signal, onProgress } = {}) {
    // A damaged copy in the browser's cache would fail every later try.
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok || !response.body) throw new Error(`The download was answered with ${response.status}`);
    let receivedBytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        receivedBytes += chunk.byteLength;
        onProgress?.(receivedBytes);
        output.enqueue(chunk);
      },
    });
    const counted = new Response(response.body.pipeThrough(counter), { headers: response.headers });
    await set(path, await counted.blob(), blobs);
    releaseUrl(path);
    // Otherwise a browser short of space may drop the site's files without asking.
    void navigator.storage?.persist();
  },
  copyIn: (sourceUri, path) => fileStore.download(sourceUri, path),
  async uriOf(path) {
    const blob = await blobAt(path);
    if (!blob) throw new Error(`There is no file ${path}`);
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, url);
    return url;
  },
  sizeBytes: async (path) => (await blobAt(path))?.size ?? null,
  async md5(path) {
    const reader = (await blobAt(path))?.stream().getReader();
    if (!reader) return null;
    const hash = md5.create();
    for (let part = await reader.read(); !part.done; part = await reader.read()) hash.update(part.value);
    return bytesToHex(hash.digest());
  },
  list: async (folder) => (await keys<string>(blobs)).filter((path) => path.startsWith(`${folder}/`)),
  async remove(path) {
    await del(path, blobs);
    releaseUrl(path);
  },
  async freeBytes() {
    // Only a secure origin is told its quota.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
};
