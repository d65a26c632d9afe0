import { SECOND_MS } from '@fernday/core';
import { createTransport } from 'nodemailer';

import { ApiError } from '../api-error';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const SOCKET_TIMEOUT_MS = 30 * SECOND_MS;

export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer | string }[];
};

export type Mailer = {
  /** Rejects with a 503 `ApiError` when the SMTP server does not accept the message. */
  sendMail(message: MailMessage): Promise<void>;
};

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: fromAddress });
      } catch (cause) {
        const reason = 'We could not send the e-mail. Try again in a few minutes.';
        throw new ApiError(503, 'mail_unavailable', reason, { cause });
      }
    },
  };
}
