// Makes a region's base map and path network from OpenStreetMap extracts. See docs/regions.md.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = `Usage: node scripts/region/build.js [--sea FILE.shp] [--low-memory] REGION_DIR EXTRACT.osm.pbf…

Writes basemap.mbtiles and paths.osm.pbf into REGION_DIR. Needs tilemaker 2 and osmium.
  --sea         shapefile of the sea's polygons, in WGS 84
  --low-memory  keeps tilemaker's working data on disk, inside REGION_DIR`;

const TOP_ZOOM = 14;

/** @param {number} minzoom */
const plain = (minzoom) => ({ minzoom, maxzoom: TOP_ZOOM });
/** @param {number} minzoom */
const simplified = (minzoom) => ({ ...plain(minzoom), simplify_below: 13, simplify_level: 0.00008 });

/** @param {string | undefined} sea */
function tilemakerConfig(sea) {
  return {
    layers: {
      place: plain(4),
      mountain_peak: plain(10),
      poi: plain(12),
      boundary: simplified(4),
      transportation: simplified(4),
      transportation_name: plain(14),
      waterway: simplified(8),
      water: simplified(4),
      water_name: plain(11),
      landcover: simplified(7),
      landuse: simplified(9),
      building: plain(14),
      ...(sea && { sea: { ...simplified(4), source: path.resolve(sea), write_to: 'water' } }),
    },
    settings: {
      minzoom: 4,
      maxzoom: TOP_ZOOM,
      basezoom: TOP_ZOOM,
      include_ids: false,
      combine_below: TOP_ZOOM,
      compress: 'gzip',
      name: 'Sentier',
      version: '1',
      description: 'OpenMapTiles schema. © OpenMapTiles © OpenStreetMap contributors',
    },
  };
}

/**
 * @param {string} program
 * @param {string[]} args
 */
function runTool(program, ...args) {
  const { status, signal, error } = spawnSync(program, args, { stdio: 'inherit' });
  if (error) throw new Error(`${program} could not be started (${error.message}). Is it installed?`);
  if (status !== 0)
    throw new Error(`${program} failed (${signal ?? `status ${status}`}). The region is unchanged.`);
}

/**
 * tilemaker needs the box that an extract covers, which not every extract states.
 * @param {string} extract
 */
function boxArguments(extract) {
  const ask = (/** @type {string[]} */ ...args) =>
    execFileSync('osmium', ['fileinfo', '--no-progress', ...args, extract], { encoding: 'utf8' }).replace(
      /[()\s]/g,
      '',
    );
  return ask('--get', 'header.boxes') ? [] : [`--bbox=${ask('--extended', '--get', 'data.bbox')}`];
}

function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sea: { type: 'string' }, 'low-memory': { type: 'boolean' }, help: { type: 'boolean' } },
  });
  const [region, ...extracts] = positionals.map((entry) => path.resolve(entry));
  if (values.help) return console.log(USAGE);
  if (extracts.length === 0) throw new Error(USAGE);
  const missing = [...extracts, values.sea].find((file) => file && !existsSync(file));
  if (missing) throw new Error(`${missing} does not exist`);

  mkdirSync(region, { recursive: true });
  const work = mkdtempSync(path.join(region, '.building-'));
  const inWork = (/** @type {string} */ name) => path.join(work, name);
  try {
    const paths = extracts.map((extract, i) => {
      runTool('osmium', 'tags-filter', extract, 'w/highway', '--output', inWork(`${i}.osm.pbf`));
      return inWork(`${i}.osm.pbf`);
    });
    runTool('osmium', 'merge', ...paths, '--output', inWork('paths.osm.pbf'));

    writeFileSync(inWork('config.json'), JSON.stringify(tilemakerConfig(values.sea)));
    // One extract at a time: a single box around France and its islands would be mostly ocean.
    extracts.forEach((extract, i) =>
      runTool(
        'tilemaker',
        ...['--input', extract, '--output', inWork('basemap.mbtiles')],
        ...['--config', inWork('config.json'), '--process', path.join(import.meta.dirname, 'tags.lua')],
        ...boxArguments(extract),
        ...(i > 0 ? ['--merge'] : []),
        ...(values['low-memory'] ? ['--store', inWork(`store-${i}`)] : []),
      ),
    );
    // Renamed only once both are whole, so that a running server never reads half a file.
    for (const name of ['basemap.mbtiles', 'paths.osm.pbf'])
      renameSync(inWork(name), path.join(region, name));
  } finally {
    rmSync(work, { recursive: true, force: true });
  }
}

try {
  main();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
