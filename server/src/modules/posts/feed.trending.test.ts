import { DAY_MS } from '@eloba/contract/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { listAllIds, listItemIds } from '../../../test/lists';
import { publishPost } from '../../../test/posts';
import { useTestServer } from '../../../test/use-test-server';
import { SNAPSHOT_LIFETIME_MS } from './feed.trending';
import { posts, tags } from './posts.tables';

const server = useTestServer();
let author;

beforeEach(async () => {
  await server.context.db.delete(posts);
  await server.context.db.delete(tags);
  author = await server.createMember();
});

async function addLikes(postId: string, likeCount: number) {
  for (let index = 0; index < likeCount; index++) {
    await (await server.createMember()).put(`/posts/${postId}/like`);
  }
}

async function publishWithLikes(likeCount: number, caption = '') {
  const { id } = await publishPost(server, author, { caption });
  await addLikes(id, likeCount);
  return id;
}

const listTrendingIds = () => listItemIds(author, '/feed/trending');
const listTags = async (query = '') => (await author.get(`/tags${query}`)).items;

describe('ranking', () => {
  it('shows a fresh post at once', async () => {
    const id = await publishWithLikes(0);
    expect(await listTrendingIds()).toEqual([id]);
  });

  it('puts more engagement above a slightly newer post', async () => {
    const ids = [await publishWithLikes(2), await publishWithLikes(1), await publishWithLikes(0)];
    expect(await listTrendingIds()).toEqual(ids);
  });

  it('lets engagement decay with age', async () => {
    const oldId = await publishWithLikes(3);
    server.clock.advance(2 * DAY_MS);
    const newId = await publishWithLikes(0);
    expect(await listTrendingIds()).toEqual([newId, oldId]);
  });

  it('counts a member once, however much they comment', async () => {
    const ids = [await publishWithLikes(2), await publishWithLikes(0)];
    const reader = await server.createMember();
    await reader.put(`/posts/${ids[1]}/like`);
    for (const text of ['a', 'b', 'c']) await reader.post(`/posts/${ids[1]}/comments`, { text });
    expect(await listTrendingIds()).toEqual(ids);
  });

  it("ignores the author's own like", async () => {
    const [olderId, newerId] = [await publishWithLikes(0), await publishWithLikes(0)];
    await author.put(`/posts/${olderId}/like`);
    expect(await listTrendingIds()).toEqual([newerId, olderId]);
  });

  it('ignores a removed like', async () => {
    const [olderId, newerId] = [await publishWithLikes(0), await publishWithLikes(0)];
    const reader = await server.createMember();
    await reader.put(`/posts/${olderId}/like`);
    await reader.delete(`/posts/${olderId}/like`);
    expect(await listTrendingIds()).toEqual([newerId, olderId]);
  });
});

describe('paging', () => {
  it('neither repeats nor skips when the ranking changes between pages', async () => {
    const ids = [await publishWithLikes(2), await publishWithLikes(1), await publishWithLikes(0)];
    const { nextCursor } = await author.get('/feed/trending?limit=1');
    await addLikes(ids[2], 4);
    await publishWithLikes(0);
    expect(await listItemIds(author, `/feed/trending?cursor=${nextCursor}`)).toEqual(ids.slice(1));
  });

  it("fills its pages past a blocked author's posts", async () => {
    const viewer = await server.createMember();
    const ownPosts = [await publishPost(server, viewer), await publishPost(server, viewer)];
    for (let index = 0; index < 3; index++) await publishWithLikes(0);
    await viewer.put(`/users/${author.id}/block`);
    expect(await listAllIds(viewer, '/feed/trending?limit=1')).toEqual([
      ownPosts[1].id,
      ownPosts[0].id,
    ]);
  });

  it('refuses a cursor whose ranking has expired', async () => {
    await publishWithLikes(0);
    await publishWithLikes(0);
    const { nextCursor } = await author.get('/feed/trending?limit=1');
    server.clock.advance(SNAPSHOT_LIFETIME_MS + 1);
    await server.runScheduledJob('posts_delete_expired_snapshots');
    await expect(author.get(`/feed/trending?cursor=${nextCursor}`)).rejects.toMatchObject({
      code: 'invalid_cursor',
    });
  });
});

describe('tags', () => {
  it('ranks a recent tag above a more frequent old one', async () => {
    await publishWithLikes(0, '#old');
    await publishWithLikes(0, '#old');
    server.clock.advance(900 * DAY_MS);
    await publishWithLikes(0, '#new');
    expect(await listTags()).toMatchObject([
      { name: 'new', postCount: 1 },
      { name: 'old', postCount: 2 },
    ]);
  });

  it('finds a tag in another alphabet', async () => {
    await publishWithLikes(0, '#Gəncə #Berlin');
    expect(await listTags('?q=Гянджа')).toMatchObject([{ name: 'gəncə' }]);
  });

  it('lists the posts of a tag under any spelling, newest first', async () => {
    const ids = [await publishWithLikes(0, '#Bakı'), await publishWithLikes(0, '#BAKI')];
    await publishWithLikes(0, '#Berlin');
    expect(await listAllIds(author, '/posts?tag=bakı&limit=1')).toEqual(ids.reverse());
  });

  it('drops a tag with its last post', async () => {
    await author.delete(`/posts/${await publishWithLikes(0, '#novruz')}`);
    expect(await server.context.db.$count(tags)).toBe(0);
  });
});
