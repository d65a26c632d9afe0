import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type Attachment, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = { to: string; subject: string; text: string; attachments: Attachment[] };

export type SmtpCatcher = {
  url: string;
  /** Oldest first. A message is listed before its sender is told that it was accepted. */
  messages: CaughtMail[];
  /** While false, every connection is refused. */
  setAvailable(isAvailable: boolean): void;
  /** Answers `RCPT TO` for `address` with `responseCode` and `text`. */
  refuseRecipient(address: string, responseCode: number, text: string): void;
  close(): Promise<void>;
};

/** Starts an SMTP server on a free loopback port that keeps messages and delivers none. */
export async function startSmtpCatcher(onMail?: (mail: CaughtMail) => void): Promise<SmtpCatcher> {
  const messages: CaughtMail[] = [];
  const refusalsByAddress = new Map<string, Error>();
  let acceptsConnections = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(acceptsConnections ? null : new Error('Service unavailable'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(refusalsByAddress.get(address));
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', attachments }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const mail = { to, subject, text, attachments };
        messages.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    setAvailable(isAvailable) {
      acceptsConnections = isAvailable;
    },
    refuseRecipient(address, responseCode, text) {
      refusalsByAddress.set(address, Object.assign(new Error(text), { responseCode }));
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
