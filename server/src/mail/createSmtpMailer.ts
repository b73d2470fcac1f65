import nodemailer from 'nodemailer';

import { ApiError } from '../http/ApiError';
import type { Mailer } from './Mailer';

/** Shorter than the app's request timeout, so the app receives the 503. */
const SMTP_TIMEOUT_MS = 6000;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function toApiError(cause: SmtpError): ApiError {
  const isRecipientRejected = cause.command === 'RCPT TO' && (cause.responseCode ?? 0) >= 500;
  return isRecipientRejected
    ? new ApiError(400, 'email_rejected', 'email: the mail server rejected it', { cause })
    : new ApiError(503, 'mail_unavailable', 'The mail server is unavailable', { cause });
}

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
        throw toApiError(cause as SmtpError);
      }
    },
  };
}
