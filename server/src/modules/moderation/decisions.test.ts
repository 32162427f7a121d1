import { beforeEach, describe, expect, it } from 'vitest';
import { approveListing, createJob, createListing, rejectListing } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { createReport, decideCase, findOpenCase, reportListing } from '../../../test/moderation';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, moderator, otherModerator;

beforeEach(async () => {
  poster = await server.createMember();
  moderator = await server.createMember({ role: 'moderator' });
  otherModerator = await server.createMember({ role: 'moderator' });
});

const getLatestNotification = async () => (await poster.get('/notifications')).items[0];
const banUser = ({ id }) => moderator.put(`/moderation/users/${id}/ban`, { reason: 'Fraud.' });

async function findQueuedListing({ id }) {
  const { items } = await moderator.get('/moderation/listings?limit=200');
  return items.find((item) => item.id === id);
}

async function listAuditEntries({ id }) {
  const { items } = await moderator.get('/moderation/audit-log?limit=200');
  return items.filter(({ targetId }) => targetId === id);
}

async function createReportedListing() {
  const listing = await createListing(poster);
  await reportListing(server, listing.id, 1);
  return listing;
}

describe('access', () => {
  it('refuses a member on every moderation route', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');
    const statuses = new Set();
    for (const path of Object.keys(paths).filter((key) => key.startsWith('/moderation'))) {
      for (const method of Object.keys(paths[path])) {
        const url = path.replace(/{\w+}/g, poster.id);
        statuses.add((await poster.request(method.toUpperCase(), url)).status);
      }
    }
    expect([...statuses]).toEqual([403]);
  });

  it('lets no request change the role of its sender', async () => {
    await poster.request('PATCH', '/me', { role: 'moderator', displayName: 'New Name' });
    expect(await poster.get('/me')).toMatchObject({ role: 'member' });
  });
});

describe('the listing queue', () => {
  it('holds a live listing with a scam sign until it is approved', async () => {
    const listing = await createListing(poster, { description: 'Deposit before viewing.' });
    expect(await findQueuedListing(listing)).toMatchObject({ status: 'live' });
    await approveListing(moderator, listing);
    expect(await findQueuedListing(listing)).toBeUndefined();
  });

  it('receives a listing that gains a scam sign in an edit', async () => {
    const listing = await createListing(poster);
    await poster.patch(`/listings/${listing.id}`, { description: 'Залог до просмотра.' });
    expect(await findQueuedListing(listing)).toHaveProperty('scamSigns.length', 1);
  });

  it('shows the open reports that a decision would close', async () => {
    const job = await approveListing(moderator, await createJob(poster));
    await reportListing(server, job.id, 2);
    await poster.patch(`/listings/${job.id}`, { title: 'A harmless title' });
    expect(await findQueuedListing(job)).toHaveProperty('reportCase.reportCount', 2);
  });

  it('requires a reason to reject', async () => {
    const job = await createJob(poster);
    await expect(rejectListing(moderator, job, ' ')).rejects.toHaveProperty('fields.reason');
  });

  it('tells the poster why a job was rejected', async () => {
    await rejectListing(moderator, await createJob(poster), 'State the pay.');
    expect((await getLatestNotification()).body).toContain('State the pay.');
  });

  it('gives one outcome when two moderators decide at once', async () => {
    const job = await createJob(poster);
    const results = await Promise.allSettled([
      approveListing(moderator, job),
      rejectListing(otherModerator, job),
    ]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_decided']);
    expect(await listAuditEntries(job)).toHaveLength(1);
  });
});

describe('deciding a case', () => {
  it('tells the owner why content was removed, even one who blocked the moderator', async () => {
    const { id } = await createReportedListing();
    await poster.put(`/users/${moderator.id}/block`);
    await decideCase(moderator, id, 'remove', 'Stolen photos.');
    expect(await getLatestNotification()).toMatchObject({
      title: 'A moderator removed your listing',
      body: 'Reason: Stolen photos.',
    });
  });

  it('keeps the content of a banned owner removed after an unban', async () => {
    const { id } = await createReportedListing();
    await decideCase(moderator, id, 'ban');
    await moderator.delete(`/moderation/users/${poster.id}/ban`);
    expect(await poster.get(`/listings/${id}`)).toMatchObject({ status: 'rejected' });
  });

  it('leaves the case open when the decision is refused', async () => {
    await createReport(poster, 'user', otherModerator.id);
    await expect(decideCase(moderator, otherModerator.id, 'ban')).rejects.toMatchObject({
      code: 'cannot_ban_moderator',
    });
    expect(await findOpenCase(moderator, otherModerator.id)).toBeDefined();
  });

  it('gives one outcome when two moderators decide at once', async () => {
    const listing = await createReportedListing();
    const path = `/moderation/cases/${(await findOpenCase(moderator, listing.id)).id}/decision`;
    const responses = await Promise.all([
      moderator.request('POST', path, { action: 'dismiss' }),
      otherModerator.request('POST', path, { action: 'remove', reason: 'Fraud.' }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await listAuditEntries(listing)).toHaveLength(1);
  });
});

describe('a ban', () => {
  it('refuses the next request', async () => {
    await banUser(poster);
    await expect(poster.get('/listings')).rejects.toMatchObject({ code: 'account_banned' });
  });

  it('shows the member its reason', async () => {
    await banUser(poster);
    expect(await poster.get('/me/ban')).toEqual({ banned: true, reason: 'Fraud.' });
  });

  it('is listed until it is lifted', async () => {
    await banUser(poster);
    expect(await listItemIds(moderator, '/moderation/bans')).toContain(poster.id);
    await moderator.delete(`/moderation/users/${poster.id}/ban`);
    expect(await listItemIds(moderator, '/moderation/bans')).not.toContain(poster.id);
  });
});

describe('the audit log', () => {
  it('records who decided what, about whom and why', async () => {
    const job = await rejectListing(moderator, await createJob(poster), 'State the pay.');
    expect(await listAuditEntries(job)).toMatchObject([
      {
        action: 'reject',
        moderator: { id: moderator.id },
        owner: { id: poster.id },
        excerpt: job.title,
        reason: 'State the pay.',
      },
    ]);
  });

  it('records a repeated ban once, and the unban', async () => {
    await Promise.all([banUser(poster), banUser(poster)]);
    await moderator.delete(`/moderation/users/${poster.id}/ban`);
    expect(await listAuditEntries(poster)).toMatchObject([{ action: 'unban' }, { action: 'ban' }]);
  });

  it("keeps a decision, without the content, after the owner's account is deleted", async () => {
    const job = await approveListing(moderator, await createJob(poster));
    await poster.delete('/me');
    expect(await listAuditEntries(job)).toMatchObject([{ owner: null, excerpt: '' }]);
  });
});
