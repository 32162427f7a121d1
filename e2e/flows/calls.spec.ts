import { createChatRequest } from '@eloba/server/test/chats';
import {
  connectCall,
  expectInboundMedia,
  listLiveTrackKinds,
  listStatistics,
  openCallDevice,
  openCallDevices,
  overrideConnectionState,
  sendCandidatesFirst,
} from '../support/calls';
import { getMessageLog } from '../support/chats';
import { expect, test } from '../support/fixtures';

test('two browsers exchange audio and video, then release their devices', async ({
  openApp,
  server,
}) => {
  const pages = await openCallDevices({ openApp, server });
  const [caller, callee] = pages;
  await connectCall(pages, 'Video call');
  for (const page of pages) {
    await expectInboundMedia(page, 'audio');
    await expectInboundMedia(page, 'video');
    await expect(page.getByRole('timer')).toBeVisible();
  }

  await caller.getByRole('button', { name: 'Flip camera' }).tap();
  await expectInboundMedia(callee, 'video');

  await callee.getByRole('button', { name: 'End call' }).tap();
  for (const page of pages) {
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await listLiveTrackKinds(page)).toEqual([]);
  }
  await expect(getMessageLog(caller).getByText('Video call')).toBeVisible();
});

test('three browsers exchange audio and video, and two continue', async ({ openApp, server }) => {
  const pages = await openCallDevices({ openApp, server }, 3);
  await connectCall(pages, 'Video call');
  for (const page of pages) {
    await expectInboundMedia(page, 'audio', 2);
    await expectInboundMedia(page, 'video', 2);
  }

  await pages[0].getByRole('button', { name: 'End call' }).tap();
  await expect(pages[1].getByRole('img', { name: 'Aysel Məmmədova' })).toBeHidden();
  await expectInboundMedia(pages[1], 'audio');
});

test('a voice call survives early candidates and a socket reset, and gains video', async ({
  openApp,
  server,
}) => {
  const pages = await openCallDevices({ openApp, server });
  const [caller, callee] = pages;
  for (const page of pages) await sendCandidatesFirst(page);
  await connectCall(pages, 'Voice call');
  for (const page of pages) await expectInboundMedia(page, 'audio');

  server.api.gateway.resetConnections();
  await callee.getByRole('switch', { name: 'Mute' }).tap();
  await expect(caller.getByText('Their microphone is off')).toBeVisible();
  await callee.getByRole('switch', { name: 'Camera' }).tap();
  await expectInboundMedia(caller, 'video');
  await expectInboundMedia(callee, 'audio');
});

test('in a chat request, permissions come first and then the refusal', async ({
  openApp,
  server,
}) => {
  const sender = await server.createMember();
  const thread = await createChatRequest(sender, await server.createMember());
  const page = await openCallDevice(openApp, sender, `/chats/${thread.id}`, ['microphone']);

  await page.getByRole('button', { name: 'Video call' }).tap();
  await page.getByRole('button', { name: 'Continue with voice only' }).tap();
  await expect(page.getByText('They have not accepted your chat yet')).toBeVisible();
});

test('audio flows again after an ICE restart', async ({ openApp, server }) => {
  const pages = await openCallDevices({ openApp, server });
  const [caller, callee] = pages;
  await connectCall(pages, 'Voice call');
  await expect(caller.getByRole('timer')).toBeVisible();
  const getIceUsername = async () =>
    (await listStatistics(callee, 'transport'))[0].iceLocalUsernameFragment;
  const firstUsername = await getIceUsername();

  await overrideConnectionState(caller, 'disconnected');
  await expect(caller.getByText('Reconnecting…')).toBeVisible();
  await expect.poll(getIceUsername).not.toBe(firstUsername);
  await overrideConnectionState(caller, null);

  await expect(caller.getByRole('timer')).toBeVisible();
  for (const page of pages) await expectInboundMedia(page, 'audio');
});

test('after a declined call, one tap starts a voice note', async ({ openApp, server }) => {
  const [caller, callee] = await openCallDevices({ openApp, server });
  await caller.getByRole('button', { name: 'Voice call' }).tap();
  await callee.getByRole('button', { name: 'Decline' }).tap();
  await caller.getByRole('button', { name: 'Send voice note' }).tap();
  await expect.poll(() => listLiveTrackKinds(caller)).toEqual(['audio']);
  await expect(caller.getByRole('button', { name: 'Send', exact: true })).toBeVisible();
});
