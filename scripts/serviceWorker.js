import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

// Stored under an address that nobody opens, so that it serves only when the network does not answer.
const OFFLINE_PAGE = 'index.html?offline';

// A signal too weak to answer is as bad as none. Workbox copies this as text, so it can refer to nothing outside.
const giveUpAfterFiveSeconds = {
  /** @param {{ request: Request }} fetching */
  requestWillFetch: async ({ request }) => new Request(request, { signal: AbortSignal.timeout(5_000) }),
};

/**
 * Writes `sw.js` into a finished web build, so that the app opens and guides with no network. The page always
 * comes from the server while it answers, and every file that it names has its version in its address: an update
 * shows at the next load. Nothing under /api is touched.
 * @param {string} webDir
 */
export async function writeServiceWorker(webDir) {
  const { generateSW } = await import('workbox-build');
  const maplibre = JSON.parse(readFileSync(path.join(ROOT, 'node_modules/maplibre-gl/package.json'), 'utf8'));
  /** @param {string} file */
  const addressOf = (file) => {
    if (file === 'index.html') return OFFLINE_PAGE;
    return file.startsWith('maplibre/') ? `${file}?v=${maplibre.version}` : file;
  };
  const { warnings } = await generateSW({
    swDest: path.join(webDir, 'sw.js'),
    globDirectory: webDir,
    globPatterns: ['index.html', '{_expo,assets,maplibre}/**/*'],
    // The default leaves out assets/node_modules, where the fonts and SQLite are.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    manifestTransforms: [
      (entries) => ({ manifest: entries.map((entry) => ({ ...entry, url: addressOf(entry.url) })) }),
    ],
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) => request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
        handler: 'NetworkOnly',
        options: { plugins: [giveUpAfterFiveSeconds], precacheFallback: { fallbackURL: OFFLINE_PAGE } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
