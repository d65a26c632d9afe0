import type { TestSession } from './sign-in';
import { createSyncDevice } from './sync-device';

export function postFile(server: { url: string }, session: TestSession, id: string, file: Blob) {
  const body = new FormData();
  body.append('file', file);
  const url = `${server.url}/attachments?${new URLSearchParams({ id })}`;
  return fetch(url, { method: 'POST', headers: session.headers, body });
}

/** Sends the account's current cursor unless `query` has another. */
export async function putBackup(
  server: { url: string },
  session: TestSession,
  body: Uint8Array<ArrayBuffer>,
  query: Record<string, string> = {},
) {
  const { cursor } = await createSyncDevice(session).sync();
  const url = `${server.url}/backup?${new URLSearchParams({ cursor, ...query })}`;
  const headers = { ...session.headers, 'content-type': 'application/gzip' };
  return fetch(url, { method: 'PUT', headers, body });
}
