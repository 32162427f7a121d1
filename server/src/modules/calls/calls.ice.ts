import { createHmac } from 'node:crypto';
import type { IceConfiguration } from '@eloba/contract/calls';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@eloba/contract/durations';
import type { ServerContext } from '../../platform/context';
import { computeHmac } from '../../platform/hmac';

// An ICE restart late in a long call needs the credential again.
const CREDENTIAL_LIFETIME_MS = 6 * HOUR_MS;

/** Issues a credential for coturn's `use-auth-secret`. Relaying hides members' addresses. */
export function createIceConfiguration(context: ServerContext, userId: string): IceConfiguration {
  const { TURN_URLS: urls, TURN_SECRET: secret } = context.config;
  if (urls.length === 0 || !secret) return { iceServers: [], iceTransportPolicy: 'all' };

  const expiryMs = context.clock.now().getTime() + CREDENTIAL_LIFETIME_MS;
  // TURN sends the username unencrypted. A daily pseudonym still lets coturn apply `user-quota`.
  const pseudonym = computeHmac(context, `turn:${userId}:${Math.floor(expiryMs / DAY_MS)}`);
  const username = `${Math.floor(expiryMs / SECOND_MS)}:${pseudonym}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { iceServers: [{ urls, username, credential }], iceTransportPolicy: 'relay' };
}
