import path from 'node:path';

import { z } from 'zod';

import { allowListSchema } from './sign-in/allow-list';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Outside a secure context, browsers withhold the storage APIs that the web app needs to start. */
function isSecureContext(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .refine(
      isSecureContext,
      'must use https://, because browsers run the app over http:// only on localhost',
    )
    .transform((url) => new URL(url).origin),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535),
  FILES_DIR: z.string().transform((directory) => path.resolve(directory)),
  HOST: z.string().default('localhost'),
  TRUST_PROXY: z.string().optional(),
  ALLOWED_EMAILS: allowListSchema.optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

type Config = z.output<typeof environmentSchema>;

/** Throws an error that names every missing or invalid variable and contains no value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = environmentSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${name in variables ? issue.message : 'is not set'}`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}. See .env.example.`);
}
