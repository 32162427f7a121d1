import { expect, it } from 'vitest';
import { createAddress } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { findUserId, setUserBanned } from './people.account';

const server = useTestServer();

async function submitForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return response.text();
}

it.each([
  ['az', 'Hesabınızı silin'],
  ['en', 'Delete your account'],
  ['ru', 'Удаление аккаунта'],
])('is served in %s', async (language, title) => {
  expect(await server.anonymous.get(`/delete-account?language=${language}`)).toContain(title);
});

it("deletes a banned member's account", async () => {
  const { id, address } = await server.createMember();
  await setUserBanned(server.context, id, true);
  await submitForm({ address });
  await submitForm({ address, code: server.getLatestCode() });
  expect(await findUserId(server.context, address)).toBeUndefined();
});

it('does not accept a sign-in code', async () => {
  const { id, address } = await server.createMember();
  await server.anonymous.post('/auth/code', { address });
  await submitForm({ address, code: server.getLatestCode() });
  expect(await findUserId(server.context, address)).toBe(id);
});

it('sends a code that does not sign in', async () => {
  const { address } = await server.createMember();
  await submitForm({ address });
  const signIn = server.anonymous.post('/auth/session', { address, code: server.getLatestCode() });
  await expect(signIn).rejects.toMatchObject({ code: 'code_incorrect' });
});

it('does not reveal whether an address has an account', async () => {
  const renderPage = async (address) => (await submitForm({ address })).replaceAll(address, '');
  const member = await server.createMember();
  expect(await renderPage(member.address)).toBe(await renderPage(createAddress()));
});

it('escapes the typed address', async () => {
  expect(await submitForm({ address: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it('explains an incomplete code', async () => {
  expect(await submitForm({ address: createAddress(), code: '12' })).toContain(
    'Check what you entered',
  );
});
