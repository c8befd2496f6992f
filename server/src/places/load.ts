import type { Db } from '../db/tables';
import { readBundledTable } from './bundledTable';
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
  const places = locatePlaces(bundled, await storePostalTable(db, table));
  const approximate = places.filter((place) => place.approximate && !place.commune).length;
  return [
    `Loaded ${communes.length} communes, ${located} with a position. Left out ${outside} rows outside the departments.`,
    `Search now knows ${places.length} places; ${approximate} communes have only an approximate position.`,
    ...(located === 0 ? [NO_POSITIONS] : []),
  ].join('\n');
}
