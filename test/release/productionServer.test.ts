import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { encodeFakeReceipt } from '../../dev/shared/fakeReceipt';
import { createEmail, createWrongCode, findLatestCode } from '../helpers/createSignInClient';
import { spawnServerProcess, type ServerProcess } from '../helpers/spawnServerProcess';
import {
  startProductionServices,
  type ProductionServices,
} from '../helpers/startProductionServices';
import { startTcpProxy } from '../helpers/startTcpProxy';
import { createPhotoForm, readTestPhoto } from '../helpers/testPhotos';

let services: ProductionServices;
let replicas: ServerProcess[] = [];
let urls: string[];

const spawnBuiltServer = (environment: Record<string, string>) =>
  spawnServerProcess(['server/dist/main.js'], environment);

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build']);
  services = await startProductionServices();
  // Both replicas migrate the empty database as they start.
  replicas = [1, 2].map(() => spawnBuiltServer(services.environment));
  urls = await Promise.all(replicas.map((replica) => replica.waitForUrl()));
});
afterAll(async () => {
  await Promise.all(replicas.map((replica) => replica.stop()));
  await services?.close();
});

function sendJson(method: string, url: string, body: object, headers = {}) {
  return fetch(url, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function receiveCode(url: string, email: string) {
  await sendJson('POST', `${url}/auth/code/request`, { email });
  return findLatestCode(services.smtpServer, email);
}

const verifyCode = (url: string, email: string, code: string) =>
  sendJson('POST', `${url}/auth/code/verify`, { email, code });

async function signIn(url: string) {
  const email = createEmail();
  const { token } = await (await verifyCode(url, email, await receiveCode(url, email))).json();
  return { authorization: `Bearer ${token}` };
}

describe('two built servers on one database', () => {
  it('sign in through one and sync through the other', async () => {
    const headers = await signIn(urls[0]);
    const fields = { voiceOn: false };
    const record = { type: 'settings', id: 'settings', formatVersion: 1, ordinal: 1, fields };

    await sendJson('PUT', `${urls[1]}/sync`, { records: [record] }, headers);

    const { records } = await (await fetch(`${urls[0]}/sync`, { headers })).json();
    expect(records).toMatchObject([record]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('share the attempt limit: after %i wrong codes, answer %i', async (count, expectedStatus) => {
    const email = createEmail();
    const code = await receiveCode(urls[0], email);

    await Promise.all(
      Array.from({ length: count }, (_, index) =>
        verifyCode(urls[index % 2], email, createWrongCode(code)),
      ),
    );

    expect((await verifyCode(urls[1], email, code)).status).toBe(expectedStatus);
  });

  it("share an address's request limit", async () => {
    const email = createEmail();
    const responses = await Promise.all(
      [...urls, ...urls, ...urls].map((url) =>
        sendJson('POST', `${url}/auth/code/request`, { email }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });
});

describe('a built server', () => {
  it.each(['/forecast?lat=21.16&lon=-86.85', '/cities?q=cancun', '/openapi.json'])(
    'serves %s',
    async (path) => {
      expect((await fetch(`${urls[0]}${path}`)).status).toBe(200);
    },
  );

  it('signs in with Apple', async () => {
    const credential = await services.apple.createCredential();
    expect((await sendJson('POST', `${urls[0]}/auth/apple`, credential)).status).toBe(200);
  });

  it("analyses a subscriber's photo", async () => {
    const headers = await signIn(urls[0]);
    const { receipt } = await services.stores.appStore.createPurchase();
    await sendJson('POST', `${urls[0]}/billing/verify`, receipt, headers);
    const body = createPhotoForm({ photo: readTestPhoto('portrait') });

    const response = await fetch(`${urls[1]}/skin/analyze`, { method: 'POST', headers, body });

    expect(await response.json()).toMatchObject({ fitzpatrick: expect.any(Number) });
  });

  it.each([
    ['POST', '/dev/sign-in'],
    ['PUT', '/dev/clock'],
    ['PUT', '/dev/entitlement'],
    ['GET', '/dev/mail'],
  ])('has no %s %s', async (method, path) => {
    expect((await fetch(`${urls[0]}${path}`, { method })).status).toBe(404);
  });

  it('refuses a receipt of the fake store', async () => {
    const receipt = encodeFakeReceipt({
      purchaseId: 'fake',
      revision: 1,
      state: 'active',
      productId: 'yearly',
      purchaserId: null,
      issuedAtMs: Date.now(),
    });
    const headers = await signIn(urls[0]);

    const response = await sendJson('POST', `${urls[0]}/billing/verify`, receipt, headers);

    expect(response.status).toBe(400);
  });

  it('exits with the name of each missing setting', async () => {
    const server = spawnBuiltServer({});

    expect(await server.exitCode).toBe(1);
    for (const name of ['DATABASE_URL', 'SMTP_URL', 'AUTH_SECRET', 'GOOGLE_PLAY_PACKAGE_NAME']) {
      expect(server.getOutput()).toContain(`${name} is missing`);
    }
  });

  it('answers 503 while PostgreSQL is down, and recovers', async () => {
    const proxy = await startTcpProxy(services.environment.DATABASE_URL);
    const server = spawnBuiltServer({ ...services.environment, DATABASE_URL: proxy.url });
    onTestFinished(() => server.stop().then(proxy.stop));
    const url = await server.waitForUrl();
    const getHealthStatus = async () => (await fetch(`${url}/health`)).status;
    expect(await getHealthStatus()).toBe(200);

    await proxy.stop();
    expect(await getHealthStatus()).toBe(503);

    await proxy.restart();
    expect(await getHealthStatus()).toBe(200);
  });

  it('finishes a request in flight on SIGTERM, then exits with 0', async () => {
    const server = spawnBuiltServer(services.environment);
    onTestFinished(async () => void (await server.stop()));
    const url = await server.waitForUrl();
    const { readable, writable } = new TextEncoderStream();
    const bodyWriter = writable.getWriter();
    const headers = { 'content-type': 'application/json' };
    const request = { method: 'POST', headers, body: readable, duplex: 'half' };
    const response = fetch(`${url}/auth/code/request`, request);
    await bodyWriter.write('{"email":');
    await expect.poll(server.getOutput, { timeout: 30_000 }).toContain('incoming request');

    const exitCode = server.stop();
    await expect.poll(server.getOutput, { timeout: 30_000 }).toContain('shutting down');
    await bodyWriter.write(`"${createEmail()}"}`);
    await bodyWriter.close();

    expect((await response).status).toBe(204);
    expect(await exitCode).toBe(0);
  });
});
