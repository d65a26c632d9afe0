import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Text } from '@/components/ui/Text';
import { type AgendaRow, createAgendaRows } from '@/lib/calendar/agenda-rows';
import { getDayRange } from '@/lib/calendar/periods';
import { useCalendarDays } from '@/lib/calendar/useCalendarDays';
import { spacing } from '@/theme/tokens';

import { AgendaList, type AgendaListProps } from './AgendaList';

type Props = Pick<AgendaListProps, 'date' | 'navigation' | 'header' | 'dateGrid' | 'dropGrid'>;

const PAGE_SIZE = 50;

/** All the items of `date`, loaded as the list scrolls. */
export function DayAgenda(props: Props): ReactNode {
  const { date } = props;
  const listRef = useRef<FlashListRef<AgendaRow>>(null);
  const [paging, setPaging] = useState({ date, itemLimit: PAGE_SIZE });
  const itemLimit = paging.date === date ? paging.itemLimit : PAGE_SIZE;
  const query = useCalendarDays(getDayRange(date), { timed: itemLimit, allDay: itemLimit });
  const day = query.data?.[0];
  const rows = useMemo(
    () => (day ? createAgendaRows(day, itemLimit).filter((row) => row.type !== 'more') : []),
    [day, itemLimit],
  );

  function loadNextPage(): void {
    if (day && day.itemCount > itemLimit && !query.isPlaceholderData) {
      setPaging({ date, itemLimit: itemLimit + PAGE_SIZE });
    }
  }

  return (
    <AgendaList
      {...props}
      listRef={listRef}
      rows={rows}
      footer={
        query.isSuccess ? day?.itemCount === 0 && <EmptyDay /> : <QueryStatus query={query} />
      }
      onEndReached={loadNextPage}
    />
  );
}

// `EmptyState` is too tall to be seen below a month grid.
function EmptyDay(): ReactNode {
  return (
    <Card surface="panel" style={styles.emptyCard}>
      <Icon name="leaf-outline" size={26} />
      <View style={styles.emptyTexts}>
        <Text variant="bodyStrong">Nothing planned</Text>
        <Text variant="detail" color="quiet">
          Add a task for this day, or hold one on another day and drag it to this date.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.md,
  },
  emptyTexts: { flex: 1, gap: 2 },
});
