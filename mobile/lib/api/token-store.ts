import { getServices } from '../services';
import { isRetryableError } from './app-error';
import { httpClient } from './http-client';

const TOKEN_KEY = 'token';
const RETIRED_TOKENS_KEY = 'retired-tokens';

export function readToken(): Promise<string | null> {
  return getServices().secureStorage.getItem(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return getServices().secureStorage.setItem(TOKEN_KEY, token);
}

async function readRetiredTokens(): Promise<string[]> {
  return JSON.parse((await getServices().secureStorage.getItem(RETIRED_TOKENS_KEY)) ?? '[]');
}

function writeRetiredTokens(tokens: string[]): Promise<void> {
  return getServices().secureStorage.setItem(RETIRED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Stops using the token but keeps it until it is revoked, because signing out works offline. */
export async function retireToken(): Promise<void> {
  const token = await readToken();
  if (token) await writeRetiredTokens([...(await readRetiredTokens()), token]);
  await getServices().secureStorage.removeItem(TOKEN_KEY);
}

export async function revokeRetiredTokens(): Promise<void> {
  for (const token of await readRetiredTokens()) {
    try {
      await httpClient.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (isRetryableError(error)) return;
    }
    await writeRetiredTokens((await readRetiredTokens()).filter((other) => other !== token));
  }
}
