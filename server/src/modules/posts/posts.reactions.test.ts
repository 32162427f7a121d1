import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { listAllIds } from '../../../test/lists';
import { createMembers } from '../../../test/people';
import { publishPost } from '../../../test/posts';
import { useTestServer } from '../../../test/use-test-server';
import { posts } from './posts.tables';

const server = useTestServer();
let author, reader, post, path;

beforeEach(async () => {
  author = await server.createMember();
  reader = await server.createMember({ displayName: 'Leyla' });
  post = await publishPost(server, author);
  path = `/posts/${post.id}`;
});

async function listNotificationTitles() {
  return (await author.get('/notifications')).items.map(({ title }) => title);
}

describe('likes', () => {
  it('counts concurrent and repeated likes once per member', async () => {
    const readers = await createMembers(server, 8);
    await Promise.all([...readers, ...readers].map((member) => member.put(`${path}/like`)));
    expect(await readers[0].get(path)).toMatchObject({ likeCount: 8, isLiked: true });
  });

  it('ignores an unlike without a like', async () => {
    expect(await reader.delete(`${path}/like`)).toEqual({ isLiked: false, likeCount: 0 });
  });

  it('keeps every count equal to its rows under any concurrent reactions', async () => {
    const members = [author, reader, ...(await createMembers(server, 2))];
    const addComment = (member) => member.post(`${path}/comments`, { text: 'Əla' });
    const actions = [
      (member) => member.put(`${path}/like`),
      (member) => member.delete(`${path}/like`),
      addComment,
      async (member) => member.delete(`/comments/${(await addComment(member)).id}`),
    ];
    const stepArbitrary = fc.tuple(fc.constantFrom(...actions), fc.constantFrom(...members));

    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4 }), async (steps) => {
      const { id } = await publishPost(server, author);
      path = `/posts/${id}`;
      await Promise.all(steps.map(([runAction, member]) => runAction(member)));

      const views = await Promise.all(members.map((member) => member.get(path)));
      const likerIds = members
        .filter((_, index) => views[index].isLiked)
        .map((member) => member.id);
      const commenterIds = (await author.get(`${path}/comments`)).items.map(
        ({ authorId }) => authorId,
      );
      const engagerIds = [...likerIds, ...commenterIds].filter((userId) => userId !== author.id);
      expect(await server.context.db.select().from(posts).where(eq(posts.id, id))).toMatchObject([
        {
          likeCount: likerIds.length,
          commentCount: commenterIds.length,
          engagerCount: new Set(engagerIds).size,
        },
      ]);
    });
    await fc.assert(property, { seed: 3, numRuns: 6, endOnFailure: true });
  });
});

describe('like notifications', () => {
  it('notifies once when a member likes, unlikes and likes again', async () => {
    for (const method of ['put', 'delete', 'put']) await reader[method](`${path}/like`);
    expect(await listNotificationTitles()).toEqual(['Leyla liked your post']);
  });

  it("does not notify of the author's own like", async () => {
    await author.put(`${path}/like`);
    expect(await listNotificationTitles()).toEqual([]);
  });

  it('names the first five likers and then reports only milestones', async () => {
    for (const member of await createMembers(server, 12)) await member.put(`${path}/like`);
    expect(await listNotificationTitles()).toEqual([
      'Your post has 10 likes',
      ...Array(5).fill('Test Member liked your post'),
    ]);
  });
});

describe('saved posts', () => {
  it('lists the most recently saved first', async () => {
    const newerPost = await publishPost(server, author);
    await reader.put(`/posts/${newerPost.id}/save`);
    await reader.put(`${path}/save`);
    expect(await listAllIds(reader, '/posts?saved=true&limit=1')).toEqual([post.id, newerPost.id]);
  });

  it('drops an unsaved post', async () => {
    await reader.put(`${path}/save`);
    await reader.delete(`${path}/save`);
    expect((await reader.get('/posts?saved=true')).items).toEqual([]);
  });
});
