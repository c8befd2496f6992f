export const WALK_TABLES = '';
