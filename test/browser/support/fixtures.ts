import { test as baseTest } from '@playwright/test';

import { startTestServer } from '@test/api';

/** Each worker has its own API, with a PostgreSQL database and an SMTP server, serving the build. */
export const test = baseTest.extend<
  object,
  { server: Awaited<ReturnType<typeof startTestServer>> }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
});

export { expect } from '@playwright/test';
