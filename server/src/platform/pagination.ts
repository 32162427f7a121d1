import { idSchema, type Page } from '@eloba/contract/common';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from './errors';

type SortKey = (string | number | boolean | Date)[];

// PostgreSQL rejects year 0000 and very long fractions, which ISO 8601 allows.
export const cursorTimeSchema = z.iso
  .datetime()
  .max('YYYY-MM-DDTHH:mm:ss.sssZ'.length)
  .refine((time) => !time.startsWith('0000'));
export const timeCursorSchema = z.tuple([cursorTimeSchema, idSchema]);

export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<Schema extends z.ZodType>(
  cursor: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', 'cursor is not a nextCursor value of this list.');
  }
}

/** Keyset condition for a list ordered by `timeColumn` and `idColumn`. */
export function buildCursorFilter(
  cursor: string | undefined,
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  order: 'desc' | 'asc' = 'desc',
): SQL | undefined {
  if (!cursor) return undefined;
  const [time, id] = decodeCursor(cursor, timeCursorSchema);
  const operator = order === 'desc' ? sql`<` : sql`>`;
  return sql`(${timeColumn}, ${idColumn}) ${operator} (${time}::timestamptz, ${id}::uuid)`;
}

/** Builds a page from a query that selected `limit + 1` rows. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => SortKey,
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map((row) => toItem(row)),
    nextCursor: lastRow && rows.length > limit ? encodeCursor(getSortKey(lastRow)) : null,
  };
}
