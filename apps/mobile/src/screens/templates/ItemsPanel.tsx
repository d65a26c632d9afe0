import type { TemplateItem } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MetadataLine } from '@/components/tasks/MetadataLine';
import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import { AddItemRow } from '@/components/ui/AddItemRow';
import type { MenuItem } from '@/components/ui/Menu';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { getMoveMenuItems, type ScrollViewRef, SortableRows } from '@/components/ui/SortableRows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { spacing } from '@/theme/tokens';

import { ItemSheet } from './ItemSheet';
import { appendNewItem, type TemplateFormItem, type TemplateFormValues } from './template-form';

type Props = {
  values: TemplateFormValues;
  newItemError: string | undefined;
  scrollViewRef: ScrollViewRef;
  onChange: (patch: Partial<TemplateFormValues>) => void;
};

export function ItemsPanel({ values, newItemError, scrollViewRef, onChange }: Props): ReactNode {
  const [editedId, setEditedId] = useState<string | null>(null);
  const { items } = values;
  const editedIndex = items.findIndex(({ id }) => id === editedId);
  const editedItem = items[editedIndex];

  const listOtherItems = (item: TemplateFormItem): TemplateFormItem[] =>
    items.filter(({ id }) => id !== item.id);

  /** Replaces the item that has the same id, and places it at `index`. */
  function putItem(item: TemplateFormItem, index: number): void {
    const others = listOtherItems(item);
    onChange({ items: [...others.slice(0, index), item, ...others.slice(index)] });
  }

  function getMenuItems(item: TemplateFormItem, index: number): MenuItem[] {
    const removeItem = (): void => onChange({ items: listOtherItems(item) });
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
    <Panel title="Items">
      <RowGroup>
        <SortableRows
          items={items}
          renderItem={renderItem}
          onMove={putItem}
          scrollViewRef={scrollViewRef}
        />
        <AddItemRow
          noun="item"
          value={values.newItemTitle}
          error={newItemError}
          onChangeText={(newItemTitle) => onChange({ newItemTitle })}
          onSubmit={() => onChange(appendNewItem(values))}
        />
      </RowGroup>
      <Text variant="detail" color="quiet">
        Each item becomes a sub-task. Open one to give it a time, or a day before or after the
        start.
      </Text>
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
    </Panel>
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
