import { userInfo } from 'node:os';

import pg from 'pg';

const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];

export function getDevDatabaseUrl(): string {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgres://${role}@localhost:5432/sunpace_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` on the `postgres` database of the server that `databaseUrl` names. */
async function withMaintenanceClient(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await operation(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(databaseName)}`)
      .catch((error: pg.DatabaseError) => {
        // Another server created it in the meantime.
        if (!DUPLICATE_DATABASE_CODES.includes(error.code ?? '')) throw error;
      });
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
