import { z } from 'zod';

import { LIMITS } from '../constants';
import { isWithinLength, sanitizeText } from '../text';

// The messages in this file are shown beside form fields.

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(sanitizeText)
    .refine(
      (text) => isWithinLength(text, maxLength),
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

export function createRequiredTextSchema(maxLength: number, blankMessage: string): z.ZodString {
  return z
    .string(blankMessage)
    .overwrite((text) => sanitizeText(text).trim())
    .min(1, blankMessage)
    .refine((text) => isWithinLength(text, maxLength), `Use ${maxLength} characters or fewer.`);
}

export const titleSchema = createRequiredTextSchema(LIMITS.titleLength, 'Enter a title.');
export const notesSchema = createTextSchema(LIMITS.notesLength);

export const idSchema = z.guid().toLowerCase();

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.parse(LIMITS.maxDate));

export const dateSchema = z.iso
  .date('Enter a valid date.')
  .refine(
    (date) => date >= LIMITS.minDate && date <= LIMITS.maxDate,
    'Choose a year from 1900 to 2999.',
  );

export const timeSchema = z.iso.time({ precision: -1, error: 'Enter a valid time.' });

export const localDateTimeSchema = z
  .string()
  .refine(
    (value) =>
      value[10] === 'T' &&
      dateSchema.safeParse(value.slice(0, 10)).success &&
      timeSchema.safeParse(value.slice(11)).success,
    'Enter a valid date and time.',
  );

/** 0 (Sunday) to 6 (Saturday). */
export const weekdaySchema = z.int().min(0).max(6);

export const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Choose a colour.');
