import { LIMITS } from '@fernday/core/constants';
import { type TemplateItem, templateItemSchema } from '@fernday/core/records';
import type { FormikErrors } from 'formik';

import { getFormErrors } from '@/lib/forms/form-errors';
import { parseWholeNumber } from '@/lib/forms/parse-whole-number';

import type { TemplateFormItem } from './template-form';

/** The offset is split in two, because a phone's number pad has no minus key. */
type ItemFormValues = Omit<TemplateItem, 'dayOffset'> & { offsetSign: number; dayCount: string };

function getDayOffset({ offsetSign, dayCount }: ItemFormValues): number {
  return offsetSign === 0 ? 0 : offsetSign * parseWholeNumber(dayCount);
}

export function toItemFormValues({ title, dayOffset, timeOfDay }: TemplateItem): ItemFormValues {
  const dayCount = String(Math.max(Math.abs(dayOffset), 1));
  return { title, timeOfDay, offsetSign: Math.sign(dayOffset), dayCount };
}

export function validateItemForm(values: ItemFormValues): FormikErrors<ItemFormValues> {
  const errors = getFormErrors(templateItemSchema, values);
  if (!templateItemSchema.shape.dayOffset.safeParse(getDayOffset(values)).success) {
    errors.dayCount = `Enter a number of days up to ${LIMITS.templateDayOffset}.`;
  }
  return errors;
}

export function applyValidEdits(item: TemplateFormItem, values: ItemFormValues): TemplateFormItem {
  const errors = validateItemForm(values);
  return {
    id: item.id,
    title: errors.title ? item.title : values.title,
    dayOffset: errors.dayCount ? item.dayOffset : getDayOffset(values),
    timeOfDay: values.timeOfDay,
  };
}
