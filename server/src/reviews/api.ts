import type { Feature } from '../http/api';

export const reviewsApi: Feature = () => {};
