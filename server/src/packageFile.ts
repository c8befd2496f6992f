import path from 'node:path';

/** A file that ships with Sentier. This module lies two folders below the package's root, built or not. */
export function packageFile(...parts: string[]): string {
  return path.join(import.meta.dirname, '../..', ...parts);
}
