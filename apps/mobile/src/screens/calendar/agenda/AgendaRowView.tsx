import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { SubTaskCard } from '@/components/tasks/SubTaskCard';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Button } from '@/components/ui/Button';
import type { AgendaRow } from '@/lib/calendar/agenda-rows';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { createStyles } from '@/theme/create-styles';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';

import { useIsDropTarget } from '../drag/drag-context';
import { Draggable } from '../drag/Draggable';
import { useDropZone } from '../drag/useDropZone';
import { toTint } from '../item-colors';
import type { CalendarNavigation } from '../useCalendarNavigation';
import { DayHeading } from './DayHeading';
import { ProjectionCard } from './ProjectionCard';

type Props = { row: AgendaRow; navigation: CalendarNavigation; isMultiDay: boolean };

/** Each row accepts a task that is dragged from another day. */
export const AgendaRowView = memo(function AgendaRowView(props: Props): ReactNode {
  const { row, isMultiDay } = props;
  const styles = useStyles();
  const viewRef = useRef<View>(null);
  const isDropTarget = useIsDropTarget('day', row.date);
  useDropZone(viewRef, {
    // A row can scroll beneath a date grid.
    layer: 'back',
    findTarget: (_, { item }) =>
      item.dueDate === row.date ? null : { kind: 'day', date: row.date },
  });

  return (
    <View ref={viewRef} style={[styles.row, isMultiDay && isDropTarget && styles.dropTarget]}>
      {renderContent(props)}
    </View>
  );
});

function renderContent({ row, navigation, isMultiDay }: Props): ReactNode {
  if (row.type === 'heading') {
    return (
      <DayHeading day={row.day} isMultiDay={isMultiDay} onOpenHourGrid={navigation.openHourGrid} />
    );
  }
  if (row.type === 'more') {
    const label = formatCount(row.hiddenCount, 'more task');
    return (
      <Button
        variant="text"
        label={label}
        accessibleName={`${label} on ${formatDate(row.date, 'long')}`}
        onPress={() => navigation.openAgenda(row.date)}
      />
    );
  }

  const { item } = row;
  if (item.kind === 'subTask') return <SubTaskCard subTask={item.subTask} />;
  if (item.kind === 'projection') return <ProjectionCard item={item} />;
  return (
    // A mouse must also hold the card, because an immediate sideways drag is a swipe.
    <Draggable item={item} activation="longPress">
      <TaskCard task={item.task} impliedDate={row.date} />
    </Draggable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: PAGE_GUTTER, paddingVertical: spacing.xs },
  dropTarget: { backgroundColor: toTint(colors.accent) },
}));
