import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { listRoutines, ROUTINE_TABLES } from '@/lib/insights/routines';

import { RoutineCard } from './RoutineCard';

const PAGE_SIZE = 6;

export function RoutinesPanel(): ReactNode {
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
      {routines?.slice(0, visibleCount).map((routine) => (
        <RoutineCard key={routine.seriesId} routine={routine} />
      ))}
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
