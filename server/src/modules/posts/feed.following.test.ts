import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { postSchema } from '@eloba/contract/posts';
import { expect, it } from 'vitest';
import { createGroupMember } from '../../../test/groups';
import { listAllIds, listItemIds } from '../../../test/lists';
import { publishPost } from '../../../test/posts';
import { useTestServer } from '../../../test/use-test-server';
import { users } from '../people/people.tables';
import { posts } from './posts.tables';

const server = useTestServer();

it('is empty for a new member, whose home city is not a membership', async () => {
  const neighbour = await createGroupMember(server);
  await publishPost(server, neighbour);
  await publishPost(server, neighbour, { groupId: neighbour.groupId });
  const page = await (await server.createMember()).get('/feed/following');
  expect(page).toEqual({ items: [], nextCursor: null });
});

it("returns exactly the contract's fields", async () => {
  const author = await server.createMember();
  await publishPost(server, author);
  const [post] = (await author.get('/feed/following')).items;
  expect(post).toEqual(postSchema.parse(post));
});

it('neither repeats nor skips a post when another arrives between pages', async () => {
  const author = await server.createMember();
  const olderPost = await publishPost(server, author);
  await publishPost(server, author);
  const { nextCursor } = await author.get('/feed/following?limit=1');
  await publishPost(server, author);
  expect(await listItemIds(author, `/feed/following?cursor=${nextCursor}`)).toEqual([olderPost.id]);
});

it('refuses a malformed cursor', async () => {
  const request = (await server.createMember()).get('/feed/following?cursor=nonsense');
  await expect(request).rejects.toMatchObject({ code: 'invalid_cursor' });
});

async function createCommunity() {
  const viewer = await createGroupMember(server, { city: 'London' });
  const [stranger, blocked, banned, ...followees] = await Promise.all(
    Array.from({ length: 28 }, () => server.createMember()),
  );
  for (const { id } of [blocked, banned, ...followees]) await viewer.put(`/users/${id}/follow`);
  await blocked.put(`/users/${viewer.id}/block`);
  await server.context.db.update(users).set({ banned: true }).where(eq(users.id, banned.id));

  const isInFeed = ({ authorId, groupId, status }) => {
    if (status !== 'live' || authorId === blocked.id || authorId === banned.id) return false;
    if (authorId === viewer.id) return true;
    return groupId ? groupId === viewer.groupId : authorId !== stranger.id;
  };
  const authorIds = [viewer, stranger, blocked, banned, ...followees].map(({ id }) => id);
  return { viewer, stranger, authorIds, isInFeed };
}

// 1,100 newer posts by a stranger exhaust the scan of the newest posts, which forces the other path.
it.each([0, 1100])(
  'pages through any posts in order, behind %i unrelated ones',
  async (unrelatedCount) => {
    const { viewer, stranger, authorIds, isInFeed } = await createCommunity();
    const postArbitrary = fc.record({
      authorId: fc.constantFrom(...authorIds),
      groupId: fc.constantFrom(null, null, null, viewer.groupId, stranger.account.homeCityId),
      status: fc.constantFrom('live', 'live', 'live', 'live', 'processing', 'removed'),
      createdAt: fc.nat(40).map((second) => new Date(second * 1000)),
    });
    const unrelatedPost = {
      authorId: stranger.id,
      groupId: null,
      status: 'live',
      createdAt: new Date(),
    };
    const postsArbitrary = fc.array(postArbitrary, { minLength: 1, maxLength: 200, size: 'max' });

    const property = fc.asyncProperty(
      postsArbitrary,
      fc.constantFrom(7, 20, 50),
      async (values, limit) => {
        const rows = [...values, ...Array(unrelatedCount).fill(unrelatedPost)].map((row) => ({
          ...row,
          id: randomUUID(),
          mediaKeys: [],
        }));
        await server.context.db.delete(posts);
        await server.context.db.insert(posts).values(rows);
        const expectedIds = rows
          .filter(isInFeed)
          .sort((left, right) => right.createdAt - left.createdAt || (right.id > left.id ? 1 : -1))
          .map(({ id }) => id);
        expect(await listAllIds(viewer, `/feed/following?limit=${limit}`)).toEqual(expectedIds);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 6, unbiased: true, endOnFailure: true });
  },
);
