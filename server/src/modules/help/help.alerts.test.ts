import { beforeEach, expect, it } from 'vitest';
import { createHelpRequest, listHelpNotifications } from '../../../test/help';
import { waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { sendCityAlert } from './help.alerts';

const server = useTestServer();

let author, resident;

beforeEach(async () => {
  author = await server.createMember({ displayName: 'Aysel' });
  resident = await server.createMember();
});

const createCriticalRequest = () => createHelpRequest(author, { urgency: 'critical' });
const joinAuthorGroup = (member) => member.put(`/groups/${author.account.homeCityId}/membership`);

async function countAlerts(member, request) {
  await server.runQueuedJobs();
  return (await listHelpNotifications(member, request.id)).length;
}

it('answers the author before the alerts are stored', async () => {
  const request = await createCriticalRequest();
  expect(await listHelpNotifications(resident, request.id)).toEqual([]);
  expect(await countAlerts(resident, request)).toBe(1);
});

it('alerts a resident who is also in the group once', async () => {
  await joinAuthorGroup(resident);
  expect(await countAlerts(resident, await createCriticalRequest())).toBe(1);
});

it('alerts a group member who lives elsewhere', async () => {
  const groupMember = await server.createMember({ city: 'Moscow' });
  await joinAuthorGroup(groupMember);
  expect(await countAlerts(groupMember, await createCriticalRequest())).toBe(1);
});

it('does not alert a member of another city', async () => {
  const distantMember = await server.createMember({ city: 'Moscow' });
  expect(await countAlerts(distantMember, await createCriticalRequest())).toBe(0);
});

it('does not alert the author', async () => {
  expect(await countAlerts(author, await createCriticalRequest())).toBe(0);
});

it('does not alert a member whom the author has blocked', async () => {
  await author.put(`/users/${resident.id}/block`);
  expect(await countAlerts(resident, await createCriticalRequest())).toBe(0);
});

it('does not alert for a request that is resolved before the job runs', async () => {
  const request = await createCriticalRequest();
  await author.post(`${request.path}/resolve`);
  expect(await countAlerts(resident, request)).toBe(0);
});

it('alerts only when a request becomes critical', async () => {
  const request = await createHelpRequest(author, { urgency: 'high' });
  expect(await countAlerts(resident, request)).toBe(0);
  await author.patch(request.path, { urgency: 'critical' });
  expect(await countAlerts(resident, request)).toBe(1);
});

it('does not alert again after edits, a renewal or a job retry', async () => {
  const request = await createCriticalRequest();
  await server.runQueuedJobs();
  await author.patch(request.path, { urgency: 'low' });
  await author.patch(request.path, { urgency: 'critical', text: 'Changed' });
  await author.post(`${request.path}/renew`);
  await sendCityAlert(server.context, request);
  expect(await countAlerts(resident, request)).toBe(1);
});

it.each([
  ['az', 'Təcili kömək lazımdır: Berlin'],
  ['ru', 'Нужна срочная помощь: Берлин'],
])("emits the alert in the member's language, %s", async (language, title) => {
  const socket = await (await server.createMember({ language })).connect();
  const alert = waitForEvent(socket, 'notification:new');
  await createCriticalRequest();
  await server.runQueuedJobs();
  expect(await alert).toMatchObject({ title });
  socket.close();
});

it('pushes a link to the request without its author, category or text', async () => {
  await resident.put('/me/push-token', { token: 'resident-device' });
  const request = await createCriticalRequest();
  await server.runQueuedJobs();
  expect(server.sentPushes).toMatchObject([
    { tokens: ['resident-device'], path: `/help/${request.id}` },
  ]);
  expect(JSON.stringify(server.sentPushes)).not.toMatch(/Aysel|medical|hospital/i);
});
