import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { BUILT_IN_LISTS } from '@/components/lists/built-in-lists';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useLabels } from '@/lib/labels/useLabels';
import { useOpenCounts } from '@/lib/lists/useOpenCounts';

import { CategoriesPanel } from './CategoriesPanel';
import { ListRow } from './ListRow';
import { SearchButton } from './SearchButton';
import { TagsPanel } from './TagsPanel';

export function ListsScreen(): ReactNode {
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const refreshControl = useSyncRefreshControl();
  const labelsQuery = useLabels();
  const countsQuery = useOpenCounts();
  const labels = labelsQuery.data;
  const openCounts = countsQuery.data;

  return (
    <Screen>
      <ScreenScrollView ref={scrollViewRef} refreshControl={refreshControl}>
        <HeaderCard title="Lists">
          <SearchButton />
        </HeaderCard>
        {labels && openCounts ? (
          <>
            <RowGroup>
              {BUILT_IN_LISTS.map((list) => (
                <ListRow key={list.id} list={list} icon={list.icon} openCounts={openCounts} />
              ))}
            </RowGroup>
            <CategoriesPanel
              categories={labels.categories}
              openCounts={openCounts}
              scrollViewRef={scrollViewRef}
            />
            <TagsPanel tags={labels.tags} openCounts={openCounts} />
            <RowGroup>
              <Row
                icon="copy-outline"
                label="Templates"
                onPress={() => router.navigate('/templates')}
              />
              <Row icon="trash-outline" label="Trash" onPress={() => router.navigate('/trash')} />
            </RowGroup>
          </>
        ) : (
          <QueryStatus query={labels ? countsQuery : labelsQuery} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
