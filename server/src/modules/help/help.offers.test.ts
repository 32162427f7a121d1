import { beforeEach, expect, it } from 'vitest';
import { createHelpRequest, listHelpNotifications } from '../../../test/help';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';

const server = useTestServer();

let author, helper, request, offersPath;

beforeEach(async () => {
  author = await server.createMember();
  helper = await server.createMember({ displayName: 'Leyla' });
  request = await createHelpRequest(author);
  offersPath = `${request.path}/offers`;
});

it('opens a chat that needs no acceptance', async () => {
  const { threadId } = await helper.post(offersPath);
  expect(await author.get(`/threads/${threadId}`)).toMatchObject({
    peer: { id: helper.id },
    request: null,
  });
});

it('starts the chat with a card of the request', async () => {
  const { threadId } = await helper.post(offersPath);
  const { items } = await author.get(`/threads/${threadId}/messages`);
  expect(items).toMatchObject([{ type: 'help', body: request.id }]);
});

it('shows the author who offered', async () => {
  await helper.post(offersPath);
  expect((await author.get(offersPath)).items).toMatchObject([
    { helper: { displayName: 'Leyla' } },
  ]);
});

it('notifies the author once for repeated offers', async () => {
  await Promise.all([helper.post(offersPath), helper.post(offersPath)]);
  expect(await listHelpNotifications(author, request.id)).toMatchObject([{ kind: 'help_offered' }]);
});

it("refuses the author's own offer", async () => {
  await expect(author.post(offersPath)).rejects.toMatchObject({ code: 'forbidden' });
});

it('refuses an offer on a resolved request', async () => {
  await author.post(`${request.path}/resolve`);
  await expect(helper.post(offersPath)).rejects.toMatchObject({ code: 'help_request_ended' });
});

it.each([
  ['is blocked', () => author.put(`/users/${helper.id}/block`)],
  ['blocks the author', () => helper.put(`/users/${author.id}/block`)],
  ['is banned', () => setUserBanned(server.context, helper.id, true)],
  ['deletes their account', () => helper.delete('/me')],
])('removes the offer of a helper who %s', async (_name, removeHelper) => {
  await helper.post(offersPath);
  await removeHelper();
  expect(await author.get(request.path)).toMatchObject({ offerCount: 0 });
});

it.each([
  ['blocks the helper', () => author.put(`/users/${helper.id}/block`)],
  ['is blocked', () => helper.put(`/users/${author.id}/block`)],
  ['is banned', () => setUserBanned(server.context, author.id, true)],
  ['deletes it', () => author.delete(request.path)],
  ['deletes their account', () => author.delete('/me')],
])('hides a request on every route once its author %s', async (_name, hideRequest) => {
  await hideRequest();
  expect(JSON.stringify(await helper.get('/help-requests'))).not.toContain(request.id);
  await expect(helper.get(request.path)).rejects.toMatchObject({ status: 404 });
  await expect(helper.post(offersPath)).rejects.toMatchObject({ status: 404 });
});
