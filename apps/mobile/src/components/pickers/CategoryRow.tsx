import type { ReactNode } from 'react';

import { toIconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useCategories } from '@/lib/categories/useCategories';

type Props = { categoryId: string | null; onPress: () => void };

/** The form row that opens `CategoryPicker`. */
export function CategoryRow({ categoryId, onPress }: Props): ReactNode {
  const category = useCategories().find(({ id }) => id === categoryId);
  return (
    <Row
      icon={category ? toIconName(category.icon) : 'folder-outline'}
      labelColor={category?.color}
      label="Category"
      value={category?.name ?? 'None'}
      onPress={onPress}
    />
  );
}
