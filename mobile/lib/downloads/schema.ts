export const DOWNLOADS_TABLES = '';
