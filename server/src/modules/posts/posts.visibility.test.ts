import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createGroupMember } from '../../../test/groups';
import { publishPost } from '../../../test/posts';
import { publishSound } from '../../../test/sounds';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

/** Publishes a tagged post with a sound. `viewer` is a group member who follows and saved it. */
async function createScenario({ isGroupPost }: { isGroupPost: boolean }) {
  const [author, viewer] = [await createGroupMember(server), await createGroupMember(server)];
  const sound = await publishSound(server, await server.createMember());
  const tag = `tag${author.id.slice(0, 8)}`;
  const groupId = isGroupPost ? author.groupId : null;
  const post = await publishPost(server, author, {
    caption: `#${tag}`,
    soundId: sound.id,
    groupId,
  });
  await viewer.put(`/users/${author.id}/follow`);
  await viewer.put(`/posts/${post.id}/save`);
  return { author, viewer, post, tag };
}

/** Returns the names of the routes through which `viewer` reaches the post. */
async function listOpenRoutes({ viewer, post, tag }): Promise<string[]> {
  const containsText = async (path, text = post.id) =>
    JSON.stringify(await viewer.get(path)).includes(text);
  const isAllowed = async (method, path, body?) =>
    (await viewer.request(method, path, body)).status < 400;
  const results = {
    following: await containsText('/feed/following'),
    trending: await containsText('/feed/trending'),
    newest: await containsText('/posts'),
    profile: await containsText(`/posts?authorId=${post.authorId}`),
    group: await containsText(`/posts?groupId=${viewer.groupId}`),
    sound: await containsText(`/posts?soundId=${post.soundId}`),
    tag: await containsText(`/posts?tag=${tag}`),
    saved: await containsText('/posts?saved=true'),
    tagSearch: await containsText(`/tags?q=${tag}`, tag),
    trendingTags: await containsText('/tags', tag),
    link: await isAllowed('GET', `/posts/${post.id}`),
    comments: await isAllowed('GET', `/posts/${post.id}/comments`),
    media: await isAllowed('GET', post.media[0].url),
    thumbnail: await isAllowed('GET', post.media[0].thumbnailUrl),
    like: await isAllowed('PUT', `/posts/${post.id}/like`),
    save: await isAllowed('PUT', `/posts/${post.id}/save`),
    comment: await isAllowed('POST', `/posts/${post.id}/comments`, { text: 'Salam' }),
    report: await isAllowed('POST', '/reports', {
      targetType: 'post',
      targetId: post.id,
      reason: 'Spam',
    }),
  };
  return Object.keys(results).filter((name) => results[name]);
}

describe('a public post', () => {
  it("is open through every route but the group's list", async () => {
    const routes = await listOpenRoutes(await createScenario({ isGroupPost: false }));
    expect(routes).toHaveLength(17);
    expect(routes).not.toContain('group');
  });

  it.each([
    [
      'the viewer blocks the author',
      ({ author, viewer }) => viewer.put(`/users/${author.id}/block`),
    ],
    [
      'the author blocks the viewer',
      ({ author, viewer }) => author.put(`/users/${viewer.id}/block`),
    ],
    ['the author is banned', ({ author }) => setUserBanned(server.context, author.id, true)],
    ['the post is deleted', ({ author, post }) => author.delete(`/posts/${post.id}`)],
    ["the author's account is deleted", ({ author }) => author.delete('/me')],
  ])('is closed on every route once %s', async (_name, change) => {
    const scenario = await createScenario({ isGroupPost: false });
    await change(scenario);
    expect(await listOpenRoutes(scenario)).toEqual([]);
  });

  it('does not show another member that it was saved', async () => {
    const { author, post } = await createScenario({ isGroupPost: false });
    expect((await author.get(`/posts/${post.id}`)).isSaved).toBe(false);
    expect((await author.get('/posts?saved=true')).items).toEqual([]);
  });
});

describe('a group post', () => {
  let scenario;
  beforeAll(async () => {
    scenario = await createScenario({ isGroupPost: true });
  });

  it('is open to a member, except through the public rankings', async () => {
    const routes = await listOpenRoutes(scenario);
    expect(routes).toHaveLength(14);
    expect(routes.filter((name) => /trending|newest|tagSearch/.test(name))).toEqual([]);
  });

  it('is closed on every route to a follower who is not a member', async () => {
    const { viewer, ...rest } = await createScenario({ isGroupPost: true });
    await viewer.delete(`/groups/${viewer.groupId}/membership`);
    expect(await listOpenRoutes({ viewer, ...rest })).toEqual([]);
  });

  it('serves no media to a signed-out visitor', async () => {
    expect((await server.anonymous.request('GET', scenario.post.media[0].url)).status).toBe(404);
  });

  it('keeps its media out of shared caches', async () => {
    const { headers } = await scenario.viewer.request('GET', scenario.post.media[0].url);
    expect(headers.get('cache-control')).toMatch(/^private/);
  });

  it('has the same link page as a post that does not exist', async () => {
    const missingId = randomUUID();
    const groupPage = await server.anonymous.request('GET', scenario.post.shareUrl);
    const missingPage = await server.anonymous.request('GET', `/p/${missingId}`);
    expect(groupPage.status).toBe(404);
    expect(groupPage.body).toBe(missingPage.body.replace(missingId, scenario.post.id));
  });
});

describe('the link page of a public post', () => {
  it('previews the post and opens it in the app', async () => {
    const post = await publishPost(server, await server.createMember(), { caption: 'Novruz' });
    const page = await server.anonymous.get(post.shareUrl);
    expect(page).toContain(`<meta property="og:image" content="${post.media[0].thumbnailUrl}"`);
    expect(page).toContain('<p>Novruz</p>');
    expect(page).toContain(`href="eloba://posts/${post.id}"`);
  });

  it('shows markup in a name or a caption as text', async () => {
    const markup = '"><b>bold</b>';
    const post = await publishPost(server, await server.createMember({ displayName: markup }), {
      caption: markup,
    });
    const page = await server.anonymous.get(post.shareUrl);
    expect(page).toContain('&quot;&gt;&lt;b&gt;bold');
    expect(page).not.toContain('<b>');
  });

  it("uses the browser's language", async () => {
    const post = await publishPost(server, await server.createMember());
    const response = await fetch(post.shareUrl, {
      headers: { 'accept-language': 'de-DE,ru;q=0.8' },
    });
    expect(await response.text()).toContain('Открыть в Eloba');
  });
});
