import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPhoto } from '../../../test/media-files';
import { createReport, decideCase } from '../../../test/moderation';
import { createMembers } from '../../../test/people';
import { publishPost } from '../../../test/posts';
import { uploadMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';
import { posts } from './posts.tables';

const server = useTestServer();
const WITH_MEMBER = { likeCount: 2, commentCount: 2, engagerCount: 1 };
const WITHOUT_MEMBER = { likeCount: 1, commentCount: 1, engagerCount: 0 };
let author, member, post, path, comment, tag;

beforeEach(async () => {
  [author, member] = await createMembers(server, 2);
  tag = `tag${author.id.slice(0, 8)}`;
  post = await publishPost(server, author, { caption: `#${tag}` });
  path = `/posts/${post.id}`;
  for (const client of [author, member]) {
    await client.put(`${path}/like`);
    comment = await client.post(`${path}/comments`, { text: 'Əla' });
  }
});

const setBan = (isBanned: boolean) => setUserBanned(server.context, member.id, isBanned);
const getTagCount = async () => (await author.get(`/tags?q=${tag}`)).items[0].postCount;

async function getPostRow() {
  const [row] = await server.context.db.select().from(posts).where(eq(posts.id, post.id));
  return row;
}

describe("a banned member's like and comment", () => {
  it('are subtracted once by a repeated ban', async () => {
    await Promise.all([setBan(true), setBan(true)]);
    expect(await getPostRow()).toMatchObject(WITHOUT_MEMBER);
  });

  it('are counted again after an unban', async () => {
    await setBan(true);
    await setBan(false);
    expect(await getPostRow()).toMatchObject(WITH_MEMBER);
  });

  it('are not subtracted again when the account is deleted', async () => {
    await setBan(true);
    await member.delete('/me');
    expect(await getPostRow()).toMatchObject(WITHOUT_MEMBER);
  });

  it('are not subtracted again when the decision also removes the comment', async () => {
    await createReport(author, 'comment', comment.id);
    await decideCase(await server.createMember({ role: 'moderator' }), comment.id, 'ban');
    expect(await getPostRow()).toMatchObject(WITHOUT_MEMBER);
  });

  it('are subtracted together with the comments that race with the ban', async () => {
    const requests = Array.from({ length: 8 }, () =>
      member.request('POST', `${path}/comments`, { text: 'Spam' }),
    );
    await Promise.race(requests);
    await Promise.all([setBan(true), ...requests]);
    expect(await getPostRow()).toMatchObject(WITHOUT_MEMBER);
  });
});

describe("a tag's count", () => {
  it("omits a member's post for the duration of a ban", async () => {
    await publishPost(server, member, { caption: `#${tag}` });
    await setBan(true);
    expect(await getTagCount()).toBe(1);
    await setBan(false);
    expect(await getTagCount()).toBe(2);
  });

  it("omits a post that goes live after its author's ban", async () => {
    const mediaKeys = [await uploadMedia(member, await createPhoto())];
    await member.post('/posts', { mediaKeys, caption: `#${tag}` });
    await setBan(true);
    await server.runQueuedJobs();
    expect(await getTagCount()).toBe(1);
  });

  it('is not reduced again when a banned member deletes the account', async () => {
    await publishPost(server, member, { caption: `#${tag}` });
    await setBan(true);
    await member.delete('/me');
    expect(await getTagCount()).toBe(1);
  });
});

it.each([
  ['has blocked the commenter', (reader) => reader.put(`/users/${member.id}/block`)],
  ['is blocked by the commenter', (reader) => member.put(`/users/${reader.id}/block`)],
])("gives a single post's visible comment count to a reader who %s", async (_name, addBlock) => {
  const reader = await server.createMember();
  await addBlock(reader);
  expect((await reader.get(path)).commentCount).toBe(1);
});
