import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

import { ColorField, IconField } from './AppearanceFields';
import type { LabelEntity, LabelTarget } from './label-target';
import { MergeRow } from './MergeRow';
import { useDeleteLabel } from './useDeleteLabel';
import { useLabelForm } from './useLabelForm';

type Props = {
  entity: LabelEntity;
  /** Omit it to create a category or tag. */
  label?: LabelTarget['label'];
  moveItems?: readonly MenuItem[];
  onDeleted?: () => void;
  onClose: () => void;
};

/**
 * The menu of a category or tag, then its form. They share one sheet, which also stays open under
 * the delete dialog, because iOS cannot present a modal while another is being dismissed.
 */
export function LabelSheet({
  entity,
  label,
  moveItems = [],
  onDeleted,
  onClose,
}: Props): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const deleteLabel = useDeleteLabel();
  const form = useLabelForm(entity, label, onClose);
  const { values, errors, setFieldValue } = form;

  function handleDeleted(): void {
    onClose();
    onDeleted?.();
  }

  async function confirmDelete(target: LabelTarget): Promise<void> {
    if (await deleteLabel(target)) handleDeleted();
  }

  function submitForm(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  if (label && !isEditing) {
    return (
      <Sheet title={label.name} onClose={onClose}>
        <RowGroup>
          <Row
            icon="create-outline"
            label="Edit"
            value={entity === 'category' ? 'Name, colour and icon' : 'Name and colour'}
            onPress={() => setIsEditing(true)}
          />
        </RowGroup>
        {moveItems.length > 0 && <Menu items={moveItems} onSelect={onClose} />}
        <MergeRow entity={entity} label={label} onMerged={handleDeleted} />
        <RowGroup>
          <Row
            icon="trash-outline"
            label="Delete"
            isDestructive
            indicator={null}
            onPress={() => void confirmDelete({ entity, label })}
          />
        </RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={`${label ? 'Edit' : 'New'} ${entity}`}
      footer={<Button label="Save" onPress={submitForm} />}
      onClose={onClose}
    >
      <DiscardGuard hasUnsavedEdits={form.dirty} />
      <TextField
        label="Name"
        autoFocus={!label}
        returnKeyType="done"
        value={values.name}
        error={values.name !== '' || form.submitCount > 0 ? errors.name : undefined}
        onChangeText={(name) => setFieldValue('name', name)}
        onSubmitEditing={submitForm}
      />
      <ColorField value={values.color} onChange={(color) => setFieldValue('color', color)} />
      {entity === 'category' && (
        <IconField
          value={values.icon}
          labelColor={values.color}
          onChange={(icon) => setFieldValue('icon', icon)}
        />
      )}
    </Sheet>
  );
}
