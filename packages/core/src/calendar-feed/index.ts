import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { timestampSchema } from '../records';

function isTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en-US', { timeZone }));
  return error === null;
}

export const createFeedRequestSchema = z.object({
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone name.'),
});
export type CreateFeedRequest = z.output<typeof createFeedRequestSchema>;

export const feedLinkSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  createdAt: timestampSchema,
});
export type FeedLink = z.output<typeof feedLinkSchema>;

/** `createdAt` is null while the feed is off. The URL cannot be recovered from the stored hash. */
export const feedStatusSchema = z.object({ createdAt: timestampSchema.nullable() });
export type FeedStatus = z.output<typeof feedStatusSchema>;

export function getFeedPath(token: string): string {
  return `/calendar-feed/${token}/fernday.ics`;
}
