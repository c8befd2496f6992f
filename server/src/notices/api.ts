import type { Feature } from '../http/api';

export const noticesApi: Feature = () => {};
