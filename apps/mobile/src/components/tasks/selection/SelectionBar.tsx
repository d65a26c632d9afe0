import { type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showToast } from '@/lib/feedback/toast';
import { useToastClearance } from '@/lib/feedback/toast-clearance';
import { formatCount } from '@/lib/format/quantities';
import { listSelectableTasks } from '@/lib/lists/selectable-tasks';
import { ScreenVisibilityContext } from '@/lib/navigation/screen-visibility';
import { subscribeToBackKey } from '@/lib/platform/back-key';
import type { TaskSection } from '@/lib/tasks/task-summaries';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, PAGE_GUTTER, radius, shadows, spacing } from '@/theme/tokens';

import type { TaskSelection } from './useTaskSelection';

export type SelectionBarProps = {
  selection: TaskSelection;
  /** The sections that Select all covers. */
  sections: readonly TaskSection[];
  /** The bottom safe-area inset, on screens that have no tab bar below them. */
  bottomInset?: number;
};

/** The bar does not scroll, so larger text would leave no room for the list. */
const MAX_TEXT_SCALE = 1.6;
const MAX_SINGLE_LINE_SCALE = 1.4;

/** Sits below a list in selection mode: the count, Select all and `actions`. */
export function SelectionBar({
  selection,
  sections,
  bottomInset = 0,
  actions,
}: SelectionBarProps & { actions: readonly MenuItem[] }): ReactNode {
  const styles = useStyles();
  const database = useDatabase();
  const [totalCount, setTotalCount] = useState<number>();
  const selectedCount = selection.tasksById.size;
  const areAllSelected = selectedCount === totalCount;
  const isScreenVisible = use(ScreenVisibilityContext);
  const reportLayout = useToastClearance(spacing.md);

  useEffect(
    () => (isScreenVisible ? subscribeToBackKey(selection.endSelection) : undefined),
    [isScreenVisible, selection.endSelection],
  );

  async function selectAll(): Promise<void> {
    try {
      const tasks = await database.read((orm) => listSelectableTasks(orm, sections));
      setTotalCount(tasks.length);
      selection.selectTasks(tasks);
    } catch {
      showToast({ message: 'The tasks could not be selected. Try again.', isError: true });
    }
  }

  return (
    <Card onLayout={reportLayout} style={[styles.bar, { marginBottom: bottomInset + spacing.md }]}>
      <View style={styles.header}>
        <IconButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
        <Text aria-live="polite" variant="heading" maxScale={MAX_TEXT_SCALE} style={styles.count}>
          {formatCount(selectedCount, 'selected', 'selected')}
        </Text>
        <Button
          variant="text"
          maxScale={MAX_TEXT_SCALE}
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={areAllSelected ? () => selection.selectTasks([]) : selectAll}
        />
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : 'accent';
          return (
            <Touchable
              key={label}
              label={label}
              disabled={selectedCount === 0}
              onPress={onPress}
              style={styles.action}
            >
              <Icon name={icon} color={color} />
              <Text variant="caption" color={color} maxScale={MAX_TEXT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  bar: { marginHorizontal: PAGE_GUTTER, borderRadius: radius.xl, boxShadow: shadows.floating },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: 2,
  },
  count: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  action: {
    flexGrow: 1,
    // Four actions that do not fit on one line wrap in pairs.
    minWidth: fontScale > MAX_SINGLE_LINE_SCALE ? '50%' : MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.xl,
  },
}));
