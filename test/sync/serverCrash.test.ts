import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, onTestFinished, test, vi } from 'vitest';

import { buildSessionLog } from './buildRecords';
import { createPhone } from './createPhone';
import { setUpSyncServer } from './setUpSyncServer';

const { getServer, createSignedInPhone } = setUpSyncServer();

/** A second server, in a process of its own, on the test server's database. */
async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...process.env, DATABASE_URL: getServer().databaseUrl, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const url = /listening on (http\S+)/.exec(line)?.[1];
    if (url) return { child, url };
  }
  throw new Error('the server process exited before it listened');
}

/** Sends `request` and kills `child` while its transaction is open and has written records. */
async function killDuringTransaction(child, request) {
  const pool = getServer().database.$client;
  const client = await pool.connect();
  // The upload's last statement blocks on this lock, after it has inserted its records.
  await client.query(`
    create function block_upload() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock(1); return new; end';
    create trigger block_upload before update of last_sequence on sync_accounts
      for each row execute function block_upload();
    select pg_advisory_lock(1)`);
  const response = request();
  response.catch(() => undefined);
  await vi.waitUntil(
    async () => {
      const { rowCount } = await pool.query(
        `select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`,
      );
      return rowCount;
    },
    { timeout: 30_000 },
  );
  child.kill('SIGKILL');
  await once(child, 'exit');
  client.release(true);
  return response;
}

test(
  'a server killed during a sync loses no acknowledged record',
  { timeout: 120_000 },
  async () => {
    const { child, url } = await startServerProcess();
    const signInResponse = await fetch(`${url}/dev/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'ana@example.com' }),
    });
    const signIn = await signInResponse.json();
    getServer().clock.setTime(Date.now(), 0);
    let requestCount = 0;
    const phone = await createPhone({
      signIn,
      apiBaseUrl: url,
      fetch: (requestUrl, init) =>
        ++requestCount === 3
          ? killDuringTransaction(child, () => fetch(requestUrl, init))
          : fetch(requestUrl, init),
    });
    const sessionLogs = Array.from({ length: 450 }, () => buildSessionLog());
    await phone.records.saveRecords({ sessionLog: sessionLogs });
    const secondPhone = await createSignedInPhone('ana@example.com');

    await phone.sync.syncRecords();
    await secondPhone.sync.syncRecords();
    expect(phone.sync.getUnsyncedCount()).toBe(250);
    expect(phone.sync.store.getState().error).toBe('needsConnection');
    expect(secondPhone.records.getRecords('sessionLog')).toEqual(sessionLogs.slice(0, 200));

    phone.services.apiBaseUrl = getServer().url;
    await phone.sync.syncRecords();
    await secondPhone.sync.syncRecords();
    expect(secondPhone.records.getRecords('sessionLog')).toEqual(sessionLogs);
  },
);
