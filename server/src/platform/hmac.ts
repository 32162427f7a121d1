import { createHmac } from 'node:crypto';
import type { ServerContext } from './context';

/** Hashes a guessable value, such as an address, under SECRET_KEY. */
export function computeHmac(context: ServerContext, value: string): string {
  return createHmac('sha256', context.config.SECRET_KEY).update(value).digest('base64url');
}
