import path from 'node:path';

/** Something wrong with the region's files, in words for the operator. */
export class RegionFault extends Error {}

export function damaged(file: string, cause: unknown): RegionFault {
  if (cause instanceof RegionFault) return cause;
  const reason = cause instanceof Error ? cause.message.split('\n')[0] : String(cause);
  return new RegionFault(
    `The region's ${path.basename(file)} cannot be read (${reason}). Copy or build it again.`,
  );
}
