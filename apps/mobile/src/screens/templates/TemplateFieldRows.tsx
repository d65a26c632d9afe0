import { type ReactNode, useState } from 'react';

import { CategoryPicker } from '@/components/pickers/CategoryPicker';
import { CategoryRow } from '@/components/pickers/CategoryRow';
import { PriorityPicker } from '@/components/pickers/PriorityPicker';
import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

import type { TemplateFormValues } from './template-form';

type Props = { values: TemplateFormValues; onChange: (patch: Partial<TemplateFormValues>) => void };

export function TemplateFieldRows({ values, onChange }: Props): ReactNode {
  const [sheetName, setSheetName] = useState<'category' | 'priority' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const { icon, label, color } = PRIORITY_DISPLAY[values.priority];

  function pickValue(patch: Partial<TemplateFormValues>): void {
    onChange(patch);
    closeSheet();
  }

  return (
    <>
      <RowGroup>
        <CategoryRow categoryId={values.categoryId} onPress={() => setSheetName('category')} />
        <Row
          icon={icon}
          iconColor={values.priority === 'none' ? undefined : color}
          label="Priority"
          value={label}
          onPress={() => setSheetName('priority')}
        />
      </RowGroup>
      {sheetName === 'category' && (
        <Sheet title="Category" onClose={closeSheet}>
          <CategoryPicker
            value={values.categoryId}
            onChange={(categoryId) => pickValue({ categoryId })}
          />
        </Sheet>
      )}
      {sheetName === 'priority' && (
        <Sheet title="Priority" onClose={closeSheet}>
          <PriorityPicker
            value={values.priority}
            onChange={(priority) => pickValue({ priority })}
          />
        </Sheet>
      )}
    </>
  );
}
