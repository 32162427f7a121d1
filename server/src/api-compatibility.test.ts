import { describe, expect, it } from 'vitest';
import { createAudio, createPhoto, skipsFfmpegTests } from '../test/media-files';
import { uploadMedia } from '../test/uploads';
import { useTestServer } from '../test/use-test-server';

const server = useTestServer();

function expectFields(record: object, fieldNames: string) {
  expect(fieldNames.split(/\s+/).filter((name) => !(name in record))).toEqual([]);
}

// The names are spelled out, so that a rename in the contract fails here.
describe('the routes and field names that outside clients rely on', () => {
  it('signs in and onboards a user', async () => {
    const address = 'outside@example.com';
    await server.anonymous.post('/auth/code', { address });
    const code = server.getLatestCode();
    const { token, user } = await server.anonymous.post('/auth/session', { address, code });
    expect(user).toMatchObject({ authSubject: address, role: 'member', banned: false });

    const client = server.createClient(token);
    const [city] = (await client.get('/groups?q=Berlin')).items;
    expectFields(city, 'id name countryCode lat lng memberCount');
    const fields = { displayName: 'Aysel', homeCityId: city.id, countryCode: 'DE', language: 'az' };
    expect(await client.patch('/me', fields)).toMatchObject(fields);
    expectFields(await client.get('/me'), 'id bio skills cvUrl createdAt');
  });

  it('publishes a post', async () => {
    const member = await server.createMember();
    const mediaKeys = [await uploadMedia(member, await createPhoto())];
    const fields = { kind: 'photos', mediaKeys, caption: '', soundId: null, groupId: null };
    const { id, status } = await member.post('/posts', { ...fields, soundStartSec: 0 });
    expect(status).toBe('processing');
    await server.runQueuedJobs();
    const post = await member.get(`/posts/${id}`);
    expect(post).toMatchObject({ ...fields, status: 'live', media: [{ width: 400, height: 300 }] });
    expectFields(post, 'authorId durationSec soundStartSec likeCount commentCount createdAt');
    expect(await member.get('/feed/following')).toEqual({ items: [post], nextCursor: null });
  });

  it.skipIf(skipsFfmpegTests)('publishes a sound (needs ffmpeg)', async () => {
    const member = await server.createMember();
    const fields = { title: 'Tar', audioKey: await uploadMedia(member, await createAudio()) };
    const { id } = await member.post('/sounds', fields);
    await server.runQueuedJobs();
    const sound = await member.get(`/sounds/${id}`);
    expect(sound).toMatchObject({ ...fields, status: 'live', durationSec: 2, useCount: 0 });
    expectFields(sound, 'artist isOriginal sourcePostId');
  });

  it('sends a message', async () => {
    const member = await server.createMember();
    const memberIds = [member.id, (await server.createMember()).id];
    const thread = await member.post('/threads', { kind: 'direct', memberIds });
    expectFields(thread, 'id kind memberIds lastMessageAt');
    const socket = await member.connect();
    const fields = { clientId: 'message-1', threadId: thread.id, type: 'text', body: 'Salam' };
    const { message } = await socket.emitWithAck('message:send', fields);
    socket.close();
    expectFields(message, 'id senderId sentAt readBy');
    const { items } = await member.get(`/threads/${thread.id}/messages?after=0`);
    expect(items).toMatchObject([{ ...fields, seq: 1 }]);
  });

  it('creates an event and answers it', async () => {
    const member = await server.createMember();
    const groupId = member.account.homeCityId;
    await member.put(`/groups/${groupId}/membership`);
    const time = { startsAt: '2077-03-28T16:00:00.000Z', tz: 'Europe/Berlin' };
    const fields = { ...time, groupId, title: 'Tea', venue: 'Hall', capacity: null };
    const { id } = await member.post('/events', fields);
    expect(await member.put(`/events/${id}/rsvp`)).toMatchObject({ state: 'going' });
    expect(await member.get(`/events/${id}`)).toMatchObject({ ...fields, goingCount: 1 });
  });

  it('posts, approves and reports a job', async () => {
    const member = await server.createMember();
    const moderator = await server.createMember({ role: 'moderator' });
    const text = { kind: 'job', category: 'other', title: 'Cook', description: 'Five shifts.' };
    const terms = { price: null, currency: 'EUR', employmentType: 'full' };
    const fields = { ...text, ...terms, cityId: member.account.homeCityId, photos: [] };
    const { id, revision } = await member.post('/listings', fields);
    await moderator.post(`/moderation/listings/${id}/approve`, { revision });
    const [listing] = (await member.get('/listings?kind=job')).items;
    expect(listing).toMatchObject({ ...fields, id, status: 'live' });
    expectFields(listing, 'posterId rejectReason createdAt expiresAt');

    const report = { targetType: 'listing', targetId: id, reason: 'No pay is stated.' };
    expect(await moderator.post('/reports', report)).toMatchObject({ ...report, state: 'open' });
  });

  it('posts a help request', async () => {
    const member = await server.createMember();
    const text = { category: 'legal', urgency: 'low', text: 'Advice', contactPref: 'chat' };
    const fields = { ...text, cityId: member.account.homeCityId };
    await member.post('/help-requests', fields);
    const [request] = (await member.get('/help-requests')).items;
    expect(request).toMatchObject({ ...fields, status: 'open' });
    expectFields(request, 'id authorId lat lng createdAt');
  });

  it.each(['/rates?base=USD', '/rates/history?pair=USD-AZN&days=30'])('lists %s', async (path) => {
    const moderator = await server.createMember({ role: 'moderator' });
    await moderator.put('/rates', { base: 'USD', rate: 1.7 });
    expectFields((await moderator.get(path)).items[0], 'base quote rate fetchedAt');
  });

  it('lists missions without a token', async () => {
    const [mission] = (await server.anonymous.get('/missions?q=Germany')).items;
    expectFields(mission, 'id countryCode city type phone emergencyPhone hours lat lng updatedAt');
  });
});
