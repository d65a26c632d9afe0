import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampMs } from '../database/columns';

/** The six-digit codes sent by e-mail. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    expiresAt: timestampMs().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** The OAuth credentials that the app exchanges for a session. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  email: text().notNull(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: timestampMs().notNull(),
});
