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

// Resolved through the package name, so the path is the same from src/ and from dist/.
const MIGRATIONS_DIRECTORY = path.join(
  path.dirname(createRequire(import.meta.url).resolve('sunpace-server/package.json')),
  'migrations',
);

export function connectDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener. The pool
  // discards that connection, and a query that was using it rejects with the same error.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  return drizzle(pool, { casing: 'snake_case' });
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
