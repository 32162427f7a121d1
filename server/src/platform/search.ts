import { foldSearchText } from '@eloba/contract/search';
import { and, type Column, like, type SQL, sql } from 'drizzle-orm';

/** Matches rows whose `foldSearchText` column contains every word of `query`. */
export function buildSearchFilter(column: Column, query: string | undefined): SQL | undefined {
  if (!query) return undefined;
  const key = foldSearchText(query);
  if (!key) return sql`false`;
  return and(...key.split(' ').map((word) => like(column, `%${word}%`)));
}
