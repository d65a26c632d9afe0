import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';

export type Clock = {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
};

/** The dependencies of the API. Each feature plugin receives them as its options. */
export type Services = {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  /** The origin at which clients reach the API, with no trailing slash. */
  publicUrl: string;
  filesDirectory: string;
  /** The addresses and `@domain` entries that may sign in. Without it, anyone may. */
  allowedEmails?: string[];
};
