import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens';

import type { TaskCardProps } from '../TaskCard';
import { TaskCardLayout } from '../TaskCardLayout';
import type { TaskSelection } from './useTaskSelection';

type Props = Pick<TaskCardProps, 'task' | 'impliedDate'> & {
  isSelected: boolean;
  onToggle: TaskSelection['toggleTask'];
};

/** A task in selection mode. Its square box tells it from the round one that completes a task. */
export const SelectionCard = memo(function SelectionCard({
  task,
  impliedDate,
  isSelected,
  onToggle,
}: Props): ReactNode {
  const styles = useStyles();
  const toggleProps = { label: `Select ${task.title}`, onPress: () => onToggle(task) };
  return (
    <View>
      <TaskCardLayout
        task={task}
        isDone={task.status === 'done'}
        impliedDate={impliedDate}
        leading={
          // The card's body is the accessible checkbox, and this only extends its touch target.
          <Touchable {...toggleProps} aria-hidden tabIndex={-1} style={styles.box}>
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={26}
              color={isSelected ? 'accent' : 'outline'}
            />
          </Touchable>
        }
        bodyProps={{ ...toggleProps, role: 'checkbox', 'aria-checked': isSelected }}
        trailing={<View style={styles.menuSpacer} />}
      />
      {isSelected && <View style={styles.outline} />}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 48,
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Keeps the text width of `TaskCard`, so rows do not change height when selection starts.
  menuSpacer: { width: MIN_TARGET_SIZE },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));
