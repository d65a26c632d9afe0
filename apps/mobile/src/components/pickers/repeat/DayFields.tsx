import { type CalendarDate, getMonthDay, getWeekday } from '@fernday/core/dates';
import { getNthWeekday } from '@fernday/core/repeats';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FieldGroup } from '@/components/ui/FieldGroup';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { RepeatFieldsProps } from './repeat-form';
import { WeekdayPicker } from './WeekdayPicker';

// A rule that counts from the due date takes an unset day from `startDate`. A rule that counts from
// completion takes it from the day of completion, so its day controls may be left empty.
type Props = RepeatFieldsProps & { startDate: CalendarDate };

const SHORTEST_MONTH_DAYS = 28;

const MONTHLY_MODE_OPTIONS = [
  { value: false, label: 'Day of the month' },
  { value: true, label: 'Day of the week' },
];

const WEEK_ORDINAL_OPTIONS = [
  { value: 1, label: '1st' },
  { value: 2, label: '2nd' },
  { value: 3, label: '3rd' },
  { value: 4, label: '4th' },
  { value: -1, label: 'Last' },
] as const;

export function WeeklyFields({ values, errors, onChange, startDate }: Props): ReactNode {
  const isDayOptional = values.anchor === 'completion';
  const selectedWeekdays = values.weekdays ?? (isDayOptional ? [] : [getWeekday(startDate)]);

  function toggleWeekday(weekday: number): void {
    const weekdays = xor(selectedWeekdays, [weekday]).sort();
    onChange({ weekdays: isDayOptional && weekdays.length === 0 ? null : weekdays });
  }

  return (
    <FieldGroup title={isDayOptional ? 'On (optional)' : 'On'} error={errors.weekdays}>
      <WeekdayPicker
        role="checkbox"
        weekStart={values.weekStart}
        selectedWeekdays={selectedWeekdays}
        onPress={toggleWeekday}
      />
    </FieldGroup>
  );
}

export function MonthlyFields({ values, errors, onChange, startDate }: Props): ReactNode {
  const { nthWeekday } = values;
  const isDayOptional = values.anchor === 'completion';
  const monthDay = values.monthDay ?? (isDayOptional ? '' : String(getMonthDay(startDate)));
  const canBeClamped = !nthWeekday && !errors.monthDay && Number(monthDay) > SHORTEST_MONTH_DAYS;

  return (
    <FieldGroup
      title={isDayOptional ? 'On (optional)' : 'On'}
      error={errors.monthDay}
      hint={canBeClamped ? 'A shorter month uses its last day.' : undefined}
    >
      <SegmentedControl
        label="On"
        options={MONTHLY_MODE_OPTIONS}
        value={nthWeekday !== null}
        onChange={(isByWeekday) =>
          onChange({ nthWeekday: isByWeekday ? getNthWeekday(startDate) : null })
        }
      />
      {nthWeekday ? (
        <>
          <SegmentedControl
            label="Week of the month"
            options={WEEK_ORDINAL_OPTIONS}
            value={nthWeekday.n}
            onChange={(n) => onChange({ nthWeekday: { ...nthWeekday, n } })}
          />
          <WeekdayPicker
            role="radio"
            weekStart={values.weekStart}
            selectedWeekdays={[nthWeekday.weekday]}
            onPress={(weekday) => onChange({ nthWeekday: { ...nthWeekday, weekday } })}
          />
        </>
      ) : (
        <NumberField
          label="Day"
          prefix="Day"
          suffix="of the month"
          value={monthDay}
          isInvalid={errors.monthDay !== undefined}
          onChangeText={(text) =>
            onChange({ monthDay: isDayOptional && text === '' ? null : text })
          }
        />
      )}
    </FieldGroup>
  );
}
