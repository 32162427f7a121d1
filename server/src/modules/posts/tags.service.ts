import { extractTags } from '@eloba/contract/hashtags';
import { foldSearchText } from '@eloba/contract/search';
import { type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { users } from '../people/people.tables';
import { type PostRow, posts, postTags, tags } from './posts.tables';

type CaptionedPost = Pick<PostRow, 'id' | 'caption'>;

/** Returns a table expression `use` with a row per post and tag, or undefined without any tag. */
function buildTagUses(captionedPosts: CaptionedPost[]) {
  const uses = captionedPosts.flatMap(({ id, caption }) =>
    [...extractTags(caption)].map(([key, name]) => ({
      post_id: id,
      tag_key: key,
      name,
      search_text: foldSearchText(name),
    })),
  );
  if (uses.length === 0) return undefined;
  return sql`json_to_recordset(${JSON.stringify(uses)}::json)
    as use (post_id uuid, tag_key text, name text, search_text text)`;
}

/** Runs `write` on `post_tags`, and adds `change` to a tag's count per row of a public post. */
async function writePostTags({ db }: ServerContext, uses: SQL, write: SQL, change: 1 | -1) {
  // Sorted, so that concurrent transactions lock the tags in the same order.
  await db.execute(sql`
    with changed as (${write} returning post_id, tag_key)
    insert into ${tags} (key, name, search_text, post_count)
    select tag_key, min(name), min(search_text), ${change} * count(*)
    from changed join ${uses} using (post_id, tag_key) join ${posts} on ${posts.id} = post_id
    where ${posts.groupId} is null
    group by tag_key order by tag_key
    on conflict (key) do update set post_count = ${tags.postCount} + excluded.post_count`);
}

/** Indexes the tags of those `lockedPosts` that are live and whose author is not banned. */
export async function addPostTags(transaction: ServerContext, lockedPosts: CaptionedPost[]) {
  const uses = buildTagUses(lockedPosts);
  if (!uses) return;
  const insertion = sql`
    insert into ${postTags} (post_id, tag_key, created_at)
    select post_id, tag_key, ${posts.createdAt} from ${uses}
    join ${posts} on ${posts.id} = post_id and ${posts.status} = 'live'
    join ${users} on ${users.id} = ${posts.authorId} and not ${users.banned}
    on conflict do nothing`;
  await writePostTags(transaction, uses, insertion, 1);
}

/** Undoes `addPostTags`, and deletes the tags that no public post has any more. */
export async function removePostTags(transaction: ServerContext, lockedPosts: CaptionedPost[]) {
  const uses = buildTagUses(lockedPosts);
  if (!uses) return;
  const deletion = sql`delete from ${postTags} where post_id in (select post_id from ${uses})`;
  await writePostTags(transaction, uses, deletion, -1);
  await transaction.db
    .delete(tags)
    .where(sql`${tags.key} in (select tag_key from ${uses}) and ${tags.postCount} <= 0`);
}
