import fc from 'fast-check';

// The filters as the documentation words them, written apart from the code that they check.
const BANDS = {
  length: { edges: [0, 5, 10, 15, 25, 50], read: (route) => route.distanceM, unit: 1000 },
  duration: { edges: [0, 60, 120, 240, 360], read: (route) => route.durationMin, unit: 1 },
  gain: { edges: [0, 100, 300, 600, 900], read: (route) => route.gainM, unit: 1 },
};
const bandNames = ({ edges }) => edges.map((from, i) => `${from}-${edges[i + 1] ?? ''}`);

const VALUES = {
  activity: ['hike', 'cycle'],
  difficulty: ['easy', 'medium', 'hard'],
  length: bandNames(BANDS.length),
  duration: bandNames(BANDS.duration),
  gain: bandNames(BANDS.gain),
  loop: ['true'],
  shape: ['loop', 'out_and_back', 'one_way'],
};

function has(route, name, value) {
  if (name === 'loop') return route.shape === 'loop';
  if (!BANDS[name]) return route[name] === value;
  const { read, unit } = BANDS[name];
  const [from, to] = value.split('-');
  return read(route) >= from * unit && (to === '' || read(route) < to * unit);
}

/** The routes that match. Each carries its exact `awayM`. */
export function plainScan(routes, criteria) {
  const passes = (route, name) =>
    criteria[name].length === 0 || criteria[name].some((value) => has(route, name, value));
  return routes.filter(
    (route) =>
      route.awayM <= criteria.radiusKm * 1000 && Object.keys(VALUES).every((name) => passes(route, name)),
  );
}

export function plainCounts(routes, criteria) {
  const counts = (name) =>
    VALUES[name].map((value) => plainScan(routes, { ...criteria, [name]: [value] }).length);
  return {
    total: plainScan(routes, criteria).length,
    options: Object.fromEntries(Object.keys(VALUES).map((name) => [name, counts(name)])),
  };
}

const onOrNearEdges = ({ edges, unit }) =>
  fc.oneof(
    fc
      .tuple(fc.constantFrom(...edges), fc.integer({ min: -1, max: 1 }))
      .map(([edge, off]) => Math.max(0, edge * unit + off)),
    fc.nat(edges.at(-1) * unit * 3),
  );

export const anyRoute = fc.record({
  activity: fc.constantFrom(...VALUES.activity),
  difficulty: fc.constantFrom(...VALUES.difficulty),
  shape: fc.constantFrom(...VALUES.shape),
  ratingAvg: fc.constantFrom(0, 3, 4.5, 4.67, 5),
  ratingCount: fc.nat(3),
  distanceM: onOrNearEdges(BANDS.length),
  durationMin: onOrNearEdges(BANDS.duration),
  gainM: onOrNearEdges(BANDS.gain),
  awayM: fc.oneof(
    fc
      .tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom(-0.001, 0, 0.001))
      .map(([step, offM]) => step * 5000 + offM),
    fc.nat(110_000),
  ),
});

export const anyCriteria = fc.record({
  radiusKm: fc.integer({ min: 1, max: 20 }).map((step) => step * 5),
  ...Object.fromEntries(
    Object.entries(VALUES).map(([name, values]) => [name, fc.oneof(fc.constant([]), fc.subarray(values))]),
  ),
});

const byNearness = (a, b) => a.awayM - b.awayM;
/** Each order as the documentation words it. Ties go by ID. */
export const PLAIN_ORDERS = {
  nearest: byNearness,
  duration: (a, b) => a.durationMin - b.durationMin || byNearness(a, b),
  rating: (a, b) => b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount || byNearness(a, b),
};
export const anySort = fc.constantFrom(...Object.keys(PLAIN_ORDERS));
