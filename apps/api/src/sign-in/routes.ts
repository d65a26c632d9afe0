import {
  APP_SCHEME,
  createSessionRequestSchema,
  createSessionResponseSchema,
  REDIRECT_PATH,
} from '@fernday/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { findOrCreateAccount } from '../accounts/service';
import { createSession } from '../accounts/sessions';
import type { Services } from '../services';
import { purgeExpiredAuthorizationCodes, redeemAuthorizationCode } from './authorization-codes';
import { purgeExpiredEmailCodes } from './email-codes';
import { fontRoutes } from './fonts';
import { pageRoutes } from './page-routes';

type SignInOptions = { services: Services; extraAppOrigins: string[] };

export const signInRoutes: FastifyPluginAsyncZod<SignInOptions> = async (
  app,
  { services, extraAppOrigins },
) => {
  app.cleanup.onPurge(() => purgeExpiredEmailCodes(services));
  app.cleanup.onPurge(() => purgeExpiredAuthorizationCodes(services));

  const redirectUris = [
    `${APP_SCHEME}://${REDIRECT_PATH}`,
    ...[services.publicUrl, ...extraAppOrigins].map((origin) => `${origin}/${REDIRECT_PATH}`),
  ];
  await app.register(pageRoutes, { services, redirectUris });
  await app.register(fontRoutes);

  app.post(
    '/auth/session',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Exchange an authorization code for a session token',
        body: createSessionRequestSchema,
        response: { 200: createSessionResponseSchema },
      },
    },
    async ({ body }) => {
      const email = await redeemAuthorizationCode(services, body);
      const account = await findOrCreateAccount(services, email);
      return { token: await createSession(services, account.id, body.deviceName), account };
    },
  );
};
