import { beforeEach, describe, expect, it } from 'vitest';
import { approveListing, createJob, createListing } from '../../../test/listings';
import { createPdf } from '../../../test/people';
import { uploadProcessedMedia } from '../../../test/uploads';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
let poster, applicant, moderator, job;

beforeEach(async () => {
  poster = await server.createMember();
  applicant = await server.createMember();
  moderator = await server.createMember({ role: 'moderator' });
  job = await approveListing(moderator, await createJob(poster));
});

const sendApplication = (body = {}, member = applicant) =>
  member.post(`/listings/${job.id}/applications`, body);
const listApplicants = async (member = poster) =>
  (await member.get(`/listings/${job.id}/applications`)).items;

describe('applying', () => {
  it('gives the poster the profile, CV and note', async () => {
    const profile = { bio: 'Cook', skills: ['Plov'], cvUrl: 'https://example.com/cv' };
    await applicant.patch('/me', profile);
    await sendApplication({ note: 'I can start on Monday.' });
    expect(await listApplicants()).toMatchObject([
      { note: 'I can start on Monday.', applicant: profile },
    ]);
  });

  it('does not give the poster the sign-in address', async () => {
    await sendApplication();
    expect(JSON.stringify(await listApplicants())).not.toContain(applicant.address);
  });

  it('notifies the poster', async () => {
    await sendApplication();
    const { items } = await poster.get('/notifications');
    expect(items[0]).toMatchObject({ path: `/listings/${job.id}/applicants` });
  });

  it('counts applications for the poster only', async () => {
    await sendApplication();
    expect(await poster.get(`/listings/${job.id}`)).toMatchObject({ applicationCount: 1 });
    expect(await applicant.get(`/listings/${job.id}`)).toMatchObject({
      applicationCount: null,
      hasApplied: true,
    });
  });

  it('is refused a second time', async () => {
    await sendApplication();
    await expect(sendApplication()).rejects.toMatchObject({ code: 'already_applied' });
  });

  it('returns the first application for a repeated clientId', async () => {
    const body = { clientId: 'retry' };
    const [first, second] = await Promise.all([sendApplication(body), sendApplication(body)]);
    expect(second).toEqual(first);
  });

  it('takes a note of up to 1,000 visible characters', async () => {
    await expect(sendApplication({ note: 'a'.repeat(1001) })).rejects.toHaveProperty('fields.note');
    await expect(sendApplication({ note: '🇦🇿'.repeat(1000) })).resolves.toHaveProperty('id');
  });

  it('is refused for a filled job', async () => {
    await poster.patch(`/listings/${job.id}`, { status: 'closed' });
    await expect(sendApplication()).rejects.toMatchObject({ code: 'listing_closed' });
  });

  it("is refused for one's own job", async () => {
    await expect(sendApplication({}, poster)).rejects.toMatchObject({ code: 'cannot_apply' });
  });

  it('is refused for housing', async () => {
    job = await createListing(poster);
    await expect(sendApplication()).rejects.toMatchObject({ code: 'cannot_apply' });
  });

  it('is refused across a block, even for a moderator', async () => {
    await poster.put(`/users/${moderator.id}/block`);
    await expect(sendApplication({}, moderator)).rejects.toMatchObject({ status: 404 });
  });
});

describe('the list of applicants', () => {
  beforeEach(async () => {
    await sendApplication();
  });

  it('is closed to everyone but the poster', async () => {
    await expect(listApplicants(applicant)).rejects.toMatchObject({ status: 403 });
    await expect(listApplicants(moderator)).rejects.toMatchObject({ status: 403 });
  });

  it('omits an applicant who blocked the poster', async () => {
    await applicant.put(`/users/${poster.id}/block`);
    expect(await listApplicants()).toEqual([]);
  });

  it('omits a deleted account', async () => {
    await applicant.delete('/me');
    expect(await listApplicants()).toEqual([]);
  });
});

it.each([
  ['live', {}],
  ['closed', { status: 'closed' }],
  ['hidden', { title: 'An unapproved title' }],
])('shows the applicant a %s job under the title they applied to', async (jobStatus, changes) => {
  await sendApplication();
  await poster.patch(`/listings/${job.id}`, changes);
  const { items } = await applicant.get('/me/applications');
  expect(items).toMatchObject([{ jobTitle: job.title, jobStatus }]);
});

it('opens a CV file to the poster from the application until a block', async () => {
  const cvKey = await uploadProcessedMedia(server, applicant, await createPdf());
  const { cvUrl } = await applicant.patch('/me', { cvKey });
  const getCvStatus = async () => (await poster.request('GET', cvUrl)).status;
  expect(await getCvStatus()).toBe(404);
  await sendApplication();
  expect(await getCvStatus()).toBe(200);
  await applicant.put(`/users/${poster.id}/block`);
  expect(await getCvStatus()).toBe(404);
});
