import {
  type Fields,
  type Template,
  templateFieldsSchema,
  type TemplateItem,
} from '@fernday/core/records';
import { isEqual, omit, pickBy } from 'es-toolkit';
import type { FormikErrors } from 'formik';

import { getFormErrors } from '@/lib/forms/form-errors';

/** `id` identifies the row while it is edited and reordered. It is not stored. */
export type TemplateFormItem = TemplateItem & { id: string };

export type TemplateFormValues = Omit<Fields<'template'>, 'items'> & {
  items: TemplateFormItem[];
  /** The text of the "Add item" row. */
  newItemTitle: string;
};

export function toTemplateFormValues(template: Template | undefined): TemplateFormValues {
  return {
    name: template?.name ?? '',
    notes: template?.notes ?? '',
    categoryId: template?.categoryId ?? null,
    priority: template?.priority ?? 'none',
    items: template?.items.map((item, index) => ({ ...item, id: String(index) })) ?? [],
    newItemTitle: '',
  };
}

/** Turns `newItemTitle` into the last item, unless it is blank. */
export function appendNewItem(values: TemplateFormValues): TemplateFormValues {
  const title = values.newItemTitle.trim();
  if (title === '') return values;

  const id = String(Math.max(-1, ...values.items.map((item) => Number(item.id))) + 1);
  const items = [...values.items, { id, title, dayOffset: 0, timeOfDay: null }];
  return { ...values, items, newItemTitle: '' };
}

/** Includes an item that was typed but not yet added. */
export function toTemplateFields(values: TemplateFormValues): Fields<'template'> {
  const items = appendNewItem(values).items.map((item) => omit(item, ['id']));
  return { ...omit(values, ['newItemTitle']), items };
}

/** Writing only these fields keeps what another device changed in the others meanwhile. */
export function getChangedFields(
  initialValues: TemplateFormValues,
  values: TemplateFormValues,
): Partial<Fields<'template'>> {
  const initialFields = toTemplateFields(initialValues);
  return pickBy(toTemplateFields(values), (value, key) => !isEqual(value, initialFields[key]));
}

/** Items enter `values.items` only when valid, so an error in them belongs to `newItemTitle`. */
export function validateTemplateForm(values: TemplateFormValues): FormikErrors<TemplateFormValues> {
  const errors = getFormErrors(templateFieldsSchema.omit({ items: true }), values);
  const itemsError = templateFieldsSchema.shape.items.safeParse(appendNewItem(values).items).error;
  return itemsError ? { ...errors, newItemTitle: itemsError.issues[0]?.message } : errors;
}
