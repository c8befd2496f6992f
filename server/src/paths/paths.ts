import type { Config } from '../config';

export interface Paths {
  close(): Promise<void>;
}

export function openPaths(
  _pathsFile: string | null,
  _config: Config,
  _report: (line: string) => void,
): Paths {
  return { close: async () => {} };
}
