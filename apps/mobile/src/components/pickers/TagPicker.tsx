import { tagFieldsSchema } from '@fernday/core/records';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { useTags } from '@/lib/tags/useTags';

import { NewLabelField } from './NewLabelField';

type Props = {
  tagIds: string[];
  /** Called after each tag is selected or deselected. */
  onChange: (tagIds: string[]) => void;
};

export function TagPicker({ tagIds, onChange }: Props): ReactNode {
  const tags = useTags();
  return (
    <>
      {tags.length > 0 && (
        <RowGroup>
          {tags.map(({ id, name, color }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              icon="pricetag"
              labelColor={color}
              label={name}
              isSelected={tagIds.includes(id)}
              onPress={() => onChange(xor(tagIds, [id]))}
            />
          ))}
        </RowGroup>
      )}
      <NewLabelField
        noun="tag"
        nameSchema={tagFieldsSchema.shape.name}
        findOrCreate={findOrCreateTags}
        onCreate={(id) => onChange(union(tagIds, [id]))}
      />
    </>
  );
}
