import type { Category } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { toIconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { getDefaultLabelColor } from '@/lib/labels/colors';
import { type CategoryDraft, createCategory } from '@/lib/lists/commands';
import { isSameName } from '@/lib/lists/names';

const STARTERS: CategoryDraft[] = [
  { name: 'Personal', icon: 'person-outline' },
  { name: 'Work', icon: 'briefcase-outline' },
  { name: 'Shopping', icon: 'cart-outline' },
  { name: 'Study', icon: 'school-outline' },
  { name: 'Habits', icon: 'heart-outline' },
  { name: 'Travel', icon: 'airplane-outline' },
  { name: 'Bills', icon: 'card-outline' },
  { name: 'Events', icon: 'gift-outline' },
].map((starter, index) => ({ ...starter, color: getDefaultLabelColor(index) }));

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
