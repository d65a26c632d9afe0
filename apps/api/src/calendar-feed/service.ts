import { setImmediate } from 'node:timers/promises';

import { type CalendarDate, toWallClock } from '@fernday/core';
import { type FeedLink, type FeedStatus, getFeedPath } from '@fernday/core/calendar-feed';
import { writeCalendar } from '@fernday/core/calendar-file';
import { eq } from 'drizzle-orm';

import { readCalendarSource } from './read-source';
import { calendarFeeds } from './tables';
import { accounts } from '../accounts/tables';
import { generateToken, hashToken } from '../accounts/tokens';
import { runTransaction } from '../database/connection';
import type { Services } from '../services';

type Feed = {
  accountId: string;
  timeZone: string;
  today: CalendarDate;
  /** Changes whenever the events can have changed. */
  version: string;
};

/** Replaces the account's previous link, if it has one. */
export async function createFeedLink(
  { database, clock, publicUrl }: Services,
  accountId: string,
  timeZone: string,
): Promise<FeedLink> {
  const token = generateToken();
  const fields = { tokenHash: hashToken(token), timeZone, createdAt: clock.now() };
  await database
    .insert(calendarFeeds)
    .values({ accountId, ...fields })
    .onConflictDoUpdate({ target: calendarFeeds.accountId, set: fields });
  return { url: publicUrl + getFeedPath(token), createdAt: fields.createdAt };
}

export async function getFeedStatus(
  { database }: Services,
  accountId: string,
): Promise<FeedStatus> {
  const [feed] = await database
    .select({ createdAt: calendarFeeds.createdAt })
    .from(calendarFeeds)
    .where(eq(calendarFeeds.accountId, accountId));
  return feed ?? { createdAt: null };
}

export async function revokeFeedLink({ database }: Services, accountId: string): Promise<void> {
  await database.delete(calendarFeeds).where(eq(calendarFeeds.accountId, accountId));
}

export async function findFeed({ database, clock }: Services, token: string): Promise<Feed | null> {
  const [row] = await database
    .select({ account: accounts, timeZone: calendarFeeds.timeZone })
    .from(calendarFeeds)
    .innerJoin(accounts, eq(accounts.id, calendarFeeds.accountId))
    .where(eq(calendarFeeds.tokenHash, hashToken(token)));
  if (!row) return null;

  const { account, timeZone } = row;
  const today = toWallClock(clock.now(), timeZone).date;
  const version = hashToken(`${account.epoch}:${account.headSeq}:${today}`);
  return { accountId: account.id, timeZone, today, version };
}

export async function renderFeed({ database, clock }: Services, feed: Feed): Promise<string> {
  const { accountId, timeZone, today } = feed;
  const source = await runTransaction(
    database,
    (transaction) => readCalendarSource({ transaction, accountId }, today),
    // One snapshot, so that a concurrent tick cannot drop or duplicate an occurrence.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const parts = await writeCalendar(source, {
    today,
    timeZone,
    now: clock.now(),
    pause: setImmediate,
  });
  return parts.join('');
}
