import type { Feature } from '../http/api';

export const placesApi: Feature = () => {};
