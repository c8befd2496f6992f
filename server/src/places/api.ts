import type { Feature } from '../http/api';

/** Search serves `/api/places`, with its routes. */
export const placesApi: Feature = () => undefined;
