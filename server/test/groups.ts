import type { MemberOptions } from './members';
import type { TestServer } from './test-server';

type MemberFactory = Pick<TestServer, 'createMember'>;

/** Creates a member who has joined the group of their home city. */
export async function createGroupMember(server: MemberFactory, options: MemberOptions = {}) {
  const member = await server.createMember(options);
  const group = await member.put(`/groups/${member.account.homeCityId}/membership`);
  return { ...member, groupId: group.id as string };
}

/** Creates an admin of the group of their home city. */
export async function createGroupAdmin(server: MemberFactory, options: MemberOptions = {}) {
  const admin = await createGroupMember(server, options);
  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.put(`/groups/${admin.groupId}/admins/${admin.id}`);
  return admin;
}
