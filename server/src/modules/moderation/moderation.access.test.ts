import { beforeEach, describe, expect, it } from 'vitest';
import { approveListing, createJob } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { createAddress } from '../../../test/members';
import { createReport, decideCase, findOpenCase } from '../../../test/moderation';
import { publishPost } from '../../../test/posts';
import { useTestServer } from '../../../test/use-test-server';
import { grantModeratorCommand } from '../people/people.commands';
import { users } from '../people/people.tables';

const server = useTestServer();
let moderator, job, post, reportCase;

beforeEach(async () => {
  await server.context.db.delete(users);
  moderator = await server.createMember({ role: 'moderator' });
  job = await createJob(moderator);
  post = await publishPost(server, moderator);
  await createReport(await server.createMember(), 'post', post.id);
  reportCase = await findOpenCase(moderator, post.id);
});

const sendDecision = (action: string) =>
  moderator.post(`/moderation/cases/${reportCase.id}/decision`, { action, reason: 'Mine.' });
const listLoggedTargetIds = async (client) =>
  (await client.get('/moderation/audit-log')).items.map(({ targetId }) => targetId);

describe('the only moderator', () => {
  it('can approve their own job', async () => {
    expect(await approveListing(moderator, job)).toMatchObject({ status: 'live' });
  });

  it('can dismiss a report about their own post, which is logged', async () => {
    await sendDecision('dismiss');
    expect(await listLoggedTargetIds(moderator)).toContain(post.id);
  });

  it('keeps the queue while the other role belongs to an address without a profile', async () => {
    await grantModeratorCommand.run(server.context, createAddress());
    expect(await moderator.get('/moderation/counts')).toEqual({ listingCount: 1, caseCount: 1 });
  });
});

describe('one of two moderators', () => {
  let otherModerator;

  beforeEach(async () => {
    otherModerator = await server.createMember({ role: 'moderator' });
  });

  it('cannot approve their own job', async () => {
    await expect(approveListing(moderator, job)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(['dismiss', 'remove'])('cannot %s a report about their own post', async (action) => {
    await expect(sendDecision(action)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(['listings', 'cases', 'cases/:id/reports'])(
    'has their own item in /moderation/%s of the other only',
    async (route) => {
      const path = `/moderation/${route.replace(':id', reportCase.id)}`;
      expect(await listItemIds(moderator, path)).toEqual([]);
      expect(await listItemIds(otherModerator, path)).toHaveLength(1);
    },
  );

  it('gets queue counts without their own items', async () => {
    expect(await moderator.get('/moderation/counts')).toEqual({ listingCount: 0, caseCount: 0 });
  });

  it('cannot fetch the file of a report about them', async () => {
    const { url } = reportCase.reports[0].media[0];
    await expect(moderator.get(url)).rejects.toMatchObject({ status: 404 });
  });

  it('does not see the dismissal of a report about them in the log', async () => {
    await decideCase(otherModerator, post.id, 'dismiss');
    expect(await listLoggedTargetIds(moderator)).not.toContain(post.id);
    expect(await listLoggedTargetIds(otherModerator)).toContain(post.id);
  });
});
