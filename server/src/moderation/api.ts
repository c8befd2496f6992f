import type { Feature } from '../http/api';

export const moderationApi: Feature = () => {};
