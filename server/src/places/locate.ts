import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { departmentCodeOf, type BundledTable, type Commune } from './bundledTable';
import { inSlices } from './inSlices';
import { roundedPosition, type NamedPlace } from './place';
import type { PostalTable } from './postalTable';
import { fromCapitals, nameKey } from '@sentier/core/search/text/words';

/** Arles, the largest commune outside French Guiana, lies 15 km from its middle. */
const MAX_TOWN_FROM_MIDDLE_M = 16_000;
const GUIANA = '973';

/**
 * La Poste gives the middle of the territory, which in the mountains can be a glacier, so the town's own position wins,
 * unless it is too far away to be in the commune.
 */
function bestPosition({ code, position: town }: Commune, middle?: Position): Position | undefined {
  if (!town || !middle) return town ?? middle;
  return departmentCodeOf(code) !== GUIANA && metresBetween(town, middle) > MAX_TOWN_FROM_MIDDLE_M
    ? middle
    : town;
}

/** The bundled communes with La Poste's codes and positions, and those that only La Poste lists. */
function mergeCommunes({ communes }: BundledTable, postal: PostalTable): Commune[] {
  const bundledCodes = new Set(
    communes.flatMap(({ code, villages = [] }) => [code, ...villages.map((one) => one.code)]),
  );
  const others = Object.entries(postal)
    .filter(([code]) => !bundledCodes.has(code))
    .map(([code, { name }]): Commune => ({ code, name: fromCapitals(name), postalCodes: [], population: 0 }));
  return [...communes, ...others].map((commune) => {
    const listed = postal[commune.code];
    if (!listed) return commune;
    const position = bestPosition(commune, listed.position);
    return {
      ...commune,
      position,
      postalCodes: [...new Set([...commune.postalCodes, ...listed.postalCodes])],
    };
  });
}

/** A commune's villages: those of the bundled table, then those that have a line of their own in La Poste's. */
function villagesOf({ code, name, postalCodes, villages = [] }: Commune, postal: PostalTable) {
  const localities = new Map(postal[code]?.localities.map((one) => [nameKey(one.name), one]));
  if (localities.size > 0) localities.delete(nameKey(name));
  const bundled = villages.map((village) => {
    const key = nameKey(village.name);
    const ownCode = localities.get(key)?.postalCode;
    localities.delete(key);
    return {
      name: village.name,
      postalCodes: ownCode ? [ownCode] : postalCodes,
      population: village.population ?? 0,
      position: village.position ?? postal[village.code ?? '']?.position,
    };
  });
  const listed = [...localities.values()].map((locality) => ({
    name: fromCapitals(locality.name),
    postalCodes: [locality.postalCode],
    population: 0,
    position: undefined,
  }));
  return [...bundled, ...listed];
}

/**
 * Every commune and village. A commune with no position of its own takes the bundled estimate or, if only La Poste lists
 * it, that of a commune with its postal code. A village takes its commune's. These are marked approximate.
 */
export async function locatePlaces(bundled: BundledTable, postal: PostalTable): Promise<NamedPlace[]> {
  const communes = mergeCommunes(bundled, postal);
  const byPostalCode = new Map<string, Position>();
  for (const { position, postalCodes } of communes) {
    if (position) for (const code of postalCodes) byPostalCode.set(code, position);
  }

  const places: NamedPlace[] = [];
  await inSlices(communes, (commune) => {
    const centre = commune.position ?? commune.estimate ?? byPostalCode.get(commune.postalCodes[0]);
    if (!centre) return;
    for (const place of [commune, ...villagesOf(commune, postal)]) {
      const { lat, lng } = roundedPosition(place.position ?? centre);
      places.push({
        name: place.name,
        kind: place === commune ? 'commune' : 'village',
        postalCodes: place.postalCodes,
        departmentCode: departmentCodeOf(commune.code),
        commune: place === commune ? undefined : commune.name,
        population: place.population,
        lat,
        lng,
        approximate: !place.position,
      });
    }
  });
  return places;
}
