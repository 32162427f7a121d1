import { HOUR_MS, MINUTE_MS } from '@eloba/contract/durations';
import { describe, expect, it } from 'vitest';
import { createAddress, waitForEvent } from '../../../test/test-server';
import { useTestServer } from '../../../test/use-test-server';
import { setUserBanned } from '../people/people.account';
import { CODES_PER_ADDRESS, MAX_CODE_ATTEMPTS } from './auth.codes';

const server = useTestServer();

async function requestCode(address) {
  await server.anonymous.post('/auth/code', { address });
  return server.getLatestCode();
}

const submitCode = (address, code) =>
  server.anonymous.request('POST', '/auth/session', { address, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

describe('sign-in', () => {
  it('returns a token that authenticates requests', async () => {
    const address = createAddress();
    const { body } = await submitCode(address, await requestCode(address));
    const account = await server.createClient(body.token).get('/me');
    expect(account).toMatchObject({ authSubject: address, role: 'member', banned: false });
  });

  it.each([
    ['ilkin@example.com', '  İlkin@Example.COM '],
    ['+994501234567', '00994 (50) 123-45-67'],
  ])('treats %s and %j as one account', async (cleanAddress, typedAddress) => {
    const first = await submitCode(cleanAddress, await requestCode(cleanAddress));
    const second = await submitCode(typedAddress, await requestCode(typedAddress));
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('refuses a phone number without a country code', async () => {
    await expect(requestCode('0501234567')).rejects.toMatchObject({ code: 'invalid_address' });
  });

  it('accepts a code only once under parallel requests', async () => {
    const address = createAddress();
    const code = await requestCode(address);
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(address, code)));
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('refuses a wrong code', async () => {
    const address = createAddress();
    const { body } = await submitCode(address, getWrongCode(await requestCode(address)));
    expect(body.code).toBe('code_incorrect');
  });

  it('refuses a code after ten minutes', async () => {
    const address = createAddress();
    const code = await requestCode(address);
    server.clock.advance(10 * MINUTE_MS);
    expect((await submitCode(address, code)).body.code).toBe('code_expired');
  });

  async function exhaustAttempts(address) {
    const wrongCode = getWrongCode(await requestCode(address));
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt++) {
      await submitCode(address, wrongCode);
    }
  }

  it('keeps the attempt count across a resend', async () => {
    const address = createAddress();
    await exhaustAttempts(address);
    const { body } = await submitCode(address, await requestCode(address));
    expect(body.code).toBe('too_many_attempts');
  });

  it('allows attempts again after an hour', async () => {
    const address = createAddress();
    await exhaustAttempts(address);
    server.clock.advance(HOUR_MS);
    expect((await submitCode(address, await requestCode(address))).status).toBe(200);
  });

  it('limits the codes sent to one address', async () => {
    const address = createAddress();
    for (let count = 0; count < CODES_PER_ADDRESS.max; count++) await requestCode(address);
    await expect(requestCode(address)).rejects.toMatchObject({ code: 'too_many_codes' });
  });

  it('stores neither the code nor the address in plain text', async () => {
    const address = createAddress();
    const code = await requestCode(address);
    const { rows } = await server.context.pool.query('select * from sign_in_codes');
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${address}`));
  });

  it('tells a banned member why sign-in is refused', async () => {
    const member = await server.createMember();
    await setUserBanned(server.context, member.id, true, 'Spam.');
    const { body } = await submitCode(member.address, await requestCode(member.address));
    expect(body).toMatchObject({ code: 'account_banned', banReason: 'Spam.' });
  });
});

describe('sessions', () => {
  it('revokes the token on sign-out', async () => {
    const member = await server.createMember();
    await member.delete('/auth/session');
    await expect(member.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('drops the socket on sign-out', async () => {
    const member = await server.createMember();
    const disconnected = waitForEvent(await member.connect(), 'disconnect');
    await member.delete('/auth/session');
    expect(await disconnected).toBe('io server disconnect');
  });

  it('refuses a socket with an unknown token', async () => {
    await expect(server.createClient('unknown').connect()).rejects.toThrow('unauthenticated');
  });
});
