import type { Category } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelSheet } from '@/components/lists/LabelSheet';
import { toIconName } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Menu';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { getMoveMenuItems, type ScrollViewRef, SortableRows } from '@/components/ui/SortableRows';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { reorderCategory } from '@/lib/lists/commands';
import type { OpenCounts } from '@/lib/lists/queries';

import { ListRow } from './ListRow';
import { NewLabelButton } from './NewLabelButton';
import { StarterCategories } from './StarterCategories';

type Props = { categories: Category[]; openCounts: OpenCounts; scrollViewRef: ScrollViewRef };

export function CategoriesPanel({ categories, openCounts, scrollViewRef }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [menuCategory, setMenuCategory] = useState<Category | null>(null);

  function moveCategory({ id }: Category, toIndex: number): void {
    void runCommand((transaction) => reorderCategory(transaction, id, toIndex));
  }

  function getMoveItems(category: Category): MenuItem[] {
    const index = categories.findIndex(({ id }) => id === category.id);
    return getMoveMenuItems(index, categories.length, (toIndex) => moveCategory(category, toIndex));
  }

  return (
    <Panel title="Categories" action={<NewLabelButton entity="category" />}>
      {categories.length > 0 && (
        <RowGroup testID="categories">
          <SortableRows
            items={categories}
            scrollViewRef={scrollViewRef}
            onMove={moveCategory}
            renderItem={(category) => (
              <View style={styles.row}>
                <ListRow
                  list={category}
                  icon={toIconName(category.icon)}
                  openCounts={openCounts}
                  moveItems={getMoveItems(category)}
                  onOpenMenu={() => setMenuCategory(category)}
                />
              </View>
            )}
          />
        </RowGroup>
      )}
      <StarterCategories categories={categories} />
      {menuCategory && (
        <LabelSheet
          entity="category"
          label={menuCategory}
          moveItems={getMoveItems(menuCategory)}
          onClose={() => setMenuCategory(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The row's divider overlaps the one that `SortableRows` draws.
  row: { flex: 1, marginTop: -1 },
});
