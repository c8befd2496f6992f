// The layers of each tree, from the top. A folder or file imports only from the layers below its own, types aside.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const LAYERS = {
  'core/src': ['api', 'guidance download', 'activity search map', 'route', 'geo language', 'binarySearch'],
  'server/src': [
    'cli',
    'commands',
    'app services',
    'backup building moderation replay',
    'accounts activities favorites importing search submissions',
    'advice loyalty maps notices places reviews',
    'photos',
    'catalog users',
    'paths',
    'osm workers',
    'db http',
    'config packageFile',
  ],
  mobile: ['app index', 'components', 'lib', 'assets'],
  'mobile/components': [
    'discover moderation shell',
    'create',
    'detail',
    'walk reviews search',
    'activities',
    'route',
    'account advice downloads favorites loyalty map photos',
    'ui',
  ],
  'mobile/lib': [
    'startup sync',
    'notices',
    'activities drafts reviews search',
    'walk detail',
    'map',
    'advice downloads favorites loyalty moderation photos',
    'outbox',
    'session',
    'api',
    'storage files location audio',
    'navigation',
    'i18n prompts haptics theme',
  ],
};

/** The zones of ESLint's `no-restricted-paths`. Throws for a source folder that has no layer. */
export function layerZones() {
  return Object.entries(LAYERS).flatMap(([tree, layers]) => {
    const entries = readdirSync(path.join(ROOT, tree)).filter((name) => name !== '__tests__');
    const parts = entries.flatMap((name) => {
      const depth = layers.findIndex((layer) => layer.split(' ').includes(path.parse(name).name));
      if (depth < 0 && tree !== 'mobile')
        throw new Error(`${tree}/${name} has no layer in scripts/layers.js`);
      return depth < 0 ? [] : [{ place: path.join(ROOT, tree, name), depth }];
    });
    return parts.flatMap(({ place, depth }) => {
      const from = parts.filter((other) => other.depth <= depth && other.place !== place);
      const message = 'Folders import only downward: see scripts/layers.js.';
      return from.length > 0 ? [{ target: place, from: from.map((other) => other.place), message }] : [];
    });
  });
}
