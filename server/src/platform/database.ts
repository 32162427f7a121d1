import { userInfo } from 'node:os';
import { type Logger as QueryLogger, sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from './logger';

export const CONNECTION_TIMEOUT_MS = 10_000;
const RELEASE_GRACE_MS = 500;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// Like psql, connect as the system user when neither the URL nor $USER names one.
pg.defaults.user ??= userInfo().username;

/**
 * Drizzle (when BEGIN fails) and the Socket.IO adapter never release a client whose connection
 * has ended, so each outage would shrink the pool for good.
 */
function reclaimEndedClients(pool: pg.Pool): void {
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));

  function reclaimClient(client: pg.PoolClient): void {
    if (!acquiredClients.has(client)) return;
    client.release(true);
    // A holder that is only slow still calls release, and a second call would throw.
    client.release = () => {};
  }
  pool.on('connect', (client) =>
    client.once('end', () => setTimeout(reclaimClient, RELEASE_GRACE_MS, client).unref()),
  );
}

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    // Idle connections stay open, because they hold prepared statements and advisory locks.
    idleTimeoutMillis: 0,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  reclaimEndedClients(pool);
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient, logger?: QueryLogger) {
  return drizzle({ client, casing: 'snake_case', logger });
}

/** Serialises the transactions that use the same `key`. The lock ends with the transaction. */
export async function acquireTransactionLock(transaction: Database, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Memoises `build` per database, so that a hot query is compiled and prepared once. */
export function definePreparedQuery<Query>(build: (db: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}
