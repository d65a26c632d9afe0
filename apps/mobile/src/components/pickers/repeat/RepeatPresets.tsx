import { type CalendarDate, getMonthDay, getWeekday } from '@fernday/core/dates';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { WORKDAYS } from '@/lib/format/repeat';

import type { RepeatFieldsProps, RepeatFormValues } from './repeat-form';

type Props = RepeatFieldsProps & { startDate: CalendarDate };
type Preset = Pick<RepeatFormValues, 'unit' | 'weekdays'>;

const PRESETS: Record<string, Preset> = {
  'Does not repeat': { unit: null, weekdays: null },
  Daily: { unit: 'day', weekdays: null },
  Workdays: { unit: 'week', weekdays: WORKDAYS },
  Weekly: { unit: 'week', weekdays: null },
  Monthly: { unit: 'month', weekdays: null },
  Yearly: { unit: 'year', weekdays: null },
};

export function RepeatPresets({ values, startDate, onChange }: Props): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label="How often">
      {Object.entries(PRESETS).map(([label, preset]) => (
        <ChoiceRow
          key={label}
          label={label}
          isSelected={matchesPreset(values, preset, startDate)}
          onPress={() => onChange({ ...preset, interval: '1', monthDay: null, nthWeekday: null })}
        />
      ))}
    </RowGroup>
  );
}

function matchesPreset(values: RepeatFormValues, preset: Preset, startDate: CalendarDate): boolean {
  const { unit, interval, weekdays, monthDay, nthWeekday } = values;
  if (unit !== preset.unit) return false;
  if (unit === null) return true;
  if (Number(interval) !== 1) return false;
  if (unit === 'day') return true;
  if (unit === 'week') {
    const impliedWeekdays = [getWeekday(startDate)];
    return xor(weekdays ?? impliedWeekdays, preset.weekdays ?? impliedWeekdays).length === 0;
  }
  return nthWeekday === null && (monthDay === null || Number(monthDay) === getMonthDay(startDate));
}
