import { randomInt } from 'node:crypto';
import {
  type CodeDelivery,
  type RequestCodeInput,
  SIGN_IN_CODE_LENGTH,
} from '@eloba/contract/auth';
import { HOUR_MS, MINUTE_MS } from '@eloba/contract/durations';
import { and, eq, lt, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../platform/clock';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import { computeHmac } from '../../platform/hmac';
import { getNetworkKey } from '../../platform/network-key';
import { consumeRateLimit, type RateLimit } from '../../platform/rate-limit';
import { normalizeAddress } from './auth.address';
import { buildCodeMessage, type CodePurpose } from './auth.messages';
import { signInCodes } from './auth.tables';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const ATTEMPT_WINDOW_MS = HOUR_MS;
export const MAX_CODE_ATTEMPTS = 8;

export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes_per_address',
  max: 6,
  windowMs: HOUR_MS,
  errorCode: 'too_many_codes',
};
// Generous, because a whole dormitory can share one network address.
const CODES_PER_NETWORK: RateLimit = { ...CODES_PER_ADDRESS, name: 'codes_per_network', max: 600 };

/** Sends a code that works only for `purpose`, and replaces the address's earlier code. */
export async function sendCode(
  context: ServerContext,
  purpose: CodePurpose,
  input: RequestCodeInput,
  ipAddress: string,
): Promise<CodeDelivery> {
  const { channel, value: address } = normalizeAddress(input.address);
  const sender = channel === 'mail' ? context.mail : context.sms;
  if (!sender) throw new ApiError('phone_sign_in_unavailable', 'SMS_GATEWAY_URL is not set.');

  const addressHash = computeHmac(context, address);
  await consumeRateLimit(context, CODES_PER_NETWORK, getNetworkKey(context, ipAddress));
  await consumeRateLimit(context, CODES_PER_ADDRESS, addressHash);

  const now = context.clock.now();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = computeHmac(context, `${purpose}:${address}:${code}`);
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MS);
  await context.db
    .insert(signInCodes)
    .values({ addressHash, codeHash, expiresAt, attemptsResetAt: now })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: { codeHash, expiresAt } });

  try {
    await sender.send({ to: address, ...buildCodeMessage(code, purpose, input.language ?? 'en') });
  } catch (error) {
    // The error message can quote the recipient, so only its code is logged.
    const errorCode = (error as NodeJS.ErrnoException).code;
    context.logger.warn({ channel, errorCode }, 'Code delivery failed');
    throw new ApiError('code_delivery_failed', `The ${channel} service did not accept the code.`);
  }
  return { address, expiresAt: expiresAt.toISOString() };
}

/** Consumes the code of a normalised `address`, or throws the reason for refusing it. */
export async function consumeCode(
  context: ServerContext,
  purpose: CodePurpose,
  address: string,
  code: string,
) {
  const now = context.clock.now();
  const matchesAddress = eq(signInCodes.addressHash, computeHmac(context, address));
  const isNewWindow = sql`${signInCodes.attemptsResetAt} <= ${now}`;
  const windowEnd = addMilliseconds(now, ATTEMPT_WINDOW_MS);
  const [attempt] = await context.db
    .update(signInCodes)
    .set({
      attemptCount: sql`case when ${isNewWindow} then 1 else ${signInCodes.attemptCount} + 1 end`,
      attemptsResetAt: sql`case when ${isNewWindow} then ${windowEnd} else ${signInCodes.attemptsResetAt} end`,
    })
    .where(matchesAddress)
    .returning();

  if (attempt && attempt.attemptCount > MAX_CODE_ATTEMPTS) {
    throw new ApiError('too_many_attempts', `More than ${MAX_CODE_ATTEMPTS} attempts in an hour.`);
  }
  if (!attempt || attempt.expiresAt <= now) {
    throw new ApiError('code_expired', 'address has no unused code younger than 10 minutes.');
  }

  const codeHash = computeHmac(context, `${purpose}:${address}:${code}`);
  // Only one of several parallel requests with the right code deletes the row.
  const consumedRows = await context.db
    .delete(signInCodes)
    .where(and(matchesAddress, eq(signInCodes.codeHash, codeHash)))
    .returning();
  if (consumedRows.length === 0) throw new ApiError('code_incorrect', 'code does not match.');
}

export async function deleteExpiredCodes(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  await context.db
    .delete(signInCodes)
    .where(and(lt(signInCodes.expiresAt, now), lt(signInCodes.attemptsResetAt, now)));
}
