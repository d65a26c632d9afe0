import { HOUR_MS } from '@fernday/core';
import {
  createFeedRequestSchema,
  feedLinkSchema,
  feedStatusSchema,
  getFeedPath,
} from '@fernday/core/calendar-feed';
import { CALENDAR_MIME_TYPE } from '@fernday/core/calendar-file';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createFeedLink, findFeed, getFeedStatus, renderFeed, revokeFeedLink } from './service';
import { ApiError } from '../api-error';
import { consumeRateLimit, type RateLimitRule } from '../rate-limits/service';
import type { Services } from '../services';

const DOWNLOAD_LIMIT: RateLimitRule = { name: 'calendar-feed', max: 60, windowMs: HOUR_MS };

export const calendarFeedRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
  app.get(
    '/calendar-feed',
    {
      schema: {
        summary: 'Report whether the calendar feed is on',
        response: { 200: feedStatusSchema },
      },
    },
    ({ session }) => getFeedStatus(services, session.account.id),
  );

  app.post(
    '/calendar-feed',
    {
      schema: {
        summary: 'Create the calendar feed link, and revoke the previous one',
        body: createFeedRequestSchema,
        response: { 200: feedLinkSchema },
      },
    },
    ({ session, body }) => createFeedLink(services, session.account.id, body.timeZone),
  );

  app.delete(
    '/calendar-feed',
    { schema: { summary: 'Revoke the calendar feed link', response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await revokeFeedLink(services, session.account.id);
      return reply.code(204).send();
    },
  );

  app.get(
    getFeedPath(':token'),
    {
      config: { isPublic: true },
      schema: { summary: 'Download the calendar feed', params: z.object({ token: z.string() }) },
    },
    async ({ params, headers }, reply) => {
      const feed = await findFeed(services, params.token);
      if (!feed) throw new ApiError(404, 'not_found', 'This calendar link is not in use.');

      // The tag is weak because DTSTAMP differs between two downloads of one version.
      const cacheHeaders = { etag: `W/"${feed.version}"`, 'cache-control': 'private, no-cache' };
      if (headers['if-none-match']?.includes(feed.version)) {
        return reply.code(304).headers(cacheHeaders).send();
      }

      await consumeRateLimit(services, DOWNLOAD_LIMIT, feed.accountId);
      const calendar = await renderFeed(services, feed);
      return reply
        .headers({ ...cacheHeaders, 'x-robots-tag': 'noindex' })
        .type(`${CALENDAR_MIME_TYPE}; charset=utf-8`)
        .send(calendar);
    },
  );
};
