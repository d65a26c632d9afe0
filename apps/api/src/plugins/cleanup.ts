import { HOUR_MS, MINUTE_MS } from '@fernday/core';
import fastifyPlugin from 'fastify-plugin';

const FIRST_PURGE_DELAY_MS = 5 * MINUTE_MS;
const PURGE_INTERVAL_MS = HOUR_MS;

type PurgeHandler = () => Promise<void>;
type AccountDeletedHandler = (accountId: string) => Promise<void>;

/** A handler that rejects is logged and does not stop the others. */
type Cleanup = {
  /** Adds a step to the hourly purge. Every process runs it, so it must be idempotent. */
  onPurge(handler: PurgeHandler): void;
  /** Adds a handler that runs after an account's rows are deleted, for data outside PostgreSQL. */
  onAccountDeleted(handler: AccountDeletedHandler): void;
  runPurge(): Promise<void>;
  runAccountDeleted(accountId: string): Promise<void>;
};

declare module 'fastify' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Only interfaces merge.
  interface FastifyInstance {
    cleanup: Cleanup;
  }
}

export const cleanupPlugin = fastifyPlugin(async (app) => {
  const purgeHandlers: PurgeHandler[] = [];
  const accountDeletedHandlers: AccountDeletedHandler[] = [];
  let purgeTimer: ReturnType<typeof setTimeout> | undefined;
  let lastPurge = Promise.resolve();

  function logFailure(error: unknown): void {
    app.log.error({ err: error }, 'cleanup handler failed');
  }

  async function runPurge(): Promise<void> {
    for (const handler of purgeHandlers) await handler().catch(logFailure);
  }

  async function runAccountDeleted(accountId: string): Promise<void> {
    for (const handler of accountDeletedHandlers) await handler(accountId).catch(logFailure);
  }

  function schedulePurge(delayMs: number): void {
    purgeTimer = setTimeout(() => {
      lastPurge = lastPurge.then(runPurge);
      schedulePurge(PURGE_INTERVAL_MS);
    }, delayMs);
  }

  app.decorate<Cleanup>('cleanup', {
    onPurge: (handler) => purgeHandlers.push(handler),
    onAccountDeleted: (handler) => accountDeletedHandlers.push(handler),
    runPurge,
    runAccountDeleted,
  });
  app.addHook('onReady', async () => schedulePurge(FIRST_PURGE_DELAY_MS));
  app.addHook('onClose', async () => {
    clearTimeout(purgeTimer);
    await lastPurge;
  });
});
