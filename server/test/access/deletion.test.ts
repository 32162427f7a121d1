import { readdir } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { media } from '../../src/modules/media/media.tables';
import { setUserRole } from '../../src/modules/people/people.account';
import { sendMessage } from '../chats';
import { buildEventInput, createAttendee, createEvent } from '../events';
import { createHelpRequest } from '../help';
import { approveListing, createJob } from '../listings';
import { createReport } from '../moderation';
import { publishPost } from '../posts';
import { publishSound } from '../sounds';
import { useTestServer } from '../use-test-server';
import { CONTACT_DETAILS, createFixture, type Fixture } from './fixture';
import { listTables } from './snapshot';

const TEXT_PATTERN = `z[üu]mr[üu]d|${CONTACT_DETAILS}`;
const COUNTED_ROWS = [
  ['users', 'follower_count', 'follows where followee_id = parent.id'],
  ['users', 'following_count', 'follows where follower_id = parent.id'],
  ['posts', 'like_count', 'post_likes where post_id = parent.id'],
  ['posts', 'comment_count', 'comments where post_id = parent.id'],
  ['tags', 'post_count', 'post_tags where tag_key = parent.key'],
  ['sounds', 'use_count', `posts where sound_id = parent.id and status = 'live'`],
  ['groups', 'member_count', 'memberships where group_id = parent.id'],
  ['threads', 'member_count', 'thread_members where thread_id = parent.id'],
  ['events', 'going_count', `rsvps where event_id = parent.id and state = 'going'`],
  ['events', 'waitlist_count', `rsvps where event_id = parent.id and state = 'waitlist'`],
  ['report_cases', 'report_count', 'reports where case_id = parent.id'],
];

const server = useTestServer();
let fixture: Fixture;
let mediaKeys: string[];
let tablesWithText: string[];

/** Adds the owner's activity on other members' records. */
async function addActivity({ owner, friend, moderator, groupId, groupThreadId, sound }: Fixture) {
  const text = 'From Zümrüd';
  const post = await publishPost(server, friend, { caption: '#novruz', soundId: sound.id });
  await publishPost(server, owner, { caption: '#novruz' });
  await owner.put(`/posts/${post.id}/like`);
  await owner.post(`/posts/${post.id}/comments`, { text });
  await owner.put(`/users/${friend.id}/follow`);
  await owner.put('/me/push-token', { token: 'zumrud-phone' });
  for (const threadId of [groupId, groupThreadId]) await sendMessage(owner, threadId, text);
  await owner.post('/events', { ...buildEventInput(server, groupId), title: text });
  const { event, path } = await createEvent(server, { capacity: 1 });
  await owner.put(`${path}/rsvp`);
  await createAttendee(server, event);
  const job = await approveListing(moderator, await createJob(friend));
  await owner.post(`/listings/${job.id}/applications`, { note: text });
  const help = await createHelpRequest(friend);
  await owner.get(help.path);
  await owner.post(`${help.path}/offers`);
  await createReport(owner, 'post', post.id);
}

/** Adds moderation records both by and about the owner. */
async function addModerationHistory({ owner, moderator, reporter, requester, groupId }: Fixture) {
  const eventInput = { ...buildEventInput(server, groupId), title: 'Zümrüd invites' };
  await moderator.delete(`/events/${(await owner.post('/events', eventInput)).id}`);
  await createReport(reporter, 'user', owner.id);
  await moderator.put(`/moderation/users/${owner.id}/ban`, { reason: 'A mistake.' });
  await moderator.delete(`/moderation/users/${owner.id}/ban`);
  await setUserRole(server.context, owner.id, 'moderator');
  await publishSound(server, owner, { artist: 'Test Trio' });
  await owner.put(`/moderation/users/${requester.id}/ban`, { reason: 'Spam.' });
}

async function listTablesMatching(pattern: string): Promise<string[]> {
  const { pool } = server.context;
  const queries = (await listTables(pool)).map(
    ({ name }) => `select '${name}' as name from ${name} record where record::text ~* $1`,
  );
  return (await pool.query(queries.join(' union '), [pattern])).rows.map(({ name }) => name);
}

beforeAll(async () => {
  fixture = await createFixture(server);
  await addModerationHistory(fixture);
  await addActivity(fixture);
  const rows = await server.context.db
    .select()
    .from(media)
    .where(eq(media.ownerId, fixture.owner.id));
  mediaKeys = rows.map(({ key }) => key);
  tablesWithText = await listTablesMatching(TEXT_PATTERN);
  await fixture.owner.delete('/me');
  await server.runQueuedJobs();
});

it('starts from an account with text in every area', () => {
  const expectedTables =
    'users posts comments sounds messages events listings applications help_requests reports';
  expect(tablesWithText).toEqual(expect.arrayContaining(expectedTables.split(' ')));
});

it("leaves the account's id in no table", async () => {
  expect(await listTablesMatching(fixture.owner.id)).toEqual([]);
});

it("leaves the account's address in no table", async () => {
  expect(await listTablesMatching(fixture.owner.address)).toEqual([]);
});

it("leaves the account's name and text in no table", async () => {
  expect(await listTablesMatching(TEXT_PATTERN)).toEqual([]);
});

it.each(COUNTED_ROWS)('keeps %s.%s equal to its rows', async (table, column, countedRows) => {
  const { rows } = await server.context.pool.query(`
    select distinct ${column} - (select count(*)::int from ${countedRows}) as difference
    from ${table} parent`);
  expect(rows).toEqual([{ difference: 0 }]);
});

it("erases the account's files", async () => {
  const filePaths = await readdir(server.context.config.MEDIA_DIR, { recursive: true });
  expect(mediaKeys).not.toEqual([]);
  expect(mediaKeys.filter((key) => filePaths.join().includes(key))).toEqual([]);
});
