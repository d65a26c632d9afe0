import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { TimeRows } from '@/components/pickers/TimeRows';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { NumberField } from '@/components/ui/NumberField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { WrappingTextField } from '@/components/ui/WrappingTextField';

import { applyValidEdits, toItemFormValues, validateItemForm } from './item-form';
import type { TemplateFormItem } from './template-form';

type Props = {
  item: TemplateFormItem;
  getMenuItems: (editedItem: TemplateFormItem) => MenuItem[];
  /** Receives `item` with every valid edit applied, however the sheet was closed. */
  onClose: (editedItem: TemplateFormItem) => void;
};

const OFFSET_SIGN_OPTIONS = [
  { value: -1, label: 'Before' },
  { value: 0, label: 'On the day' },
  { value: 1, label: 'After' },
];

export function ItemSheet({ item, getMenuItems, onClose }: Props): ReactNode {
  const { values, errors, isValid, setFieldValue, submitForm } = useFormik({
    initialValues: toItemFormValues(item),
    validate: validateItemForm,
    onSubmit: async (formValues) => onClose(applyValidEdits(item, formValues)),
  });
  const { title, offsetSign, dayCount, timeOfDay } = values;
  const editedItem = applyValidEdits(item, values);
  const closeSheet = (): void => onClose(editedItem);

  return (
    <Sheet title="Item" onClose={closeSheet} footer={<Button label="Done" onPress={submitForm} />}>
      <DiscardGuard hasUnsavedEdits={!isValid} />
      <WrappingTextField
        label="Item title"
        value={title}
        error={errors.title}
        onChangeText={(text) => setFieldValue('title', text)}
      />
      <FieldGroup title="Day" error={errors.dayCount}>
        <SegmentedControl
          label="Day"
          options={OFFSET_SIGN_OPTIONS}
          value={offsetSign}
          onChange={(sign) => setFieldValue('offsetSign', sign)}
        />
        {offsetSign !== 0 && (
          <NumberField
            label="Number of days"
            suffix={`${dayCount === '1' ? 'day' : 'days'} ${offsetSign < 0 ? 'before' : 'after'} the start`}
            value={dayCount}
            isInvalid={errors.dayCount !== undefined}
            onChangeText={(text) => setFieldValue('dayCount', text)}
          />
        )}
      </FieldGroup>
      <RowGroup>
        <TimeRows value={timeOfDay} onChange={(time) => setFieldValue('timeOfDay', time)} />
      </RowGroup>
      <Menu items={getMenuItems(editedItem)} onSelect={closeSheet} />
    </Sheet>
  );
}
