import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { ApiError } from '../../platform/errors';

export interface SignInAddress {
  channel: 'mail' | 'phone';
  value: string;
}

const mailAddressSchema = z.email();

/** Normalises a mail address or phone number, so that one person has one account. */
export function normalizeAddress(input: string): SignInAddress {
  // Azerbaijani keyboards capitalise i as İ, and copied contacts carry invisible format marks.
  const compact = input
    .replace(/[\s\p{Cf}]/gu, '')
    .replaceAll('İ', 'i')
    .toLowerCase();
  if (mailAddressSchema.safeParse(compact).success) return { channel: 'mail', value: compact };

  const phoneNumber = parsePhoneNumberFromString(compact.replace(/^00/, '+'), { extract: false });
  if (phoneNumber?.isValid()) return { channel: 'phone', value: phoneNumber.number };

  throw new ApiError(
    'invalid_address',
    'address must be a mail address or a phone number with its country code.',
  );
}
