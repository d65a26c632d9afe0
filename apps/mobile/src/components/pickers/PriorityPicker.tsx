import { PRIORITIES, type Priority } from '@fernday/core/constants';
import type { ReactNode } from 'react';

import { PRIORITY_DISPLAY } from '@/components/tasks/priority-display';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';

import type { PickerProps } from './picker-props';

export function PriorityPicker({ value, onChange }: PickerProps<Priority>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label="Priority">
      {PRIORITIES.toReversed().map((priority) => (
        <ChoiceRow
          key={priority}
          icon={PRIORITY_DISPLAY[priority].icon}
          iconColor={PRIORITY_DISPLAY[priority].color}
          label={PRIORITY_DISPLAY[priority].label}
          isSelected={priority === value}
          onPress={() => onChange(priority)}
        />
      ))}
    </RowGroup>
  );
}
