import { randomUUID } from 'node:crypto';
import type { Language } from '@eloba/contract/common';
import type { Role } from '@eloba/contract/people';
import { eq } from 'drizzle-orm';
import { issueToken } from '../src/modules/auth/auth.service';
import { toCity } from '../src/modules/groups/cities.service';
import { groups } from '../src/modules/groups/cities.tables';
import {
  findOrCreateAccount,
  setUserRole,
  updateAccount,
} from '../src/modules/people/people.account';
import type { ServerContext } from '../src/platform/context';
import { requireRow } from '../src/platform/errors';
import { createApiClient } from './api-client';

export interface MemberOptions {
  address?: string;
  displayName?: string;
  /** The English name of the home city. */
  city?: string;
  language?: Language;
  role?: Role;
}

export function createAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function findCity(context: ServerContext, englishName: string) {
  const rows = await context.db.select().from(groups).where(eq(groups.nameEn, englishName));
  return toCity(requireRow(rows, `City ${englishName}`));
}

export async function createOnboardedAccount(context: ServerContext, options: MemberOptions) {
  const { id } = await findOrCreateAccount(context, options.address ?? createAddress());
  const city = await findCity(context, options.city ?? 'Berlin');
  await setUserRole(context, id, options.role ?? 'member');
  return updateAccount(context, id, {
    displayName: options.displayName ?? 'Test Member',
    homeCityId: city.id,
    countryCode: city.countryCode,
    language: options.language ?? 'en',
  });
}

/** Creates an onboarded account and returns an API client that is signed in to it. */
export async function createMember(
  context: ServerContext,
  baseUrl: string,
  options: MemberOptions,
) {
  const account = await createOnboardedAccount(context, options);
  const token = await issueToken(context, account.id);
  return {
    ...createApiClient(baseUrl, token),
    token,
    id: account.id,
    address: account.authSubject,
    account,
  };
}

export type TestMember = Awaited<ReturnType<typeof createMember>>;
