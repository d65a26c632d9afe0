import { listWeekdays } from '@fernday/core/dates';
import { type ReactNode, useState } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { FieldError } from '@/components/ui/FieldError';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/lib/format/dates';
import { saveSettings } from '@/lib/settings/save-settings';
import { useSettings } from '@/lib/settings/settings';

const MONDAY = 1;
const WEEK_START_LABEL = 'Week starts on';

export function PlanningPanel(): ReactNode {
  const { weekStart, planningStartTime, planningEndTime } = useSettings();
  const [isWeekStartOpen, setIsWeekStartOpen] = useState(false);
  // An invalid range stays in the form until the other end corrects it.
  const [hours, setHours] = useState({ planningStartTime, planningEndTime });
  const isValidRange = (range: typeof hours): boolean =>
    range.planningStartTime < range.planningEndTime;

  function updateHours(patch: Partial<typeof hours>): void {
    const nextHours = { ...hours, ...patch };
    setHours(nextHours);
    if (isValidRange(nextHours)) saveSettings(nextHours);
  }

  function selectWeekStart(weekday: number): void {
    saveSettings({ weekStart: weekday });
    setIsWeekStartOpen(false);
  }

  return (
    <Panel title="Planning">
      <RowGroup>
        <Row
          icon="calendar-outline"
          label={WEEK_START_LABEL}
          value={formatWeekday(weekStart, 'weekdayLong')}
          onPress={() => setIsWeekStartOpen(true)}
        />
        <DateTimeRow
          mode="time"
          icon="sunny-outline"
          label="Plan from"
          value={hours.planningStartTime}
          onChange={(time) => updateHours({ planningStartTime: time })}
        />
        <DateTimeRow
          mode="time"
          icon="moon-outline"
          label="Plan until"
          value={hours.planningEndTime}
          onChange={(time) => updateHours({ planningEndTime: time })}
        />
      </RowGroup>
      <FieldError
        message={isValidRange(hours) ? undefined : 'Your planning hours must end after they start.'}
      />
      <Text variant="detail" color="quiet">
        Plan my day fits your tasks between these hours.
      </Text>
      {isWeekStartOpen && (
        <Sheet title={WEEK_START_LABEL} onClose={() => setIsWeekStartOpen(false)}>
          <RowGroup role="radiogroup" aria-label={WEEK_START_LABEL}>
            {listWeekdays(MONDAY).map((weekday) => (
              <ChoiceRow
                key={weekday}
                label={formatWeekday(weekday, 'weekdayLong')}
                isSelected={weekday === weekStart}
                onPress={() => selectWeekStart(weekday)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Panel>
  );
}
