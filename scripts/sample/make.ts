// Makes the sample region, a made-up valley: npx tsx scripts/sample/make.ts. Needs tilemaker and osmium.
// Its map and paths go through the same profile and filter as a real region's.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tileExtent } from '@sentier/core/map/tiles';
import { PATHS_FILTER } from '../../server/src/paths/groundTags';
import { ROOT, run } from '../run.js';
import { HOME_TILE } from './plane';
import { SAMPLE_ROUTES } from './routes';
import { drawValley } from './scenery';
import { writeTerrain } from './terrain';

const sample = path.join(ROOT, 'sample');
const work = mkdtempSync(path.join(tmpdir(), 'sentier-sample-'));
const [text, extract] = ['valley.opl', 'valley.osm.pbf'].map((name) => path.join(work, name));

writeFileSync(text, drawValley().toString());
// Cutting to the valley's own box changes nothing but the header, where tilemaker looks for the bounds.
const box = tileExtent(HOME_TILE).map((degrees, i) => (degrees + (i < 2 ? 1e-4 : -1e-4)).toFixed(6));
run('osmium', ['extract', '--bbox', box.join(), '--set-bounds', text, '--output', extract]);
const [profile, basemap] = [path.join(ROOT, 'server/content/tilemaker'), path.join(sample, 'basemap.mbtiles')];
rmSync(basemap, { force: true });
run('tilemaker', [
  ...['--input', extract, '--output', basemap],
  ...['--config', path.join(profile, 'config.json'), '--process', path.join(profile, 'profile.lua')],
]);
run('osmium', ['tags-filter', extract, ...PATHS_FILTER, '--overwrite', '--output', path.join(sample, 'paths.osm.pbf')]);
rmSync(work, { recursive: true });

rmSync(path.join(sample, 'terrain.mbtiles'), { force: true });
await writeTerrain(path.join(sample, 'terrain.mbtiles'));
mkdirSync(path.join(sample, 'routes'), { recursive: true });
writeFileSync(path.join(sample, 'routes/val-imaginaire.geojson'), `${JSON.stringify(SAMPLE_ROUTES)}\n`);
