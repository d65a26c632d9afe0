import { categoryFieldsSchema } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { toIconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { findOrCreateCategories } from '@/lib/categories/find-or-create';
import { useCategories } from '@/lib/categories/useCategories';

import { NewLabelField } from './NewLabelField';
import type { PickerProps } from './picker-props';
import { useNewLabel } from './useNewLabel';

export function CategoryPicker({ value, onChange }: PickerProps<string | null>): ReactNode {
  const categories = useCategories();
  const hasCategory = categories.some(({ id }) => id === value);
  const newCategory = useNewLabel({
    nameSchema: categoryFieldsSchema.shape.name,
    findOrCreate: findOrCreateCategories,
    onCreate: onChange,
  });
  return (
    <>
      <RowGroup role="radiogroup" aria-label="Category">
        <ChoiceRow
          icon="file-tray-outline"
          label="No category"
          isSelected={!hasCategory}
          onPress={() => onChange(null)}
        />
        {categories.map(({ id, name, icon, color }) => (
          <ChoiceRow
            key={id}
            icon={toIconName(icon)}
            labelColor={color}
            label={name}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </RowGroup>
      <NewLabelField noun="category" form={newCategory} />
    </>
  );
}
