import type { z } from 'zod';

/**
 * Maps a zod issue to a field error code, `name` or `name:limit`, which the app translates.
 * Forms and the server pass it to zod as the `error` option.
 */
export const getFieldErrorCode: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return `too_long:${issue.maximum}`;
    return issue.origin === 'array'
      ? `too_many_items:${issue.maximum}`
      : `too_large:${issue.maximum}`;
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return `too_short:${issue.minimum}`;
    if (issue.origin === 'array') return `too_few_items:${issue.minimum}`;
    return issue.inclusive ? `too_small:${issue.minimum}` : `not_above:${issue.minimum}`;
  }
  return 'invalid';
};
