import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../records';

export const APP_SCHEME = 'fernday';
export const OAUTH_CLIENT_ID = 'fernday';
/** The sign-in page: an OAuth authorization endpoint that requires PKCE with S256. */
export const AUTHORIZE_PATH = '/auth/authorize';
/** The app route that receives the authorization code, under `fernday://` or the web origin. */
export const REDIRECT_PATH = 'signed-in';

export const accountSchema = z.object({ id: idSchema, email: z.string() });
export type Account = z.output<typeof accountSchema>;

/** `POST /auth/session`. `DELETE /auth/session` revokes the calling session. */
export const createSessionRequestSchema = z.object({
  code: z.string().max(200),
  codeVerifier: z.string().min(43).max(128),
  redirectUri: z.string().max(2000),
  deviceName: createTextSchema(100),
});
export type CreateSessionRequest = z.output<typeof createSessionRequestSchema>;

export const createSessionResponseSchema = z.object({ token: z.string(), account: accountSchema });
export type CreateSessionResponse = z.output<typeof createSessionResponseSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema,
  isCurrent: z.boolean(),
});
export type DeviceSession = z.output<typeof deviceSessionSchema>;

/** `GET /account/sessions`. `DELETE /account/sessions/:id` revokes one. */
export const sessionListSchema = z.object({ sessions: z.array(deviceSessionSchema) });
