import { readFile } from 'node:fs/promises';
import { withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { withOwnHeights, withoutHeights } from '@sentier/core/route/heights';
import { readGpx } from './gpx';

/** The line of the one route in a GPX or GeoJSON file. */
export async function readRouteLine(file: string): Promise<Trace> {
  const points: Trace = /\.gpx$/i.test(file)
    ? (await readGpx(file))[0].segments.flat()
    : JSON.parse(await readFile(file, 'utf8')).features[0].geometry.coordinates.map(
        ([lng, lat, ele]: number[]) => ({ lat, lng, ele }),
      );
  const line = withoutRepeats(points);
  return withOwnHeights(line) ?? withoutHeights(line);
}
