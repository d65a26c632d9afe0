import type { RepeatRule, Task } from '@fernday/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { useOptimisticValue } from '@/components/tasks/useOptimisticValue';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useTaskActions } from '@/lib/tasks/useTaskActions';
import { createStyles } from '@/theme/create-styles';
import { radius, shadows, spacing } from '@/theme/tokens';

import { AutosaveTitleField } from './AutosaveTitleField';
import { IconToggle } from './IconToggle';
import { LinkChips } from './LinkChips';
import type { FieldSheetName, TaskForm } from './task-form';
import { useChangeDue } from './useChangeDue';

type Props = {
  task: Task;
  rule: RepeatRule | null;
  form: TaskForm;
  onOpenSheet: (name: FieldSheetName) => void;
};

/** The title, the notes and the row of toggles. */
export function SummaryCard({ task, rule, form, onOpenSheet }: Props): ReactNode {
  const styles = useStyles();
  const actions = useTaskActions();
  const changeDue = useChangeDue(task, rule);
  const [isDone, setIsDone] = useOptimisticValue(task, task.status === 'done', (value) =>
    actions.setTasksDone([task.id], value),
  );
  const { values, errors, editField } = form;
  const priority = PRIORITY_DISPLAY[values.priority];
  const hasPriority = values.priority !== 'none';

  function toggleAllDay(): void {
    if (task.dueTime !== null) void changeDue({ dueDate: task.dueDate, dueTime: null });
    else onOpenSheet(task.allDay ? 'time' : 'date');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <AutosaveTitleField
          appearance="plain"
          textVariant="title"
          label="Task title"
          placeholder="Task title"
          value={values.title}
          error={errors.title}
          onEdit={(text, titleToSave) => editField('title', text, titleToSave)}
          style={[styles.title, isDone && styles.doneTitle]}
        />
        <TextField
          appearance="plain"
          multiline
          scrollEnabled={false}
          label="Notes"
          placeholder="Add notes"
          value={values.notes}
          error={errors.notes}
          onChangeText={(text) => editField('notes', text)}
          style={styles.notes}
        />
        <LinkChips text={`${values.title}\n${values.notes}`} />
      </View>
      <View style={styles.toggles}>
        <IconToggle
          label="Done"
          icon={isDone ? 'checkmark-circle' : 'checkmark-circle-outline'}
          isActive={isDone}
          onPress={() => setIsDone(!isDone)}
        />
        <IconToggle
          label="Urgent"
          icon={values.urgent ? 'flash' : 'flash-outline'}
          isActive={values.urgent}
          activeColor="danger"
          onPress={() => editField('urgent', !values.urgent)}
        />
        <IconToggle
          role="button"
          label={hasPriority ? priority.label : 'Priority'}
          accessibleName={`Priority, ${priority.label}`}
          icon={priority.icon}
          isActive={hasPriority}
          activeColor={priority.color}
          onPress={() => onOpenSheet('priority')}
        />
        <IconToggle
          label="All day"
          icon={task.allDay ? 'sunny' : 'sunny-outline'}
          isActive={task.allDay}
          onPress={toggleAllDay}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.lg, boxShadow: shadows.card },
  fields: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { paddingBottom: spacing.xs },
  doneTitle: { color: colors.quiet, textDecorationLine: 'line-through' },
  notes: { paddingTop: spacing.xs },
  toggles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
