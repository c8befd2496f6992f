import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { readBundledTable } from './bundledTable';

let towns: { name: string; position: Position }[] | undefined;

/** Among the communes whose own position the bundled table has. */
export function nearestCommuneName(from: Position): string {
  towns ??= readBundledTable().communes.flatMap(({ name, position }) => (position ? { name, position } : []));
  let nearest = { name: '', awayM: Infinity };
  for (const { name, position } of towns) {
    const awayM = metresBetween(from, position);
    if (awayM < nearest.awayM) nearest = { name, awayM };
  }
  return nearest.name;
}
