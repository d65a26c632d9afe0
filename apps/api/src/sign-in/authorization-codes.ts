import { type CreateSessionRequest, MINUTE_MS } from '@fernday/core';
import { eq, lte } from 'drizzle-orm';

import { generateToken, hashToken } from '../accounts/tokens';
import { ApiError } from '../api-error';
import type { Services } from '../services';
import { authorizationCodes } from './tables';

const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;

type Grant = { email: string; codeChallenge: string; redirectUri: string };

export async function issueAuthorizationCode(
  { database, clock }: Services,
  grant: Grant,
): Promise<string> {
  const code = generateToken();
  await database.insert(authorizationCodes).values({
    ...grant,
    codeHash: hashToken(code),
    expiresAt: clock.now() + AUTHORIZATION_CODE_LIFETIME_MS,
  });
  return code;
}

/** Returns the verified e-mail address. Any attempt consumes the code, even one that fails. */
export async function redeemAuthorizationCode(
  { database, clock }: Services,
  { code, codeVerifier, redirectUri }: CreateSessionRequest,
): Promise<string> {
  const [grant] = await database
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.codeHash, hashToken(code)))
    .returning();

  const isValid =
    grant !== undefined &&
    grant.expiresAt > clock.now() &&
    grant.redirectUri === redirectUri &&
    grant.codeChallenge === hashToken(codeVerifier);
  if (!isValid) throw new ApiError(400, 'invalid_grant', 'That sign-in has expired. Try again.');
  return grant.email;
}

export async function purgeExpiredAuthorizationCodes({ database, clock }: Services): Promise<void> {
  await database.delete(authorizationCodes).where(lte(authorizationCodes.expiresAt, clock.now()));
}
