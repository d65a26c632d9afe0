import { SECOND_MS } from '@fernday/core';
import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';

import { CHANGES_CHANNEL } from './change-publisher';
import type { Database } from '../database/connection';

const RECONNECT_DELAY_MS = SECOND_MS;

type ChangeHandlers = {
  onChange(accountId: string, headSeq: number): void;
  /** Notifications sent before this call, including during a disconnection, were missed. */
  onListening(): void;
};

type ChangeListener = { close(): Promise<void> };

/** Listens on a connection outside the pool, and reconnects until it is closed. */
export async function startChangeListener(
  database: Database,
  log: FastifyBaseLogger,
  handlers: ChangeHandlers,
): Promise<ChangeListener> {
  let currentClient: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function logFailure(error: unknown): void {
    log.warn({ err: error }, 'change listener disconnected');
  }

  async function connectListener(): Promise<void> {
    const client = new Client(database.$client.options);
    currentClient = client;
    client.on('error', logFailure);
    client.on('notification', ({ payload = '' }) => {
      const [accountId = '', headSeq] = payload.split(':');
      handlers.onChange(accountId, Number(headSeq));
    });
    client.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANGES_CHANNEL}`);
      handlers.onListening();
    } catch (error) {
      logFailure(error);
      await client.end();
    }
  }

  await connectListener();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await currentClient.end();
    },
  };
}
