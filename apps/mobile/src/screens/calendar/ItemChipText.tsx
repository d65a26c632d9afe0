import { compact } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CalendarItem } from '@/lib/calendar/calendar-items';
import { formatItemTime } from '@/lib/calendar/labels';
import { useTheme } from '@/theme/ThemeProvider';
import { textVariants } from '@/theme/tokens';

import { type Density, getChipHeight } from './chip-metrics';
import { getGridTextScale, GRID_MAX_TEXT_SCALE } from './grid-text';

type Props = { item: CalendarItem; density: Density; height: number; hasCategoryName: boolean };

const VERTICAL_PADDING = 3;

/** The title on as many lines as fit in `height`, then a line of details if there is room. */
export function ItemChipText({ item, density, height, hasCategoryName }: Props): ReactNode {
  const { fontScale } = useTheme();
  const lineHeight = textVariants.label.lineHeight * getGridTextScale(fontScale);
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const isMultiline = lineCount >= 2;
  const icon = getTitleIcon(item);
  const details = compact([
    formatItemTime(item),
    item.kind === 'subTask' && item.subTask.taskTitle,
    hasCategoryName && item.category?.name,
  ]);

  return (
    <View style={[styles.texts, { minHeight: getChipHeight(density, fontScale) }]}>
      <Text
        variant={isMultiline ? 'label' : 'caption'}
        color={item.isDone || item.kind === 'projection' ? 'quiet' : 'text'}
        maxScale={GRID_MAX_TEXT_SCALE}
        numberOfLines={isMultiline ? lineCount - 1 : 1}
        style={item.isDone && styles.doneTitle}
      >
        {icon && <Icon {...icon} size={12} />}
        {icon && ' '}
        {item.title}
      </Text>
      {isMultiline && details.length > 0 && (
        <Text variant="caption" color="quiet" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      )}
    </View>
  );
}

function getTitleIcon(item: CalendarItem): ComponentProps<typeof Icon> | null {
  if (item.kind === 'subTask') return { name: 'return-down-forward', color: 'quiet' };
  const isUrgent = item.kind === 'task' && item.task.urgent && !item.isDone;
  return isUrgent ? { name: 'flash', color: 'danger' } : null;
}

const styles = StyleSheet.create({
  texts: { justifyContent: 'center', paddingVertical: VERTICAL_PADDING },
  doneTitle: { textDecorationLine: 'line-through' },
});
