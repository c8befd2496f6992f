import type { Trace } from '@sentier/core/geo/trace';
import { withOwnHeights, withoutHeights } from '@sentier/core/route/heights';
import { joinParts } from './joinParts';
import { openSourceFile } from './sourceFile';

/** The line of the one route in a GPX or GeoJSON file, as an import would join it. Every point has `ele`, or none has. */
export async function readRouteLine(file: string): Promise<Trace> {
  const { count, entries } = await openSourceFile(file);
  if (count > 1) throw new Error(`The file holds ${count} routes; give a file with one`);
  let line: Trace = [];
  for await (const entry of entries) line = joinParts(entry.read().parts);
  if (line.length < 2) throw new Error('The route has fewer than 2 points');
  return withOwnHeights(line) ?? withoutHeights(line);
}
