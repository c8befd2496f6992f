import type { Feature } from '../http/api';

export const favoritesApi: Feature = () => {};
