import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { OffsetPicker } from '@/components/reminders/OffsetPicker';
import { ToneChoices } from '@/components/reminders/ToneChoices';
import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { formatReminderOffset } from '@/lib/format/reminder';
import { ALARM_DURATION_SEC, TONE_LABELS } from '@/lib/platform/notifications/tones';
import { saveSettings } from '@/lib/settings/save-settings';
import { useSettings } from '@/lib/settings/settings';

export function RemindersPanel(): ReactNode {
  const { defaultTone, defaultAlarm, defaultReminderMin, allDayReminderTime } = useSettings();
  const [openSheet, setOpenSheet] = useState<'tone' | 'offset' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectDefaultOffset(offsetMin: number | null): void {
    saveSettings({ defaultReminderMin: offsetMin });
    closeSheet();
  }

  return (
    <Panel title="Reminders">
      <RowGroup>
        <Row
          icon="notifications-outline"
          label="Default reminder"
          value={defaultReminderMin === null ? 'None' : formatReminderOffset(defaultReminderMin)}
          onPress={() => setOpenSheet('offset')}
        />
        <DateTimeRow
          mode="time"
          icon="today-outline"
          label="All-day tasks"
          value={allDayReminderTime}
          onChange={(time) => saveSettings({ allDayReminderTime: time })}
        />
        <Row
          icon="musical-notes-outline"
          label="Default tone"
          value={TONE_LABELS[defaultTone]}
          onPress={() => setOpenSheet('tone')}
        />
        <SwitchRow
          icon="alarm-outline"
          label="Alarm mode"
          description={`New reminders ring for ${ALARM_DURATION_SEC} seconds`}
          isOn={defaultAlarm}
          onChange={(isOn) => saveSettings({ defaultAlarm: isOn })}
        />
        <Row
          icon="pulse-outline"
          label="Reminder check"
          description="See what rings next, and send a test"
          onPress={() => router.navigate('/reminder-check')}
        />
      </RowGroup>
      {openSheet === 'tone' && (
        <Sheet title="Default tone" onClose={closeSheet}>
          <ToneChoices
            value={defaultTone}
            onChange={(tone) => saveSettings({ defaultTone: tone })}
          />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'offset' && (
        <Sheet title="Default reminder" onClose={closeSheet}>
          <Text variant="detail" color="quiet">
            A task gets this reminder when you give it a time.
          </Text>
          <OffsetPicker
            value={defaultReminderMin}
            onChange={selectDefaultOffset}
            onClear={() => selectDefaultOffset(null)}
          />
        </Sheet>
      )}
    </Panel>
  );
}
