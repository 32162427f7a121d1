import {
  currencySchema,
  type Page,
  type PageQuery,
  searchTextSchema,
} from '@eloba/contract/common';
import type {
  CreateProviderQuoteInput,
  ProviderFees,
  ProviderQuote,
} from '@eloba/contract/providers';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import {
  ApiError,
  getDatabaseErrorCode,
  requireRow,
  UNIQUE_VIOLATION,
} from '../../platform/errors';
import { buildPage, decodeCursor } from '../../platform/pagination';
import { providerQuotes } from './money.tables';

const providerCursorSchema = z.tuple([searchTextSchema, currencySchema]);

function toProviderQuote(row: typeof providerQuotes.$inferSelect): ProviderQuote {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}

function createDuplicateError(): ApiError {
  return new ApiError('provider_exists', 'provider already has fees for this sourceCurrency.');
}

export async function listProviderQuotes(
  context: ServerContext,
  query: PageQuery,
): Promise<Page<ProviderQuote>> {
  const sortKey = sql`lower(${providerQuotes.provider}), ${providerQuotes.sourceCurrency}`;
  const cursor = query.cursor ? decodeCursor(query.cursor, providerCursorSchema) : undefined;
  const rows = await context.db
    .select()
    .from(providerQuotes)
    .where(cursor && sql`(${sortKey}) > (lower(${cursor[0]}), ${cursor[1]})`)
    .orderBy(sortKey)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => [row.provider, row.sourceCurrency], toProviderQuote);
}

export async function createProviderQuote(
  context: ServerContext,
  input: CreateProviderQuoteInput,
): Promise<ProviderQuote> {
  const [row] = await context.db
    .insert(providerQuotes)
    .values({ ...input, updatedAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (row) return toProviderQuote(row);

  const [earlierRow] = await context.db
    .select()
    .from(providerQuotes)
    .where(eq(providerQuotes.clientId, input.clientId ?? ''));
  if (!earlierRow) throw createDuplicateError();
  return toProviderQuote(earlierRow);
}

/** Applies `changes` and dates the fees now. Empty `changes` reconfirm them. */
export async function updateProviderQuote(
  context: ServerContext,
  id: string,
  changes: Partial<ProviderFees>,
): Promise<ProviderQuote> {
  try {
    const rows = await context.db
      .update(providerQuotes)
      .set({ ...changes, updatedAt: context.clock.now() })
      .where(eq(providerQuotes.id, id))
      .returning();
    return toProviderQuote(requireRow(rows, 'Provider quote'));
  } catch (error) {
    throw getDatabaseErrorCode(error) === UNIQUE_VIOLATION ? createDuplicateError() : error;
  }
}

export async function deleteProviderQuote(context: ServerContext, id: string): Promise<void> {
  await context.db.delete(providerQuotes).where(eq(providerQuotes.id, id));
}
