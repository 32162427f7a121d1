import { authErrors } from './errors/auth';
import { callsErrors } from './errors/calls';
import { chatsErrors } from './errors/chats';
import { commonErrors } from './errors/common';
import { eventsErrors } from './errors/events';
import { groupsErrors } from './errors/groups';
import { helpErrors } from './errors/help';
import { listingsErrors } from './errors/listings';
import { mediaErrors } from './errors/media';
import { moderationErrors } from './errors/moderation';
import { moneyErrors } from './errors/money';
import { peopleErrors } from './errors/people';
import { postsErrors } from './errors/posts';
import { soundsErrors } from './errors/sounds';

/** Every error code, with its HTTP status. */
export const ERROR_STATUSES = {
  ...commonErrors,
  ...authErrors,
  ...peopleErrors,
  ...mediaErrors,
  ...postsErrors,
  ...soundsErrors,
  ...chatsErrors,
  ...callsErrors,
  ...groupsErrors,
  ...eventsErrors,
  ...listingsErrors,
  ...moderationErrors,
  ...moneyErrors,
  ...helpErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  /** Field error codes by field path. */
  fields?: Record<string, string>;
  /** The moderator's reason, when sign-in is refused with `account_banned`. */
  banReason?: string;
}
