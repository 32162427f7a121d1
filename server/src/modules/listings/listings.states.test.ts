import { DAY_MS, HOUR_MS } from '@eloba/contract/durations';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { approveListing, createJob, createListing, rejectListing } from '../../../test/listings';
import { listItemIds } from '../../../test/lists';
import { createReport, decideCase, reportListing } from '../../../test/moderation';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, moderator;

beforeEach(async () => {
  poster = await server.createMember();
  moderator = await server.createMember({ role: 'moderator' });
});

const reloadListing = ({ id }) => poster.get(`/listings/${id}`);
const editListing = ({ id }) => poster.patch(`/listings/${id}`, { title: crypto.randomUUID() });
const closeListing = ({ id }) => poster.patch(`/listings/${id}`, { status: 'closed' });
const relistListing = ({ id }) => poster.post(`/listings/${id}/relist`);
const createLiveJob = async () => approveListing(moderator, await createJob(poster));
const listBrowsableIds = () => listItemIds(poster, `/listings?posterId=${poster.id}`);

async function createHeldListing() {
  const listing = await createListing(poster);
  await reportListing(server, listing.id);
  return listing;
}

describe('job review', () => {
  it('hides a pending job from other members', async () => {
    const { id } = await createJob(poster);
    const reader = await server.createMember();
    await expect(reader.get(`/listings/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  it('returns an edited live job to pending', async () => {
    expect(await editListing(await createLiveJob())).toMatchObject({ status: 'pending' });
  });

  it('leaves a job live when a save changes nothing', async () => {
    const job = await createLiveJob();
    const savedJob = await poster.patch(`/listings/${job.id}`, { title: job.title, kind: 'job' });
    expect(savedJob).toMatchObject({ status: 'live', revision: 1 });
  });

  it('returns a relisted job to pending', async () => {
    const job = await closeListing(await createLiveJob());
    expect(await relistListing(job)).toMatchObject({ status: 'pending' });
  });

  it('refuses approval of a revision that the poster has replaced', async () => {
    const job = await createJob(poster);
    await editListing(job);
    await expect(approveListing(moderator, job)).rejects.toMatchObject({
      code: 'revision_changed',
    });
  });

  it('clears the reason when a rejected job is resubmitted', async () => {
    const job = await rejectListing(moderator, await createJob(poster));
    expect(await relistListing(job)).toMatchObject({ status: 'pending', rejectReason: null });
  });

  it('refuses a change of kind', async () => {
    const { id } = await createListing(poster, { kind: 'classified', category: 'other' });
    await expect(poster.patch(`/listings/${id}`, { kind: 'job' })).rejects.toHaveProperty(
      'fields.kind',
    );
  });

  it('refuses a poster who sets the status to live', async () => {
    const { id } = await createJob(poster);
    await expect(poster.patch(`/listings/${id}`, { status: 'live' })).rejects.toHaveProperty(
      'fields.status',
    );
  });
});

describe('holds', () => {
  it('hides a listing that three members report', async () => {
    const listing = await createHeldListing();
    expect(await reloadListing(listing)).toMatchObject({ status: 'pending', isHeld: true });
    expect(await listBrowsableIds()).toEqual([]);
  });

  it('counts a member who reports three times once', async () => {
    const listing = await createListing(poster);
    const reporter = await server.createMember();
    await Promise.all([1, 2, 3].map(() => createReport(reporter, 'listing', listing.id)));
    expect(await reloadListing(listing)).toMatchObject({ status: 'live' });
  });

  it('survives an edit', async () => {
    expect(await editListing(await createHeldListing())).toMatchObject({ status: 'pending' });
  });

  it('survives closing and relisting', async () => {
    const listing = await closeListing(await createHeldListing());
    expect(await relistListing(listing)).toMatchObject({ status: 'pending' });
  });

  it('survives expiry and relisting', async () => {
    const listing = await createHeldListing();
    server.clock.advance(60 * DAY_MS);
    expect(await relistListing(listing)).toMatchObject({ status: 'pending' });
  });

  it('applies when the reports arrive while the listing is closed', async () => {
    const listing = await closeListing(await createListing(poster));
    await reportListing(server, listing.id);
    expect(await relistListing(listing)).toMatchObject({ status: 'pending' });
  });

  it("survives any sequence of the poster's actions", async () => {
    const listing = await createHeldListing();
    const actions = fc.constantFrom(editListing, closeListing, relistListing);
    for (const runAction of fc.sample(actions, { seed: 8, numRuns: 30 })) {
      expect((await runAction(listing)).status).not.toBe('live');
    }
  });

  it('ends when a moderator dismisses the reports', async () => {
    const listing = await createHeldListing();
    await decideCase(moderator, listing.id, 'dismiss');
    expect(await listBrowsableIds()).toEqual([listing.id]);
  });

  it('does not publish an edit made during the hold when the reports are dismissed', async () => {
    const listing = await editListing(await createHeldListing());
    await decideCase(moderator, listing.id, 'dismiss');
    expect(await reloadListing(listing)).toMatchObject({ status: 'pending' });
  });

  it('does not count the reports that an approval closed', async () => {
    const listing = await approveListing(moderator, await createHeldListing());
    await reportListing(server, listing.id, 2);
    expect(await reloadListing(listing)).toMatchObject({ status: 'live' });
  });

  it('needs approval again after a moderator removed the listing', async () => {
    const listing = await createListing(poster);
    await reportListing(server, listing.id, 1);
    await decideCase(moderator, listing.id, 'remove');
    expect(await relistListing(listing)).toMatchObject({ status: 'pending' });
  });
});

describe('expiry', () => {
  it('closes a listing after 60 days, even before the sweep', async () => {
    const listing = await createListing(poster);
    server.clock.advance(60 * DAY_MS);
    expect(await reloadListing(listing)).toMatchObject({
      status: 'closed',
      closedReason: 'expired',
    });
    expect(await listBrowsableIds()).toEqual([]);
  });

  it('counts from the approval of a job', async () => {
    const job = await createJob(poster);
    server.clock.advance(10 * DAY_MS);
    await approveListing(moderator, job);
    server.clock.advance(59 * DAY_MS);
    expect(await listBrowsableIds()).toEqual([job.id]);
  });

  it('is not postponed by an edit and a second approval', async () => {
    const job = await createLiveJob();
    server.clock.advance(DAY_MS);
    expect((await approveListing(moderator, await editListing(job))).expiresAt).toBe(job.expiresAt);
  });

  it('is not postponed by closing and relisting', async () => {
    const listing = await createListing(poster);
    server.clock.advance(DAY_MS);
    expect(await relistListing(await closeListing(listing))).toEqual(listing);
  });

  it('starts again when an expired listing is relisted', async () => {
    const listing = await createListing(poster);
    server.clock.advance(60 * DAY_MS);
    await relistListing(listing);
    expect(await listBrowsableIds()).toEqual([listing.id]);
  });

  it('notifies the poster once', async () => {
    await createListing(poster);
    server.clock.advance(60 * DAY_MS);
    await server.runScheduledJob('listings_close_expired');
    await server.runScheduledJob('listings_close_expired');
    expect((await poster.get('/notifications')).items).toMatchObject([{ kind: 'listing_expired' }]);
  });
});

describe('the daily limit', () => {
  const LIMIT_ERROR = { code: 'listing_limit_reached' };
  const startCreating = (count) => Array.from({ length: count }, () => createListing(poster));

  it('admits ten of fifteen parallel requests', async () => {
    await Promise.allSettled(startCreating(15));
    expect(await listBrowsableIds()).toHaveLength(10);
  });

  it('counts deleted listings', async () => {
    const [{ id }] = await Promise.all(startCreating(10));
    await poster.delete(`/listings/${id}`);
    await expect(createListing(poster)).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('uses a rolling 24 hours', async () => {
    await createListing(poster);
    server.clock.advance(23 * HOUR_MS);
    await Promise.all(startCreating(9));
    server.clock.advance(HOUR_MS);
    await createListing(poster);
    await expect(createListing(poster)).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('applies to relisting an expired listing', async () => {
    const listing = await createListing(poster);
    server.clock.advance(60 * DAY_MS);
    await Promise.all(startCreating(10));
    await expect(relistListing(listing)).rejects.toMatchObject(LIMIT_ERROR);
  });
});
