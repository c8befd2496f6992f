import type { Feature } from '../http/api';

export const mapsApi: Feature = () => {};
