import type { CalendarDate } from '@fernday/core/dates';
import type { TemplateItem } from '@fernday/core/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from '@/components/ui/FieldGroup';
import { Text } from '@/components/ui/Text';
import { formatDue } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { toSubTaskDraft } from '@/lib/templates/commands';
import { useToday } from '@/lib/time/current-time';
import { spacing } from '@/theme/tokens';

type Props = { items: readonly TemplateItem[]; startDate: CalendarDate };

const MAX_LINE_COUNT = 8;

/** Lists the sub-tasks that `items` become, with their dates. */
export function SubTaskPreview({ items, startDate }: Props): ReactNode {
  const today = useToday();
  if (items.length === 0) return null;

  const subTasks = items.slice(0, MAX_LINE_COUNT).map((item) => toSubTaskDraft(item, startDate));
  const hiddenCount = items.length - subTasks.length;
  return (
    <FieldGroup
      title={formatCount(items.length, 'sub-task')}
      hint={hiddenCount > 0 ? `and ${hiddenCount} more` : undefined}
    >
      {subTasks.map(({ title, dueDate, dueTime = null }, index) => (
        <View key={index} style={styles.line}>
          <Text variant="detail" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {dueDate && (
            <Text variant="detail" color={dueDate < today ? 'danger' : 'quiet'} style={styles.date}>
              {formatDue(dueDate, dueTime, today)}
              {dueDate < today && ' · Overdue'}
            </Text>
          )}
        </View>
      ))}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  date: { flexShrink: 1 },
});
