import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium that `CHROMIUM` names, or the one on the PATH. Without either, Playwright uses its own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM ||
    NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync)
  );
}
