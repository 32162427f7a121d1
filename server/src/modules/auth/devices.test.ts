import { DAY_MS } from '@eloba/contract/durations';
import { expect, it } from 'vitest';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { issueToken } from './auth.service';

const server = useTestServer();

async function createTwoDevices() {
  const phone = await server.createMember();
  server.clock.advance(1000);
  const tablet = server.createClient(await issueToken(server.context, phone.id, 'Tablet'));
  const { items: devices } = await phone.get('/me/sessions');
  return { phone, tablet, devices, tabletPath: `/me/sessions/${devices[0].id}` };
}

it('lists the devices and marks the current one', async () => {
  const { devices } = await createTwoDevices();
  expect(devices).toMatchObject([{ deviceName: 'Tablet', isCurrent: false }, { isCurrent: true }]);
});

it('records when a device was last used', async () => {
  const { phone, tablet } = await createTwoDevices();
  server.clock.advance(DAY_MS);
  await tablet.get('/me');
  const [{ lastActiveAt, createdAt }] = (await phone.get('/me/sessions')).items;
  expect(Date.parse(lastActiveAt) - Date.parse(createdAt)).toBeGreaterThanOrEqual(DAY_MS);
});

it('signs out another device', async () => {
  const { phone, tablet, tabletPath } = await createTwoDevices();
  await phone.delete(tabletPath);
  await expect(tablet.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

it("cannot sign out another member's device", async () => {
  const { tablet, tabletPath } = await createTwoDevices();
  await (await server.createMember()).delete(tabletPath);
  expect((await tablet.request('GET', '/me')).status).toBe(200);
});

it('keeps the current device when signing out all others', async () => {
  const { phone } = await createTwoDevices();
  await phone.delete('/me/sessions/others');
  expect((await phone.get('/me/sessions')).items).toMatchObject([{ isCurrent: true }]);
});

it("drops the other devices' sockets", async () => {
  const { phone, tablet } = await createTwoDevices();
  const disconnected = waitForEvent(await tablet.connect(), 'disconnect');
  await phone.delete('/me/sessions/others');
  expect(await disconnected).toBe('io server disconnect');
});
