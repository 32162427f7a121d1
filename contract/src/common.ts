import { z } from 'zod';
import { createTextSchema } from './text';

export const LANGUAGES = ['az', 'en', 'ru'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const CURRENCIES = ['USD', 'EUR', 'AZN', 'TRY', 'GBP', 'RUB'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

export const localizedNamesSchema = z.object({ az: z.string(), en: z.string(), ru: z.string() });
export type LocalizedNames = z.infer<typeof localizedNamesSchema>;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Idempotency key of a create request: a retry with the same value returns the first record. */
export const clientIdSchema = createTextSchema({ min: 1, max: 100 }).max(100);
export const searchTextSchema = createTextSchema({ max: 100 });

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.optional() });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
