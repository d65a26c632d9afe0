import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { findFreePort } from './free-port';
import type { SmtpCatcher } from '../../dev/api/smtp-catcher';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_ENTRY_ARGUMENTS = ['--require', 'tsx/cjs', 'apps/api/src/server.ts'];

export type ApiProcess = {
  url: string;
  smtp: SmtpCatcher;
  pid: number;
  /** Resolves to the exit code, which is null when the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Runs the production entry point in a child process, and resolves when it is listening. */
export async function startApiProcess(
  databaseUrl: string,
  smtp: SmtpCatcher,
  nodeArguments = SOURCE_ENTRY_ARGUMENTS,
): Promise<ApiProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'fernday-files-'));
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'fernday@example.com',
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      FILES_DIR: filesDirectory,
      TRUST_PROXY: 'loopback',
      LOG_LEVEL: 'info',
    },
  });
  const exited = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      if (chunk.includes('Server listening')) resolve();
    });
    child.once('exit', (code) => reject(new Error(`The API exited with code ${code}.`)));
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    await rm(filesDirectory, { recursive: true, force: true });
    return exitCode;
  }

  return { url, smtp, pid: child.pid!, stop };
}
