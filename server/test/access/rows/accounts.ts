import { createAddress } from '../../members';
import {
  type AccessRow,
  ANY_SESSION,
  buildItemInput,
  buildListInput,
  buildSublistInput,
  LISTED_FOR_OWNER,
  LISTED_FOR_UNBLOCKED,
  MEMBERS,
  OWNER,
  PUBLIC,
  UNBLOCKED,
  UNBLOCKED_OTHERS,
} from '../policies';

const OTHER_MEMBERS = { ...MEMBERS, owner: 'invalid' } as const;
const PROFILE_FIELDS = {
  displayName: 'New Name',
  countryCode: 'DE',
  language: 'az',
  bio: 'Hello',
  skills: ['Welding'],
  cvUrl: 'https://example.com/cv',
  showsPresence: false,
  mutedCategories: ['social'],
};

export const ACCOUNT_ROWS: AccessRow[] = [
  ['GET /health', PUBLIC],
  ['GET /ready', PUBLIC],
  ['GET /openapi.json', PUBLIC],

  ['GET /auth/methods', PUBLIC],
  ['POST /auth/code', PUBLIC, () => ({ body: { address: createAddress(), language: 'en' } })],
  ['POST /auth/session', PUBLIC, ({ signIn }) => ({ body: { ...signIn, deviceName: 'Phone' } })],
  ['DELETE /auth/session', ANY_SESSION],
  ['GET /delete-account', PUBLIC, () => ({ query: { language: 'az' } })],
  ['POST /delete-account', PUBLIC, () => ({ body: { address: createAddress() } })],

  ['GET /me', LISTED_FOR_OWNER, ({ owner }) => ({ marker: owner.address })],
  ['PATCH /me', MEMBERS, ({ groupId }) => ({ body: { ...PROFILE_FIELDS, homeCityId: groupId } })],
  ["PATCH /me (the owner's upload)", OWNER, ({ photoKey }) => ({ body: { avatarKey: photoKey } })],
  ['DELETE /me', ANY_SESSION],
  ['GET /me/ban', ANY_SESSION],
  ['GET /me/export', ANY_SESSION],
  ['GET /me/blocks', LISTED_FOR_OWNER, () => buildListInput('displayName')],
  ['GET /me/sessions', LISTED_FOR_OWNER, ({ sessionId }) => buildListInput(sessionId)],
  ['DELETE /me/sessions/others', MEMBERS],
  ['DELETE /me/sessions/:id', MEMBERS, ({ sessionId }) => buildItemInput(sessionId)],
  ['PUT /me/push-token', MEMBERS, () => ({ body: { token: 'push-token' } })],

  ['GET /notifications', LISTED_FOR_OWNER, ({ job }) => buildListInput(job.id)],
  ['GET /notifications/unread', MEMBERS],
  ['POST /notifications/read', MEMBERS, ({ job }) => ({ body: { id: job.id, path: '/help' } })],

  [
    'GET /users',
    { ...LISTED_FOR_UNBLOCKED, owner: 'filtered' },
    ({ owner }) => buildListInput(owner.id, { q: 'Zümrüd' }),
  ],
  ['GET /users/:id', UNBLOCKED, ({ owner }) => buildItemInput(owner.id)],
  ['GET /users/:id/followers', UNBLOCKED, ({ owner }) => buildSublistInput(owner.id)],
  ['GET /users/:id/following', UNBLOCKED, ({ owner }) => buildSublistInput(owner.id)],
  ['PUT /users/:id/follow', UNBLOCKED_OTHERS, ({ owner }) => buildItemInput(owner.id)],
  ['DELETE /users/:id/follow', OTHER_MEMBERS, ({ owner }) => buildItemInput(owner.id)],
  ['PUT /users/:id/block', OTHER_MEMBERS, ({ owner }) => buildItemInput(owner.id)],
  ['DELETE /users/:id/block', MEMBERS, ({ blocked }) => buildItemInput(blocked.id)],
];
