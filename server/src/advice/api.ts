import type { Feature } from '../http/api';

export const adviceApi: Feature = () => {};
