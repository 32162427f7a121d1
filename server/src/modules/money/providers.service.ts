import {
  currencySchema,
  type Page,
  type PageQuery,
  searchTextSchema,
} from '@eloba/contract/common';
import type { AuditEntry } from '@eloba/contract/moderation';
import type {
  CreateProviderQuoteInput,
  ProviderFees,
  ProviderQuote,
} from '@eloba/contract/providers';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type ServerContext } from '../../platform/context';
import {
  ApiError,
  getDatabaseErrorCode,
  requireRow,
  UNIQUE_VIOLATION,
} from '../../platform/errors';
import { buildPage, decodeCursor } from '../../platform/pagination';
import type { Viewer } from '../../platform/viewer';
import { recordAuditEntry } from '../moderation/audit.service';
import { type ProviderQuoteRow, providerQuotes } from './money.tables';

const providerCursorSchema = z.tuple([searchTextSchema, currencySchema]);

function toProviderQuote(row: ProviderQuoteRow): ProviderQuote {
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

function recordQuoteChange(
  transaction: ServerContext,
  moderator: Viewer,
  action: AuditEntry['action'],
  { id, provider, feeFixed, sourceCurrency, feePercent, fxMarginPercent }: ProviderQuoteRow,
): Promise<void> {
  return recordAuditEntry(transaction, moderator, {
    action,
    targetType: 'provider',
    targetId: id,
    excerpt: `${provider} · ${feeFixed} ${sourceCurrency} + ${feePercent}% · ${fxMarginPercent}%`,
  });
}

export function createProviderQuote(
  context: ServerContext,
  moderator: Viewer,
  input: CreateProviderQuoteInput,
): Promise<ProviderQuote> {
  return runInTransaction(context, async (transaction) => {
    const [row] = await transaction.db
      .insert(providerQuotes)
      .values({ ...input, updatedAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (row) {
      await recordQuoteChange(transaction, moderator, 'create', row);
      return toProviderQuote(row);
    }

    const [earlierRow] = await transaction.db
      .select()
      .from(providerQuotes)
      .where(eq(providerQuotes.clientId, input.clientId ?? ''));
    if (!earlierRow) throw createDuplicateError();
    return toProviderQuote(earlierRow);
  });
}

/** Applies `changes` and dates the fees now. Empty `changes` reconfirm them. */
export function updateProviderQuote(
  context: ServerContext,
  moderator: Viewer,
  id: string,
  changes: Partial<ProviderFees>,
): Promise<ProviderQuote> {
  const action = Object.keys(changes).length === 0 ? 'confirm' : 'update';
  return runInTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .update(providerQuotes)
      .set({ ...changes, updatedAt: context.clock.now() })
      .where(eq(providerQuotes.id, id))
      .returning()
      .catch((error) => {
        throw getDatabaseErrorCode(error) === UNIQUE_VIOLATION ? createDuplicateError() : error;
      });
    const row = requireRow(rows, 'Provider quote');
    await recordQuoteChange(transaction, moderator, action, row);
    return toProviderQuote(row);
  });
}

export function deleteProviderQuote(context: ServerContext, moderator: Viewer, id: string) {
  return runInTransaction(context, async (transaction) => {
    const [row] = await transaction.db
      .delete(providerQuotes)
      .where(eq(providerQuotes.id, id))
      .returning();
    if (row) await recordQuoteChange(transaction, moderator, 'delete', row);
  });
}
