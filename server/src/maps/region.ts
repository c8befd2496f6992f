import type { Position } from '@sentier/core/geo/sphere';
import type { Config } from '../config';

export interface Region {
  isSample: boolean;
  pathsFile: string | null;
  routesDir: string | null;
  /** Raw terrain heights in metres, one for each point, or null unless the terrain covers them all. */
  heightsAt(points: readonly Position[]): Promise<number[] | null>;
  close(): Promise<void>;
}

export async function openRegion(config: Config, _report: (line: string) => void): Promise<Region> {
  return {
    isSample: !config.REGION_DIR,
    pathsFile: null,
    routesDir: null,
    heightsAt: async () => null,
    close: async () => {},
  };
}
