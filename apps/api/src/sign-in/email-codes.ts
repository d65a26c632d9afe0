// Nothing here reads the accounts table, so no reply can reveal who has an account.
import { randomInt, scrypt, timingSafeEqual } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fernday/core';
import { and, eq, gt, lte } from 'drizzle-orm';

import { generateToken } from '../accounts/tokens';
import type { MailMessage } from '../mail/mailer';
import {
  consumeRateLimit,
  type RateLimitRule,
  refundRateLimit,
  resetRateLimit,
} from '../rate-limits/service';
import type { Services } from '../services';
import { isEmailAllowed } from './allow-list';
import { emailCodes } from './tables';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MIN = 10;

/** A fast hash of six digits is reversed at once. At this cost that takes hours of CPU time. */
const SCRYPT_COST = 4096;
const HASH_LENGTH_BYTES = 32;

type Limits = { perClient: RateLimitRule; perEmail: RateLimitRule[] };

const SEND_LIMITS: Limits = {
  perClient: { name: 'code-send-client', max: 60, windowMs: HOUR_MS },
  perEmail: [{ name: 'code-send-email', max: 5, windowMs: 15 * MINUTE_MS }],
};

const GUESS_LIMITS: Limits = {
  perClient: { name: 'code-guess-client', max: 120, windowMs: HOUR_MS },
  perEmail: [
    { name: 'code-guess-email', max: 5, windowMs: EMAIL_CODE_LIFETIME_MIN * MINUTE_MS },
    { name: 'code-guess-email-daily', max: 30, windowMs: DAY_MS },
  ],
};

type Requester = { email: string; clientAddress: string };

async function enforceLimits(
  services: Services,
  limits: Limits,
  { email, clientAddress }: Requester,
): Promise<void> {
  await consumeRateLimit(services, limits.perClient, clientAddress);
  for (const rule of limits.perEmail) await consumeRateLimit(services, rule, email);
}

function hashCode(code: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, HASH_LENGTH_BYTES, { cost: SCRYPT_COST }, (error, hash) =>
      error ? reject(error) : resolve(hash),
    );
  });
}

function composeCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Fernday sign-in code',
    text: [
      `Your Fernday sign-in code is ${code}`,
      `It works once and expires in ${EMAIL_CODE_LIFETIME_MIN} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

function composeRefusalMessage(email: string): MailMessage {
  return {
    to: email,
    subject: 'Signing in to Fernday',
    text: [
      'This Fernday server is private, and your address is not on its list. Ask the person who runs it to add you.',
      'If you did not try to sign in, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** Earlier codes stay valid, because fetching one from a mail app can close the sign-in page. */
export async function sendEmailCode(services: Services, requester: Requester): Promise<void> {
  const { database, mailer, clock } = services;
  const { email } = requester;
  await enforceLimits(services, SEND_LIMITS, requester);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  // Only the mail differs, so neither the reply nor its timing reveals who is on the allow-list.
  const message = isEmailAllowed(email, services.allowedEmails)
    ? composeCodeMessage(email, code)
    : composeRefusalMessage(email);
  try {
    await mailer.sendMail(message);
  } catch (error) {
    for (const rule of SEND_LIMITS.perEmail) await refundRateLimit(services, rule, email);
    throw error;
  }

  const salt = generateToken();
  await database.insert(emailCodes).values({
    email,
    salt,
    codeHash: (await hashCode(code, salt)).toString('base64url'),
    expiresAt: clock.now() + EMAIL_CODE_LIFETIME_MIN * MINUTE_MS,
  });
}

async function findCodeId(
  { database, clock }: Services,
  email: string,
  code: string,
): Promise<string | null> {
  const candidates = await database
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.email, email), gt(emailCodes.expiresAt, clock.now())));

  for (const { id, salt, codeHash } of candidates) {
    if (timingSafeEqual(await hashCode(code, salt), Buffer.from(codeHash, 'base64url'))) return id;
  }
  return null;
}

/** Returns whether `code` was valid. Success invalidates every code sent to the address. */
export async function redeemEmailCode(
  services: Services,
  requester: Requester,
  code: string,
): Promise<boolean> {
  await enforceLimits(services, GUESS_LIMITS, requester);
  const codeId = await findCodeId(services, requester.email, code);
  if (!codeId || !isEmailAllowed(requester.email, services.allowedEmails)) return false;

  const deletedCodes = await services.database
    .delete(emailCodes)
    .where(eq(emailCodes.email, requester.email))
    .returning({ id: emailCodes.id });
  // Of concurrent requests with the same code, only one deletes its row.
  if (!deletedCodes.some(({ id }) => id === codeId)) return false;

  for (const rule of [...SEND_LIMITS.perEmail, ...GUESS_LIMITS.perEmail]) {
    await resetRateLimit(services, rule, requester.email);
  }
  return true;
}

export async function purgeExpiredEmailCodes({ database, clock }: Services): Promise<void> {
  await database.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
}
