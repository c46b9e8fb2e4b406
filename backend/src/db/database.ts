import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

import type { Settings } from '../config/settings';

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const STALL_LIMIT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export function connectDatabase(
  settings: Settings,
  onConnectionLost: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    application_name: 'kilopaw',
    max: settings.DATABASE_POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: STALL_LIMIT_MS,
    connectionTimeoutMillis: STALL_LIMIT_MS,
    statement_timeout: STALL_LIMIT_MS,
    // Frees a runner's lock if the instance that holds it vanishes.
    idle_in_transaction_session_timeout: STALL_LIMIT_MS,
  });
  // An `error` event with no listener ends the process. The pool emits it for idle connections, and
  // a connection in use emits it itself.
  pool.on('error', onConnectionLost);
  pool.on('connect', (connection) => connection.on('error', onConnectionLost));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  // Given the pool, Drizzle never hands back a connection on which BEGIN failed.
  const connection = await db.$client.connect();
  try {
    return await drizzle(connection, DRIZZLE_OPTIONS).transaction(work, config);
  } finally {
    connection.release();
  }
}

/** For several reads that have to agree with each other. */
export function inSnapshot<Result>(
  db: Database,
  read: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
