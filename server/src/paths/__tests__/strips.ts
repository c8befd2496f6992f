// Each case has a strip of its own, which runs north from `eastM`.
export const north = (eastM, ...northsM) => northsM.map((northM) => [eastM, northM]);
export const box = (west, south, east, top) => [
  [west, south],
  [east, south],
  [east, top],
  [west, top],
  [west, south],
];
/** A path of 1,000 m whose middle 200 m has these tags. */
export const strip = (eastM, tags) => [
  { corners: north(eastM, 0, 400), sac_scale: 'hiking' },
  { corners: north(eastM, 400, 500, 600), ...tags },
  { corners: north(eastM, 600, 1000), highway: 'track' },
];
export const TAGGED = [
  [{ sac_scale: 'mountain_hiking' }, []],
  [{ sac_scale: 'demanding_mountain_hiking' }, ['demanding']],
  [{ sac_scale: 'alpine_hiking' }, ['alpine']],
  [{ sac_scale: 'T3;T5', access: 'no' }, ['alpine']],
  [{ highway: 'via_ferrata' }, ['via_ferrata']],
  [{ via_ferrata_scale: '2+' }, ['via_ferrata']],
  [{ highway: 'steps', name: 'Via Ferrata du Roc' }, ['via_ferrata']],
  [{ highway: 'steps', name: 'Accès à la via ferrata' }, []],
  [{ ladder: 'yes' }, ['ladder']],
  [{ safety_rope: 'yes', sac_scale: 'alpine_hiking' }, ['alpine', 'ladder']],
  [{ ladder: 'no', safety_rope: 'no' }, []],
];
export const eastOf = (i) => i * 1000;
