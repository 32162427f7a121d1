import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';

export interface Audience {
  /** User ids, or a subquery that selects them. */
  recipients: string[] | SQL;
  /** The member who caused it. They and anyone with a block against them are skipped. */
  actorId?: string;
}

/** True for the `users` rows that belong to the audience. */
export function buildAudienceFilter({ recipients, actorId }: Audience): SQL | undefined {
  return and(
    Array.isArray(recipients)
      ? sql`${users.id} = any(${sql.param(recipients)}::uuid[])`
      : sql`${users.id} in (${recipients})`,
    actorId ? not(eq(users.id, actorId)) : undefined,
    actorId ? buildNotBlockedFilter(actorId, users.id) : undefined,
  );
}
