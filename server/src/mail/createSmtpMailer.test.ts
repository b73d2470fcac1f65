import { afterAll, beforeAll, expect, it } from 'vitest';

import { startDevSmtpServer, type DevSmtpServer } from '../../../dev/server/devSmtpServer';
import {
  createEmail,
  createSignInClient,
  findLatestCode,
} from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { startTcpProxy } from '../../../test/helpers/startTcpProxy';
import { createSmtpMailer } from './createSmtpMailer';

let smtpServer: DevSmtpServer;
let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let api: TestServer;
let logText = '';

beforeAll(async () => {
  smtpServer = await startDevSmtpServer();
  proxy = await startTcpProxy(smtpServer.url);
  api = await createTestServer({
    mailer: createSmtpMailer(proxy.url, 'no-reply@example.com'),
    log: { level: 'warn', stream: { write: (line) => (logText += line) } },
  });
});
afterAll(() => Promise.all([api.close(), proxy.stop(), smtpServer.close()]));

async function requestCodesDuringOutage(email: string, requestCount: number) {
  await proxy.stop();
  const client = createSignInClient(api);
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => client.requestCode(email)),
  );
  await proxy.restart();
  return responses;
}

it('answers 503 while the SMTP server is down', async () => {
  const [response] = await requestCodesDuringOutage(createEmail(), 1);
  expect([response!.statusCode, response!.json().code]).toEqual([503, 'mail_unavailable']);
});

it("delivers after a restart, without counting failures against the address's limit", async () => {
  const email = createEmail();
  await requestCodesDuringOutage(email, 5);

  await createSignInClient(api).requestCode(email);

  expect(smtpServer.getMessages()[0]!.to).toBe(email);
});

it('keeps the previous code when a new one cannot be sent', async () => {
  const email = createEmail();
  const client = createSignInClient(api);
  await client.requestCode(email);

  await requestCodesDuringOutage(email, 1);

  expect((await client.verifyCode(email, findLatestCode(smtpServer, email))).statusCode).toBe(200);
});

it('answers 400 for a rejected recipient, and logs the reply code without the address', async () => {
  const response = await createSignInClient(api).requestCode('ana@mailbox.invalid');

  expect([response.statusCode, response.json().code]).toEqual([400, 'email_rejected']);
  expect(logText).toContain('"responseCode":550');
  expect(logText).not.toContain('ana@');
});
