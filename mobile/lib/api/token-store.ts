import { getServices } from '../services';
import { isRetryableError } from './app-error';
import { httpClient } from './http-client';

const TOKEN_KEY = 'token';
const PENDING_REVOCATIONS_KEY = 'pending-revocations';

export function readToken(): Promise<string | null> {
  return getServices().secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return getServices().secureStorage.setItem(TOKEN_KEY, token);
}

async function readPendingRevocations(): Promise<string[]> {
  return JSON.parse((await getServices().secureStorage.getItem(PENDING_REVOCATIONS_KEY)) ?? '[]');
}

function writePendingRevocations(tokens: string[]): Promise<void> {
  return getServices().secureStorage.setItem(PENDING_REVOCATIONS_KEY, JSON.stringify(tokens));
}

/** Stops using the token but keeps it until it is revoked, because signing out works offline. */
export async function queueTokenRevocation(): Promise<void> {
  const token = await readToken();
  if (token) await writePendingRevocations([...(await readPendingRevocations()), token]);
  await getServices().secureStorage.removeItem(TOKEN_KEY);
}

export async function revokePendingTokens(): Promise<void> {
  for (const token of await readPendingRevocations()) {
    try {
      await httpClient.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (isRetryableError(error)) return;
    }
    await writePendingRevocations(
      (await readPendingRevocations()).filter((other) => other !== token),
    );
  }
}
