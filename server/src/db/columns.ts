// Only what SQLite and PostgreSQL store alike: text, integers, doubles and bytes.

/** A boolean. */
export type Flag = 0 | 1;
/** Milliseconds since 1970, in a `bigint` column. */
export type TimeMs = number;
/** JSON in a `text` column. */
export type JsonText = string;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
export const toIso = (timeMs: TimeMs): string => new Date(timeMs).toISOString();
