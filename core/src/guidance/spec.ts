// The numbers that the product's rules fix. Tuned values stand beside their use.

/** A turn is announced at these two distances. */
export const FAR_CUE_M = 100;
export const NEAR_CUE_M = 20;
/** A turn that is nearer than this when it becomes the next one gets no far cue. */
export const FAR_CUE_FLOOR_M = 80;
/** A turn this close after another is announced with it. */
export const CHAINED_TURN_M = 40;

/** The alert sounds after `fixes` in a row beyond `awayM`, each with `accuracyM` or better. */
export const OFF_ROUTE = { awayM: 40, fixes: 3, accuracyM: 25, repeatMs: 60_000 };
export const BACK_ON_ROUTE_M = 25;
export const WEAK_GPS_MS = 30_000;

/** A walker who sets off further than this from the trace is on the way to it. */
export const APPROACH_M = 150;
/** A hazard is announced this far before it begins. */
export const HAZARD_WARNING_M = 100;
