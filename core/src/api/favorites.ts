import { routeSummarySchema } from '../route/model';
import { idParams, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';

export const listFavorites = {
  method: 'GET',
  path: '/api/favorites',
  summary: 'The favorite routes, last added first. A withdrawn one has the status `hidden`',
  access: 'member',
  query: pageQuery,
  response: pageSchema(routeSummarySchema),
} as const satisfies Endpoint;

export const addFavorite = {
  method: 'PUT',
  path: '/api/favorites/:id',
  summary: 'Makes a published route a favorite',
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;

export const removeFavorite = {
  method: 'DELETE',
  path: '/api/favorites/:id',
  summary: 'Takes a route off the favorites',
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;
