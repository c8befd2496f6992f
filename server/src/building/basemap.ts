import { readFileSync } from 'node:fs';
import { rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runProgram } from '../osm/programs';
import { packageFile } from '../packageFile';
import type { Extract } from './extracts';
import { throttled } from './progress';
import { fingerprint, type Workspace } from './workspace';

const PROFILE = packageFile('server/content/tilemaker/profile.lua');
const CONFIG = packageFile('server/content/tilemaker/config.json');

interface BasemapOptions {
  shapefile?: string;
  /** Keeps tilemaker's working data on disk. */
  isLowOnMemory: boolean;
}

function tilemakerConfig(shapefile?: string): object {
  const config = JSON.parse(readFileSync(CONFIG, 'utf8'));
  if (shapefile) config.layers.sea = { ...config.layers.water, source: shapefile, write_to: 'water' };
  return config;
}

/** Draws the extracts as vector tiles, with tilemaker 2 or 3: the options used here are the same in both. */
export function buildBasemap(
  workspace: Workspace,
  extracts: Extract[],
  { shapefile, isLowOnMemory }: BasemapOptions,
): Promise<string> {
  const config = tilemakerConfig(shapefile);
  const files = [...extracts.map(({ file }) => file), ...(shapefile ? [shapefile] : [])];
  return workspace.run({
    name: 'basemap',
    title: 'Base map',
    inputs: [config, readFileSync(PROFILE, 'utf8'), files.map((file) => [file, fingerprint(file)])],
    output: 'basemap.mbtiles',
    async make(output) {
      const scratch = (name: string): string => path.join(path.dirname(output), name);
      await writeFile(scratch('config.json'), JSON.stringify(config));
      const progress = throttled(workspace.report);
      // One extract at a time: a single box around France and its islands would be mostly ocean.
      for (const [i, { file, extent }] of extracts.entries()) {
        // tilemaker goes by a file's extension.
        await symlink(file, scratch(`${i}.osm.pbf`));
        const args = [
          ...['--input', scratch(`${i}.osm.pbf`), '--output', output, `--bbox=${extent}`],
          ...['--config', scratch('config.json'), '--process', PROFILE],
          ...(i > 0 ? ['--merge'] : []),
          ...(isLowOnMemory ? ['--store', scratch('store')] : []),
        ];
        await runProgram('tilemaker', args, (line) => progress(`Base map: ${line}`));
        for (const name of ['store', `${i}.osm.pbf`])
          await rm(scratch(name), { recursive: true, force: true });
      }
    },
  });
}
