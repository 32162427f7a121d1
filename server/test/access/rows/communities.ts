import type { Fixture } from '../fixture';
import {
  type AccessRow,
  buildItemInput,
  buildListInput,
  buildSublistInput,
  CLIENT_ID,
  GROUP_MEMBERS,
  LISTED_FOR_OWNER,
  LISTED_FOR_UNBLOCKED,
  MEMBERS,
  MODERATOR,
  OWNER,
  OWNER_AND_MODERATOR,
  UNBLOCKED,
} from '../policies';

const CITY_INPUT = {
  names: { az: 'Kito', en: 'Quito', ru: 'Кито' },
  countryCode: 'EC',
  lat: 0,
  lng: -78.5,
  timeZone: 'America/Guayaquil',
};
const EVENT_FIELDS = {
  title: 'Chess evening',
  kind: 'meetup',
  description: 'Bring a board.',
  venue: 'Library',
  startsAt: '2100-03-20T18:00',
  endsAt: '2100-03-20T21:00',
  tz: 'Asia/Baku',
  capacity: 10,
};
const HELP_FIELDS = {
  category: 'legal',
  urgency: 'critical',
  text: 'I need a lawyer.',
  contactPref: 'chat',
  lat: 52.5,
  lng: 13.4,
};

function buildAdminInput({ groupId, owner }: Fixture) {
  return { params: { id: groupId, userId: owner.id } };
}

export const COMMUNITY_ROWS: AccessRow[] = [
  ['GET /groups', MEMBERS, ({ groupId }) => buildListInput(groupId, { q: 'Berlin' })],
  ['GET /groups/:id', MEMBERS, ({ groupId }) => buildItemInput(groupId)],
  ['POST /groups', MODERATOR, () => ({ body: { ...CITY_INPUT, ...CLIENT_ID } })],
  ['PUT /groups/:id', MODERATOR, ({ groupId }) => buildItemInput(groupId, CITY_INPUT)],
  [
    'PUT /groups/:id/cover',
    MODERATOR,
    ({ groupId }) => buildItemInput(groupId, { coverKey: null }),
  ],
  ['PUT /groups/:id/membership', MEMBERS, ({ groupId }) => buildItemInput(groupId)],
  [
    'PATCH /groups/:id/membership',
    GROUP_MEMBERS,
    ({ groupId }) => buildItemInput(groupId, { isHidden: true }),
  ],
  ['DELETE /groups/:id/membership', MEMBERS, ({ groupId }) => buildItemInput(groupId)],
  [
    'GET /groups/:id/members',
    { ...OWNER_AND_MODERATOR, blocked: 'filtered' },
    ({ groupId, owner }) => buildSublistInput(groupId, owner.id, { q: 'Zümrüd', role: 'member' }),
  ],
  ['PUT /groups/:id/admins/:userId', MODERATOR, buildAdminInput],
  ['DELETE /groups/:id/admins/:userId', MODERATOR, buildAdminInput],

  ['GET /events', LISTED_FOR_UNBLOCKED, ({ event }) => buildListInput(event.id)],
  [
    'GET /events (mine)',
    LISTED_FOR_OWNER,
    ({ event, groupId }) => buildListInput(event.id, { mine: true, groupId }),
  ],
  [
    'POST /events',
    GROUP_MEMBERS,
    ({ groupId }) => ({ body: { ...EVENT_FIELDS, ...CLIENT_ID, groupId } }),
  ],
  ['GET /events/:id', UNBLOCKED, ({ event }) => buildItemInput(event.id)],
  ['PATCH /events/:id', OWNER, ({ event }) => buildItemInput(event.id, EVENT_FIELDS)],
  ['POST /events/:id/cancel', OWNER, ({ event }) => buildItemInput(event.id)],
  ['DELETE /events/:id', OWNER_AND_MODERATOR, ({ event }) => buildItemInput(event.id)],
  ['GET /events/:id/calendar', UNBLOCKED, ({ event }) => buildItemInput(event.id)],
  ['PUT /events/:id/rsvp', UNBLOCKED, ({ event }) => buildItemInput(event.id)],
  ['DELETE /events/:id/rsvp', UNBLOCKED, ({ event }) => buildItemInput(event.id)],
  ['GET /events/:id/attendees', OWNER, ({ event }) => buildSublistInput(event.id)],

  [
    'GET /help-requests',
    LISTED_FOR_UNBLOCKED,
    ({ help }) => buildListInput(help.id, { cityId: help.cityId }),
  ],
  ['GET /me/help-requests', LISTED_FOR_OWNER, ({ help }) => buildListInput(help.id)],
  [
    'POST /help-requests',
    MEMBERS,
    ({ groupId }) => ({ body: { ...HELP_FIELDS, ...CLIENT_ID, cityId: groupId } }),
  ],
  ['GET /help-requests/:id', UNBLOCKED, ({ help }) => buildItemInput(help.id)],
  ['PATCH /help-requests/:id', OWNER, ({ help }) => buildItemInput(help.id, HELP_FIELDS)],
  ['POST /help-requests/:id/renew', OWNER, ({ help }) => buildItemInput(help.id)],
  ['POST /help-requests/:id/resolve', OWNER, ({ help }) => buildItemInput(help.id)],
  ['DELETE /help-requests/:id', OWNER, ({ help }) => buildItemInput(help.id)],
  [
    'POST /help-requests/:id/offers',
    { ...UNBLOCKED, owner: 'denied' },
    ({ help }) => buildItemInput(help.id),
  ],
  ['GET /help-requests/:id/offers', OWNER, ({ help }) => buildSublistInput(help.id)],
];
