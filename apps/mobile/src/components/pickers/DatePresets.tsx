import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getStartOfWeek,
  getWeekday,
  getWeekdayOffset,
} from '@fernday/core/dates';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { RadioChips } from '@/components/ui/RadioChips';
import { useSettings } from '@/lib/settings/settings';
import { useToday } from '@/lib/time/current-time';

import type { PickerProps } from './picker-props';

const SATURDAY = 6;

export function DatePresets(props: PickerProps<CalendarDate>): ReactNode {
  const today = useToday();
  const weekStart = useSettings((settings) => settings.weekStart);
  const presets = [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    { label: 'Saturday', value: addDays(today, getWeekdayOffset(getWeekday(today), SATURDAY)) },
    { label: 'Next week', value: addDays(getStartOfWeek(today, weekStart), DAYS_PER_WEEK) },
  ];
  return (
    <RadioChips label="Suggested days" options={uniqBy(presets, ({ value }) => value)} {...props} />
  );
}
