import { taskFieldsSchema } from '@fernday/core/records';
import type { z } from 'zod';

import type { AutosaveForm } from '@/lib/forms/useAutosaveForm';

/** The date, the rule and the completion affect other records, so they have their own commands. */
export const taskFormSchema = taskFieldsSchema.pick({
  title: true,
  notes: true,
  durationMin: true,
  priority: true,
  urgent: true,
  categoryId: true,
  tagIds: true,
});

export type TaskFormValues = z.output<typeof taskFormSchema>;
export type TaskForm = AutosaveForm<TaskFormValues>;

export type FieldSheetName =
  'date' | 'time' | 'duration' | 'repeat' | 'priority' | 'category' | 'tags';
