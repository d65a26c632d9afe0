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
  /** Rejects with an `ApiError`: 400 when the SMTP server refuses the recipient, otherwise 503. */
  sendMail(message: MailMessage): Promise<void>;
};

/** SMTP servers also report a fault of `SMTP_URL` or `MAIL_FROM` in their reply to `RCPT TO`. */
const CONFIGURATION_FAULT_PATTERN = /^530|\b5\.7\.\d|\brelay/i;

/** A 5xx reply is permanent. */
function isRecipientRefused(error: unknown): boolean {
  const { command, response = '' } = error as { command?: string; response?: string };
  return (
    command === 'RCPT TO' && response.startsWith('5') && !CONFIGURATION_FAULT_PATTERN.test(response)
  );
}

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
        if (isRecipientRefused(cause)) {
          const reason = 'The mail server refused your e-mail address. Check that it is right.';
          throw new ApiError(400, 'address_refused', reason, { cause });
        }
        const reason = 'We could not send the e-mail. Try again in a few minutes.';
        throw new ApiError(503, 'mail_unavailable', reason, { cause });
      }
    },
  };
}
