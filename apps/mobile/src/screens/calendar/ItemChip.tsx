import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { openMenu } from '@/components/tasks/task-sheets';
import { useOptimisticValue } from '@/components/tasks/useOptimisticValue';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarItem, SubTaskItem, TaskItem } from '@/lib/calendar/calendar-items';
import { describeItem } from '@/lib/calendar/labels';
import { useItemActions } from '@/lib/calendar/useItemActions';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

import { CHIP_RADIUS, type Density, DENSE_TARGET_SIZE, getChipHeight } from './chip-metrics';
import { Draggable } from './drag/Draggable';
import { getGridTextScale } from './grid-text';
import { getCategoryColor, toTint } from './item-colors';
import { ItemChipText } from './ItemChipText';
import { openItem } from './open-item';
import { useItemMenu } from './useItemMenu';

type Props = {
  item: CalendarItem;
  density: Density;
  /** The space that the chip has. The text and controls that fit are drawn. */
  width?: number;
  height?: number;
};

const CHECKBOX_MIN_WIDTH = 200;
const MENU_MIN_WIDTH: Record<Density, number> = { regular: 140, dense: 110 };

/** An item in a month cell or on the hour grid. A long press drags a task or opens its menu. */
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
  const fitsCheckbox = density === 'regular' && width / textScale >= CHECKBOX_MIN_WIDTH;
  const fitsMenu = width / textScale >= MENU_MIN_WIDTH[density];
  const isProjection = item.kind === 'projection';
  const openItemMenu = (): void => openMenu(item.title, menuItems);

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
        onPress={() => openItem(item)}
        style={[styles.body, fitsCheckbox && !isProjection && styles.bodyAfterCheckbox]}
        {...getAccessibilityActionProps(menuItems)}
      >
        <ItemChipText item={item} density={density} height={chipHeight} width={width} />
      </Touchable>
      {fitsMenu && menuItems.length > 0 && (
        <IconButton
          icon="ellipsis-vertical"
          iconSize={density === 'dense' ? 14 : 18}
          color="quiet"
          label={`Actions for ${item.title}`}
          onPress={openItemMenu}
          style={density === 'dense' && styles.denseMenu}
        />
      )}
    </View>
  );

  if (item.kind !== 'task') return chip;
  return (
    <Draggable item={item} activation="longPressOrMouse" onLongPress={openItemMenu}>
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
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CHIP_RADIUS,
    opacity: 0.6,
  },
  done: { opacity: 0.45 },
  checkbox: { height: MIN_TARGET_SIZE, flexDirection: 'row', paddingLeft: 2 },
  body: { flex: 1, paddingLeft: spacing.sm, paddingRight: 2 },
  bodyAfterCheckbox: { paddingLeft: 0 },
  denseMenu: { width: DENSE_TARGET_SIZE, height: DENSE_TARGET_SIZE },
}));
