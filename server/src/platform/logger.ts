import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import pino, { type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Query errors embed their parameters, which can be addresses or message text. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    // Only class 22 (data exception) messages quote the offending value.
    const message = code?.startsWith('22') ? undefined : error.message;
    return { type: 'DatabaseError', code, message, table, column, constraint, routine };
  }
  if (error instanceof Error) return { type: error.name, stack: error.stack };
  return { type: typeof error };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Standard output in batches, which spares a system call per request. pino flushes it at exit. */
export function createBufferedDestination(): DestinationStream {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}
