import nodemailer from 'nodemailer';

import { ApiError } from '../http/ApiError';
import type { Mailer } from './Mailer';

/** Shorter than the app's request timeout, so the app receives the 503. */
const SMTP_TIMEOUT_MS = 6000;

/** Opens a connection for each message, so a restart of the SMTP server needs no recovery. */
export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMessage(message) {
      try {
        await transport.sendMail({ ...message, from: senderAddress });
      } catch (cause) {
        throw new ApiError(503, 'mail_unavailable', 'The mail server is unavailable', { cause });
      }
    },
  };
}
