import {
  type CreateFeedRequest,
  type FeedLink,
  feedLinkSchema,
  type FeedStatus,
  feedStatusSchema,
} from '@fernday/core/calendar-feed';
import { z } from 'zod';

import type { Credentials, HttpClient } from './http-client';

export type CalendarFeedBackend = {
  getFeedStatus(credentials: Credentials): Promise<FeedStatus>;
  /** Also revokes the previous link. */
  createFeedLink(credentials: Credentials, request: CreateFeedRequest): Promise<FeedLink>;
  revokeFeedLink(credentials: Credentials): Promise<void>;
};

export function createCalendarFeedBackend({ sendRequest }: HttpClient): CalendarFeedBackend {
  const url = '/calendar-feed';
  return {
    getFeedStatus: (credentials) => sendRequest({ url, credentials }, feedStatusSchema),
    createFeedLink: (credentials, data) =>
      sendRequest({ method: 'POST', url, credentials, data }, feedLinkSchema),
    async revokeFeedLink(credentials) {
      await sendRequest({ method: 'DELETE', url, credentials }, z.literal(''));
    },
  };
}
