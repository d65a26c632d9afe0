import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { listRoutines, ROUTINE_TABLES } from '@/lib/insights/routines';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { RoutineCard } from './RoutineCard';

const PAGE_SIZE = 6;
const MIN_CARD_WIDTH = 280;

export function RoutinesPanel(): ReactNode {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useLiveQuery({
    queryKey: ['routines'],
    tables: ROUTINE_TABLES,
    query: listRoutines,
  });
  const routines = query.data;

  return (
    <Panel title="Routines">
      {!routines && <QueryStatus query={query} />}
      {routines?.length === 0 && (
        <Text variant="detail" color="quiet">
          Set a task to repeat, and its runs will show up here.
        </Text>
      )}
      <View style={styles.grid}>
        {routines?.slice(0, visibleCount).map((routine) => (
          <View key={routine.seriesId} style={[styles.column, styles.cell]}>
            <RoutineCard routine={routine} />
          </View>
        ))}
        {/* Keeps an odd last card as wide as the others. */}
        <View style={styles.column} />
      </View>
      {routines && routines.length > visibleCount && (
        <Button
          label="Show more routines"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: -spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH * fontScale },
  cell: { marginTop: spacing.md },
}));
