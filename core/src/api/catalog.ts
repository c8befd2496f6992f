import { routeDetailSchema } from '../route/model';
import { idParams, type Endpoint } from './endpoint';

export const getRoute = {
  method: 'GET',
  path: '/api/routes/:id',
  summary: 'A published route with its geometry and instructions. 410 once a moderator has hidden it',
  access: 'guest',
  params: idParams,
  response: routeDetailSchema,
} as const satisfies Endpoint;

/** Why a line cannot become a route, whether it was imported, drawn or recorded. */
export type RouteProblem = 'route_too_short' | 'route_too_long' | 'outside_france' | 'no_elevation';
