import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { departmentCodeOf, type BundledTable, type Commune } from './bundledTable';
import type { PostalTable } from './postalTable';
import { fromCapitals, nameKey } from './words';

export interface Locality extends Position {
  name: string;
  postalCodes: string[];
  departmentCode: string;
  /** For a village: the name of its commune. */
  commune?: string;
  population: number;
  approximate: boolean;
}

const POSITION_DECIMALS = 5;
/** Arles, the largest commune outside French Guiana, lies 15 km from its middle. */
const MAX_TOWN_FROM_MIDDLE_M = 16_000;
const GUIANA = '973';

const rounded = (deg: number): number => Number(deg.toFixed(POSITION_DECIMALS));

function middleOf(positions: readonly Position[]): Position | undefined {
  if (positions.length === 0) return undefined;
  const mean = (axis: keyof Position): number =>
    positions.reduce((sum, one) => sum + one[axis], 0) / positions.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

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

/**
 * Every place that has a position. A commune with none of its own takes the middle of those that share its postal code,
 * and a village takes its commune's: both are marked approximate. A commune with no such neighbour is left out.
 */
export function locatePlaces(bundled: BundledTable, postal: PostalTable): Locality[] {
  const communes = mergeCommunes(bundled, postal);
  const byPostalCode = new Map<string, Position[]>();
  for (const { position, postalCodes } of communes) {
    if (!position) continue;
    for (const code of postalCodes) byPostalCode.set(code, [...(byPostalCode.get(code) ?? []), position]);
  }

  const places: Locality[] = [];
  for (const { code, name, postalCodes, population, position, villages = [] } of communes) {
    const centre = position ?? middleOf(postalCodes.flatMap((one) => byPostalCode.get(one) ?? []));
    if (!centre || postalCodes.length === 0) continue;
    const departmentCode = departmentCodeOf(code);
    const add = (
      place: Pick<Locality, 'name' | 'postalCodes' | 'commune' | 'population'>,
      own?: Position,
    ): void => {
      const { lat, lng } = own ?? centre;
      places.push({
        name: place.name,
        postalCodes: place.postalCodes,
        commune: place.commune,
        population: place.population,
        departmentCode,
        lat: rounded(lat),
        lng: rounded(lng),
        approximate: !own,
      });
    };
    add({ name, postalCodes, population }, position);

    const localities = new Map(postal[code]?.localities.map((one) => [nameKey(one.name), one]));
    if (localities.size > 0) localities.delete(nameKey(name));
    for (const village of villages) {
      const key = nameKey(village.name);
      const ownCode = localities.get(key)?.postalCode;
      localities.delete(key);
      add(
        {
          name: village.name,
          postalCodes: ownCode ? [ownCode] : postalCodes,
          commune: name,
          population: village.population ?? 0,
        },
        village.position ?? postal[village.code ?? '']?.position,
      );
    }
    for (const locality of localities.values()) {
      add({
        name: fromCapitals(locality.name),
        postalCodes: [locality.postalCode],
        commune: name,
        population: 0,
      });
    }
  }
  return places;
}
