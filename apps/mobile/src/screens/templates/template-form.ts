import {
  type Fields,
  type Template,
  templateFieldsSchema,
  type TemplateItem,
} from '@fernday/core/records';
import { isEqual, omit, pickBy } from 'es-toolkit';
import type { FormikErrors } from 'formik';

import { getFormErrors } from '@/lib/forms/form-errors';
import { splitTitles } from '@/lib/forms/pasted-lines';

/** `id` identifies the row while it is edited and reordered. It is not stored. */
export type TemplateFormItem = TemplateItem & { id: string };

export type TemplateFormValues = Omit<Fields<'template'>, 'items'> & {
  items: TemplateFormItem[];
  /** The text of the "Add item" row. */
  newItemText: string;
};

export function toTemplateFormValues(template: Template | undefined): TemplateFormValues {
  return {
    name: template?.name ?? '',
    notes: template?.notes ?? '',
    categoryId: template?.categoryId ?? null,
    priority: template?.priority ?? 'none',
    items: template?.items.map((item, index) => ({ ...item, id: String(index) })) ?? [],
    newItemText: '',
  };
}

/** Appends an item for each line of `newItemText`. */
export function appendNewItems(values: TemplateFormValues): TemplateFormValues {
  const firstId = Math.max(-1, ...values.items.map((item) => Number(item.id))) + 1;
  const newItems = splitTitles(values.newItemText).map((title, index) => ({
    id: String(firstId + index),
    title,
    dayOffset: 0,
    timeOfDay: null,
  }));
  return { ...values, items: [...values.items, ...newItems], newItemText: '' };
}

/** Includes an item that was typed but not yet added. */
export function toTemplateFields(values: TemplateFormValues): Fields<'template'> {
  const items = appendNewItems(values).items.map((item) => omit(item, ['id']));
  return { ...omit(values, ['newItemText']), items };
}

/** Writing only these fields keeps what another device changed in the others meanwhile. */
export function getChangedFields(
  initialValues: TemplateFormValues,
  values: TemplateFormValues,
): Partial<Fields<'template'>> {
  const initialFields = toTemplateFields(initialValues);
  return pickBy(toTemplateFields(values), (value, key) => !isEqual(value, initialFields[key]));
}

/** Items enter `values.items` only when valid, so an error in them belongs to `newItemText`. */
export function validateTemplateForm(values: TemplateFormValues): FormikErrors<TemplateFormValues> {
  const errors = getFormErrors(templateFieldsSchema.omit({ items: true }), values);
  const itemsError = templateFieldsSchema.shape.items.safeParse(appendNewItems(values).items).error;
  return itemsError ? { ...errors, newItemText: itemsError.issues[0]?.message } : errors;
}
