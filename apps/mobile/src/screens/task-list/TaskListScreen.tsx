import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useLabels } from '@/lib/labels/useLabels';
import { useToday } from '@/lib/time/current-time';

import { findListDefinition } from './list-definitions';
import { ListView } from './ListView';

export function TaskListScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const labelsQuery = useLabels();
  const labels = labelsQuery.data;
  const list = useMemo(() => findListDefinition(id, today, labels), [id, today, labels]);

  if (list) return <ListView key={list.id} list={list} />;
  return (
    <Screen>
      <NavigationBar title="List" />
      <ScreenScrollView>
        {labels ? (
          <EmptyState
            icon="folder-open-outline"
            title="This list no longer exists"
            message="It may have been deleted on another device."
            action={{ label: 'Open Inbox', onPress: () => router.replace('/list/inbox') }}
          />
        ) : (
          <QueryStatus query={labelsQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
