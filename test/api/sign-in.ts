import { createHash, randomBytes, randomUUID } from 'node:crypto';

import {
  AUTHORIZE_PATH,
  type CreateSessionRequest,
  type CreateSessionResponse,
  createSessionResponseSchema,
  OAUTH_CLIENT_ID,
} from '@fernday/core';

import type { SmtpCatcher } from '../../dev/api/smtp-catcher';

type SignInServer = { url: string; smtp: SmtpCatcher };

export type TestSession = CreateSessionResponse & {
  /** The `authorization` header, for `app.inject` or `fetch`. */
  headers: { authorization: string };
  /** Sends an authenticated request. `body` is sent as JSON. */
  sendRequest(method: string, path: string, body?: unknown): Promise<Response>;
};

export function createEmailAddress(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns a documentation-range IPv6 address, for use as an `X-Forwarded-For` value. */
export function createClientAddress(): string {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;
}

/** Returns the code in the latest message to `email`. */
export function readSignInCode(smtp: SmtpCatcher, email: string): string {
  const code = smtp.messages.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`No sign-in code was sent to ${email}.`);
  return code;
}

function sendJson(url: string, method: string, body: unknown, headers = {}): Promise<Response> {
  if (body === undefined) return fetch(url, { method, headers });
  return fetch(url, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

type FlowOptions = { redirectUri?: string; clientAddress?: string };

/** Returns the steps of one PKCE sign-in. Each flow counts as a different client by default. */
export function createSignInFlow(serverUrl: string, options: FlowOptions = {}) {
  const { redirectUri = 'fernday://signed-in', clientAddress = createClientAddress() } = options;
  const codeVerifier = randomBytes(32).toString('base64url');
  const state = randomUUID();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: redirectUri,
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const pageUrl = `${serverUrl}${AUTHORIZE_PATH}?${query}`;

  function submitForm(fields: Record<string, string>) {
    return fetch(pageUrl, {
      method: 'POST',
      headers: { 'x-forwarded-for': clientAddress },
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
  }

  return {
    pageUrl,
    state,
    codeVerifier,
    redirectUri,
    requestCode: (email: string) => submitForm({ intent: 'send-code', email }),
    submitCode: (email: string, code: string) => submitForm({ intent: 'verify-code', email, code }),
  };
}

/** Completes the sign-in page and returns the body for `POST /auth/session`. */
export async function authorizeDevice(
  server: SignInServer,
  email = createEmailAddress(),
  deviceName = 'Test device',
): Promise<CreateSessionRequest> {
  const { requestCode, submitCode, codeVerifier, redirectUri } = createSignInFlow(server.url);
  await requestCode(email);
  const response = await submitCode(email, readSignInCode(server.smtp, email));
  const location = response.headers.get('location');
  if (!location) throw new Error(`The sign-in page replied with status ${response.status}.`);
  const code = new URL(location).searchParams.get('code')!;
  return { code, codeVerifier, redirectUri, deviceName };
}

export function exchangeCode(serverUrl: string, body: CreateSessionRequest): Promise<Response> {
  return sendJson(`${serverUrl}/auth/session`, 'POST', body);
}

/** Returns a session that sends its requests to `serverUrl`. */
export function bindSession(
  serverUrl: string,
  { token, account }: CreateSessionResponse,
): TestSession {
  const headers = { authorization: `Bearer ${token}` };
  return {
    token,
    account,
    headers,
    sendRequest: (method, path, body) => sendJson(`${serverUrl}${path}`, method, body, headers),
  };
}

/** Signs in over HTTP with a code sent by SMTP. `email` defaults to a new account's address. */
export async function signIn(
  server: SignInServer,
  email?: string,
  deviceName?: string,
): Promise<TestSession> {
  const response = await exchangeCode(server.url, await authorizeDevice(server, email, deviceName));
  return bindSession(server.url, createSessionResponseSchema.parse(await response.json()));
}
