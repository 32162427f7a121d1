import { connectCallDevice } from '@eloba/server/test/calls';
import { createCallThread, openCallDevice, openCallDevices } from '../support/calls';
import { test } from '../support/tour';

test('a direct call', async ({ openApp, server, t, captureScreen }) => {
  const [caller, callee] = await openCallDevices({ openApp, server });
  await caller.getByRole('button', { name: t('calls.mode.voice') }).tap();
  await caller.getByText(t('calls.status.ringing')).waitFor();
  await captureScreen(caller, 'calls-1-ringing');

  await callee.getByRole('button', { name: t('calls.accept') }).tap();
  await callee.getByRole('switch', { name: t('calls.mute') }).tap();
  await caller.getByRole('switch', { name: t('calls.speaker') }).tap();
  await caller.getByRole('timer').waitFor();
  await captureScreen(caller, 'calls-2-voice');

  for (const page of [callee, caller]) {
    await page.getByRole('switch', { name: t('calls.camera') }).tap();
  }
  await caller.locator('video').nth(1).waitFor();
  await captureScreen(caller, 'calls-3-video');
  await caller.getByRole('button', { name: t('calls.minimize') }).tap();
  await captureScreen(caller, 'calls-4-minimized');
});

test('a group call', async ({ openApp, server, t, captureScreen }) => {
  const { members, threadId } = await createCallThread(server, 3);
  const page = await openCallDevice(openApp, members[0], '/more');
  await page.getByText(t('common.viewProfile')).waitFor();
  for (const member of members.slice(1)) {
    await (await connectCallDevice(member)).startCall(threadId, 'video');
  }
  await page.getByText(t('calls.incoming.video')).waitFor();
  await captureScreen(page, 'calls-5-incoming');
  await page.getByRole('button', { name: t('calls.accept') }).tap();
  await page.locator('video').waitFor();
  await captureScreen(page, 'calls-6-group');
});

test('a call that does not connect', async ({ openApp, server, t, captureScreen }) => {
  const { members, threadId } = await createCallThread(server);
  const page = await openCallDevice(openApp, members[0], `/chats/${threadId}`, ['microphone']);
  await page.getByRole('button', { name: t('calls.mode.video') }).tap();
  await page.getByText(t('calls.permission.camera.title')).waitFor();
  await captureScreen(page, 'calls-7-permission');

  const callee = await connectCallDevice(members[1]);
  const ring = callee.waitForCallUpdate();
  await page.getByRole('button', { name: t('calls.permission.continueVoiceOnly') }).tap();
  await callee.endCall((await ring).meetingId);
  await page.getByRole('button', { name: t('calls.callAgain') }).waitFor();
  await captureScreen(page, 'calls-8-declined');
});
