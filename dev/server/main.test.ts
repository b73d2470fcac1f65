import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabaseUrl } from '../../test/helpers/createTestDatabaseUrl';
import { spawnServerProcess } from '../../test/helpers/spawnServerProcess';
import { startTcpProxy } from '../../test/helpers/startTcpProxy';
import { dropDatabase } from './devDatabase';

const spawnDevServer = (databaseUrl: string) =>
  spawnServerProcess(['--import', 'tsx', 'dev/server/main.ts'], {
    ...process.env,
    DATABASE_URL: databaseUrl,
  });

it('creates and migrates its database, and prints its address', async () => {
  const databaseUrl = createTestDatabaseUrl();
  const devServer = spawnDevServer(databaseUrl);
  onTestFinished(async () => {
    await devServer.stop();
    await dropDatabase(databaseUrl);
  });

  const response = await fetch(`${await devServer.waitForUrl()}/health`);

  expect(response.status).toBe(200);
});

it('says in one line what to do when PostgreSQL is unreachable', async () => {
  const proxy = await startTcpProxy(createTestDatabaseUrl());
  await proxy.stop();

  const devServer = spawnDevServer(proxy.url);

  expect(await devServer.exitCode).toBe(1);
  expect(devServer.getOutput()).toMatch(/^PostgreSQL is unreachable .+ set DATABASE_URL .+\n$/);
});
