import type { PlaceKind } from '@sentier/core/api/places';
import type { Position } from '@sentier/core/geo/sphere';

export interface NamedPlace extends Position {
  name: string;
  kind: PlaceKind;
  /** Empty, as `departmentCode` is null, for a feature of the map that lies outside France or in the sample valley. */
  postalCodes: string[];
  departmentCode: string | null;
  /** The commune that a village is part of, or the one nearest to a feature of the map. */
  commune?: string;
  /** For a feature of the map, that of a village which is searched for as often. */
  population: number;
  approximate: boolean;
}

const POSITION_DECIMALS = 5;

export function roundedPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(POSITION_DECIMALS)), lng: Number(lng.toFixed(POSITION_DECIMALS)) };
}
