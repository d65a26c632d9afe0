// Fixed-window counters in PostgreSQL, shared by all API processes.
import { HOUR_MS, MINUTE_MS } from '@fernday/core';
import { eq, lte, sql } from 'drizzle-orm';

import { hashToken } from '../accounts/tokens';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import { rateLimits } from './tables';

export type RateLimitRule = { name: string; max: number; windowMs: number };

const relativeTimeFormat = new Intl.RelativeTimeFormat('en-GB');

function formatDelay(delayMs: number): string {
  return delayMs > HOUR_MS
    ? relativeTimeFormat.format(Math.ceil(delayMs / HOUR_MS), 'hour')
    : relativeTimeFormat.format(Math.ceil(delayMs / MINUTE_MS), 'minute');
}

export class RateLimitError extends ApiError {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    super(429, 'rate_limited', `Too many attempts. Try again ${formatDelay(retryAfterMs)}.`);
    this.retryAfterMs = retryAfterMs;
  }
}

function getCounterKey(rule: RateLimitRule, subject: string): string {
  return hashToken(`${rule.name}:${subject}`);
}

/** Counts one use by `subject`, and throws `RateLimitError` when the count exceeds `rule.max`. */
export async function consumeRateLimit(
  { database, clock }: Services,
  rule: RateLimitRule,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const hasExpired = lte(rateLimits.resetsAt, now);
  const [counter] = await database
    .insert(rateLimits)
    .values({ key: getCounterKey(rule, subject), count: 1, resetsAt: now + rule.windowMs })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${hasExpired} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${hasExpired} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();

  const { count, resetsAt } = counter!;
  if (count > rule.max) throw new RateLimitError(resetsAt - now);
}

/** Undoes one `consumeRateLimit`, for an action that failed on the server's side. */
export async function refundRateLimit(
  { database }: Services,
  rule: RateLimitRule,
  subject: string,
): Promise<void> {
  await database
    .update(rateLimits)
    .set({ count: sql`${rateLimits.count} - 1` })
    .where(eq(rateLimits.key, getCounterKey(rule, subject)));
}

export async function resetRateLimit(
  { database }: Services,
  rule: RateLimitRule,
  subject: string,
): Promise<void> {
  await database.delete(rateLimits).where(eq(rateLimits.key, getCounterKey(rule, subject)));
}

export async function purgeExpiredRateLimits({ database, clock }: Services): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.now()));
}
