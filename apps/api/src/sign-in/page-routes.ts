// The forms post back to the page's own URL, so the OAuth parameters stay in the query string and
// the server keeps no state between the steps.
import fastifyFormbody from '@fastify/formbody';
import { normalizeIP } from '@fastify/rate-limit';
import { AUTHORIZE_PATH, OAUTH_CLIENT_ID } from '@fernday/core';
import type { FastifyError, FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../api-error';
import { prepareErrorReply } from '../plugins/error-handler';
import type { Services } from '../services';
import { issueAuthorizationCode } from './authorization-codes';
import { EMAIL_CODE_LENGTH, redeemEmailCode, sendEmailCode } from './email-codes';
import { renderCodePage, renderEmailPage, renderInvalidLinkPage } from './pages';

const FORM_LIMIT_BYTES = 4096;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const formSchema = z.object({
  intent: z.enum(['send-code', 'resend-code', 'enter-code', 'verify-code', 'change-email']),
  email: z.string(),
  code: z.string().default(''),
});

function parseEmail(input: string): string {
  const result = emailSchema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_email', 'Enter an e-mail address, like name@example.com.');
}

function parseCode(input: string): string {
  const digits = input.replace(/\D/g, '');
  if (digits.length === EMAIL_CODE_LENGTH) return digits;
  throw new ApiError(400, 'invalid_code', `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`);
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

type PageOptions = { services: Services; redirectUris: string[] };

export const pageRoutes: FastifyPluginAsyncZod<PageOptions> = async (
  app,
  { services, redirectUris },
) => {
  const querySchema = z.object({
    response_type: z.literal('code'),
    client_id: z.literal(OAUTH_CLIENT_ID),
    redirect_uri: z.enum(redirectUris),
    state: z.string().min(1).max(500),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
  });

  await app.register(fastifyFormbody, { bodyLimit: FORM_LIMIT_BYTES });

  // Shows any failure on the form that was submitted, with its input preserved.
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { message } = prepareErrorReply(error, reply);
    if (!querySchema.safeParse(request.query).success) {
      return sendPage(reply, renderInvalidLinkPage());
    }
    const form = formSchema.safeParse(request.body).data;
    const isCodeForm = form?.intent === 'verify-code' || form?.intent === 'resend-code';
    const renderPage = isCodeForm ? renderCodePage : renderEmailPage;
    return sendPage(reply, renderPage({ ...form, errorMessage: message }));
  });

  app.get(
    AUTHORIZE_PATH,
    {
      config: { isPublic: true },
      schema: { summary: 'Show the sign-in page', querystring: querySchema },
    },
    async (_request, reply) => sendPage(reply, renderEmailPage({})),
  );

  app.post(
    AUTHORIZE_PATH,
    {
      config: { isPublic: true },
      schema: {
        summary: 'Submit a form of the sign-in page',
        consumes: ['application/x-www-form-urlencoded'],
        querystring: querySchema,
        body: formSchema,
      },
    },
    async ({ body, query, ip }, reply) => {
      const email = parseEmail(body.email);
      const requester = { email, clientAddress: normalizeIP(ip) };

      if (body.intent === 'change-email') return sendPage(reply, renderEmailPage({ email }));
      if (body.intent === 'enter-code') return sendPage(reply, renderCodePage({ email }));
      if (body.intent === 'send-code' || body.intent === 'resend-code') {
        await sendEmailCode(services, requester);
        return sendPage(reply, renderCodePage({ email, isResent: body.intent === 'resend-code' }));
      }

      if (!(await redeemEmailCode(services, requester, parseCode(body.code)))) {
        const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
        throw new ApiError(400, 'invalid_code', message);
      }
      const code = await issueAuthorizationCode(services, {
        email,
        codeChallenge: query.code_challenge,
        redirectUri: query.redirect_uri,
      });
      const redirectQuery = new URLSearchParams({ code, state: query.state });
      return reply.redirect(`${query.redirect_uri}?${redirectQuery}`, 303);
    },
  );
};
