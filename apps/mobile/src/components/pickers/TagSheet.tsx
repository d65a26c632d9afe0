import { tagFieldsSchema } from '@fernday/core/records';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { findOrCreateTags } from '@/lib/tags/find-or-create';
import { useTags } from '@/lib/tags/useTags';

import { NewLabelField } from './NewLabelField';
import { useNewLabel } from './useNewLabel';

type Props = {
  tagIds: string[];
  error?: string;
  /** Called after each tag is selected or deselected. */
  onChange: (tagIds: string[]) => void;
  onClose: () => void;
};

export function TagSheet({ tagIds, error, onChange, onClose }: Props): ReactNode {
  const tags = useTags();
  const newTag = useNewLabel({
    nameSchema: tagFieldsSchema.shape.name,
    findOrCreate: findOrCreateTags,
    onCreate: (id) => onChange(union(tagIds, [id])),
  });

  /** Also adds a tag that was typed but not submitted. */
  async function finishEditing(): Promise<void> {
    if (newTag.name.trim() === '' || (await newTag.createLabel())) onClose();
  }

  return (
    <Sheet
      title="Tags"
      onClose={onClose}
      footer={
        <>
          <FieldError message={error} />
          <Button label="Done" onPress={finishEditing} />
        </>
      }
    >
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
      <NewLabelField noun="tag" form={newTag} />
    </Sheet>
  );
}
