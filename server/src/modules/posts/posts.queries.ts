import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database';
import { users } from '../people/people.tables';
import { buildPostColumn } from './posts.format';
import { posts } from './posts.tables';
import { buildVisiblePostFilter, type ViewerId } from './posts.visibility';

// OFFSET 0 keeps this an index lookup per post. A plain join can be planned as a hash of all users.
const AUTHOR_LOOKUP = sql`lateral (
  select * from ${users} where ${users.id} = ${posts.authorId} offset 0) as ${users}`;

/** Starts a query for the posts that the viewer may see. `toPost` converts each row's `tuple`. */
export function selectPosts(
  db: Database,
  viewerId: ViewerId,
  isVisible: SQL | undefined = buildVisiblePostFilter(viewerId),
) {
  return db
    .select({ tuple: buildPostColumn(viewerId).as('tuple') })
    .from(posts)
    .innerJoin(AUTHOR_LOOKUP, isVisible);
}
