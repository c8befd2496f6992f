import type { Feature } from '../http/api';

export const searchApi: Feature = () => {};
