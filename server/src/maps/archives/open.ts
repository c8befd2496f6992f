import { unreadableFileError } from '../regionError';
import type { Archive } from './archive';

const MAX_ZOOM = 26;

function checkRange({ minZoom, maxZoom, bounds }: Archive): void {
  const [west, south, east, north] = bounds;
  if (!(Number.isInteger(minZoom) && minZoom >= 0 && Number.isInteger(maxZoom) && maxZoom <= MAX_ZOOM))
    throw new Error('its zooms are impossible');
  if (minZoom > maxZoom) throw new Error('its lowest zoom is above its highest');
  const isOnEarth = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  if (!(bounds.length === 4 && isOnEarth && west < east && south < north))
    throw new Error('its bounds are impossible');
}

/** Opens a `.pmtiles` or `.mbtiles` file and hands it to `use`. Any failure becomes an error that names the file. */
export async function openArchive<T>(file: string, use: (archive: Archive) => Promise<T>): Promise<T> {
  let archive: Archive | undefined;
  try {
    archive = file.endsWith('.pmtiles')
      ? await (await import('./pmtiles')).openPmtiles(file)
      : await (await import('./mbtiles')).openMbtiles(file);
    checkRange(archive);
    return await use(archive);
  } catch (error) {
    archive?.close();
    throw unreadableFileError(file, error);
  }
}
