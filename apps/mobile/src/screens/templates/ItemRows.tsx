import type { TemplateItem } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MetadataLine } from '@/components/tasks/MetadataLine';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import type { MenuItem } from '@/components/ui/Menu';
import { PagedSortableRows } from '@/components/ui/PagedSortableRows';
import { getMoveMenuItems, type ScrollViewRef } from '@/components/ui/SortableRows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { spacing } from '@/theme/tokens';

import { ItemSheet } from './ItemSheet';
import type { TemplateFormItem } from './template-form';

type Props = {
  items: TemplateFormItem[];
  scrollViewRef: ScrollViewRef;
  onChange: (items: TemplateFormItem[]) => void;
};

export function ItemRows({ items, scrollViewRef, onChange }: Props): ReactNode {
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedIndex = items.findIndex(({ id }) => id === editedId);
  const editedItem = items[editedIndex];

  const listOtherItems = (item: TemplateFormItem): TemplateFormItem[] =>
    items.filter(({ id }) => id !== item.id);

  /** Replaces the item that has the same id, and places it at `index`. */
  function putItem(item: TemplateFormItem, index: number): void {
    const others = listOtherItems(item);
    onChange([...others.slice(0, index), item, ...others.slice(index)]);
  }

  function getMenuItems(item: TemplateFormItem, index: number): MenuItem[] {
    const removeItem = (): void => onChange(listOtherItems(item));
    return [
      ...getMoveMenuItems(index, items.length, (toIndex) => putItem(item, toIndex)),
      { label: 'Remove item', icon: 'trash-outline', isDestructive: true, onPress: removeItem },
    ];
  }

  function renderItem(item: TemplateFormItem, index: number): ReactNode {
    const text = formatItemSchedule(item);
    return (
      <Touchable
        label={`Edit ${item.title}, ${text}`}
        onPress={() => setEditedId(item.id)}
        style={styles.item}
        {...getAccessibilityActionProps(getMenuItems(item, index))}
      >
        <Text>{item.title}</Text>
        <MetadataLine items={[{ icon: 'calendar-outline', text, description: text }]} />
      </Touchable>
    );
  }

  return (
    <>
      <PagedSortableRows
        items={items}
        renderItem={renderItem}
        onMove={putItem}
        scrollViewRef={scrollViewRef}
      />
      {editedItem && (
        <ItemSheet
          item={editedItem}
          getMenuItems={(item) => getMenuItems(item, editedIndex)}
          onClose={(item) => {
            putItem(item, editedIndex);
            setEditedId(null);
          }}
        />
      )}
    </>
  );
}

function formatItemSchedule({ dayOffset, timeOfDay }: TemplateItem): string {
  const distance = `${formatCount(Math.abs(dayOffset), 'day')} ${dayOffset < 0 ? 'before' : 'after'}`;
  const dayText = dayOffset === 0 ? 'On the day' : distance;
  return timeOfDay === null ? dayText : `${dayText}, ${formatTime(timeOfDay)}`;
}

const styles = StyleSheet.create({
  item: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
