export const FAVORITES_TABLES = '';
