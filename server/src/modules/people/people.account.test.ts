import { describe, expect, it } from 'vitest';
import { createAttendee, createEvent } from '../../../test/events';
import { createMembers, uploadCv } from '../../../test/people';
import { publishPost } from '../../../test/posts';
import { createAddress, waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { findOrCreateAccount, setUserBanned } from './people.account';
import { grantModeratorCommand, revokeModeratorCommand } from './people.commands';

const server = useTestServer();

describe('account deletion', () => {
  it('revokes the token', async () => {
    const member = await server.createMember();
    await member.delete('/me');
    await expect(member.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('drops open sockets', async () => {
    const member = await server.createMember();
    const disconnected = waitForEvent(await member.connect(), 'disconnect');
    await member.delete('/me');
    expect(await disconnected).toBe('io server disconnect');
  });

  it('corrects follow counts when mutual followers delete at once', async () => {
    const members = await createMembers(server, 4);
    for (const follower of members) {
      const others = members.filter((other) => other !== follower);
      for (const { id } of others) await follower.put(`/users/${id}/follow`);
    }
    const [remaining, ...leaving] = members;
    await Promise.all(leaving.map((member) => member.delete('/me')));
    expect(await remaining.get(`/users/${remaining.id}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  it("succeeds for members who liked each other's posts and delete at once", async () => {
    const members = await createMembers(server, 4);
    for (const author of members) {
      const post = await publishPost(server, author);
      for (const member of members) await member.put(`/posts/${post.id}/like`);
    }
    const responses = await Promise.all(members.map((member) => member.request('DELETE', '/me')));
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
  });

  it('gives the event seat to the waitlist', async () => {
    const { event, path } = await createEvent(server, { capacity: 1 });
    const attendee = await createAttendee(server, event);
    const waitlisted = await createAttendee(server, event);
    await attendee.delete('/me');
    expect((await waitlisted.get('/notifications')).items).toMatchObject([{ path }]);
  });

  it('deletes stored files', async () => {
    const member = await server.createMember();
    const [key, fileName] = (await uploadCv(server, member)).split('/').slice(-2);
    await member.delete('/me');
    await server.runQueuedJobs();
    await expect(server.context.storage.readFile(key, fileName)).rejects.toThrow('ENOENT');
  });

  it('frees the address for a new account', async () => {
    const member = await server.createMember();
    await member.delete('/me');
    expect(await findOrCreateAccount(server.context, member.address)).toMatchObject({
      isOnboarded: false,
    });
  });

  it('finds an index on every foreign key that a deletion follows', async () => {
    const { rows } = await server.context.pool.query(`
      select conname from pg_constraint
      where contype = 'f' and confdeltype in ('c', 'n') and connamespace = 'public'::regnamespace
        and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
    expect(rows).toEqual([]);
  });
});

describe('a banned member', () => {
  async function createBannedMember() {
    const member = await server.createMember();
    await setUserBanned(server.context, member.id, true, 'Spam');
    return member;
  }

  it('can read the reason', async () => {
    const member = await createBannedMember();
    expect(await member.get('/me/ban')).toEqual({ banned: true, reason: 'Spam' });
  });

  it('can export their data', async () => {
    const member = await createBannedMember();
    expect((await member.get('/me/export')).account.id).toBe(member.id);
  });

  it('can delete the account', async () => {
    const member = await createBannedMember();
    expect((await member.request('DELETE', '/me')).status).toBe(204);
  });
});

describe('data export', () => {
  it("includes other modules' sections", async () => {
    const member = await server.createMember();
    await publishPost(server, member, { caption: 'Novruz' });
    expect((await member.get('/me/export')).posts).toMatchObject([{ caption: 'Novruz' }]);
  });

  it('links to files that the member can download', async () => {
    const member = await server.createMember();
    await publishPost(server, member);
    const { files } = await member.get('/me/export');
    expect((await member.request('GET', files[0].url)).status).toBe(200);
  });

  it("holds no other member's address", async () => {
    const [member, followee] = await createMembers(server, 2);
    await member.put(`/users/${followee.id}/follow`);
    expect(JSON.stringify(await member.get('/me/export'))).not.toContain(followee.address);
  });
});

describe('moderator commands', () => {
  it('grants the role to an address in any letter case', async () => {
    const member = await server.createMember();
    await grantModeratorCommand.run(server.context, member.address.toUpperCase());
    expect((await member.get('/me')).role).toBe('moderator');
  });

  it('grants the role before the first sign-in', async () => {
    const address = createAddress();
    await grantModeratorCommand.run(server.context, address);
    expect((await findOrCreateAccount(server.context, address)).role).toBe('moderator');
  });

  it('revokes the role', async () => {
    const member = await server.createMember({ role: 'moderator' });
    await revokeModeratorCommand.run(server.context, member.address);
    expect((await member.get('/me')).role).toBe('member');
  });

  it.each([
    ['not-an-address', 'address must be'],
    ['nobody@example.com', 'No account has the address'],
  ])('refuses to revoke for %s', async (address, expectedMessage) => {
    await expect(revokeModeratorCommand.run(server.context, address)).rejects.toThrow(
      expectedMessage,
    );
  });
});
