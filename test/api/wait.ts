import { once } from 'node:events';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import type { TestServer } from './server';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`The condition was false for ${TIMEOUT_MS} ms.`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Resolves once `server` has received the long poll. `result` is the poll's `changed` value. */
export async function startLongPoll(
  server: TestServer,
  device: { waitForChanges(): Promise<boolean> },
): Promise<{ result: Promise<boolean> }> {
  const result = device.waitForChanges();
  await once(server.app.server, 'request');
  // Lets the request take a pooled connection, which it gives back once it is waiting.
  await setImmediate();
  const pool = server.services.database.$client;
  await waitUntil(() => pool.idleCount === pool.totalCount);
  return { result };
}
