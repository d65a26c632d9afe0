import { normalizeSearchText } from '@fernday/core/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { toIconName } from '@/components/ui/Icon';
import { useCategories } from '@/lib/categories/useCategories';
import { useTags } from '@/lib/tags/useTags';

const MAX_LIST_COUNT = 4;

/** Opens the categories and tags whose names contain `terms`, with or without Quick Add's # or @. */
export function MatchingLists({ terms }: { terms: readonly string[] }): ReactNode {
  const lists = [
    ...useCategories().map((category) => ({ ...category, marker: '#' })),
    ...useTags().map((tag) => ({ ...tag, icon: 'pricetag', marker: '@' })),
  ];
  const matchingLists = lists.filter(({ marker, name }) =>
    terms.every((term) => normalizeSearchText(marker + name).includes(term)),
  );
  if (terms.length === 0 || matchingLists.length === 0) return null;

  return (
    <ChipGroup>
      {matchingLists.slice(0, MAX_LIST_COUNT).map(({ id, name, icon, color }) => (
        <Chip
          key={id}
          label={name}
          maxLineCount={1}
          accessibleName={`Open the list ${name}`}
          icon={toIconName(icon)}
          labelColor={color}
          onPress={() => router.navigate(`/list/${id}`)}
        />
      ))}
    </ChipGroup>
  );
}
