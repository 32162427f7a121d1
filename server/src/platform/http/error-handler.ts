import type { FastifyBaseLogger } from 'fastify';
import { ApiError, FOREIGN_KEY_VIOLATION, getDatabaseErrorCode } from '../errors';

function getHttpStatus(error: unknown): number | undefined {
  const hasStatus = error instanceof Error && 'statusCode' in error;
  return hasStatus && typeof error.statusCode === 'number' ? error.statusCode : undefined;
}

/** Converts any thrown value to a client-safe error, and logs the unexpected ones. */
export function convertToApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (getDatabaseErrorCode(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError('not_found', 'A referenced record was deleted during the request.');
  }

  const status = getHttpStatus(error);
  if (status === 413) return new ApiError('payload_too_large', 'The request body is too large.');
  if (status !== undefined && status < 500) {
    return new ApiError('invalid_request', 'The request body, URL or content type is malformed.');
  }
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError('internal_error', 'The server could not complete the request.');
}
