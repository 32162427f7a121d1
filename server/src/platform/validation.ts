import { getFieldErrorCode } from '@eloba/contract/validation';
import type { z } from 'zod';
import { ApiError } from './errors';

const MAX_REPORTED_FIELDS = 20;

/** Parses client input, or throws `invalid_request` with an error code for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: getFieldErrorCode });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw new ApiError('invalid_request', `Invalid ${Object.keys(fields).join(', ')}.`, fields);
}
