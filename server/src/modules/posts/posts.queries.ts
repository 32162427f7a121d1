import type { Page } from '@eloba/contract/common';
import type { Post } from '@eloba/contract/posts';
import { and, eq, type SQL, sql, type Table } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database';
import { buildPage } from '../../platform/pagination';
import { groups } from '../groups/cities.tables';
import { toVisualMedia } from '../media/media.urls';
import { toUserSummary } from '../people/people.summary';
import { follows, type UserRow, users } from '../people/people.tables';
import {
  buildSoundSummaryColumn,
  type SoundSummaryRow,
  toSoundSummary,
} from '../sounds/sounds.summary';
import { postLikes, type PostRow, posts, savedPosts } from './posts.tables';
import {
  buildGroupRoleExpression,
  buildVisiblePostFilter,
  type ViewerId,
} from './posts.visibility';

type DerivedField = 'author' | 'media' | 'soundId' | 'sound' | 'shareUrl' | 'createdAt';

interface PostFields extends Omit<Post, DerivedField> {
  author: Pick<UserRow, 'id' | 'displayName' | 'avatarKey'>;
  media: PostRow['media'];
  sound: SoundSummaryRow | null;
}

interface SelectedPost {
  fields: PostFields;
  createdAt: Date;
}

// A subquery hides a parameter's value from the planner, which therefore reuses one plan.
export const VIEWER_ID_PARAMETER = sql`(select ${sql.placeholder('viewerId')}::uuid)`;

// OFFSET 0 keeps this an index lookup per post. A plain join can be planned as a hash of all users.
const AUTHOR_LOOKUP = sql`lateral (
  select * from ${users} where ${users.id} = ${posts.authorId} offset 0) as ${users}`;

// Unlike EXISTS, a scalar subquery is never planned as a hash of all the viewer's rows.
function buildRowLookup(table: Table, ...conditions: SQL[]): SQL {
  return sql`(select true from ${table} where ${and(...conditions)}) is not null`;
}

// One JSON column costs the API process far less to decode than twenty separate ones.
function buildFieldsColumn(viewerId: ViewerId) {
  return sql<PostFields>`json_build_object(
    'id', ${posts.id}, 'authorId', ${posts.authorId},
    'author', json_build_object(
      'id', ${users.id}, 'displayName', ${users.displayName}, 'avatarKey', ${users.avatarKey}),
    'status', ${posts.status}, 'failureCode', ${posts.failureCode},
    'kind', ${posts.kind}, 'mediaKeys', ${posts.mediaKeys}, 'media', ${posts.media},
    'durationSec', ${posts.durationSec}, 'hasAudio', ${posts.hasAudio}, 'caption', ${posts.caption},
    'sound', ${buildSoundSummaryColumn(posts.soundId, viewerId)},
    'soundStartSec', ${posts.soundStartSec}, 'groupId', ${posts.groupId},
    'groupNames', (
      select json_build_object('az', ${groups.nameAz}, 'en', ${groups.nameEn}, 'ru', ${groups.nameRu})
      from ${groups} where ${posts.groupId} is not null and ${groups.id} = ${posts.groupId}),
    'likeCount', ${posts.likeCount}, 'commentCount', ${posts.commentCount},
    'isLiked', ${buildReactionLookup(postLikes, viewerId)},
    'isSaved', ${buildReactionLookup(savedPosts, viewerId)},
    'isAuthorFollowed', ${buildFollowLookup(viewerId)},
    'canDelete', ${buildCanDeleteFilter(viewerId)})`;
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

/** True for the author and for the admins of the post's group. */
export function buildCanDeleteFilter(viewerId: ViewerId): SQL {
  return sql`(${posts.authorId} = ${viewerId} or ${buildGroupRoleExpression(viewerId)} = 'admin') is true`;
}

/** Starts a query for the posts that the viewer may see. `toPost` converts its rows. */
export function selectPosts(
  db: Database,
  viewerId: ViewerId,
  isVisible: SQL | undefined = buildVisiblePostFilter(viewerId),
) {
  return db
    .select({ fields: buildFieldsColumn(viewerId).as('fields'), createdAt: posts.createdAt })
    .from(posts)
    .innerJoin(AUTHOR_LOOKUP, isVisible);
}

export function toPost(context: ServerContext, { fields, createdAt }: SelectedPost): Post {
  // Completing the row in place is several times faster than spreading it into a new object.
  return Object.assign(fields, {
    author: toUserSummary(context, fields.author),
    media: fields.media.map((media) => toVisualMedia(context, media)),
    soundId: fields.sound?.id ?? null,
    sound: fields.sound && toSoundSummary(context, fields.sound),
    shareUrl: `${context.config.PUBLIC_URL}/p/${fields.id}`,
    createdAt: createdAt.toISOString(),
  });
}

/** Builds a page from rows that are ordered by `createdAt` and `id`. */
export function buildPostPage(
  context: ServerContext,
  rows: SelectedPost[],
  limit: number,
): Page<Post> {
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.fields.id],
    (row) => toPost(context, row),
  );
}
