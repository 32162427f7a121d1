import type { ErrorBody, ErrorCode } from '@eloba/contract/errors';
import { isAxiosError } from 'axios';
import { i18n } from '../i18n';

export type AppErrorCode =
  ErrorCode | 'network_error' | 'timeout' | 'permission_denied' | 'unexpected';

/** The serialisable form of every failure in the app. */
export interface AppError extends Pick<ErrorBody, 'fields' | 'banReason'> {
  code: AppErrorCode;
}

export class CodedError extends Error implements AppError {
  constructor(
    readonly code: AppErrorCode,
    readonly fields?: Record<string, string>,
  ) {
    super(`Operation failed with code ${code}.`);
  }
}

const RETRYABLE_CODES: AppErrorCode[] = [
  'network_error',
  'timeout',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

function isAppError(value: unknown): value is AppError {
  const hasCode = typeof value === 'object' && value !== null && 'code' in value;
  return hasCode && i18n.exists(`errors.${value.code}`);
}

export function toAppError(error: unknown): AppError {
  if (isAxiosError<ErrorBody>(error)) {
    const { response } = error;
    if (!response) return { code: error.code === 'ECONNABORTED' ? 'timeout' : 'network_error' };
    // A proxy or captive portal can answer in place of the API.
    return isAppError(response.data) ? toAppError(response.data) : { code: 'service_unavailable' };
  }
  if (!isAppError(error)) return { code: 'unexpected' };
  return { code: error.code, fields: error.fields, banReason: error.banReason };
}

/** True when the same request can succeed later; false for a refusal. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(toAppError(error).code);
}

export function translateError(error: unknown): string {
  return i18n.t(`errors.${toAppError(error).code}`);
}

/** Translates a field error code, `name` or `name:limit`. */
export function translateFieldError(fieldErrorCode = 'invalid'): string {
  const [name, limit] = fieldErrorCode.split(':');
  return i18n.t([`errors.${name}`, 'errors.invalid'], { limit });
}
