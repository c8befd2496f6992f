import path from 'node:path';

/** Something wrong with the region's files, in words for the operator. */
export class RegionError extends Error {}

export function unreadableFileError(file: string, cause: unknown): RegionError {
  if (cause instanceof RegionError) return cause;
  const reason = cause instanceof Error ? cause.message.split('\n')[0] : String(cause);
  return new RegionError(
    `The region's ${path.basename(file)} cannot be read (${reason}). Copy or build it again.`,
  );
}
