import type { Feature } from '../http/api';

export const submissionsApi: Feature = () => {};
