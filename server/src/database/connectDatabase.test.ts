import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';

import { createDatabaseIfMissing, dropDatabase } from '../../../dev/server/devDatabase';
import { createTestDatabaseUrl } from '../../../test/helpers/createTestDatabaseUrl';
import { startTcpProxy } from '../../../test/helpers/startTcpProxy';
import { users } from '../auth/tables';
import { connectDatabase, migrateDatabase, type Database } from './connectDatabase';
import { isConnectionError } from './errors';

let databaseUrl: string;
let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let database: Database;

beforeEach(async () => {
  databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  proxy = await startTcpProxy(databaseUrl);
  database = connectDatabase(proxy.url);
});
afterEach(async () => {
  await database.$client.end();
  await proxy.stop();
  await dropDatabase(databaseUrl);
});

const runQuery = () => database.execute(sql`select 1`);
const runTransaction = () => database.transaction((executor) => executor.execute(sql`select 1`));

it('migrates safely on four connections at once', async () => {
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database)));
  expect(await database.select().from(users)).toEqual([]);
});

it.each([
  ['a query', runQuery],
  ['a transaction', runTransaction],
])('fails %s with a connection error during an outage, then recovers', async (_title, run) => {
  await run();

  await proxy.stop();
  await expect(run()).rejects.toSatisfy(isConnectionError);
  await proxy.restart();

  expect((await run()).rowCount).toBe(1);
});

it('reports a connection error when PostgreSQL ends the connection of a transaction', async () => {
  const result = database.transaction((executor) =>
    executor.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );
  await expect(result).rejects.toSatisfy(isConnectionError);
});

it('frees the pool slot of a connection on which BEGIN fails', async () => {
  await runQuery();
  proxy.invalidateConnections();

  await expect(runTransaction()).rejects.toSatisfy(isConnectionError);

  expect(database.$client.totalCount).toBe(0);
});

it.each([
  ['a query', (executor, statement) => executor.execute(statement)],
  ['a transaction', (pool, statement) => pool.transaction((inner) => inner.execute(statement))],
])('times out %s and discards its connection', async (_title, runStatement) => {
  const timedDatabase = connectDatabase(proxy.url, 200);
  onTestFinished(() => timedDatabase.$client.end());

  const result = runStatement(timedDatabase, sql`select pg_sleep(2)`);

  await expect(result).rejects.toSatisfy(isConnectionError);
  expect(timedDatabase.$client.totalCount).toBe(0);
});
