import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../../server/src/mail/Mailer';

export interface DevSmtpServer {
  url: string;
  /** Newest first. */
  getMessages: () => MailMessage[];
  close: () => Promise<void>;
}

/** Keeps mail in memory, on an ephemeral loopback port. Rejects `.invalid` domains. */
export async function startDevSmtpServer(): Promise<DevSmtpServer> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error(`No mailbox for ${address}`) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        messages.unshift({ to, subject, text });
        callback();
      }, callback);
    },
  });
  // A client that disconnects in the middle of a message must not end the process.
  smtpServer.on('error', (error) => console.warn(`Dev SMTP server: ${error.message}`));

  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getMessages: () => [...messages],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
