import { constants } from 'node:os';
import { Command } from 'commander';
import type { RegionSources } from '../building/buildRegion';
import { report } from './context';

export const buildRegionCommand = new Command('build-region')
  .description("build a region's map, terrain and paths; needs osmium and tilemaker")
  .usage('<dir> --osm <source...> --terrain <source> [--sea <source>]')
  .argument('<dir>', 'the region folder, which may be in use')
  .requiredOption('--osm <source...>', 'OpenStreetMap extracts (.osm.pbf)')
  .requiredOption(
    '--terrain <source>',
    'a terrain archive (.pmtiles or .mbtiles), which may cover the planet',
  )
  .option('--sea <source>', "for a coast: the sea's polygons, as a WGS 84 shapefile (.shp or .zip)")
  .addHelpText('after', '\nA source is a file or an http(s) address. docs/regions.md has a recipe.')
  .action(async (dir: string, sources: RegionSources) => {
    // An exit stops the program that is at work, which a signal alone would leave running.
    for (const signal of ['SIGINT', 'SIGTERM'] as const)
      process.once(signal, () => process.exit(128 + constants.signals[signal]));
    const { buildRegion } = await import('../building/buildRegion');
    await buildRegion(dir, sources, report);
    console.log(`The region is ready: set REGION_DIR=${dir}`);
  });
