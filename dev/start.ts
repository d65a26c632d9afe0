import { cpSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { APP_PORT } from './api/addresses';

const PROJECT_DIRECTORY = path.join(__dirname, 'mobile');
const PUBLIC_DIRECTORY = '.expo/public';

// Expo serves static files only from inside the project, and refuses a symbolic link out of it.
cpSync(
  path.join(__dirname, '../apps/mobile/public'),
  path.join(PROJECT_DIRECTORY, PUBLIC_DIRECTORY),
  { recursive: true },
);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false api/start.ts',
      cwd: __dirname,
      prefixColor: 'green',
    },
    {
      name: 'app',
      command: `expo start --web --localhost --port ${APP_PORT}`,
      cwd: PROJECT_DIRECTORY,
      prefixColor: 'blue',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
        // Stops the Expo CLI from downloading React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure'] },
);

result.catch(() => {
  process.exitCode = 1;
});
