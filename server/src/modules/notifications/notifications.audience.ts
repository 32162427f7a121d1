import { and, type Column, eq, not, type SQL, sql } from 'drizzle-orm';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';

export interface Audience {
  /** User ids, or a subquery that selects them. */
  recipients: string[] | SQL;
  /** The member who caused it. They and anyone with a block against them are skipped. */
  actorId?: string;
}

/** Binds a list as one array parameter, because a statement takes at most 65,535 parameters. */
export function buildIdFilter(column: Column, ids: string[] | SQL): SQL {
  return Array.isArray(ids)
    ? sql`${column} = any(${sql.param(ids)}::uuid[])`
    : sql`${column} in (${ids})`;
}

/** True for the `users` rows that belong to the audience. */
export function buildAudienceFilter({ recipients, actorId }: Audience): SQL | undefined {
  return and(
    buildIdFilter(users.id, recipients),
    not(users.banned),
    actorId ? not(eq(users.id, actorId)) : undefined,
    actorId ? buildNotBlockedFilter(actorId, users.id) : undefined,
  );
}
