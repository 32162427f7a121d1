import * as applications from '@eloba/contract/applications';
import * as auth from '@eloba/contract/auth';
import * as chats from '@eloba/contract/chats';
import { eventSchema } from '@eloba/contract/events';
import * as groups from '@eloba/contract/groups';
import * as help from '@eloba/contract/help';
import { listingSchema } from '@eloba/contract/listings';
import * as messages from '@eloba/contract/messages';
import { missionSchema } from '@eloba/contract/missions';
import * as moderation from '@eloba/contract/moderation';
import * as notifications from '@eloba/contract/notifications';
import * as people from '@eloba/contract/people';
import * as posts from '@eloba/contract/posts';
import { providerQuoteSchema } from '@eloba/contract/providers';
import * as rates from '@eloba/contract/rates';
import { soundSchema } from '@eloba/contract/sounds';
import { z } from 'zod';

export const SAMPLE_ID = '01890a5d-ac96-774b-bcce-b302099a8057';

const SAMPLE_STRINGS: [fieldName: RegExp, value: string][] = [
  [/(^id|Ids?)$/, SAMPLE_ID],
  [/(At|Since|From|^date)$/, '2099-03-20T18:00:00.000Z'],
  [/url$/i, 'https://api.eloba.test/media/sample'],
  [/^countryCode$/, 'DE'],
];

/** Builds a value of `schema` in which every field is set and every list has one item. */
export function createSample(schema, fieldName = '') {
  const { type, shape, element, innerType, out, values } = schema.def;
  switch (type) {
    case 'object':
      return Object.fromEntries(
        Object.keys(shape).map((name) => [name, createSample(shape[name], name)]),
      );
    case 'array':
      return [createSample(element, fieldName)];
    case 'enum':
      return schema.options[0];
    case 'literal':
      return values[0];
    case 'string':
      return SAMPLE_STRINGS.find(([pattern]) => pattern.test(fieldName))?.[1] ?? fieldName;
    case 'number':
      return 1;
    case 'boolean':
      return false;
    default:
      return createSample(innerType ?? out, fieldName);
  }
}

function createPage(schema: z.ZodType, ...overrides: object[]) {
  const items = (overrides.length > 0 ? overrides : [{}]).map((fields) => ({
    ...createSample(schema),
    ...fields,
  }));
  return { items, nextCursor: null };
}

const VIDEO_POST = { kind: 'video', status: 'live' };
const POSTS = createPage(posts.postSchema, VIDEO_POST, { id: 'photo-post', kind: 'photos' });

/** The API's GET replies by path, with `:id` in place of `SAMPLE_ID`. */
export const SAMPLE_RESPONSES = {
  '/auth/methods': createSample(auth.signInMethodsSchema),
  '/chat-contacts': createPage(people.userSummarySchema),
  '/events': createPage(eventSchema),
  '/events/:id': createSample(eventSchema),
  '/events/:id/attendees': createPage(people.userSummarySchema),
  '/feed/following': POSTS,
  '/groups': createPage(groups.groupSchema),
  '/groups/:id': createSample(groups.groupSchema),
  '/groups/:id/members': createPage(groups.groupMemberSchema),
  '/help-requests': createPage(help.helpRequestSchema),
  '/help-requests/:id': { ...createSample(help.helpRequestSchema), hasPreciseLocation: true },
  '/help-requests/:id/offers': createPage(help.helpOfferSchema),
  '/listings': createPage(listingSchema),
  '/listings/:id': createSample(listingSchema),
  '/listings/:id/applications': createPage(applications.receivedApplicationSchema),
  '/me/ban': { banned: true, reason: 'Spam' },
  '/me/blocks': createPage(people.userSummarySchema),
  '/me/listings': createPage(listingSchema),
  '/me/sessions': createPage(auth.signedInDeviceSchema),
  '/me/sounds': createPage(soundSchema),
  '/missions': createPage(missionSchema),
  '/moderation/counts': createSample(moderation.queueCountsSchema),
  '/moderation/listings': createPage(moderation.queuedListingSchema),
  '/moderation/sounds': createPage(soundSchema),
  '/notifications': createPage(notifications.notificationSchema),
  '/notifications/unread': createSample(notifications.unreadCountSchema),
  '/posts': POSTS,
  '/posts/:id': POSTS.items[0],
  '/providers': createPage(providerQuoteSchema),
  '/rates': createPage(rates.rateSnapshotSchema, { base: 'USD', quote: 'AZN' }),
  '/rates/history': createPage(rates.ratePointSchema, { date: '2099-03-19' }, { rate: 1.7 }),
  '/sounds': createPage(soundSchema),
  '/sounds/:id': createSample(soundSchema),
  '/tags': createPage(posts.tagSchema),
  '/posts/:id/comments': createPage(posts.commentSchema),
  '/threads': createPage(chats.threadSchema),
  '/threads/:id': createSample(chats.threadSchema),
  '/threads/:id/changes': { ...createSample(messages.threadChangesSchema), deletedSeqs: [] },
  '/threads/:id/members': createPage(chats.threadMemberSchema),
  '/users': createPage(people.personSchema),
  '/users/:id': createSample(people.profileSchema),
  '/users/:id/followers': createPage(people.personSchema),
};
