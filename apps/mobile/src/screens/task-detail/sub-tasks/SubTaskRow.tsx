import type { SubTask } from '@fernday/core/records';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MetadataLine } from '@/components/tasks/MetadataLine';
import { useOptimisticValue } from '@/components/tasks/useOptimisticValue';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { Checkbox } from '@/components/ui/Checkbox';
import type { MenuItem } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDue } from '@/lib/format/dates';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { useToday } from '@/lib/time/current-time';
import { spacing } from '@/theme/tokens';

type Props = { subTask: SubTask; menuItems: MenuItem[]; onPress: () => void };

export function SubTaskRow({ subTask, menuItems, onPress }: Props): ReactNode {
  const today = useToday();
  const actions = useTaskActions();
  const [isDone, setIsDone] = useOptimisticValue(subTask, subTask.done, (value) =>
    actions.setSubTaskDone(subTask, value),
  );
  const { title, dueDate, dueTime } = subTask;
  const dueText = dueDate === null ? null : formatDue(dueDate, dueTime, today);

  return (
    <>
      <Checkbox label={title} isChecked={isDone} onChange={setIsDone} />
      <Touchable
        label={dueText === null ? `Edit ${title}` : `Edit ${title}, ${dueText}`}
        onPress={onPress}
        style={styles.body}
        {...getAccessibilityActionProps(menuItems)}
      >
        <Text color={isDone ? 'quiet' : 'text'} style={isDone && styles.doneTitle}>
          {title}
        </Text>
        {dueText !== null && (
          <MetadataLine
            items={[{ icon: 'calendar-outline', text: dueText, description: dueText }]}
          />
        )}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingVertical: spacing.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
});
