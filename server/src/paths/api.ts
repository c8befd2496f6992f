import type { Feature } from '../http/api';

export const pathsApi: Feature = () => {};
