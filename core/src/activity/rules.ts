// The specification's numbers for activities and points.
export const USABLE_ACCURACY_M = 50;
export const POINTS_PER_HOUR = 100;
export const MIN_EARNING_SEC = 600;
export const MAX_PLAUSIBLE_KMH = { hike: 8, cycle: 40 };
export const MAX_POINTS_PER_DAY = 1000;
export const MAX_EARNING_AGE_DAYS = 30;
