import { beforeEach, describe, expect, it } from 'vitest';
import { createChatRequest, sendMessage } from '../../../test/chats';
import { createJob, createListing } from '../../../test/listings';
import { createPhoto } from '../../../test/media-files';
import { createReport, decideCase, findOpenCase, reportListing } from '../../../test/moderation';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, reporter, moderator;

beforeEach(async () => {
  poster = await server.createMember();
  reporter = await server.createMember({ displayName: 'Secret Reporter' });
  moderator = await server.createMember({ role: 'moderator' });
});

describe('reporting', () => {
  it('answers with an open report', async () => {
    expect(await createReport(reporter, 'user', poster.id)).toMatchObject({
      targetType: 'user',
      targetId: poster.id,
      reporterId: reporter.id,
      state: 'open',
    });
  });

  it('needs a reason unless a category says what is wrong', async () => {
    const sendReport = (category) =>
      createReport(reporter, 'user', poster.id, { category, reason: ' ' });
    await expect(sendReport(undefined)).rejects.toHaveProperty('fields.reason', 'required');
    await expect(sendReport('spam')).resolves.toHaveProperty('state', 'open');
  });

  it('refuses content that the reporter cannot see', async () => {
    const { id } = await createJob(poster);
    await expect(createReport(reporter, 'listing', id)).rejects.toMatchObject({ status: 404 });
  });

  it("refuses the reporter's own content", async () => {
    const { id } = await createListing(poster);
    await expect(createReport(poster, 'listing', id)).rejects.toMatchObject({
      code: 'cannot_report_own',
    });
  });

  it('does not reopen a dismissed case for a repeated clientId', async () => {
    const sendReport = () => createReport(reporter, 'user', poster.id, { clientId: 'retry' });
    const { id } = await sendReport();
    await decideCase(moderator, poster.id, 'dismiss');
    expect(await sendReport()).toMatchObject({ id, state: 'dismissed' });
  });
});

describe('a case', () => {
  it('groups the reports about one target', async () => {
    const { id } = await createListing(poster);
    await reportListing(server, id, 2);
    expect(await findOpenCase(moderator, id)).toMatchObject({
      reportCount: 2,
      reports: [{ reason: 'Looks fake.' }, { reason: 'Looks fake.' }],
    });
  });

  it('pages the reports beyond the embedded three', async () => {
    for (let index = 0; index < 4; index++) {
      await createReport(await server.createMember(), 'user', poster.id);
    }
    const { id, reports } = await findOpenCase(moderator, poster.id);
    const path = `/moderation/cases/${id}/reports?limit=3`;
    const firstPage = await moderator.get(path);
    expect(firstPage.items).toEqual(reports);
    expect((await moderator.get(`${path}&cursor=${firstPage.nextCursor}`)).items).toHaveLength(1);
  });

  it('keeps what the content said after it is deleted', async () => {
    const { id } = await createListing(poster, { description: 'Wire the money today.' });
    await createReport(reporter, 'listing', id);
    await poster.delete(`/listings/${id}`);
    expect((await findOpenCase(moderator, id)).reports[0].text).toContain('Wire the money today.');
  });

  it('reveals the reporter to neither a moderator nor the accused', async () => {
    await createReport(reporter, 'user', poster.id);
    const reportCase = await findOpenCase(moderator, poster.id);
    const responses = JSON.stringify([reportCase.reports, await poster.get('/me/export')]);
    expect(responses).not.toMatch(new RegExp(`${reporter.id}|Secret Reporter`));
  });

  it("outlives the reporter's account", async () => {
    await createReport(reporter, 'user', poster.id);
    await reporter.delete('/me');
    expect(await findOpenCase(moderator, poster.id)).toHaveProperty('reports.length', 1);
  });

  it("is deleted with the owner's account", async () => {
    await createReport(reporter, 'user', poster.id);
    await poster.delete('/me');
    expect(await findOpenCase(moderator, poster.id)).toBeUndefined();
  });
});

describe('a reported chat photo', () => {
  let reportedKey, otherKey, messageId, reportedUrl;
  const getStatus = async (url) => (await moderator.request('GET', url)).status;

  beforeEach(async () => {
    const thread = await createChatRequest(poster, reporter);
    const sendPhoto = async () => {
      const key = await uploadProcessedMedia(server, poster, await createPhoto());
      return [key, (await sendMessage(poster, thread.id, key, { type: 'image' })).id];
    };
    [otherKey] = await sendPhoto();
    [reportedKey, messageId] = await sendPhoto();
    await createReport(reporter, 'message', messageId);
    reportedUrl = (await findOpenCase(moderator, messageId)).reports[0].media[0].url;
  });

  it('is open to moderators', async () => {
    expect(await getStatus(reportedUrl)).toBe(200);
  });

  it("does not open the chat's other photos", async () => {
    expect(await getStatus(reportedUrl.replace(reportedKey, otherKey))).toBe(404);
  });

  it('is private again once the report is dismissed', async () => {
    await decideCase(moderator, messageId, 'dismiss');
    expect(await getStatus(reportedUrl)).toBe(404);
  });
});
