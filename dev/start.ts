import path from 'node:path';

import concurrently from 'concurrently';

import { APP_PORT } from './api/addresses';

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
      cwd: path.join(__dirname, 'mobile'),
      prefixColor: 'blue',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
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
