import type { ReactNode } from 'react';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { NumberField } from '@/components/ui/NumberField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { RepeatFieldsProps } from './repeat-form';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
  { value: 'year', label: 'Years' },
] as const;

const END_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'onDate', label: 'On a date' },
  { value: 'count', label: 'After…' },
] as const;

const ANCHOR_OPTIONS = [
  { value: 'due', label: 'Due date' },
  { value: 'completion', label: 'Completion date' },
] as const;

const ANCHOR_HINTS = {
  due: 'Keeps to its schedule, however late you tick it.',
  completion: 'Starts counting again on the day that you tick it.',
};

export function IntervalFields({ values, errors, onChange }: RepeatFieldsProps): ReactNode {
  const { unit } = values;
  return (
    <FieldGroup title="Custom" error={errors.interval}>
      <SegmentedControl
        label="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(value) => onChange({ unit: value })}
      />
      {unit !== null && (
        <NumberField
          label="Interval"
          prefix="Every"
          suffix={values.interval === '1' ? unit : `${unit}s`}
          value={values.interval}
          isInvalid={errors.interval !== undefined}
          onChangeText={(interval) => onChange({ interval })}
        />
      )}
    </FieldGroup>
  );
}

export function EndFields(props: RepeatFieldsProps & { occurrencesMade: number }): ReactNode {
  const { values, errors, onChange, occurrencesMade } = props;
  const hasSpentCount = values.endType === 'count' && occurrencesMade > 0;
  return (
    <FieldGroup
      title="Ends"
      error={errors.endDate ?? errors.count}
      hint={hasSpentCount ? `This one is number ${occurrencesMade + 1}.` : undefined}
    >
      <SegmentedControl
        label="Ends"
        options={END_OPTIONS}
        value={values.endType}
        onChange={(endType) => onChange({ endType })}
      />
      {values.endType === 'onDate' && (
        <RowGroup>
          <DateTimeRow
            mode="date"
            label="End date"
            value={values.endDate}
            onChange={(endDate) => onChange({ endDate })}
          />
        </RowGroup>
      )}
      {values.endType === 'count' && (
        <NumberField
          label="Number of times"
          prefix="After"
          suffix={values.count === '1' ? 'time in all' : 'times in all'}
          value={values.count}
          isInvalid={errors.count !== undefined}
          onChangeText={(count) => onChange({ count })}
        />
      )}
    </FieldGroup>
  );
}

export function AnchorField({ values, onChange }: RepeatFieldsProps): ReactNode {
  return (
    <FieldGroup title="Counts from" hint={ANCHOR_HINTS[values.anchor]}>
      <SegmentedControl
        label="Counts from"
        options={ANCHOR_OPTIONS}
        value={values.anchor}
        onChange={(anchor) => onChange({ anchor })}
      />
    </FieldGroup>
  );
}
