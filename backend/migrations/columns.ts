import type { ColumnBuilderCallback } from 'kysely';

export const primary: ColumnBuilderCallback = (column) => column.primaryKey().notNull();
export const required: ColumnBuilderCallback = (column) => column.notNull();
export const defaulting =
  (value: string | number): ColumnBuilderCallback =>
  (column) =>
    column.notNull().defaultTo(value);
/** The id of a row in another table. */
export const idOf =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.notNull().references(`${table}.id`);
export const optionalIdOf =
  (table: string): ColumnBuilderCallback =>
  (column) =>
    column.references(`${table}.id`);
