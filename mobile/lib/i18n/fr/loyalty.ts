import type { loyalty as english } from '../en/loyalty';

export const loyalty: typeof english = {};
