import { compact } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/lib/calendar/calendar-items';
import { formatItemTime } from '@/lib/calendar/labels';
import { formatTime } from '@/lib/format/dates';
import { useTheme } from '@/theme/ThemeProvider';
import { textVariants } from '@/theme/tokens';

import { CategorySymbol } from './CategorySymbol';
import { type Density, getChipHeight } from './chip-metrics';
import { getGridTextScale, GRID_MAX_TEXT_SCALE } from './grid-text';

type Props = { item: CalendarItem; density: Density; width: number; height: number };

const VERTICAL_PADDING = 3;
const ICON_SIZE = 12;
const MIN_WIDTHS = { startTime: 44, endTime: 110, categoryName: 200 };

/** The title on as many lines as fit in `height`, then a line of details if there is room. */
export function ItemChipText({ item, density, width, height }: Props): ReactNode {
  const { fontScale } = useTheme();
  const textScale = getGridTextScale(fontScale);
  const lineHeight = textVariants.label.lineHeight * textScale;
  const lineCount = Math.max(Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight), 1);
  const isMultiline = lineCount >= 2;
  const { category } = item;
  const icon = getTitleIcon(item);
  const iconSize = ICON_SIZE * textScale;
  const isQuiet = item.isDone || item.kind === 'projection';
  const details = isMultiline ? listDetails(item, width / textScale) : [];

  return (
    <View style={[styles.texts, { minHeight: getChipHeight(density, fontScale) }]}>
      <Text
        variant={isMultiline ? 'label' : 'caption'}
        color={isQuiet ? 'quiet' : 'text'}
        maxScale={GRID_MAX_TEXT_SCALE}
        numberOfLines={details.length > 0 ? lineCount - 1 : lineCount}
        style={item.isDone && styles.doneTitle}
      >
        {icon && <Icon {...icon} size={iconSize} />}
        {category && <CategorySymbol category={category} size={iconSize} isSolid={!isQuiet} />}
        {(icon ?? category) && ' '}
        {item.title}
      </Text>
      {details.length > 0 && (
        <Text variant="caption" color="quiet" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}

function listDetails(item: CalendarItem, width: number): string[] {
  if (width < MIN_WIDTHS.startTime) return [];
  return compact([
    width >= MIN_WIDTHS.endTime ? formatItemTime(item) : item.dueTime && formatTime(item.dueTime),
    item.kind === 'subTask' && item.subTask.taskTitle,
    width >= MIN_WIDTHS.categoryName && item.category?.name,
  ]);
}

function getTitleIcon(item: CalendarItem): ComponentProps<typeof Icon> | null {
  if (item.kind === 'subTask') return { name: 'return-down-forward', color: 'quiet' };
  if (item.kind !== 'task' || item.isDone) return null;
  if (item.task.urgent) return { name: 'flash', color: 'danger' };
  return item.task.priority === 'high' ? { name: 'flag', color: 'danger' } : null;
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'center', paddingVertical: VERTICAL_PADDING },
  doneTitle: { textDecorationLine: 'line-through' },
});
