import { beforeEach, describe, expect, it } from 'vitest';
import { createGroupThread, sendMessage } from '../../../test/chats';
import { createGroupAdmin, createGroupMember } from '../../../test/groups';
import { publishPost } from '../../../test/posts';
import { publishSound } from '../../../test/sounds';
import { useTestServer } from '../../../test/use-test-server';
import { auditEntries } from './audit.tables';

const server = useTestServer();
const LOCATION = { countryCode: 'DE', lat: 50.7, lng: 7.1 };
let moderator;

beforeEach(async () => {
  await server.context.db.delete(auditEntries);
  moderator = await server.createMember({ role: 'moderator' });
});

/** Lists the entries of one member, oldest first. */
async function listEntries(actor = moderator) {
  const { items } = await moderator.get('/moderation/audit-log');
  return items
    .filter((entry) => entry.moderator.id === actor.id)
    .map(({ action, targetType, excerpt }) => [action, targetType, excerpt])
    .reverse();
}

/** Sends a create request and a retry of it, and returns the record's path. */
async function createWithRetry(path: string, fields: object) {
  await moderator.post(path, { ...fields, clientId: 'retry' });
  return `${path}/${(await moderator.post(path, { ...fields, clientId: 'retry' })).id}`;
}

describe('Directory Admin', () => {
  it('logs each change of a mission once', async () => {
    const path = await createWithRetry('/missions', {
      ...LOCATION,
      city: 'Bonn',
      type: 'consulate',
    });
    await moderator.patch(path, { phone: '030 23125017' });
    await moderator.patch(path, { isChecked: true });
    await moderator.delete(path);
    expect(await listEntries()).toEqual([
      ['create', 'mission', 'Bonn, DE'],
      ['update', 'mission', 'Bonn, DE · +493023125017'],
      ['confirm', 'mission', 'Bonn, DE · +493023125017'],
      ['delete', 'mission', 'Bonn, DE · +493023125017'],
    ]);
  });

  it("logs each change of a provider's fees once", async () => {
    const fees = { sourceCurrency: 'USD', feeFixed: 3, feePercent: 0.5, fxMarginPercent: 1 };
    const path = await createWithRetry('/providers', { ...fees, provider: 'Quick' });
    await moderator.patch(path, { feeFixed: 4 });
    await moderator.patch(path, {});
    await moderator.delete(path);
    await moderator.delete(path);
    expect(await listEntries()).toEqual([
      ['create', 'provider', 'Quick · 3 USD + 0.5% · 1%'],
      ['update', 'provider', 'Quick · 4 USD + 0.5% · 1%'],
      ['confirm', 'provider', 'Quick · 4 USD + 0.5% · 1%'],
      ['delete', 'provider', 'Quick · 4 USD + 0.5% · 1%'],
    ]);
  });

  it('logs an entered rate', async () => {
    await moderator.put('/rates', { base: 'USD', rate: 1.7, sourceName: 'CBAR' });
    expect(await listEntries()).toEqual([['update', 'rate', '1 USD = 1.7 AZN · CBAR']]);
  });

  it('logs each change of a city once', async () => {
    const names = { az: 'Bonn', en: 'Bonn', ru: 'Бонн' };
    const city = { ...LOCATION, names, timeZone: 'Europe/Berlin' };
    await moderator.put(await createWithRetry('/groups', city), { ...city, lat: 50.73 });
    expect(await listEntries()).toEqual([
      ['create', 'city', 'Bonn, DE'],
      ['update', 'city', 'Bonn, DE'],
    ]);
  });

  it("logs the appointment and demotion of a group's admin", async () => {
    const { id, groupId } = await createGroupMember(server);
    await moderator.put(`/groups/${groupId}/admins/${id}`);
    await moderator.delete(`/groups/${groupId}/admins/${id}`);
    expect(await listEntries()).toEqual([
      ['appoint', 'city', 'Berlin'],
      ['demote', 'city', 'Berlin'],
    ]);
  });

  it('logs the addition and withdrawal of licensed music', async () => {
    const { id } = await publishSound(server, moderator, { title: 'Tar', artist: 'Buta Trio' });
    await moderator.delete(`/sounds/${id}`);
    expect(await listEntries()).toEqual([
      ['create', 'sound', 'Tar'],
      ['remove', 'sound', 'Tar'],
    ]);
  });
});

describe("an admin's removal", () => {
  let admin, member;

  beforeEach(async () => {
    [admin, member] = [await createGroupAdmin(server), await createGroupMember(server)];
  });

  it('of a group post is logged without its caption', async () => {
    const { id } = await publishPost(server, member, { groupId: member.groupId, caption: 'Spam' });
    await admin.delete(`/posts/${id}`);
    expect(await listEntries(admin)).toEqual([['remove', 'post', '']]);
  });

  it('of a message in a city chat is logged without its text', async () => {
    await admin.delete(`/messages/${(await sendMessage(member, member.groupId, 'Spam')).id}`);
    expect(await listEntries(admin)).toEqual([['remove', 'message', '']]);
  });

  it('of a message in a private group chat is not logged', async () => {
    const threadId = await createGroupThread(admin, [member]);
    await admin.delete(`/messages/${(await sendMessage(member, threadId, 'Spam')).id}`);
    expect(await listEntries(admin)).toEqual([]);
  });
});
