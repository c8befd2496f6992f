import type { Feature } from '../http/api';

export const accountsApi: Feature = () => {};
