import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listAllIds } from '../../../test/lists';
import { createMembers } from '../../../test/people';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from './people.account';

const server = useTestServer();

const followUser = (follower, followee) => follower.put(`/users/${followee.id}/follow`);
const blockUser = (blocker, blocked) => blocker.put(`/users/${blocked.id}/block`);
const getOwnProfile = (member) => member.get(`/users/${member.id}`);

describe('follows', () => {
  it('counts repeated and parallel requests once', async () => {
    const [follower, followee] = await createMembers(server, 2);
    await Promise.all([1, 2, 3].map(() => followUser(follower, followee)));
    expect(await follower.get(`/users/${followee.id}`)).toMatchObject({
      followerCount: 1,
      isFollowing: true,
      followsViewer: false,
    });
  });

  it('lists followers, newest first', async () => {
    const [followee, first, second] = await createMembers(server, 3);
    await followUser(first, followee);
    server.clock.advance(1000);
    await followUser(second, followee);
    expect(await listAllIds(followee, `/users/${followee.id}/followers?limit=1`)).toEqual([
      second.id,
      first.id,
    ]);
  });

  it('notifies once when a member follows again', async () => {
    const [follower, followee] = await createMembers(server, 2);
    await followUser(follower, followee);
    await follower.delete(`/users/${followee.id}/follow`);
    await followUser(follower, followee);
    expect((await followee.get('/notifications')).items).toMatchObject([
      { path: `/people/${follower.id}` },
    ]);
  });

  it.each([
    ['a ban', async () => {}, 0],
    ['an unban', (other) => setUserBanned(server.context, other.id, false), 1],
    ["a banned account's deletion", (other) => other.delete('/me'), 0],
    ['a block of a banned member', (other, member) => blockUser(member, other), 0],
  ])('counts only the listed members after %s', async (_name, applyChange, expectedCount) => {
    const [member, other] = await createMembers(server, 2);
    await followUser(member, other);
    await followUser(other, member);
    await setUserBanned(server.context, other.id, true);
    await applyChange(other, member);
    expect(await getOwnProfile(member)).toMatchObject({
      followerCount: expectedCount,
      followingCount: expectedCount,
    });
  });

  it("refuses the member's own id", async () => {
    const member = await server.createMember();
    await expect(followUser(member, member)).rejects.toMatchObject({ code: 'own_account' });
  });

  it('refuses an unknown id', async () => {
    const member = await server.createMember();
    await expect(followUser(member, { id: randomUUID() })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('blocks', () => {
  it('leaves no follow after follow, block, unblock', async () => {
    const [blocker, other] = await createMembers(server, 2);
    await followUser(blocker, other);
    await followUser(other, blocker);
    await blockUser(blocker, other);
    await blocker.delete(`/users/${other.id}/block`);
    expect(await blocker.get(`/users/${other.id}`)).toMatchObject({
      isFollowing: false,
      followsViewer: false,
      followerCount: 0,
      followingCount: 0,
    });
  });

  describe.each(['blocker', 'blocked member'])('for the %s', (side) => {
    async function createBlock() {
      const [viewer, other] = await createMembers(server, 2);
      await (side === 'blocker' ? blockUser(viewer, other) : blockUser(other, viewer));
      return { viewer, other };
    }

    it.each(['', '/followers', '/following'])('hides /users/:id%s', async (suffix) => {
      const { viewer, other } = await createBlock();
      await expect(viewer.get(`/users/${other.id}${suffix}`)).rejects.toMatchObject({
        status: 404,
      });
    });

    it('refuses a follow', async () => {
      const { viewer, other } = await createBlock();
      await expect(followUser(viewer, other)).rejects.toMatchObject({ code: 'blocked' });
    });

    it('hides the other from search', async () => {
      const { viewer, other } = await createBlock();
      expect(await listAllIds(viewer, '/users?q=Test')).not.toContain(other.id);
    });

    it("hides the other from a third member's followers", async () => {
      const { viewer, other } = await createBlock();
      const followee = await server.createMember();
      await followUser(other, followee);
      expect(await listAllIds(viewer, `/users/${followee.id}/followers`)).toEqual([]);
    });
  });

  it('lists a block for the blocker only', async () => {
    const [blocker, other] = await createMembers(server, 2);
    await blockUser(blocker, other);
    expect(await listAllIds(blocker, '/me/blocks')).toEqual([other.id]);
    expect(await listAllIds(other, '/me/blocks')).toEqual([]);
  });

  it('cannot be lifted by the blocked member', async () => {
    const [blocker, other] = await createMembers(server, 2);
    await blockUser(blocker, other);
    await other.delete(`/users/${blocker.id}/block`);
    await expect(followUser(other, blocker)).rejects.toMatchObject({ code: 'blocked' });
  });
});

it('keeps counts equal to lists under parallel follows and blocks', async () => {
  const operation = fc.record({
    actorIndex: fc.nat(3),
    targetIndex: fc.nat(3),
    method: fc.constantFrom('PUT', 'PUT', 'DELETE'),
    relation: fc.constantFrom('follow', 'follow', 'follow', 'block'),
  });
  const property = fc.asyncProperty(fc.array(operation, { minLength: 16 }), async (operations) => {
    const members = await createMembers(server, 4);
    const responses = await Promise.all(
      operations.map(({ actorIndex, targetIndex, method, relation }) =>
        members[actorIndex].request(method, `/users/${members[targetIndex].id}/${relation}`),
      ),
    );
    expect(responses.map(({ status }) => status)).not.toContain(500);
    for (const member of members) {
      expect(await getOwnProfile(member)).toMatchObject({
        followerCount: (await listAllIds(member, `/users/${member.id}/followers`)).length,
        followingCount: (await listAllIds(member, `/users/${member.id}/following`)).length,
      });
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 5 });
});
