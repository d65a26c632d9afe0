import { type FormikErrors, setIn } from 'formik';
import type { z } from 'zod';

/** Returns the first message of each invalid field, in the shape that Formik's `validate` needs. */
export function getFormErrors<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );
}
