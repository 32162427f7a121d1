import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createGroupAdmin, createGroupMember } from '../../../test/groups';
import { listItemIds } from '../../../test/lists';
import { createPhoto } from '../../../test/media-files';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';
import { threadMembers } from '../chats/chats.tables';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

const getMemberCount = async (groupId) =>
  (await (await server.createMember()).get(`/groups/${groupId}`)).memberCount;
const listMemberIds = (client, groupId, query = '') =>
  listItemIds(client, `/groups/${groupId}/members?${query}`);
const listThreadMemberships = (member) =>
  server.context.db.select().from(threadMembers).where(eq(threadMembers.userId, member.id));
const hideMembership = (member) =>
  member.patch(`/groups/${member.groupId}/membership`, { isHidden: true });

describe('joining and leaving', () => {
  it('does not follow from the home city', async () => {
    expect((await (await server.createMember()).get('/groups?joined=true')).items).toEqual([]);
  });

  it("lists the group among the member's own", async () => {
    const member = await createGroupMember(server);
    expect((await member.get('/groups?joined=true')).items).toMatchObject([
      { name: 'Berlin', membership: { role: 'member', isHidden: false } },
    ]);
  });

  it('counts each member once under repeated simultaneous requests', async () => {
    const { id } = await server.findCity('Paris');
    const members = await Promise.all(Array.from({ length: 6 }, () => server.createMember()));
    const sendTwice = (method, clients) =>
      Promise.all(
        [...clients, ...clients].map((client) => client[method](`/groups/${id}/membership`)),
      );
    await sendTwice('put', members);
    await sendTwice('delete', members.slice(0, 2));
    expect(await getMemberCount(id)).toBe(4);
  });

  it('stops counting a deleted account', async () => {
    const member = await createGroupMember(server, { city: 'Rome' });
    await member.delete('/me');
    expect(await getMemberCount(member.groupId)).toBe(0);
  });

  it('adds the member to the city chat, muted', async () => {
    const member = await createGroupMember(server);
    expect(await listThreadMemberships(member)).toMatchObject([
      { threadId: member.groupId, isMuted: true },
    ]);
  });

  it('removes a leaving member from the city chat', async () => {
    const member = await createGroupMember(server);
    await member.delete(`/groups/${member.groupId}/membership`);
    expect(await listThreadMemberships(member)).toEqual([]);
  });

  it('refuses an unknown group', async () => {
    const member = await server.createMember();
    await expect(member.put(`/groups/${member.id}/membership`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('the member list', () => {
  it('is refused to a non-member', async () => {
    const { groupId } = await createGroupMember(server);
    await expect(listMemberIds(await server.createMember(), groupId)).rejects.toMatchObject({
      code: 'group_membership_required',
    });
  });

  it.each([
    ['hidden', (member) => hideMembership(member)],
    ['banned', (member) => setUserBanned(server.context, member.id, true)],
    ['blocking the viewer', (member, viewer) => member.put(`/users/${viewer.id}/block`)],
  ])('omits a member who is %s', async (_state, unlistMember) => {
    const viewer = await createGroupAdmin(server);
    const member = await createGroupMember(server);
    const isListed = async (query) =>
      (await listMemberIds(viewer, viewer.groupId, query)).includes(member.id);
    expect([await isListed(''), await isListed('q=Test')]).toEqual([true, true]);
    await unlistMember(member, viewer);
    expect([await isListed(''), await isListed('q=Test')]).toEqual([false, false]);
  });

  it('omits a hidden member for moderators too', async () => {
    const member = await createGroupMember(server);
    await hideMembership(member);
    const moderator = await server.createMember({ role: 'moderator' });
    expect(await listMemberIds(moderator, member.groupId)).not.toContain(member.id);
  });

  it('is searchable across alphabets', async () => {
    const member = await createGroupMember(server, { displayName: 'Tural Məmmədov' });
    expect(await listMemberIds(member, member.groupId, 'q=Мамедов')).toEqual([member.id]);
  });

  it('finds a renamed member by the new name only', async () => {
    const member = await createGroupMember(server, { displayName: 'Nigar' });
    await member.patch('/me', { displayName: 'Sevinc' });
    expect(await listMemberIds(member, member.groupId, 'q=Sevinc')).toEqual([member.id]);
    expect(await listMemberIds(member, member.groupId, 'q=Nigar')).toEqual([]);
  });
});

describe('group admins', () => {
  it('are notified of their appointment', async () => {
    const admin = await createGroupAdmin(server);
    expect((await admin.get('/notifications')).items).toMatchObject([
      { kind: 'group_admin_appointed' },
    ]);
  });

  it('cannot appoint other admins', async () => {
    const admin = await createGroupAdmin(server);
    const { id, groupId } = await createGroupMember(server);
    await expect(admin.put(`/groups/${groupId}/admins/${id}`)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('stay visible to moderators while hidden', async () => {
    const admin = await createGroupAdmin(server, { city: 'Vienna' });
    await hideMembership(admin);
    const moderator = await server.createMember({ role: 'moderator' });
    expect(await listMemberIds(moderator, admin.groupId, 'role=admin')).toEqual([admin.id]);
  });

  it('can be demoted by a moderator', async () => {
    const admin = await createGroupAdmin(server);
    const moderator = await server.createMember({ role: 'moderator' });
    await moderator.delete(`/groups/${admin.groupId}/admins/${admin.id}`);
    expect((await admin.get(`/groups/${admin.groupId}`)).membership.role).toBe('member');
  });
});

describe('the cover', () => {
  async function uploadCover(member) {
    const coverKey = await uploadProcessedMedia(server, member, await createPhoto());
    return (await member.put(`/groups/${member.groupId}/cover`, { coverKey })).cover;
  }

  it('is refused to an ordinary member', async () => {
    await expect(uploadCover(await createGroupMember(server))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  it('replaces the previous file', async () => {
    const admin = await createGroupAdmin(server);
    const previousCover = await uploadCover(admin);
    const cover = await uploadCover(admin);
    expect((await admin.request('GET', cover.url)).status).toBe(200);
    expect((await admin.request('GET', previousCover.url)).status).toBe(404);
  });

  it("is removed with its uploader's account", async () => {
    const admin = await createGroupAdmin(server);
    await uploadCover(admin);
    await admin.delete('/me');
    expect((await (await server.createMember()).get(`/groups/${admin.groupId}`)).cover).toBeNull();
  });
});
