import { mkdir } from 'node:fs/promises';

import { SECOND_MS } from '@fernday/core';
import closeWithGrace from 'close-with-grace';

import { buildApp } from './app';
import { parseConfig } from './config';
import { createDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './exit-with-error';
import { createSmtpMailer } from './mail/mailer';

const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await mkdir(config.FILES_DIR, { recursive: true, mode: 0o700 });
  const database = createDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const app = await buildApp(
    {
      database,
      mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
      clock: Date,
      publicUrl: config.PUBLIC_URL,
      filesDirectory: config.FILES_DIR,
      allowedEmails: config.ALLOWED_EMAILS,
    },
    { log: { level: config.LOG_LEVEL }, trustProxy: config.TRUST_PROXY },
  );

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
    await database.$client.end();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch(exitWithError);
