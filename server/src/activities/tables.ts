export type ActivityTables = Record<never, never>;
