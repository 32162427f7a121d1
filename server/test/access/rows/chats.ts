import {
  type AccessRow,
  buildItemInput,
  buildListInput,
  buildSublistInput,
  CLIENT_ID,
  GROUP_MEMBERS,
  LISTED_FOR_OWNER,
  MEMBERS,
  NOBODY,
  OWNER,
  type RowInput,
  UNBLOCKED_OTHERS,
} from '../policies';

const DEVICE = { clientId: 'owner-phone', isMuted: true };
const DESCRIPTION = { sdp: 'v=0', generation: 1 };
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

function buildMessageInput(threadId: string, fields: object = {}): RowInput {
  return { body: { ...CLIENT_ID, threadId, type: 'text', body: 'Salam', ...fields } };
}

function buildCallInput(threadId: string): RowInput {
  return { body: { ...DEVICE, threadId, mode: 'video' } };
}

export const CHAT_ROWS: AccessRow[] = [
  [
    'GET /threads',
    LISTED_FOR_OWNER,
    ({ groupThreadId }) => buildListInput(groupThreadId, { q: 'Friends' }),
  ],
  ['GET /chat-contacts', LISTED_FOR_OWNER, ({ friend }) => buildListInput(friend.id, { q: 'T' })],
  [
    'POST /threads (direct)',
    UNBLOCKED_OTHERS,
    ({ owner }) => ({ body: { kind: 'direct', memberIds: [owner.id] } }),
  ],
  [
    'POST /threads (group)',
    OWNER,
    ({ friend }) => ({ body: { kind: 'group', memberIds: [friend.id], name: 'A', ...CLIENT_ID } }),
  ],
  ['GET /threads/:id', OWNER, ({ directThreadId }) => buildItemInput(directThreadId)],
  [
    'PATCH /threads/:id',
    OWNER,
    ({ groupThreadId, photoKey }) => buildItemInput(groupThreadId, { name: 'Family', photoKey }),
  ],
  ['POST /threads/:id/accept', OWNER, ({ requestThreadId }) => buildItemInput(requestThreadId)],
  ['PUT /threads/:id/mute', OWNER, ({ groupThreadId }) => buildItemInput(groupThreadId)],
  ['DELETE /threads/:id/mute', OWNER, ({ groupThreadId }) => buildItemInput(groupThreadId)],

  ['GET /threads/:id/members', OWNER, ({ groupThreadId }) => buildSublistInput(groupThreadId)],
  ['GET /threads/:id/members (city)', NOBODY, ({ groupId }) => buildSublistInput(groupId)],
  [
    'POST /threads/:id/members',
    OWNER,
    ({ groupThreadId, friend }) => buildItemInput(groupThreadId, { memberIds: [friend.id] }),
  ],
  [
    'POST /threads/:id/members (across a block)',
    NOBODY,
    ({ groupThreadId, blocked }) => buildItemInput(groupThreadId, { memberIds: [blocked.id] }),
  ],
  [
    'PATCH /threads/:id/members/:userId',
    OWNER,
    ({ groupThreadId: id, friend }) => ({
      params: { id, userId: friend.id },
      body: { role: 'admin' },
    }),
  ],
  [
    'DELETE /threads/:id/members/:userId',
    OWNER,
    ({ groupThreadId: id, friend }) => ({ params: { id, userId: friend.id } }),
  ],

  [
    'GET /threads/:id/messages',
    OWNER,
    ({ message }) => buildSublistInput(message.threadId, message.id, { after: 0, before: 9 }),
  ],
  ['GET /threads/:id/messages (city)', GROUP_MEMBERS, ({ groupId }) => buildSublistInput(groupId)],
  [
    'GET /threads/:id/changes',
    OWNER,
    ({ message }) => buildSublistInput(message.threadId, message.id, { after: 0 }),
  ],
  ['DELETE /messages/:id', OWNER, ({ message }) => buildItemInput(message.id)],

  [
    'EMIT message:send',
    OWNER,
    ({ directThreadId }) => buildMessageInput(directThreadId, { replyToSeq: 1 }),
  ],
  ['EMIT message:send (city)', GROUP_MEMBERS, ({ groupId }) => buildMessageInput(groupId)],
  [
    "EMIT message:send (the owner's upload)",
    OWNER,
    ({ groupId, photoKey }) => buildMessageInput(groupId, { type: 'image', body: photoKey }),
  ],
  [
    'EMIT message:send (across a block)',
    NOBODY,
    ({ blockedThreadId }) => buildMessageInput(blockedThreadId),
  ],
  ['EMIT message:read', OWNER, ({ message: { threadId, seq } }) => ({ body: { threadId, seq } })],
  ['EMIT typing', OWNER, ({ directThreadId }) => ({ body: { threadId: directThreadId } })],

  ['EMIT call:start', OWNER, ({ groupThreadId }) => buildCallInput(groupThreadId)],
  ['EMIT call:start (across a block)', NOBODY, ({ blockedThreadId: id }) => buildCallInput(id)],
  ['EMIT call:accept', OWNER, ({ meetingId }) => ({ body: { ...DEVICE, meetingId } })],
  [
    'EMIT call:sync',
    LISTED_FOR_OWNER,
    ({ meetingId }) => ({ body: { ...DEVICE, meetingId }, marker: meetingId }),
  ],
  ['EMIT call:end', MEMBERS, ({ meetingId }) => ({ body: { ...DEVICE, meetingId } })],
  ['EMIT call:offer', OWNER, ({ meetingId }) => ({ body: { ...DESCRIPTION, meetingId } })],
  ['EMIT call:answer', OWNER, ({ meetingId }) => ({ body: { ...DESCRIPTION, meetingId } })],
  [
    'EMIT call:ice',
    OWNER,
    ({ meetingId, friend }) => ({ body: { meetingId, toUserId: friend.id, candidate: CANDIDATE } }),
  ],
];
