import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');

export async function runExpoCli(projectDirectory: string, args: string[], environment = {}) {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...environment,
    },
  });
}
