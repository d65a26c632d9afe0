import type { Task } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { Panel } from '@/components/ui/Panel';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { addReminder } from '@/lib/reminders/commands';
import { createReminderDraft, type ReminderTiming } from '@/lib/reminders/reminder-draft';
import { useDefaultReminder } from '@/lib/reminders/useDefaultReminder';
import { useSettings } from '@/lib/settings/settings';
import { listReminders } from '@/lib/tasks/queries';

import { ReminderOptions } from './ReminderOptions';
import { ReminderPicker } from './ReminderPicker';
import { ReminderRow } from './ReminderRow';

type Props = Pick<Task, 'dueDate' | 'dueTime'> & { taskId: string };

/** `reminderId` is null while the time of a new reminder is being chosen. */
type SheetState = { reminderId: string | null };

export function RemindersSection({ taskId, dueDate, dueTime }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const query = useLiveQuery({
    queryKey: ['reminders', taskId],
    tables: ['reminder'],
    query: (orm) => listReminders(orm, [taskId]),
  });
  useDefaultReminder(taskId, dueTime);

  const hasDueDate = dueDate !== null;
  const selectedReminder = query.data?.find(({ id }) => id === sheet?.reminderId);
  const closeSheet = (): void => setSheet(null);

  async function createReminder(timing: ReminderTiming): Promise<void> {
    const draft = createReminderDraft(timing, useSettings.getState());
    const result = await runCommand((transaction) => addReminder(transaction, taskId, draft));
    if (result) setSheet({ reminderId: result.value });
  }

  return (
    <Panel title="Reminders">
      {query.isError && <QueryStatus query={query} />}
      <RowGroup>
        {query.data?.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            dueDate={dueDate}
            dueTime={dueTime}
            onPress={() => setSheet({ reminderId: reminder.id })}
          />
        ))}
        <Row
          icon="add"
          label="Add reminder"
          indicator={null}
          onPress={() => setSheet({ reminderId: null })}
        />
      </RowGroup>
      {sheet && (
        <Sheet title="Reminder" onClose={closeSheet}>
          {selectedReminder ? (
            <ReminderOptions
              reminder={selectedReminder}
              hasDueDate={hasDueDate}
              onDone={closeSheet}
            />
          ) : (
            <ReminderPicker
              value={null}
              hasDueDate={hasDueDate}
              onChange={(timing) => void createReminder(timing)}
            />
          )}
        </Sheet>
      )}
    </Panel>
  );
}
