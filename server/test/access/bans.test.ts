import { describe, expect, it } from 'vitest';
import { unbanAddressCommand } from '../../src/modules/auth/auth.bans';
import { bannedAddresses } from '../../src/modules/auth/auth.tables';
import { setUserBanned } from '../../src/modules/people/people.account';
import { waitForEvent } from '../api-client';
import { createGroupThread, sendMessage } from '../chats';
import { uploadCv } from '../people';
import { useTestServer } from '../use-test-server';

const server = useTestServer();

describe('a ban', () => {
  it('drops an open socket', async () => {
    const member = await server.createMember();
    const disconnection = waitForEvent(await member.connect(), 'disconnect');
    await setUserBanned(server.context, member.id, true);
    expect(await disconnection).toBe('io server disconnect');
  });

  it("leaves the member's group messages in their export", async () => {
    const member = await server.createMember();
    const threadId = await createGroupThread(member, [await server.createMember()]);
    await sendMessage(member, threadId, 'Salam');
    await setUserBanned(server.context, member.id, true);
    expect((await member.get('/me/export')).messages).toMatchObject([{ body: 'Salam' }]);
  });

  it('leaves the member the files that their export links to', async () => {
    const member = await server.createMember();
    const cvUrl = await uploadCv(server, member);
    await setUserBanned(server.context, member.id, true);
    expect((await member.request('GET', cvUrl)).status).toBe(200);
  });

  it("of a group chat's only admin promotes another member", async () => {
    const admin = await server.createMember();
    const member = await server.createMember();
    const threadId = await createGroupThread(admin, [member]);
    await setUserBanned(server.context, admin.id, true);
    expect((await member.get(`/threads/${threadId}`)).isAdmin).toBe(true);
  });
});

describe('the address of a deleted, banned account', () => {
  async function deleteBannedAccount(): Promise<string> {
    const member = await server.createMember();
    await setUserBanned(server.context, member.id, true);
    await member.delete('/me');
    return member.address;
  }

  async function signIn(address: string) {
    await server.anonymous.post('/auth/code', { address });
    return server.anonymous.post('/auth/session', { address, code: server.getLatestCode() });
  }

  it('cannot sign up again', async () => {
    const address = await deleteBannedAccount();
    await expect(signIn(address.toUpperCase())).rejects.toMatchObject({ code: 'account_banned' });
  });

  it('is not stored in plain text', async () => {
    const address = await deleteBannedAccount();
    const rows = await server.context.db.select().from(bannedAddresses);
    expect(JSON.stringify(rows)).not.toContain(address);
  });

  it('can sign up after the operator runs unban-address', async () => {
    const address = await deleteBannedAccount();
    await unbanAddressCommand.run(server.context, address);
    expect((await signIn(address)).user).toMatchObject({ banned: false, isOnboarded: false });
  });
});
