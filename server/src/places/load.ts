import type { Db } from '../db/tables';
import { readBundledTable } from './bundledTable';
import { estimateErrors, FAR_OFF_M } from './estimateErrors';
import { readLaPoste } from './laPoste';
import { locatePlaces } from './locate';
import { storePostalTable } from './postalTable';

const NO_POSITIONS = `This edition has no positions, so it only adds postal codes and village names.
For positions, export the same table from datanova.laposte.fr with its _geopoint column.`;

/** Loads La Poste's table, whole or not at all, and gives a report for the operator. */
export async function loadPlaces(db: Db, file: string): Promise<string> {
  const bundled = readBundledTable();
  const { table, outside } = await readLaPoste(file, bundled).catch((error: Error) => {
    throw new Error(`${file}: ${error.message}. Nothing was loaded.`);
  });
  const communes = Object.values(table);
  const located = communes.filter(({ position }) => position).length;
  const places = await locatePlaces(bundled, await storePostalTable(db, table));
  const approximate = places.filter((place) => place.approximate && !place.commune).length;
  const { count, medianM, p95M, farOff } = estimateErrors(bundled, table);
  const km = (metres: number): string => `${Number((metres / 1000).toFixed(1))} km`;
  const errors = `That corrects ${count} estimates, which were ${km(medianM)} off at the median and ${km(p95M)} at the 95th percentile; ${farOff} were over ${km(FAR_OFF_M)} off.`;
  return [
    `Loaded ${communes.length} communes, ${located} with a position. Left out ${outside} rows outside the departments.`,
    ...(count > 0 ? [errors] : []),
    `Search now knows ${places.length} places; ${approximate} communes have only an approximate position.`,
    ...(located === 0 ? [NO_POSITIONS] : []),
  ].join('\n');
}
