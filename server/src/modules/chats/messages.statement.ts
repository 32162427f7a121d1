import { sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database';
import { users } from '../people/people.tables';
import { buildNotBlockedFilter } from '../people/people.visibility';
import { messages, threadMembers, threads } from './chats.tables';

export const MAX_CITY_MESSAGES_PER_MINUTE = 30;
// Bounds the scan that counts a sender's recent messages.
const CITY_RATE_WINDOW_MESSAGES = 300;

export type RefusalCode =
  | 'not_thread_member'
  | 'account_banned'
  | 'recipient_unavailable'
  | 'blocked'
  | 'invalid_request'
  | 'rate_limited';

export interface StatementResult {
  outcome: 'stored' | 'duplicate' | 'contended' | RefusalCode;
  seq: number;
  sentAtMs: number;
  displayName: string;
  avatarKey: string | null;
  recipientIds: string[];
}

const now = sql`${sql.placeholder('now')}::timestamptz`;

const draftQuery = sql`
  select * from rows from (json_to_recordset(${sql.placeholder('drafts')}::json) as (
    id uuid, "threadId" uuid, "senderId" uuid, "clientId" text,
    type text, body text, details jsonb, "replyToSeq" integer)
  ) with ordinality as draft(
    id, thread_id, sender_id, client_id, type, body, details, reply_to_seq, position)`;

// The checks below read this statement's snapshot. It is current for a thread only if no one has
// updated the thread's row since, which an unchanged row version (xmin) proves.
const lockedQuery = sql`
  select id, kind, member_count, last_seq, last_message_at from ${threads} thread
  where id = any(array(select thread_id from draft))
    and xmin = (select xmin from ${threads} where id = thread.id)
  for no key update skip locked`;

// Scalar subqueries stay index lookups; the planner may turn a join or EXISTS into a table scan.
const checkedQuery = sql`
  select draft.*, locked.last_seq, locked.last_message_at, audience.recipient_ids,
    sender.display_name, sender.avatar_key,
    case
      when (select true from ${messages} where sender_id = draft.sender_id
        and thread_id = draft.thread_id and client_id = draft.client_id) then 'duplicate'
      when audience.has_sender is not true then 'not_thread_member'
      when locked.id is null then 'contended'
      when sender.banned then 'account_banned'
      when locked.kind = 'direct' and (locked.member_count < 2
        or (select banned from ${users} where id = audience.recipient_ids[1]))
        then 'recipient_unavailable'
      when locked.kind = 'direct' and audience.recipient_ids is null then 'blocked'
      when draft.reply_to_seq > locked.last_seq then 'invalid_request'
      when locked.kind = 'city' and ${MAX_CITY_MESSAGES_PER_MINUTE} <= (
        select count(*) filter (
          where sender_id = draft.sender_id and sent_at > ${now} - interval '1 minute')
        from ${messages}
        where thread_id = draft.thread_id and seq > locked.last_seq - ${CITY_RATE_WINDOW_MESSAGES})
        then 'rate_limited'
      else 'stored'
    end as outcome
  from draft
  left join locked on locked.id = draft.thread_id
  left join lateral (
    select display_name, avatar_key, banned from ${users} where id = draft.sender_id limit 1
  ) sender on true
  cross join lateral (
    select bool_or(user_id = draft.sender_id) as has_sender,
      array_agg(user_id) filter (where user_id <> draft.sender_id) as recipient_ids
    from ${threadMembers}
    where thread_id = draft.thread_id
      and ${buildNotBlockedFilter(sql`draft.sender_id`, sql`user_id`)}
  ) audience`;

const insertedQuery = sql`
  insert into ${messages}
    (id, thread_id, sender_id, client_id, type, body, details, reply_to_seq, seq, sent_at)
  select id, thread_id, sender_id, client_id, type, body, details, reply_to_seq,
    last_seq + row_number() over thread_order,
    greatest(${now} - interval '1 ms', last_message_at)
      + row_number() over thread_order * interval '1 ms'
  from checked where outcome = 'stored'
  window thread_order as (partition by thread_id order by position)
  returning id, thread_id, sender_id, seq, sent_at`;

// A message from the recipient of a request accepts it.
const advancedQuery = sql`
  update ${threads} thread
  set (last_seq, last_message_at, is_accepted) = (
    select max(seq), max(sent_at), is_accepted or bool_or(sender_id <> creator_id) is true
    from inserted where thread_id = thread.id)
  where id = any(array(select thread_id from inserted))`;

/** Checks, numbers and stores a batch of drafts in one statement. Results are in draft order. */
export const getInsertMessagesQuery = definePreparedQuery((db) =>
  db
    .with(
      db.$with('draft', {}).as(draftQuery),
      db.$with('locked', {}).as(lockedQuery),
      db.$with('checked', {}).as(checkedQuery),
      db.$with('inserted', {}).as(insertedQuery),
      db.$with('advanced', {}).as(advancedQuery),
    )
    .select({
      results: sql<StatementResult[]>`json_agg(json_build_object(
        'outcome', outcome, 'seq', seq, 'sentAtMs', (extract(epoch from sent_at) * 1000)::bigint,
        'displayName', display_name, 'avatarKey', avatar_key,
        'recipientIds', coalesce(recipient_ids, '{}')) order by position)`,
    })
    .from(sql`checked left join inserted using (id)`)
    .prepare('insert_messages'),
);
