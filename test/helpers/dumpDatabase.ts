import pg from 'pg';

import type { Database } from '../../server/src/database/connectDatabase';

/** The rows of every table that has any, by table name. */
export async function dumpDatabase({ $client: pool }: Database) {
  const tables = await pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select * from ${pg.escapeIdentifier(tablename)}`);
    if (rows.length > 0) rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}
