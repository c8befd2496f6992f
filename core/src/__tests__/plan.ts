import { M_PER_DEG_LAT, RAD_PER_DEG } from '../geo/sphere';

const ORIGIN = { lat: 45.1, lng: 3.1 };
const rounded = (deg) => Math.round(deg * 1e7) / 1e7;

/** The place `[east, north]` metres from a spot in the Massif Central, with a height if there is a third number. */
export const onPlan = ([eastM, northM, ele]) => ({
  lat: rounded(ORIGIN.lat + northM / M_PER_DEG_LAT),
  lng: rounded(ORIGIN.lng + eastM / M_PER_DEG_LAT / Math.cos(ORIGIN.lat * RAD_PER_DEG)),
  ...(ele !== undefined && { ele }),
});

export const planLine = (...corners) => corners.map(onPlan);

/** The corners of twelve hairpins that climb northwards from `[0, 0]`, `widthM` apart. */
export const hairpins = (widthM = 15) =>
  Array.from({ length: 14 }, (_, i) => [i % 2 === 0 ? 0 : 120, i * widthM]);

/** Turns as `['left 500', 'arrive 900']`, to the nearest 5 m. */
export const spoken = (turns) =>
  turns.map(({ maneuver, distanceFromStartM }) => `${maneuver} ${Math.round(distanceFromStartM / 5) * 5}`);
