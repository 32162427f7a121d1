import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@eloba/contract/errors';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK_DETECTED = '40P01';

/** A refusal that is sent to the client. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** A failure that the operator can fix. Entries print its message without a stack trace. */
export class StartupError extends Error {}

/** Rethrows a failure to listen, as a StartupError when the port is in use. */
export function throwListenError(
  error: NodeJS.ErrnoException & { port?: number },
  settingName: string,
): never {
  if (error.code !== 'EADDRINUSE') throw error;
  throw new StartupError(
    `Port ${error.port} is in use. Free it or set ${settingName} to another one.`,
  );
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
export function getDatabaseErrorCode(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Returns the first row of a query result, or throws `not_found` naming the entity. */
export function requireRow<Row>(rows: Row[], entityName: string): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found', `${entityName} not found.`);
  return row;
}
