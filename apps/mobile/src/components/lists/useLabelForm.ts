import { entitySchemas } from '@fernday/core/records';
import { pickBy } from 'es-toolkit';
import { type FormikErrors, useFormik } from 'formik';
import { useState } from 'react';

import { DEFAULT_CATEGORY_ICON } from '@/lib/categories/icons';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import type { Transaction } from '@/lib/db/transaction';
import { getFormErrors } from '@/lib/forms/form-errors';
import { getDefaultLabelColor } from '@/lib/labels/colors';
import { useLabels } from '@/lib/labels/useLabels';
import { type CategoryDraft, createCategory } from '@/lib/lists/commands';
import { isSameName } from '@/lib/lists/names';

import type { LabelEntity, LabelTarget } from './label-target';

/** A tag has the same form, and its schema drops `icon`. */
type LabelForm = ReturnType<typeof useFormik<CategoryDraft>>;

/** Edits `label`, or creates a record when it is undefined. */
export function useLabelForm(
  entity: LabelEntity,
  label: LabelTarget['label'] | undefined,
  onSaved: () => void,
): LabelForm {
  const { runCommand } = useCommandRunner();
  const { data: labels } = useLabels();
  const siblings = (entity === 'category' ? labels?.categories : labels?.tags) ?? [];
  const [initialValues] = useState<CategoryDraft>({
    name: label?.name ?? '',
    color: label?.color ?? getDefaultLabelColor(siblings.length),
    icon: label?.icon ?? DEFAULT_CATEGORY_ICON,
  });

  function validateValues(values: CategoryDraft): FormikErrors<CategoryDraft> {
    // Two devices can create the same name offline, so an unchanged name is always accepted.
    const isRenamed = !isSameName(values.name, initialValues.name);
    if (isRenamed && siblings.some(({ name }) => isSameName(name, values.name))) {
      return { name: `You already have a ${entity} with this name.` };
    }
    return getFormErrors(entitySchemas[entity], values);
  }

  function saveValues(transaction: Transaction, values: CategoryDraft): Promise<unknown> {
    if (label) {
      const changedFields = pickBy(values, (value, field) => value !== initialValues[field]);
      return transaction.updateRecords(entity, [{ ...changedFields, id: label.id }]);
    }
    if (entity === 'category') return createCategory(transaction, values);
    return transaction.putRecords('tag', [{ ...values, id: transaction.createId() }]);
  }

  return useFormik({
    initialValues,
    validate: validateValues,
    async onSubmit(values) {
      if (await runCommand((transaction) => saveValues(transaction, values))) onSaved();
    },
  });
}
