import {
  type AccessRow,
  MEMBERS,
  OWNER,
  OWNER_AND_MODERATOR,
  type RowInput,
  UNBLOCKED,
} from '../policies';

// A file route answers a signed-out caller as if a private file did not exist.
const PRIVATE_FILE = { ...OWNER, signedOut: 'denied' } as const;
const FILE_ENDPOINT = 'GET /files/:key/:fileName';
const CHUNK_HEADERS = {
  'tus-resumable': '1.0.0',
  'upload-offset': 0,
  'content-type': 'application/offset+octet-stream',
};

function buildFileInput(key: string | undefined, fileName = 'image.webp'): RowInput {
  return { params: { key, fileName }, headers: { range: 'bytes=0-9' } };
}

export const MEDIA_ROWS: AccessRow[] = [
  ['POST /media', MEMBERS, () => ({ headers: { 'upload-length': 100 } })],
  [
    'HEAD /media/:key',
    { ...OWNER, banned: 'denied' },
    ({ uploadKey }) => ({ params: { key: uploadKey } }),
  ],
  [
    'PATCH /media/:key',
    OWNER,
    ({ uploadKey }) => ({ params: { key: uploadKey }, headers: CHUNK_HEADERS, rawBody: 'chunk' }),
  ],
  ['DELETE /media/:key', OWNER, ({ uploadKey }) => ({ params: { key: uploadKey } })],
  ['GET /media/:key/status', OWNER, ({ uploadKey }) => ({ params: { key: uploadKey } })],

  [
    `${FILE_ENDPOINT} (avatar)`,
    { ...MEMBERS, signedOut: 'allowed' },
    ({ avatarKey }) => buildFileInput(avatarKey),
  ],
  [
    `${FILE_ENDPOINT} (public post)`,
    { ...UNBLOCKED, signedOut: 'allowed' },
    ({ post }) => buildFileInput(post.mediaKeys[0]),
  ],
  [
    `${FILE_ENDPOINT} (group post)`,
    PRIVATE_FILE,
    ({ groupPost }) => buildFileInput(groupPost.mediaKeys[0]),
  ],
  [
    `${FILE_ENDPOINT} (pending job)`,
    { ...OWNER_AND_MODERATOR, signedOut: 'denied' },
    ({ pendingJob }) => buildFileInput(pendingJob.photos[0]),
  ],
  [`${FILE_ENDPOINT} (message)`, PRIVATE_FILE, ({ message }) => buildFileInput(message.body)],
  [`${FILE_ENDPOINT} (CV)`, PRIVATE_FILE, ({ cvKey }) => buildFileInput(cvKey, 'document.pdf')],
  [`${FILE_ENDPOINT} (unattached)`, PRIVATE_FILE, ({ photoKey }) => buildFileInput(photoKey)],
  [
    `${FILE_ENDPOINT} (the owner's token in the URL)`,
    PRIVATE_FILE,
    ({ message, owner }) => ({
      ...buildFileInput(message.body),
      query: { access_token: owner.token },
    }),
  ],
];
