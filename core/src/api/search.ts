import { z } from 'zod';
import { positionSchema, routeSummarySchema } from '../route/model';
import type { Criteria } from '../search/criteria';
import { FILTER_NAMES, FILTERS, type FilterName } from '../search/filters';
import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../search/radius';
import { DEFAULT_SORT, SORTS } from '../search/sort';
import type { Endpoint } from './endpoint';
import { numberParam, optionalPositionQuery, positionQuery } from './query';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

/** `a,b`, or the parameter given twice. */
function valuesParam<Value extends string>(values: readonly Value[]) {
  return z
    .union([z.string(), z.array(z.string()).readonly()])
    .transform((given, context) => {
      const asked = [given].flat().flatMap((list) => list.split(',').map((value) => value.trim()));
      if (asked.some((value) => value && !values.includes(value as Value))) {
        context.addIssue(`Expected one or more of ${values.join(', ')}`);
      }
      return values.filter((value) => asked.includes(value));
    })
    .default([])
    .describe(`One or more of ${values.join(', ')}, with commas between`);
}

export const criteriaQuery = z.object({
  radiusKm: numberParam(z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
  activity: valuesParam(FILTERS.activity.values),
  difficulty: valuesParam(FILTERS.difficulty.values),
  length: valuesParam(FILTERS.length.values),
  duration: valuesParam(FILTERS.duration.values),
  gain: valuesParam(FILTERS.gain.values),
  loop: z
    .enum(['true', 'false', ''], 'Expected true or false')
    .optional()
    .transform((value) => FILTERS.loop.values.filter((only) => only === value))
    .describe('`true` keeps loops only, as `shape=loop` does. `false` is the same as leaving it out'),
  shape: valuesParam(FILTERS.shape.values),
} satisfies Record<FilterName | 'radiusKm', z.ZodType>);

/** The reverse of `criteriaQuery`. */
export function toCriteriaQuery(criteria: Criteria): z.input<typeof criteriaQuery> {
  const lists = FILTER_NAMES.map((name) => [name, criteria[name].join(',')]).filter(([, list]) => list);
  return { radiusKm: criteria.radiusKm, ...Object.fromEntries(lists) };
}

// Strict, so that a misspelt filter is not answered with routes that it should have left out.
const matchesQuery = z.strictObject({ ...positionQuery.shape, ...criteriaQuery.shape });

const foundRouteSchema = routeSummarySchema.extend({
  awayM: z.int().describe('Great-circle distance to the start'),
});
export type FoundRoute = z.infer<typeof foundRouteSchema>;

export const findRoutes = {
  method: 'GET',
  path: '/api/routes',
  summary: 'Published routes that start within a radius and match the filters',
  access: 'guest',
  query: matchesQuery.extend({
    sort: z
      .enum(SORTS, `Expected one of ${SORTS.join(', ')}`)
      .default(DEFAULT_SORT)
      .describe('Nearest start, shortest duration or best rating first'),
    limit: numberParam(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
    cursor: z
      .string()
      .max(200)
      .optional()
      .describe('The `nextCursor` of the page before, for the same search'),
  }),
  response: z.object({ total: z.int(), items: z.array(foundRouteSchema), nextCursor: z.string().nullable() }),
} as const satisfies Endpoint;

export const getFacetCounts = {
  method: 'GET',
  path: '/api/routes/counts',
  summary: 'How many routes around a place fall in each combination of filter values and each 5 km ring',
  access: 'guest',
  query: positionQuery,
  response: z.object({ census: z.array(z.array(z.int())).describe('Its form is in docs/search.md') }),
} as const satisfies Endpoint;

export const getPins = {
  method: 'GET',
  path: '/api/routes/pins',
  summary: 'Where every match of a search starts',
  access: 'guest',
  query: matchesQuery,
  response: z.object({
    total: z.int(),
    pins: z.string().describe('An encoded polyline with 5 decimals: one point for each route, in no order'),
  }),
} as const satisfies Endpoint;

const routeAreaSchema = positionSchema.extend({
  name: z.string().nullable().describe('The nearest commune. Null for the made-up sample valley'),
  awayM: z.int().nullable(),
  isMatch: z.boolean().describe('False where no route anywhere passes the filters, which were then left out'),
});
export type RouteArea = z.infer<typeof routeAreaSchema>;

export const getNearestArea = {
  method: 'GET',
  path: '/api/routes/nearest',
  summary: 'Where the nearest match starts, however far. With no position, where matches are most numerous',
  access: 'guest',
  query: optionalPositionQuery.safeExtend(criteriaQuery.shape),
  response: z.object({ area: routeAreaSchema.nullable().describe('Null while the catalog is empty') }),
} as const satisfies Endpoint;
