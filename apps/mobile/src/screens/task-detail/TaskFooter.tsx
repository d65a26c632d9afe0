import { LIMITS } from '@fernday/core/constants';
import { toWallClock } from '@fernday/core/dates';
import type { Task } from '@fernday/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { showToast } from '@/lib/feedback/toast';
import { formatDate } from '@/lib/format/dates';
import { openTask } from '@/lib/navigation/open-task';
import { duplicateTask } from '@/lib/tasks/create-tasks';
import { deleteFutureOccurrences } from '@/lib/tasks/delete-tasks';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { saveTaskAsTemplate } from '@/lib/templates/commands';
import { useCurrentTime } from '@/lib/time/current-time';
import { spacing } from '@/theme/tokens';

import { askDeleteScope, confirmDelete } from './dialogs';

type Props = { task: Task; isRepeating: boolean; onDeleted: () => void };

/** The actions on the task as a whole, and the date of its creation or completion. */
export function TaskFooter({ task, isRepeating, onDeleted }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const actions = useTaskActions();
  const timeZone = useCurrentTime((currentTime) => currentTime.timeZone);
  const historyDate = task.completedOn ?? toWallClock(task.createdAt, timeZone).date;

  async function openDuplicate(): Promise<void> {
    const result = await runCommand(
      (transaction) => duplicateTask(transaction, task.id),
      'Task duplicated. This is the copy.',
    );
    if (result?.value) openTask(result.value);
  }

  async function saveTemplate(): Promise<void> {
    const viewAction = { label: 'View', onPress: () => router.navigate('/templates') };
    const result = await runCommand(
      (transaction) => saveTaskAsTemplate(transaction, task.id),
      () => ({ message: 'Saved as a template', actions: [viewAction] }),
    );
    if (result?.value === 'tooManyItems') {
      const message = `A template holds up to ${LIMITS.templateItemCount} sub-tasks.`;
      showToast({ message, isError: true });
    }
  }

  async function deleteTask(): Promise<void> {
    const scope = await (isRepeating && task.dueDate
      ? askDeleteScope(task.dueDate)
      : confirmDelete());
    if (scope === null) return;

    const result =
      scope === 'future'
        ? await runCommand(
            (transaction) => deleteFutureOccurrences(transaction, task.id),
            'Task and its repeats deleted',
          )
        : await actions.deleteTasks([task.id]);
    if (result) onDeleted();
  }

  return (
    <>
      <RowGroup>
        <Row icon="copy-outline" label="Duplicate" indicator={null} onPress={openDuplicate} />
        <Row
          icon="albums-outline"
          label="Save as template"
          indicator={null}
          onPress={saveTemplate}
        />
      </RowGroup>
      <View style={styles.lastLine}>
        <Button
          label="Delete task"
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteTask}
        />
        <Text variant="caption" color="quiet" style={styles.history}>
          {task.completedOn ? 'Completed' : 'Created'} {formatDate(historyDate, 'shortWithYear')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  history: { flexShrink: 1, paddingHorizontal: spacing.sm },
});
