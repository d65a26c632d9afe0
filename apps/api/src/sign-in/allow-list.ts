import { z } from 'zod';

const ENTRY_PATTERN = /^[^\s@*]*@[^\s@*]+$/;

/** Parses comma-separated addresses and `@domain` entries. */
export const allowListSchema = z
  .string()
  .toLowerCase()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => ENTRY_PATTERN.test(entry)),
    'must be e-mail addresses or @domains, separated by commas',
  );

/** `email` must be in lower case. Without a list, every address is allowed. */
export function isEmailAllowed(email: string, allowList: string[] | undefined): boolean {
  if (!allowList) return true;
  const domainEntry = email.slice(email.lastIndexOf('@'));
  return allowList.includes(email) || allowList.includes(domainEntry);
}
