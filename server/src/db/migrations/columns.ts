import type { ColumnBuilderCallback } from 'kysely';

export const key: ColumnBuilderCallback = (column) => column.primaryKey().notNull();
export const required: ColumnBuilderCallback = (column) => column.notNull();
export const fromZero: ColumnBuilderCallback = (column) => column.notNull().defaultTo(0);

/** A reference to a row of `table`, with which this row is deleted. */
export function ownedBy(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}
