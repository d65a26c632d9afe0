import {
  type LocalDateTime,
  MINUTE_MS,
  parseLocalDateTime,
  toLocalDateTime,
  toTimestamp,
  toWallClock,
} from '@fernday/core/dates';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { ReminderTiming } from '@/lib/reminders/reminder-draft';
import { useServices } from '@/lib/services/services';

import { OffsetPicker } from './OffsetPicker';

type Props = {
  value: ReminderTiming | null;
  /** Without a due date an offset cannot fire, so the picker opens on the fixed time. */
  hasDueDate: boolean;
  onChange: (timing: ReminderTiming) => void;
};

const KINDS = [
  { label: 'Before it is due', value: 'offset' },
  { label: 'At a set time', value: 'fixed' },
] as const;

const SUGGESTED_DELAY_MS = 60 * MINUTE_MS;

/** The content of a `Sheet`. It calls `onChange` once, with the user's final choice. */
export function ReminderPicker({ value, hasDueDate, onChange }: Props): ReactNode {
  const startsAsOffset = value ? value.fireAt === null : hasDueDate;
  const [kind, setKind] = useState<'offset' | 'fixed'>(startsAsOffset ? 'offset' : 'fixed');
  return (
    <>
      <SegmentedControl label="When to remind" options={KINDS} value={kind} onChange={setKind} />
      {kind === 'offset' && !hasDueDate && (
        <Text variant="detail" color="quiet">
          This task has no date, so the reminder will ring only once you give it one.
        </Text>
      )}
      {kind === 'offset' ? (
        <OffsetPicker
          value={value?.offsetMin ?? null}
          onChange={(offsetMin) => onChange({ offsetMin, fireAt: null })}
        />
      ) : (
        <FixedTimeForm
          value={value?.fireAt ?? null}
          onChange={(fireAt) => onChange({ offsetMin: null, fireAt })}
        />
      )}
    </>
  );
}

type FixedTimeFormProps = {
  value: LocalDateTime | null;
  onChange: (fireAt: LocalDateTime) => void;
};

function FixedTimeForm({ value, onChange }: FixedTimeFormProps): ReactNode {
  const { clock } = useServices();
  const [initialWallClock] = useState(() =>
    value === null
      ? toWallClock(clock.getNow() + SUGGESTED_DELAY_MS, clock.getTimeZone())
      : parseLocalDateTime(value),
  );
  const [wallClock, setWallClock] = useState(initialWallClock);
  const [error, setError] = useState<string>();

  function submitTime(): void {
    const isFuture = toTimestamp(wallClock, clock.getTimeZone()) > clock.getNow();
    if (isFuture) onChange(toLocalDateTime(wallClock));
    else setError('That time has passed. Choose a later one.');
  }

  return (
    <>
      <DiscardGuard hasUnsavedEdits={wallClock !== initialWallClock} />
      <RowGroup>
        <DateTimeRow
          mode="date"
          icon="calendar-outline"
          label="Date"
          value={wallClock.date}
          onChange={(date) => setWallClock({ ...wallClock, date })}
        />
        <DateTimeRow
          mode="time"
          icon="time-outline"
          label="Time"
          value={wallClock.time}
          onChange={(time) => setWallClock({ ...wallClock, time })}
        />
      </RowGroup>
      <FieldError message={error} />
      <Button label="Set reminder" onPress={submitTime} />
    </>
  );
}
