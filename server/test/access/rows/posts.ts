import {
  type AccessRow,
  buildItemInput,
  buildListInput,
  buildSublistInput,
  CLIENT_ID,
  LISTED_FOR_OWNER,
  LISTED_FOR_UNBLOCKED,
  MEMBERS,
  MODERATOR,
  NO_PAGE,
  OWNER,
  PUBLIC,
  UNBLOCKED,
  UNLISTED,
} from '../policies';

const COMMENT_INPUT = { text: 'Əla!', ...CLIENT_ID };
const POST_FIELDS = { caption: 'Hello #Bakı', soundStartSec: 1, ...CLIENT_ID };

export const POST_ROWS: AccessRow[] = [
  ['GET /feed/following', LISTED_FOR_OWNER, ({ groupPost }) => buildListInput(groupPost.id)],
  ['GET /feed/trending', LISTED_FOR_UNBLOCKED, ({ post }) => buildListInput(post.id)],
  ['GET /feed/trending (group post)', UNLISTED, ({ groupPost }) => buildListInput(groupPost.id)],
  [
    'GET /posts',
    LISTED_FOR_UNBLOCKED,
    ({ post }) => buildListInput(post.id, { tag: 'zümrüd', soundId: post.soundId }),
  ],
  [
    'GET /posts (group post by author)',
    LISTED_FOR_OWNER,
    ({ groupPost, owner }) => buildListInput(groupPost.id, { authorId: owner.id }),
  ],
  [
    'GET /posts (group)',
    LISTED_FOR_OWNER,
    ({ groupPost, groupId }) => buildListInput(groupPost.id, { groupId }),
  ],
  [
    'GET /posts (saved)',
    LISTED_FOR_OWNER,
    ({ post, owner }) => buildListInput(post.id, { saved: true, authorId: owner.id }),
  ],
  ['GET /tags', LISTED_FOR_UNBLOCKED, () => buildListInput('zümrüd', { q: 'züm' })],
  [
    'POST /posts',
    OWNER,
    ({ photoKey, sound, groupId }) => ({
      body: { ...POST_FIELDS, mediaKeys: [photoKey], soundId: sound.id, groupId },
    }),
  ],
  ['GET /posts/:id', UNBLOCKED, ({ post }) => buildItemInput(post.id)],
  ['GET /posts/:id (group post)', OWNER, ({ groupPost }) => buildItemInput(groupPost.id)],
  ['POST /posts/:id/retry', OWNER, ({ post }) => buildItemInput(post.id)],
  ['DELETE /posts/:id', OWNER, ({ post }) => buildItemInput(post.id)],
  ['PUT /posts/:id/like', UNBLOCKED, ({ post }) => buildItemInput(post.id)],
  ['DELETE /posts/:id/like', UNBLOCKED, ({ post }) => buildItemInput(post.id)],
  ['PUT /posts/:id/save', UNBLOCKED, ({ post }) => buildItemInput(post.id)],
  ['DELETE /posts/:id/save', UNBLOCKED, ({ post }) => buildItemInput(post.id)],
  ['GET /p/:id', PUBLIC, ({ post }) => buildItemInput(post.id)],
  ['GET /p/:id (group post)', NO_PAGE, ({ groupPost }) => buildItemInput(groupPost.id)],

  ['GET /posts/:id/comments', UNBLOCKED, ({ post }) => buildSublistInput(post.id)],
  ['GET /posts/:id/comments (group)', OWNER, ({ groupPost }) => buildSublistInput(groupPost.id)],
  ['POST /posts/:id/comments', UNBLOCKED, ({ post }) => buildItemInput(post.id, COMMENT_INPUT)],
  ['DELETE /comments/:id', OWNER, ({ comment }) => buildItemInput(comment.id)],

  ['GET /sounds', LISTED_FOR_UNBLOCKED, ({ sound }) => buildListInput(sound.id, { q: 'sings' })],
  [
    'POST /sounds',
    OWNER,
    ({ uploadKey }) => ({ body: { title: 'Song', audioKey: uploadKey, ...CLIENT_ID } }),
  ],
  ['GET /sounds/:id', UNBLOCKED, ({ sound }) => buildItemInput(sound.id)],
  ['DELETE /sounds/:id', OWNER, ({ sound }) => buildItemInput(sound.id)],
  ['DELETE /sounds/:id (music)', MODERATOR, ({ licensedSound: { id } }) => buildItemInput(id)],
  ['PUT /sounds/:id/save', UNBLOCKED, ({ sound }) => buildItemInput(sound.id)],
  ['DELETE /sounds/:id/save', MEMBERS, ({ sound }) => buildItemInput(sound.id)],
  ['GET /me/sounds', LISTED_FOR_OWNER, ({ sound }) => buildListInput(sound.id)],
  [
    'GET /moderation/sounds',
    MODERATOR,
    ({ licensedSound }) => buildListInput(licensedSound.id, { q: 'Test' }),
  ],
  [
    'POST /moderation/sounds',
    MODERATOR,
    ({ moderatorUploadKey }) => ({
      body: { title: 'Song', artist: 'Trio', audioKey: moderatorUploadKey },
    }),
  ],
];
