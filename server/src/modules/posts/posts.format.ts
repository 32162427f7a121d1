import type { Post } from '@eloba/contract/posts';
import { and, eq, type SQL, sql, type Table } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { groups } from '../groups/cities.tables';
import { toVisualMedia } from '../media/media.urls';
import { toUserSummary } from '../people/people.summary';
import { follows, users } from '../people/people.tables';
import {
  buildSoundSummaryColumn,
  type SoundSummaryRow,
  toSoundSummary,
} from '../sounds/sounds.summary';
import { postLikes, type PostRow, posts, savedPosts } from './posts.tables';
import { buildCanDeleteFilter, type ViewerId } from './posts.visibility';

/** A post as one JSON array, which costs far less to encode and decode than named fields. */
export type PostTuple = [
  id: string,
  createdAt: string,
  status: Post['status'],
  failureCode: Post['failureCode'],
  authorId: string,
  displayName: string,
  avatarKey: string | null,
  kind: Post['kind'],
  caption: string,
  mediaKeys: string[],
  media: PostRow['media'],
  durationSec: number | null,
  hasAudio: boolean,
  sound: SoundSummaryRow | null,
  soundStartSec: number,
  groupId: string | null,
  groupNames: Post['groupNames'],
  likeCount: number,
  commentCount: number,
  isLiked: boolean,
  isSaved: boolean,
  isAuthorFollowed: boolean,
  canDelete: boolean,
];

const ISO_CREATION_TIME = sql`to_char(
  ${posts.createdAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const GROUP_NAMES_LOOKUP = sql`(
  select json_build_object('az', ${groups.nameAz}, 'en', ${groups.nameEn}, 'ru', ${groups.nameRu})
  from ${groups} where ${posts.groupId} is not null and ${groups.id} = ${posts.groupId})`;

// Unlike EXISTS, a scalar subquery is never planned as a hash of all the viewer's rows.
function buildRowLookup(table: Table, ...conditions: SQL[]): SQL {
  return sql`(select true from ${table} where ${and(...conditions)}) is not null`;
}

function buildReactionLookup(table: typeof postLikes | typeof savedPosts, viewerId: ViewerId): SQL {
  return buildRowLookup(table, eq(table.postId, posts.id), eq(table.userId, viewerId));
}

function buildFollowLookup(viewerId: ViewerId): SQL {
  return buildRowLookup(
    follows,
    eq(follows.followerId, viewerId),
    eq(follows.followeeId, posts.authorId),
  );
}

/** The post's author must be joined as `users`. */
export function buildPostColumn(viewerId: ViewerId) {
  return sql<PostTuple>`json_build_array(
    ${posts.id}, ${ISO_CREATION_TIME}, ${posts.status}, ${posts.failureCode},
    ${posts.authorId}, ${users.displayName}, ${users.avatarKey},
    ${posts.kind}, ${posts.caption}, ${posts.mediaKeys}, ${posts.media},
    ${posts.durationSec}, ${posts.hasAudio},
    ${buildSoundSummaryColumn(posts.soundId, viewerId)}, ${posts.soundStartSec},
    ${posts.groupId}, ${GROUP_NAMES_LOOKUP},
    ${posts.likeCount}, ${posts.commentCount},
    ${buildReactionLookup(postLikes, viewerId)}, ${buildReactionLookup(savedPosts, viewerId)},
    ${buildFollowLookup(viewerId)}, ${buildCanDeleteFilter(viewerId)})`;
}

export function toPost(context: ServerContext, tuple: PostTuple): Post {
  const [
    id,
    createdAt,
    status,
    failureCode,
    authorId,
    displayName,
    avatarKey,
    kind,
    caption,
    mediaKeys,
    media,
    durationSec,
    hasAudio,
    sound,
    soundStartSec,
    groupId,
    groupNames,
    likeCount,
    commentCount,
    isLiked,
    isSaved,
    isAuthorFollowed,
    canDelete,
  ] = tuple;
  return {
    id,
    authorId,
    author: toUserSummary(context, { id: authorId, displayName, avatarKey }),
    status,
    failureCode,
    kind,
    mediaKeys,
    media: media.map((fields) => toVisualMedia(context, fields)),
    durationSec,
    hasAudio,
    caption,
    soundId: sound?.id ?? null,
    sound: sound && toSoundSummary(context, sound),
    soundStartSec,
    groupId,
    groupNames,
    likeCount,
    commentCount,
    isLiked,
    isSaved,
    isAuthorFollowed,
    canDelete,
    shareUrl: `${context.config.PUBLIC_URL}/p/${id}`,
    createdAt,
  };
}
