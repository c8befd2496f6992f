export const DRAFTS_TABLES = '';
