import type { Account, CreateSessionResponse } from '@fernday/core/contract';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Backend } from '@/lib/api/backend';
import { BackendError, hasStatus } from '@/lib/api/backend-error';
import type { Credentials } from '@/lib/api/http-client';
import type { Command, Database } from '@/lib/db/database';
import type { TokenStorage } from '@/lib/platform/token-storage.types';
import { memoizeAsync } from '@/lib/services/memoize-async';

import { type AccountLink, accountLink } from './account-link';
import {
  compactDatabase,
  deleteAllRows,
  hasLocalRecords,
  prepareForNewAccount,
} from './local-data';

export type SessionState = {
  /** False until the stored session has been read. */
  isLoaded: boolean;
  account: Account | null;
  /** True when the session ended without the user asking. Local data is kept. */
  isExpired: boolean;
};

export type SessionCredentials = Required<Credentials> & { deviceId: string };
export type SessionEvent = 'erased' | 'accountChanged';
export type LocalDataChoice = 'keep' | 'erase';

/** Asks what to do with the records of `previousAccount`. Null cancels the sign-in. */
export type KeptDataPrompt = (previousAccount: Account) => Promise<LocalDataChoice | null>;

export type Session = {
  store: StoreApi<SessionState>;
  /** Reads the stored session, once. It may be called again after a rejection. */
  load(): Promise<void>;
  /** Makes an authorized call. A 401 ends the session. Signed out, it rejects without calling. */
  callBackend<T>(
    call: (backend: Backend, credentials: SessionCredentials) => Promise<T>,
  ): Promise<T>;
  /** Returns false when the user cancelled. */
  signIn(response: CreateSessionResponse, promptForKeptData: KeptDataPrompt): Promise<boolean>;
  signOut(localData: LocalDataChoice): Promise<void>;
  deleteAccount(localData: LocalDataChoice): Promise<void>;
  dismissExpiry(): Promise<void>;
};

export type SessionOptions = {
  database: Database;
  /** Absent in a build that has no server address. */
  getBackend?: () => Promise<Backend>;
  tokenStorage: TokenStorage;
  emitEvent(event: SessionEvent): void;
};

export function createSignedOutError(): BackendError {
  return new BackendError('Sign in first.', { code: 'signed_out' });
}

function setLinkStatus(status: AccountLink['status']): Command<void> {
  return async (transaction) => {
    const link = await accountLink.read(transaction.orm);
    if (link) await accountLink.write(transaction, { ...link, status });
  };
}

export function createSession(options: SessionOptions): Session {
  const { database, getBackend, tokenStorage, emitEvent } = options;
  const store = createStore<SessionState>(() => ({
    isLoaded: false,
    account: null,
    isExpired: false,
  }));
  let active: { backend: Backend; credentials: SessionCredentials; abort(): void } | null = null;

  function activateSession(backend: Backend, link: AccountLink, token: string): void {
    const controller = new AbortController();
    const credentials = { token, deviceId: link.deviceId, signal: controller.signal };
    active = { backend, credentials, abort: () => controller.abort() };
    store.setState({ isLoaded: true, account: link.account, isExpired: false });
  }

  function deactivateSession(isExpired: boolean): void {
    active?.abort();
    active = null;
    store.setState({ isLoaded: true, account: null, isExpired });
  }

  async function readStoredSession(): Promise<void> {
    const link = await database.read(accountLink.read);
    // The link decides: on iOS a token can outlive the app's data.
    if (link?.status !== 'signedIn' || !getBackend) {
      deactivateSession(link?.status === 'expired');
      return;
    }
    const backend = await getBackend();
    const token = link.serverUrl === backend.serverUrl ? await tokenStorage.readToken() : null;
    if (token === null) deactivateSession(true);
    else activateSession(backend, link, token);
  }

  const load = memoizeAsync(readStoredSession);

  /** If the request fails, the token is unusable anyway once deleted, and expires on the server. */
  function revokeToken(backend: Backend, token: string): void {
    backend.revokeCurrentSession({ token }).catch(noop);
  }

  async function finishErase(): Promise<void> {
    emitEvent('erased');
    await database.read(compactDatabase);
  }

  async function endSession(localData: LocalDataChoice): Promise<void> {
    // Aborting first stops a running sync from writing after the erase.
    deactivateSession(false);
    try {
      await database.write(localData === 'erase' ? deleteAllRows : setLinkStatus('signedOut'));
    } catch (error) {
      await readStoredSession();
      throw error;
    }
    await tokenStorage.deleteToken();
    if (localData === 'erase') await finishErase();
  }

  const callBackend: Session['callBackend'] = async (call) => {
    await load();
    if (!active) throw createSignedOutError();

    const { backend, credentials } = active;
    try {
      return await call(backend, credentials);
    } catch (error) {
      // A late 401 for an earlier session must not end the current one.
      if (hasStatus(error, 401) && !credentials.signal.aborted) {
        deactivateSession(true);
        await database.write(setLinkStatus('expired'));
        await tokenStorage.deleteToken();
      }
      throw error;
    }
  };

  const signIn: Session['signIn'] = async ({ token, account }, promptForKeptData) => {
    await load();
    if (!getBackend) throw new Error('signIn requires the getBackend option.');
    if (active) throw new Error('signIn requires that no session is active.');

    const backend = await getBackend();
    const { serverUrl } = backend;
    const previous = await database.read(accountLink.read);
    const isAccountChange =
      previous !== null && (previous.serverUrl !== serverUrl || previous.account.id !== account.id);
    const needsChoice = isAccountChange && (await database.read(hasLocalRecords));
    const localData = needsChoice ? await promptForKeptData(previous.account) : 'keep';
    if (localData === null) {
      revokeToken(backend, token);
      return false;
    }

    // A crash must not leave the new token beside a link that names the previous account.
    await database.write(setLinkStatus('signedOut'));
    await tokenStorage.writeToken(token);
    const { value: link } = await database.write(async (transaction) => {
      if (localData === 'erase') await deleteAllRows(transaction);
      else if (isAccountChange) await prepareForNewAccount(transaction);
      const deviceId = transaction.createId();
      const newLink: AccountLink = { serverUrl, account, deviceId, status: 'signedIn' };
      await accountLink.write(transaction, newLink);
      return newLink;
    });

    if (isAccountChange) emitEvent('accountChanged');
    activateSession(backend, link, token);
    if (localData === 'erase') await finishErase();
    return true;
  };

  return {
    store,
    load,
    callBackend,
    signIn,
    async signOut(localData) {
      await load();
      const endedSession = active;
      await endSession(localData);
      if (endedSession) revokeToken(endedSession.backend, endedSession.credentials.token);
    },
    async deleteAccount(localData) {
      await callBackend((backend, credentials) => backend.deleteAccount(credentials));
      await endSession(localData);
    },
    dismissExpiry: () => endSession('keep'),
  };
}
