import { describe, expect, it } from 'vitest';
import { createGroupAdmin, createGroupMember } from '../../../test/groups';
import { createPhoto } from '../../../test/media-files';
import { listItemIds } from '../../../test/lists';
import { publishPost } from '../../../test/posts';
import { uploadMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { exportPostData } from './posts.account';

const server = useTestServer();

describe('deleting a post', () => {
  it('deletes its files', async () => {
    const author = await server.createMember();
    const post = await publishPost(server, author);
    await author.delete(`/posts/${post.id}`);
    await server.runQueuedJobs();
    await expect(
      server.context.storage.readFile(post.mediaKeys[0], 'image.webp'),
    ).rejects.toThrow();
  });

  it('withdraws its notifications', async () => {
    const [author, reader] = [await server.createMember(), await server.createMember()];
    const path = `/posts/${(await publishPost(server, author)).id}`;
    await reader.put(`${path}/like`);
    await reader.post(`${path}/comments`, { text: 'Əla' });
    await author.delete(path);
    expect((await author.get('/notifications')).items).toEqual([]);
  });

  it('keeps a post that was still processing from going live', async () => {
    const author = await server.createMember();
    const post = await author.post('/posts', {
      mediaKeys: [await uploadMedia(author, await createPhoto())],
    });
    await Promise.all([server.runQueuedJobs(), author.delete(`/posts/${post.id}`)]);
    expect(await listItemIds(author, '/feed/following')).toEqual([]);
  });

  it("is allowed for an admin of the post's group", async () => {
    const [author, admin] = [await createGroupMember(server), await createGroupAdmin(server)];
    const path = `/posts/${(await publishPost(server, author, { groupId: author.groupId })).id}`;
    expect((await admin.get(path)).canDelete).toBe(true);
    await admin.delete(path);
    await expect(author.get(path)).rejects.toMatchObject({ status: 404 });
  });

  it('notifies the author when an admin does it', async () => {
    const [author, admin] = [await createGroupMember(server), await createGroupAdmin(server)];
    const { id } = await publishPost(server, author, { groupId: author.groupId });
    await admin.delete(`/posts/${id}`);
    expect((await author.get('/notifications')).items).toMatchObject([{ kind: 'post_removed' }]);
  });

  it("is refused for an admin of another group who is a member of the post's", async () => {
    const author = await createGroupMember(server);
    const admin = await createGroupAdmin(server, { city: 'London' });
    await admin.put(`/groups/${author.groupId}/membership`);
    const post = await publishPost(server, author, { groupId: author.groupId });
    await expect(admin.delete(`/posts/${post.id}`)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is refused for a group admin when the post is public', async () => {
    const [author, admin] = [await createGroupMember(server), await createGroupAdmin(server)];
    const post = await publishPost(server, author);
    await expect(admin.delete(`/posts/${post.id}`)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe("a member's data", () => {
  async function createActiveMember() {
    const [author, member] = [await server.createMember(), await server.createMember()];
    const post = await publishPost(server, author);
    const path = `/posts/${post.id}`;
    for (const client of [author, member, member]) {
      await client.put(`${path}/like`);
      await client.post(`${path}/comments`, { text: 'Əla' });
    }
    await member.put(`${path}/save`);
    return { author, member, post };
  }

  it("is subtracted from other posts' counts when the account is deleted", async () => {
    const { author, member, post } = await createActiveMember();
    await member.delete('/me');
    expect(await author.get(`/posts/${post.id}`)).toMatchObject({ likeCount: 1, commentCount: 1 });
  });

  it('is exported with posts, comments, likes and saves', async () => {
    const { member, post } = await createActiveMember();
    await publishPost(server, member, { caption: 'Salam' });
    expect(await exportPostData(server.context, member.id)).toMatchObject({
      posts: [{ caption: 'Salam' }],
      comments: [{ text: 'Əla' }, { text: 'Əla' }],
      likedPosts: [{ postId: post.id }],
      savedPosts: [{ postId: post.id }],
    });
  });
});
