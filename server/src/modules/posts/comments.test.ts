import { HOUR_MS } from '@eloba/contract/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { publishPost } from '../../../test/posts';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();
let author, commenter, post, path;

beforeEach(async () => {
  [author, commenter] = [await server.createMember(), await server.createMember()];
  post = await publishPost(server, author);
  path = `/posts/${post.id}/comments`;
});

const addComment = (text = 'Salam') => commenter.post(path, { text });
const listTexts = async (member, query = '') =>
  (await member.get(path + query)).items.map(({ text }) => text);
const listNotifications = async () => (await author.get('/notifications')).items;

describe('writing and reading', () => {
  it('pages from the newest comment', async () => {
    for (const text of ['first', 'second', 'third']) await addComment(text);
    const { items, nextCursor } = await author.get(`${path}?limit=2`);
    expect(items).toMatchObject([{ text: 'third' }, { text: 'second' }]);
    expect(await listTexts(author, `?cursor=${nextCursor}`)).toEqual(['first']);
  });

  it('stores one comment for concurrent requests with the same clientId', async () => {
    await Promise.all(
      [1, 2, 3].map(() => commenter.post(path, { text: 'Salam', clientId: 'one' })),
    );
    expect(await listTexts(author)).toEqual(['Salam']);
  });

  it('accepts 500 characters, counting a flag as one', async () => {
    expect((await addComment('🇦🇿'.repeat(500))).text).toHaveLength(2000);
  });

  it.each([
    ['too_long:500', 'a'.repeat(501)],
    ['required', '  \n '],
  ])('refuses text with the field error %s', async (expected, text) => {
    await expect(addComment(text)).rejects.toMatchObject({ fields: { text: expected } });
  });

  it('hides the comments of a member whom the reader blocked', async () => {
    const reader = await server.createMember();
    await addComment();
    await reader.put(`/users/${commenter.id}/block`);
    expect(await listTexts(reader)).toEqual([]);
  });

  it("hides a banned member's comments", async () => {
    await addComment();
    await setUserBanned(server.context, commenter.id, true);
    expect(await listTexts(author)).toEqual([]);
  });
});

describe('deleting', () => {
  it.each([
    ["the comment's author", () => commenter],
    ["the post's author", () => author],
  ])('is allowed for %s', async (_name, getMember) => {
    await getMember().delete(`/comments/${(await addComment()).id}`);
    expect(await listTexts(author)).toEqual([]);
  });

  it('is refused for anyone else', async () => {
    const request = (await server.createMember()).delete(`/comments/${(await addComment()).id}`);
    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('notifications', () => {
  beforeEach(() => {
    // Starts a clock hour, so that no test crosses into the next one.
    server.clock.advance(HOUR_MS - (server.clock.now().getTime() % HOUR_MS));
  });

  it('sends one that opens the comments for a run of comments by one member', async () => {
    for (const text of ['first', 'second']) await addComment(text);
    expect(await listNotifications()).toMatchObject([
      { body: 'first', path: `/posts/${post.id}?sheet=comments` },
    ]);
  });

  it('notifies of the same member again an hour later', async () => {
    await addComment();
    server.clock.advance(HOUR_MS);
    await addComment();
    expect(await listNotifications()).toHaveLength(2);
  });

  it('withdraws the notification of a deleted comment', async () => {
    await commenter.delete(`/comments/${(await addComment()).id}`);
    expect(await listNotifications()).toEqual([]);
  });
});
