// The development entry: the real API, with mail sent to a local catcher.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { API_PORT, API_URL, APP_URL, INBOX_PORT, INBOX_URL } from './addresses';
import { DEMO_EMAIL, seedDemoAccount } from '../demo';
import { buildInbox } from './inbox';
import { DEV_DATABASE_URL, ensureDevDatabase } from './local-postgres';
import { type CaughtMail, startSmtpCatcher } from './smtp-catcher';
import { buildApp } from '../../apps/api/src/app';
import { createDatabase } from '../../apps/api/src/database/connection';
import { migrateDatabase } from '../../apps/api/src/database/migrate';
import { exitWithError } from '../../apps/api/src/exit-with-error';
import { createSmtpMailer } from '../../apps/api/src/mail/mailer';

const FILES_DIRECTORY = path.join(__dirname, '../../.data/files');
/** Metro serves the app in development. The sign-in page needs only its icon from here. */
const PUBLIC_DIRECTORY = path.join(__dirname, '../../apps/mobile/public');
const UNKNOWN_ROLE_SQLSTATE = '28000';

function printMail({ to, subject, text }: CaughtMail): void {
  console.log(`Mail to ${to}: ${subject}\n${text}`);
}

async function startDevApi(): Promise<void> {
  await ensureDevDatabase().catch((error: NodeJS.ErrnoException) => {
    const remedy =
      error.code === UNKNOWN_ROLE_SQLSTATE
        ? 'run "sudo -u postgres createuser --createdb $USER"'
        : 'start it';
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}): ${remedy} or set DATABASE_URL, then run "npm run dev" again. Until then the app works signed out at ${APP_URL}.`,
    );
  });
  const database = createDatabase(DEV_DATABASE_URL);
  await migrateDatabase(database);
  await mkdir(FILES_DIRECTORY, { recursive: true });

  const smtp = await startSmtpCatcher(printMail);
  const services = {
    database,
    mailer: createSmtpMailer(smtp.url, 'Fernday <fernday@example.com>'),
    clock: Date,
    publicUrl: API_URL,
    filesDirectory: FILES_DIRECTORY,
  };

  const app = await buildApp(services, {
    log: { level: 'error' },
    extraAppOrigins: [APP_URL],
    webAppDirectory: PUBLIC_DIRECTORY,
  });
  app.get('/', (_request, reply) => reply.redirect(APP_URL));
  await app.listen({ port: API_PORT });
  await buildInbox(smtp.messages).listen({ port: INBOX_PORT });
  console.log(`App: ${APP_URL}  API: ${API_URL}  Mail: ${INBOX_URL}`);

  await seedDemoAccount(services);
  console.log(`Sign in as ${DEMO_EMAIL} for a month of sample tasks. The code appears here.`);
}

startDevApi().catch(exitWithError);
