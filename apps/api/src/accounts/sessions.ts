import { type Account, DAY_MS, type DeviceSession, MINUTE_MS } from '@fernday/core';
import { and, desc, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import type { Services } from '../services';
import { accounts, sessions } from './tables';
import { generateToken, hashToken } from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastSeenAt` is written at most this often, so most requests authenticate with one query. */
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;
const MAX_SESSIONS_PER_ACCOUNT = 100;

export type Session = { id: string; account: Account };
type Authenticator = (token: string) => Promise<Session | null>;

/** Returns the session token. Past the limit, the least recently used session is revoked. */
export async function createSession(
  { database, clock }: Services,
  accountId: string,
  deviceName: string,
): Promise<string> {
  const excessSessionIds = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.accountId, accountId))
    .orderBy(desc(sessions.lastSeenAt))
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await database.delete(sessions).where(inArray(sessions.id, excessSessionIds));

  const token = generateToken();
  const tokenHash = hashToken(token);
  const now = clock.now();
  await database
    .insert(sessions)
    .values({ accountId, tokenHash, deviceName, createdAt: now, lastSeenAt: now });
  return token;
}

export function createAuthenticator({ database, clock }: Services): Authenticator {
  const selectSession = database
    .select({
      id: sessions.id,
      lastSeenAt: sessions.lastSeenAt,
      account: { id: accounts.id, email: accounts.email },
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  return async function authenticateToken(token) {
    const [session] = await selectSession.execute({ tokenHash: hashToken(token) });
    if (!session) return null;

    const now = clock.now();
    const idleMs = now - session.lastSeenAt;
    if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
    if (idleMs >= LAST_SEEN_RESOLUTION_MS) {
      await database.update(sessions).set({ lastSeenAt: now }).where(eq(sessions.id, session.id));
    }
    return session;
  };
}

export function listSessions(
  { database, clock }: Services,
  currentSession: Session,
): Promise<DeviceSession[]> {
  return database
    .select({
      id: sessions.id,
      deviceName: sessions.deviceName,
      createdAt: sessions.createdAt,
      lastSeenAt: sessions.lastSeenAt,
      isCurrent: eq(sessions.id, currentSession.id).mapWith(Boolean),
    })
    .from(sessions)
    .where(
      and(
        eq(sessions.accountId, currentSession.account.id),
        gt(sessions.lastSeenAt, clock.now() - SESSION_IDLE_TIMEOUT_MS),
      ),
    )
    .orderBy(desc(sessions.lastSeenAt));
}

export async function revokeSession(
  { database }: Services,
  accountId: string,
  sessionId: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), eq(sessions.id, sessionId)));
}

export async function purgeExpiredSessions({ database, clock }: Services): Promise<void> {
  await database
    .delete(sessions)
    .where(lte(sessions.lastSeenAt, clock.now() - SESSION_IDLE_TIMEOUT_MS));
}
