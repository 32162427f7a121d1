import type { Fixture } from './fixture';
import type { RequestInput } from './requests';

export const ACTORS = ['signedOut', 'banned', 'stranger', 'blocked', 'owner', 'moderator'] as const;
export type Actor = (typeof ACTORS)[number];

/**
 * - `filtered`: a success whose reply omits the row's `marker`.
 * - `denied`: 403 or 404.
 * - `invalid`: 400, for an action that makes no sense on one's own record.
 */
type Outcome = 'allowed' | 'filtered' | 'denied' | 'invalid' | 'unauthenticated' | 'account_banned';
type Policy = Record<Actor, Outcome>;

export interface RowInput extends RequestInput {
  /** A value, usually a record's id, that the reply holds only for an `allowed` actor. */
  marker?: string;
}

/** `name` is the endpoint, followed by a note in parentheses when it has several rows. */
export type AccessRow = [name: string, policy: Policy, buildInput?: (fixture: Fixture) => RowInput];

export const MEMBERS: Policy = {
  signedOut: 'unauthenticated',
  banned: 'account_banned',
  stranger: 'allowed',
  blocked: 'allowed',
  owner: 'allowed',
  moderator: 'allowed',
};
export const ANY_SESSION: Policy = { ...MEMBERS, banned: 'allowed' };
export const PUBLIC: Policy = { ...ANY_SESSION, signedOut: 'allowed' };

export const UNBLOCKED: Policy = { ...MEMBERS, blocked: 'denied' };
export const UNBLOCKED_OTHERS: Policy = { ...UNBLOCKED, owner: 'invalid' };
export const OWNER_AND_MODERATOR: Policy = { ...UNBLOCKED, stranger: 'denied' };
export const OWNER: Policy = { ...OWNER_AND_MODERATOR, moderator: 'denied' };
export const MODERATOR: Policy = { ...OWNER_AND_MODERATOR, owner: 'denied' };
export const NOBODY: Policy = { ...OWNER, owner: 'denied' };
export const NO_PAGE: Policy = { ...NOBODY, signedOut: 'denied', banned: 'denied' };
/** The owner and the blocked member have joined the city group. */
export const GROUP_MEMBERS: Policy = { ...OWNER, blocked: 'allowed' };

export const LISTED_FOR_UNBLOCKED: Policy = { ...MEMBERS, blocked: 'filtered' };
export const LISTED_FOR_OWNER: Policy = {
  ...LISTED_FOR_UNBLOCKED,
  stranger: 'filtered',
  moderator: 'filtered',
};
export const UNLISTED: Policy = { ...LISTED_FOR_OWNER, owner: 'filtered' };

const PAGE = { cursor: '', limit: 50 };
export const CLIENT_ID = { clientId: 'access-test' };

export function buildItemInput(id: string | undefined, body?: object): RowInput {
  return { params: { id }, body };
}

export function buildListInput(marker?: string, filters: object = {}): RowInput {
  return { marker, query: { ...PAGE, ...filters } };
}

export function buildSublistInput(id: string | undefined, marker?: string, filters?: object) {
  return { params: { id }, ...buildListInput(marker, filters) };
}
