import type pg from 'pg';
import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { createDatabase, createPool, type Database } from './database';
import { createBufferedDestination, createLogger, type Logger } from './logger';
import { createSmtpSender, type MailSender } from './mail';
import type { ServerModule } from './module';
import type { PushSender } from './push';
import { createSmsSender, type SmsSender } from './sms';
import { createLocalStorage } from './storage/local-storage';
import { createS3Storage } from './storage/s3-storage';
import type { Storage } from './storage/storage';

/** The services that an entry hands in. */
export interface ServerServices {
  clock: Clock;
  logger: Logger;
  mail: MailSender;
  sms: SmsSender | null;
  push: PushSender | null;
}

export interface ServerContext extends ServerServices {
  config: Config;
  pool: pg.Pool;
  db: Database;
  storage: Storage;
  modules: readonly ServerModule[];
}

export function createProductionServices(config: Config): ServerServices {
  return {
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL, createBufferedDestination()),
    mail: createSmtpSender(config),
    sms: createSmsSender(config),
    push: null,
  };
}

export function createContext(
  config: Config,
  services: ServerServices,
  modules: readonly ServerModule[],
): ServerContext {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, services.logger);
  const storage = config.S3_BUCKET
    ? createS3Storage(config, config.S3_BUCKET)
    : createLocalStorage(config.MEDIA_DIR);
  return { ...services, config, pool, db: createDatabase(pool), storage, modules };
}

/**
 * Runs `work` with a context whose `db` is a transaction, so that every service it calls,
 * including queued jobs and published events, commits or rolls back together.
 */
export function runInTransaction<Result>(
  context: ServerContext,
  work: (transaction: ServerContext) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => work({ ...context, db }));
}
