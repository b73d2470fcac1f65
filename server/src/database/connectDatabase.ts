import { createRequire } from 'node:module';
import path from 'node:path';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** A connection pool. Close it with `database.$client.end()`. */
export type Database = NodePgDatabase & { $client: pg.Pool };

/** A `Database` or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

// Resolved through the package name, so the path is the same from src/ and from dist/.
const MIGRATIONS_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('sunpace-server/package.json')),
  'migrations',
);

/** Omit `queryTimeoutMs` for migrations and imports, which wait for locks and can run for minutes. */
export function connectDatabase(url: string, queryTimeoutMs?: number): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Unlike statement_timeout, this also fires when PostgreSQL has stopped answering.
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener. The pool
  // discards that connection, and a query that was using it rejects with the same error.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  const database = drizzle(pool, DRIZZLE_CONFIG);
  // drizzle does not release the connection when BEGIN fails, so each restart of PostgreSQL could
  // shrink the pool for good. Checking the connection out here releases it in every case.
  database.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client, DRIZZLE_CONFIG).transaction(operation, config);
      client.release();
      return result;
    } catch (error) {
      // ROLLBACK can time out too, so the connection is destroyed with its open transaction.
      client.release(true);
      throw error;
    }
  };
  return database;
}

/** Applies pending migrations. An advisory lock serialises replicas that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('sunpace migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
