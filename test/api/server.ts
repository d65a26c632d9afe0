import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import { createTestClock, type TestClock } from './clock';
import { createTestDatabase } from './database';
import { findFreePort } from './free-port';
import { type AppOptions, buildApp } from '../../apps/api/src/app';
import { createDatabase } from '../../apps/api/src/database/connection';
import { migrateDatabase } from '../../apps/api/src/database/migrate';
import { createSmtpMailer } from '../../apps/api/src/mail/mailer';
import type { Services } from '../../apps/api/src/services';
import { type SmtpCatcher, startSmtpCatcher } from '../../dev/api/smtp-catcher';

export type TestServer = {
  url: string;
  app: FastifyInstance;
  services: Services;
  databaseUrl: string;
  clock: TestClock;
  smtp: SmtpCatcher;
  logLines: string[];
  close(): Promise<void>;
};

type TestServerOptions = Partial<AppOptions> & {
  /** An existing database, which `close` does not drop. */
  databaseUrl?: string;
  allowedEmails?: string[];
};

/** Starts the real API on loopback with its own database, files directory and SMTP server. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = options.databaseUrl
    ? { url: options.databaseUrl, drop: async () => {} }
    : await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await migrateDatabase(database);

  const smtp = await startSmtpCatcher();
  const mailer = createSmtpMailer(smtp.url, 'Fernday <fernday@example.com>');
  const clock = createTestClock();
  const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'fernday-files-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const { allowedEmails } = options;
  const services = { database, mailer, clock, publicUrl: url, filesDirectory, allowedEmails };

  const logLines: string[] = [];
  const app = await buildApp(services, {
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    trustProxy: 'loopback',
    ...options,
  });
  await app.listen({ host: '127.0.0.1', port });

  async function close() {
    const appClosed = app.close();
    // A browser keeps connections open on which it has not sent a request yet.
    app.server.closeAllConnections();
    await appClosed;
    await Promise.all([database.$client.end(), smtp.close()]);
    await Promise.all([testDatabase.drop(), rm(filesDirectory, { recursive: true, force: true })]);
  }

  return { url, app, services, databaseUrl: testDatabase.url, clock, smtp, logLines, close };
}
