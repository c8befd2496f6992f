import type { Feature } from '../http/api';

export const activitiesApi: Feature = () => {};
