import {
  createCallThread,
  expectInboundMedia,
  listLiveTrackKinds,
  openCallDevice,
} from '../support/calls';
import { expect, test } from '../support/fixtures';

test('a video call without camera permission offers the settings and voice only', async ({
  openApp,
  server,
}) => {
  const { members, threadId } = await createCallThread(server);
  const caller = await openCallDevice(openApp, members[0], `/chats/${threadId}`, ['microphone']);
  const callee = await openCallDevice(openApp, members[1], '/more');

  await caller.getByRole('button', { name: 'Video call' }).tap();
  await expect(caller.getByText('Camera access is off')).toBeVisible();
  await caller.getByRole('button', { name: 'Open settings' }).tap();
  await expect(caller.getByText('A phone opens its settings here.')).toBeVisible();

  await caller.getByRole('button', { name: 'Continue with voice only' }).tap();
  await expect(callee.getByText('Incoming voice call')).toBeVisible();
  await callee.getByRole('button', { name: 'Accept' }).tap();
  await expectInboundMedia(callee, 'audio');
  expect(await listLiveTrackKinds(caller)).toEqual(['audio']);
});
