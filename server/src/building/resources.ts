import { lstatSync, readdirSync, statfsSync } from 'node:fs';
import { freemem } from 'node:os';
import path from 'node:path';
import { formatBytes } from './progress';

export interface Resources {
  diskBytes: number;
  memoryBytes: number;
}

export interface BuildSize {
  /** The size of each extract. */
  extractBytes: number[];
  /** What is downloaded or unpacked. */
  downloadBytes: number;
}

/** Each need is a fixed part, and so many bytes for each byte of extract. docs/regions.md has the measurements. */
const NEEDS = {
  /** The outputs, and the scratch files of the path graph. */
  disk: { fixedBytes: 100e6, perByte: 7 },
  /** tilemaker's working data, which is in memory or else on disk. It takes one extract at a time. */
  workingData: { fixedBytes: 0.6e9, perByte: 5 },
  /** osmium's tables of IDs are nearly as large for a valley as for a country. */
  memory: { fixedBytes: 1.1e9, perByte: 1 },
};

const need = (kind: keyof typeof NEEDS, bytes: number): number =>
  NEEDS[kind].fixedBytes + NEEDS[kind].perByte * bytes;

/** The disk that a build can count on includes what its earlier runs have filled. */
export function availableResources(workFolder: string): Resources {
  const { bavail, bsize } = statfsSync(workFolder);
  const heldBytes = readdirSync(workFolder, { recursive: true, encoding: 'utf8' })
    .map((entry) => lstatSync(path.join(workFolder, entry)).size)
    .reduce((sum, size) => sum + size, 0);
  // `process.availableMemory` counts a container's file cache as used.
  const memoryBytes = Math.min(freemem(), process.constrainedMemory() || Infinity);
  return { diskBytes: bavail * bsize + heldBytes, memoryBytes };
}

/** Throws unless the build fits. Tells whether it fits only with tilemaker's working data on disk. */
export function checkResources(
  { extractBytes, downloadBytes }: BuildSize,
  available: Resources,
): { isLowOnMemory: boolean } {
  const totalBytes = extractBytes.reduce((sum, bytes) => sum + bytes, 0);
  const workingBytes = need('workingData', Math.max(...extractBytes));
  const memoryBytes = need('memory', totalBytes);
  const isLowOnMemory = memoryBytes + workingBytes > available.memoryBytes;
  const diskBytes = downloadBytes + need('disk', totalBytes) + (isLowOnMemory ? workingBytes : 0);
  const shortages = [
    { what: 'memory', neededBytes: memoryBytes, freeBytes: available.memoryBytes },
    { what: 'disk space', neededBytes: diskBytes, freeBytes: available.diskBytes },
  ].filter(({ neededBytes, freeBytes }) => neededBytes > freeBytes);
  if (shortages.length === 0) return { isLowOnMemory };
  const needs = shortages.map(
    ({ what, neededBytes, freeBytes }) =>
      `about ${formatBytes(neededBytes)} of ${what} (${formatBytes(freeBytes)} is free)`,
  );
  throw new Error(`This build needs ${needs.join(' and ')}. Free some, or use smaller extracts`);
}
