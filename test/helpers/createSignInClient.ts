import { randomBytes, randomUUID } from 'node:crypto';

import type { DevServer } from '../../dev/server/startDevServer';

export const createEmail = () => `${randomUUID()}@example.com`;

/** A well-formed code that differs from `code`. */
export const createWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

export function findLatestCode(smtpServer: DevServer['smtpServer'], email: string) {
  const message = smtpServer.getMessages().find(({ to }) => to === email);
  return /\d{6}/.exec(message!.text)![0];
}

/** Calls the email sign-in routes through `inject`, by default as a client with a new address. */
export function createSignInClient(
  { server, smtpServer }: DevServer,
  remoteAddress = `10.${randomBytes(3).join('.')}`,
  headers: Record<string, string> = {},
) {
  const post = (url: string, payload: object) =>
    server.inject({ method: 'POST', url, payload, remoteAddress, headers });
  const requestCode = (email: string) => post('/auth/code/request', { email });

  return {
    requestCode,
    verifyCode: (email: string, code: string) => post('/auth/code/verify', { email, code }),
    /** Requests a code and reads it from the mail. */
    async receiveCode(email: string) {
      await requestCode(email);
      return findLatestCode(smtpServer, email);
    },
  };
}
