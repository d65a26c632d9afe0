import type { Recurrence, RepeatPattern } from '@fernday/core/repeats';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/lib/settings/settings';
import { useToday } from '@/lib/time/current-time';

import { MonthlyFields, WeeklyFields } from './DayFields';
import {
  type RepeatFieldsProps,
  toRepeatFormValues,
  toRepeatPattern,
  validateRepeatForm,
} from './repeat-form';
import { RepeatPresets } from './RepeatPresets';
import { RepeatSummary } from './RepeatSummary';
import { AnchorField, EndFields, IntervalFields } from './RuleFields';
import { type EditedOccurrence, previewSeries } from './series-preview';

type Props = {
  occurrence: EditedOccurrence;
  rule: Recurrence | null;
  /** Called with a changed pattern, which is null for "Does not repeat". */
  onSave: (pattern: RepeatPattern | null) => void;
  onClose: () => void;
};

/** The Repeat editor. */
export function RepeatSheet({ occurrence, rule, onSave, onClose }: Props): ReactNode {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const dueDate = occurrence.dueDate ?? today;
  const { values, dirty, setValues, submitForm } = useFormik({
    initialValues: toRepeatFormValues(rule, dueDate, weekStart),
    validate: (formValues) => validateRepeatForm(formValues, dueDate),
    validateOnChange: false,
    onSubmit: async (formValues) => onSave(toRepeatPattern(formValues)),
  });

  // Formik validates asynchronously, but the preview must never be computed from invalid values.
  const errors = validateRepeatForm(values, dueDate);
  const [firstError] = Object.values(errors).flat();
  const isValid = firstError === undefined;
  const pattern = isValid ? toRepeatPattern(values) : null;
  const preview = pattern && previewSeries(occurrence, rule, pattern, today);
  const startDate = preview?.rule.startDate ?? dueDate;
  const fieldsProps: RepeatFieldsProps = {
    values,
    errors,
    onChange: (patch) => void setValues({ ...values, ...patch }),
  };

  return (
    <Sheet
      title="Repeat"
      onClose={onClose}
      footer={
        <>
          <RepeatSummary preview={preview} error={firstError} />
          <Button label="Done" disabled={!isValid} onPress={dirty ? submitForm : onClose} />
        </>
      }
    >
      <DiscardGuard hasUnsavedEdits={dirty} />
      <RepeatPresets {...fieldsProps} startDate={startDate} />
      <IntervalFields {...fieldsProps} />
      {values.unit === 'week' && <WeeklyFields {...fieldsProps} startDate={startDate} />}
      {(values.unit === 'month' || values.unit === 'year') && (
        <MonthlyFields {...fieldsProps} startDate={startDate} />
      )}
      {values.unit !== null && (
        <>
          <EndFields {...fieldsProps} occurrencesMade={occurrence.occurrencesMade} />
          <AnchorField {...fieldsProps} />
        </>
      )}
    </Sheet>
  );
}
