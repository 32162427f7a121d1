import { DAY_MS } from '@eloba/contract/durations';
import { notInArray } from 'drizzle-orm';
import { signInCodes } from '../../src/modules/auth/auth.tables';
import { acceptCall, startCall } from '../../src/modules/calls/calls.join';
import { callParticipants } from '../../src/modules/calls/calls.tables';
import { groups } from '../../src/modules/groups/cities.tables';
import { missions } from '../../src/modules/missions/missions.tables';
import { addMilliseconds } from '../../src/platform/clock';
import { createChatRequest, createDirectThread, createGroupThread, sendMessage } from '../chats';
import { buildEventInput } from '../events';
import { createGroupMember } from '../groups';
import { createHelpRequest } from '../help';
import { approveListing, createJob, createListing } from '../listings';
import { createPhoto } from '../media-files';
import { createAddress } from '../members';
import { createReport, findOpenCase } from '../moderation';
import { createPdf } from '../people';
import { publishPost } from '../posts';
import { publishSound } from '../sounds';
import type { TestServer } from '../test-server';
import { createUpload, uploadProcessedMedia } from '../uploads';

export const CONTACT_DETAILS = 'Ring the bell of flat 12';
export const MISSION_INPUT = {
  countryCode: 'DE',
  city: 'Bonn',
  type: 'consulate',
  lat: 50,
  lng: 7,
};
export const PROVIDER_INPUT = {
  provider: 'Test Transfers',
  sourceCurrency: 'USD',
  feeFixed: 3,
  feePercent: 0.5,
  fxMarginPercent: 1,
};

async function createMembers(server: TestServer) {
  return {
    owner: await createGroupMember(server, { displayName: 'Zümrüd Owner' }),
    friend: await createGroupMember(server),
    blocked: await createGroupMember(server),
    banned: await createGroupMember(server),
    stranger: await server.createMember(),
    moderator: await server.createMember({ role: 'moderator' }),
    requester: await server.createMember(),
    // In another city, so that no list of people has a reason to name them.
    reporter: await server.createMember({ city: 'Baku' }),
  };
}

type Members = Awaited<ReturnType<typeof createMembers>>;

async function uploadPhoto(server: TestServer, { owner }: Members) {
  return uploadProcessedMedia(server, owner, await createPhoto({ width: 32, height: 32 }));
}

async function createContent(server: TestServer, members: Members) {
  const { owner, moderator } = members;
  const { groupId } = owner;
  const cvKey = await uploadProcessedMedia(server, owner, await createPdf());
  const avatarKey = await uploadPhoto(server, members);
  await owner.patch('/me', { cvKey, avatarKey, bio: 'Zümrüd writes', skills: ['Zümrüd cooks'] });
  const licensedSound = await publishSound(server, moderator, { artist: 'Test Ensemble' });
  const post = await publishPost(server, owner, { caption: '#zümrüd', soundId: licensedSound.id });
  const title = 'Offer by Zümrüd';
  return {
    groupId,
    cvKey,
    avatarKey,
    photoKey: await uploadPhoto(server, members),
    uploadKey: await createUpload(owner, 100),
    moderatorUploadKey: await createUpload(moderator, 100),
    licensedSound,
    sound: await publishSound(server, owner, { title: 'Zümrüd sings' }),
    post,
    groupPost: await publishPost(server, owner, { groupId, caption: 'Zümrüd in Berlin' }),
    comment: await owner.post(`/posts/${post.id}/comments`, { text: 'Zümrüd comments' }),
    event: await owner.post('/events', { ...buildEventInput(server, groupId), venue: 'Zümrüd' }),
    listing: await createListing(owner, { title }),
    job: await approveListing(moderator, await createJob(owner, { title })),
    pendingJob: await createJob(owner, { title, photos: [await uploadPhoto(server, members)] }),
    help: await createHelpRequest(owner, { text: 'Zümrüd asks', contactPref: CONTACT_DETAILS }),
    mission: await moderator.post('/missions', MISSION_INPUT),
    provider: await moderator.post('/providers', PROVIDER_INPUT),
  };
}

async function createChats(server: TestServer, members: Members) {
  const { owner, friend, blocked, banned, requester } = members;
  const { context } = server;
  const groupThreadId = await createGroupThread(owner, [friend, banned]);
  const directThreadId = await createDirectThread(owner, friend);
  const photoKey = await uploadPhoto(server, members);
  const device = { clientId: 'owner-phone', isMuted: false, isCameraOn: false };
  const callInput = { ...device, threadId: directThreadId, mode: 'voice' } as const;
  const { meetingId } = (await startCall(context, owner.id, callInput)).call;
  await acceptCall(context, friend.id, { ...device, clientId: 'friend-phone', meetingId });
  return {
    groupThreadId,
    directThreadId,
    blockedThreadId: await createDirectThread(owner, blocked),
    requestThreadId: (await createChatRequest(requester, owner)).id,
    message: await sendMessage(owner, directThreadId, photoKey, { type: 'image' }),
    meetingId,
  };
}

/**
 * Creates a record of every type for `owner`, whose name and texts all contain "Zümrüd". `blocked`
 * and `banned` have the same relations to the owner as `friend`, until the block and the ban.
 */
export async function createFixture(server: TestServer) {
  // Fewer reference rows make a snapshot quicker to restore.
  await server.context.db.delete(groups).where(notInArray(groups.nameEn, ['Berlin', 'Baku']));
  await server.context.db.delete(missions);

  const members = await createMembers(server);
  const { owner, friend, blocked, banned, moderator, reporter } = members;
  const content = await createContent(server, members);
  const chats = await createChats(server, members);
  for (const member of [friend, blocked, banned]) {
    await member.put(`/users/${owner.id}/follow`);
    await member.put(`/events/${content.event.id}/rsvp`);
    await member.post(`/listings/${content.job.id}/applications`, {});
    await member.post(`${content.help.path}/offers`);
  }
  await owner.put(`/posts/${content.post.id}/save`);
  await owner.put(`/sounds/${content.sound.id}/save`);
  await owner.put(`/listings/${content.listing.id}/save`);
  await owner.put(`/users/${blocked.id}/block`);
  await moderator.put(`/moderation/users/${banned.id}/ban`, { reason: 'Spam.' });

  const signInAddress = createAddress();
  await server.anonymous.post('/auth/code', { address: signInAddress });
  // The call and the code must outlast the tests, which move the clock.
  const expiresAt = addMilliseconds(server.clock.now(), DAY_MS);
  await server.context.db.update(callParticipants).set({ expiresAt });
  await server.context.db.update(signInCodes).set({ expiresAt });
  return {
    ...members,
    ...content,
    ...chats,
    members: Object.values(members),
    signedOut: { ...server.anonymous, id: null },
    signIn: { address: signInAddress, code: server.getLatestCode() },
    sessionId: (await owner.get('/me/sessions')).items[0].id as string,
    report: await createReport(reporter, 'post', content.post.id),
    reportCase: await findOpenCase(moderator, content.post.id),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
