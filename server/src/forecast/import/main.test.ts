import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { RUN_NAME, setUpImportTest } from '../../../../test/helpers/gfs/setUpImportTest';

const context = setUpImportTest();
const MAIN_PATH = fileURLToPath(new URL('./main.ts', import.meta.url));

function startCommand(args, databaseUrl = context.testServer.databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return spawn(process.execPath, ['--import', 'tsx', MAIN_PATH, ...args], { env });
}

async function runCommand(args, databaseUrl?) {
  const child = startCommand(args, databaseUrl);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

test('the command imports a run and shows its progress', async () => {
  context.writeRun();
  const { stdout, exitCode } = await runCommand([context.directory, '--run', RUN_NAME]);
  expect(exitCode).toBe(0);
  expect(stdout).toMatch(/Reading steps: 2\/2[^]*Storing tiles[^]*Imported run 2027061500/);
  expect((await context.fetchHour(11)).dataSource).toBe('forecast');
});

test('without DATABASE_URL the command fails with one line', async () => {
  const { stderr, exitCode } = await runCommand([context.directory], '');
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^DATABASE_URL is not set.*\n$/);
});

test('an import killed in its transaction leaves the previous run and blocks no later one', async () => {
  await context.loadRun();
  const expectedForecast = await context.fetchForecast();
  context.writeRun({ runName: '2027061506' });
  // This lock stops the import in its transaction, while it drops the previous run.
  const pool = context.testServer.database.$client;
  const blocker = await pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query('begin');
  await blocker.query('select from forecast_tiles for update');
  const child = startCommand([context.directory, '--run', '2027061506']);
  const blockedQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await pool.query(blockedQuery)).rowCount, { timeout: 50_000 })
    .toBe(1);

  child.kill('SIGKILL');
  await once(child, 'exit');
  await blocker.query('rollback');

  expect(await context.fetchForecast()).toEqual(expectedForecast);
  await context.importDirectory('2027061506');
  expect(await context.listStoredRunTimes()).toEqual(['2027-06-15T06:00:00.000Z']);
});
