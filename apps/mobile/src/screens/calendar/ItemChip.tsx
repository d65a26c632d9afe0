import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { openMenu } from '@/components/tasks/task-sheets';
import { useOptimisticValue } from '@/components/tasks/useOptimisticValue';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarItem, SubTaskItem, TaskItem } from '@/lib/calendar/calendar-items';
import { describeItem, formatItemTime } from '@/lib/calendar/labels';
import { useItemActions } from '@/lib/calendar/useItemActions';
import { openTask } from '@/lib/navigation/open-task';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TARGET_SIZE, spacing, textVariants } from '@/theme/tokens';

import { Draggable } from './drag/Draggable';
import { getGridTextScale, GRID_MAX_TEXT_SCALE } from './grid-text';
import { getCategoryColor, toTint } from './item-colors';
import { useItemMenu } from './useItemMenu';

/** `dense` is for grids of seven columns. */
export type Density = 'regular' | 'dense';

type Props = {
  item: CalendarItem;
  density: Density;
  /** The space that the chip has. The text and controls that fit are drawn. */
  width?: number;
  height?: number;
};

export const CHIP_GAP = 2;
export const CHIP_RADIUS = 6;
const DENSE_TARGET_SIZE = 24;
const BORDER_WIDTH = 1;
const CHECKBOX_MIN_WIDTH = 220;
const MENU_MIN_WIDTH: Record<Density, number> = { regular: 140, dense: 110 };

export function getChipHeight(density: Density, fontScale: number): number {
  return density === 'dense' ? DENSE_TARGET_SIZE * getGridTextScale(fontScale) : MIN_TARGET_SIZE;
}

/** An item in a month cell or on the hour grid. A task can be dragged. */
export const ItemChip = memo(function ItemChip({
  item,
  density,
  width = 0,
  height,
}: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const menuItems = useItemMenu(item);
  const color = getCategoryColor(item.category, theme);

  const textScale = getGridTextScale(theme.fontScale);
  const chipHeight = height ?? getChipHeight(density, theme.fontScale);
  const lineCount = Math.floor(chipHeight / (textVariants.label.lineHeight * textScale + 2));
  const fitsCheckbox = density === 'regular' && width / textScale >= CHECKBOX_MIN_WIDTH;
  const fitsMenu = width / textScale >= MENU_MIN_WIDTH[density];
  const isProjection = item.kind === 'projection';

  const chip = (
    <View style={[styles.chip, { height: chipHeight }]}>
      <View
        style={[
          styles.background,
          { borderColor: color },
          isProjection ? styles.projected : [styles.stored, { backgroundColor: toTint(color) }],
          item.isDone && styles.done,
        ]}
      />
      {fitsCheckbox && !isProjection && (
        <View style={styles.checkbox}>
          <ItemCheckbox item={item} />
        </View>
      )}
      <Touchable
        label={describeItem(item)}
        onPress={() => openTask(item.taskId)}
        style={[styles.body, fitsCheckbox && !isProjection && styles.bodyAfterCheckbox]}
        {...getAccessibilityActionProps(menuItems)}
      >
        <View style={[styles.texts, { minHeight: getChipHeight(density, theme.fontScale) }]}>
          <ItemTexts item={item} density={density} lineCount={lineCount} />
        </View>
      </Touchable>
      {fitsMenu && menuItems.length > 0 && (
        <IconButton
          icon="ellipsis-vertical"
          iconSize={density === 'dense' ? 14 : 18}
          color="quiet"
          label={`Actions for ${item.title}`}
          onPress={() => openMenu(item.title, menuItems)}
          style={density === 'dense' && styles.denseMenu}
        />
      )}
    </View>
  );

  if (item.kind !== 'task') return chip;
  return (
    <Draggable item={item} activation="longPressOrMouse">
      {chip}
    </Draggable>
  );
});

function ItemCheckbox({ item }: { item: TaskItem | SubTaskItem }): ReactNode {
  const { setItemDone } = useItemActions();
  const [isDone, setIsDone] = useOptimisticValue(item, item.isDone, (value) =>
    setItemDone(item, value),
  );
  return <Checkbox label={item.title} isChecked={isDone} onChange={setIsDone} />;
}

function ItemTexts({
  item,
  density,
  lineCount,
}: Pick<Props, 'item' | 'density'> & { lineCount: number }): ReactNode {
  const styles = useStyles();
  const details = compact([
    formatItemTime(item),
    item.kind === 'subTask' && item.subTask.taskTitle,
    density === 'regular' && item.category?.name,
  ]);
  return (
    <>
      <Text
        variant={density === 'dense' && lineCount < 2 ? 'caption' : 'label'}
        color={item.isDone || item.kind === 'projection' ? 'quiet' : 'text'}
        maxScale={GRID_MAX_TEXT_SCALE}
        numberOfLines={Math.max(lineCount - 1, 1)}
        style={item.isDone && styles.doneTitle}
      >
        <ItemIcon item={item} />
        {item.title}
      </Text>
      {lineCount >= 2 && details.length > 0 && (
        <Text variant="caption" color="quiet" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      )}
    </>
  );
}

function ItemIcon({ item }: { item: CalendarItem }): ReactNode {
  if (item.kind === 'subTask') {
    return (
      <>
        <Icon name="return-down-forward" size={12} color="quiet" />{' '}
      </>
    );
  }
  if (item.kind === 'task' && item.task.urgent && !item.isDone) {
    return (
      <>
        <Icon name="flash" size={12} color="danger" />{' '}
      </>
    );
  }
  return null;
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: CHIP_RADIUS,
    backgroundColor: colors.card,
  },
  background: { position: 'absolute', inset: 0 },
  stored: { borderLeftWidth: 3 },
  projected: {
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderRadius: CHIP_RADIUS,
    opacity: 0.6,
  },
  done: { opacity: 0.45 },
  checkbox: { height: MIN_TARGET_SIZE, flexDirection: 'row', paddingLeft: 2 },
  body: { flex: 1, paddingLeft: spacing.sm, paddingRight: 2 },
  bodyAfterCheckbox: { paddingLeft: 0 },
  texts: { justifyContent: 'center', paddingVertical: 3 },
  doneTitle: { textDecorationLine: 'line-through' },
  denseMenu: { width: DENSE_TARGET_SIZE, height: DENSE_TARGET_SIZE },
}));
