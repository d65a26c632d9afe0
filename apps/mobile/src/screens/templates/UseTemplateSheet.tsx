import { addDays, type CalendarDate } from '@fernday/core/dates';
import { dateSchema, type Template, titleSchema } from '@fernday/core/records';
import { type FormikErrors, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { DatePresets } from '@/components/pickers/DatePresets';
import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { WrappingTextField } from '@/components/ui/WrappingTextField';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatRelativeDate } from '@/lib/format/dates';
import { getFormErrors } from '@/lib/forms/form-errors';
import { openTask } from '@/lib/navigation/open-task';
import { createTaskFromTemplate } from '@/lib/templates/commands';
import { getEarliestStartDate } from '@/lib/templates/start-date';
import { useToday } from '@/lib/time/current-time';

import { SubTaskPreview } from './SubTaskPreview';

type Props = { template: Template; onClose: () => void };

const formSchema = z.object({ title: titleSchema, startDate: dateSchema });
type FormValues = z.output<typeof formSchema>;

export function UseTemplateSheet({ template, onClose }: Props): ReactNode {
  const today = useToday();
  const { runCommand } = useCommandRunner();
  const { values, errors, dirty, isSubmitting, setFieldValue, submitForm } = useFormik({
    initialValues: { title: template.name, startDate: getEarliestStartDate(template.items, today) },
    validate: (formValues) => validateForm(formValues, template),
    async onSubmit(formValues) {
      const result = await runCommand(
        (transaction) => createTaskFromTemplate(transaction, template, formValues),
        (taskId) => ({
          message: `Task added for ${formatRelativeDate(formValues.startDate, today)}`,
          actions: [{ label: 'Open', onPress: () => openTask(taskId) }],
        }),
      );
      if (result) onClose();
    },
  });
  const setStartDate = (date: CalendarDate): void => void setFieldValue('startDate', date);

  return (
    <Sheet
      title="Use template"
      onClose={onClose}
      footer={<Button label="Create task" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <DiscardGuard hasUnsavedEdits={dirty} />
      <WrappingTextField
        label="Task title"
        value={values.title}
        error={errors.title}
        onChangeText={(text) => setFieldValue('title', text)}
      />
      <FieldGroup title="Starts" error={errors.startDate}>
        <DatePresets value={values.startDate} onChange={setStartDate} />
        <RowGroup>
          <DateTimeRow
            mode="date"
            icon="calendar-outline"
            label="Start date"
            value={values.startDate}
            onChange={setStartDate}
          />
        </RowGroup>
      </FieldGroup>
      <SubTaskPreview items={template.items} startDate={values.startDate} />
    </Sheet>
  );
}

function validateForm(values: FormValues, { items }: Template): FormikErrors<FormValues> {
  const errors = getFormErrors(formSchema, values);
  const areItemDatesValid = items.every(
    ({ dayOffset }) => dateSchema.safeParse(addDays(values.startDate, dayOffset)).success,
  );
  return areItemDatesValid ? errors : { startDate: 'Choose a date nearer to today.', ...errors };
}
