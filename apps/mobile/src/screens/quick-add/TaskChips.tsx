import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useCategories } from '@/lib/categories/useCategories';
import { type DraftUpdate, removeValue } from '@/lib/quick-add/draft';
import type { ResolvedDraft } from '@/lib/quick-add/resolve-draft';
import { useTags } from '@/lib/tags/useTags';
import { useToday } from '@/lib/time/current-time';

import { listChipItems } from './chip-items';
import type { PickerName } from './ChipPicker';

type Props = {
  resolved: ResolvedDraft;
  onOpenPicker: (name: PickerName) => void;
  onChange: (update: DraftUpdate) => void;
};

const EMPTY_CHIPS: { pickerName: PickerName; icon: IconName }[] = [
  { pickerName: 'Date', icon: 'calendar-outline' },
  { pickerName: 'Repeat', icon: 'repeat' },
  { pickerName: 'Priority', icon: 'flag-outline' },
  { pickerName: 'Tags', icon: 'pricetag-outline' },
  { pickerName: 'Category', icon: 'folder-outline' },
  { pickerName: 'Reminder', icon: 'notifications-outline' },
  { pickerName: 'Duration', icon: 'hourglass-outline' },
];

/** The chips that have a value, then one for each picker that has none. */
export function TaskChips({ resolved, onOpenPicker, onChange }: Props): ReactNode {
  const items = listChipItems(resolved, {
    today: useToday(),
    categories: useCategories(),
    tags: useTags(),
  });
  const emptyChips = EMPTY_CHIPS.filter(
    ({ pickerName }) => !items.some((item) => item.pickerName === pickerName),
  );
  return (
    <ChipGroup>
      {items.map((item) => (
        <Chip
          key={item.key}
          isSelected
          icon={item.icon}
          labelColor={item.labelColor}
          label={item.value}
          accessibleName={`${item.name}: ${item.value}`}
          onPress={() => onOpenPicker(item.pickerName)}
          onRemove={() =>
            onChange((draft) => removeValue(draft, item.typedRanges, item.emptyChoices))
          }
        />
      ))}
      {emptyChips.map(({ pickerName, icon }) => (
        <Chip
          key={pickerName}
          icon={icon}
          label={pickerName}
          onPress={() => onOpenPicker(pickerName)}
        />
      ))}
    </ChipGroup>
  );
}
