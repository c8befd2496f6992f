import type { JsonText } from '../db/columns';

export interface PlaceTables {
  /** One row: what `sentier places` has loaded. `edition` goes up with each load. */
  postalTable: { edition: number; communes: JsonText };
}
