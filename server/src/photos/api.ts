import type { Feature } from '../http/api';

export const photosApi: Feature = () => {};
