import type { walk as english } from '../en/walk';

export const walk: typeof english = {};
