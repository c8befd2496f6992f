import { metresBetween } from '@sentier/core/geo/sphere';
import type { BundledTable } from './bundledTable';
import type { PostalTable } from './postalTable';

export const FAR_OFF_M = 10_000;

export interface EstimateErrors {
  count: number;
  medianM: number;
  p95M: number;
  /** How many are over `FAR_OFF_M`. */
  farOff: number;
}

/** How far the bundled table's estimates lie from La Poste's positions, for the communes that have both. */
export function estimateErrors({ communes }: BundledTable, postal: PostalTable): EstimateErrors {
  const errorsM = communes
    .flatMap(({ code, estimate }) => {
      const position = postal[code]?.position;
      return estimate && position ? metresBetween(estimate, position) : [];
    })
    .sort((a, b) => a - b);
  const at = (share: number): number => errorsM[Math.floor(errorsM.length * share)];
  return {
    count: errorsM.length,
    medianM: at(0.5),
    p95M: at(0.95),
    farOff: errorsM.filter((errorM) => errorM > FAR_OFF_M).length,
  };
}
