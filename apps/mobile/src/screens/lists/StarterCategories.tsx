import type { Category } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { toIconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { suggestCategoryIcon } from '@/lib/categories/icons';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { getDefaultLabelColor } from '@/lib/labels/colors';
import { type CategoryDraft, createCategory } from '@/lib/lists/commands';
import { isSameName } from '@/lib/lists/names';

const STARTERS: CategoryDraft[] = [
  'Personal',
  'Work',
  'Shopping',
  'Study',
  'Habits',
  'Travel',
  'Bills',
  'Events',
].map((name, index) => ({
  name,
  icon: suggestCategoryIcon(name),
  color: getDefaultLabelColor(index),
}));

/** A user with more categories than this needs no suggestions. */
const MAX_CATEGORY_COUNT = 3;

export function StarterCategories({ categories }: { categories: readonly Category[] }): ReactNode {
  const { runCommand } = useCommandRunner();
  if (categories.length > MAX_CATEGORY_COUNT) return null;

  const unusedStarters = STARTERS.filter(
    (starter) => !categories.some(({ name }) => isSameName(name, starter.name)),
  );

  return (
    <>
      <Text variant="detail" color="quiet">
        Pick a starter, or make your own.
      </Text>
      <ChipGroup>
        {unusedStarters.map((starter) => (
          <Chip
            key={starter.name}
            label={starter.name}
            accessibleName={`Add ${starter.name}`}
            icon={toIconName(starter.icon)}
            labelColor={starter.color}
            onPress={() => void runCommand((transaction) => createCategory(transaction, starter))}
          />
        ))}
      </ChipGroup>
    </>
  );
}
