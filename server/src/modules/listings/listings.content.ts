import { isDeepStrictEqual } from 'node:util';
import {
  CATEGORIES_BY_KIND,
  type CreateListingInput,
  getDetailNames,
  type ListingContent,
  listingContentSchema,
  listingDetailsSchema,
} from '@eloba/contract/listings';
import { foldSearchText } from '@eloba/contract/search';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { requireCity } from '../groups/cities.service';
import { replaceAttachedMedia } from '../media/media.service';
import { pickVisualFields } from '../media/media.urls';
import type { ListingRow } from './listings.tables';
import { findScamSigns } from './scam-signs';

const CONTENT_DEFAULTS = { description: '', price: null, currency: 'AZN', photos: [] };

/** Fills in omitted fields, and clears the details that the kind and category do not have. */
export function normalizeContent(input: Omit<CreateListingInput, 'clientId'>): ListingContent {
  const { kind, category } = input;
  if (!CATEGORIES_BY_KIND[kind].some((candidate) => candidate === category)) {
    const message = `category ${category} does not belong to kind ${kind}.`;
    throw new ApiError('invalid_request', message, { category: 'invalid' });
  }
  const applicableNames = getDetailNames(kind, category);
  const details = listingDetailsSchema
    .keyof()
    .options.map((name) => [name, applicableNames.includes(name) ? (input[name] ?? null) : null]);
  return listingContentSchema.parse({
    ...CONTENT_DEFAULTS,
    ...input,
    ...Object.fromEntries(details),
  });
}

/** Returns the content of `row` with `changes` applied, or null when they change nothing. */
export function mergeContent(row: ListingRow, changes: Partial<ListingContent>) {
  if (changes.kind && changes.kind !== row.kind) {
    throw new ApiError('invalid_request', 'kind cannot change.', { kind: 'invalid' });
  }
  const currentContent = normalizeContent({ ...row, photos: row.photos.map(({ key }) => key) });
  const content = normalizeContent({ ...currentContent, ...changes });
  return isDeepStrictEqual(content, currentContent) ? null : content;
}

/** Attaches the photos, deletes those no longer used, and returns the column values to store. */
export async function prepareContentColumns(
  transaction: ServerContext,
  { id, posterId }: Pick<ListingRow, 'id' | 'posterId'>,
  content: ListingContent,
) {
  const city = await requireCity(transaction, content.cityId);
  const parent = { type: 'listing', id } as const;
  const photos = await replaceAttachedMedia(transaction, posterId, content.photos, parent, 'image');
  const { title, businessName, description } = content;
  const searchableTexts = [title, businessName, description, ...Object.values(city.names)];
  return {
    ...content,
    photos: photos.map(pickVisualFields),
    searchText: foldSearchText(searchableTexts.join(' ')),
    scamSigns: findScamSigns(content),
  };
}
