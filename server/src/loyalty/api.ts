import type { Feature } from '../http/api';

export const loyaltyApi: Feature = () => {};
