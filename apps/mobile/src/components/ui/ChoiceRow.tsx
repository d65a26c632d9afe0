import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

type Props = Pick<
  RowProps,
  'label' | 'icon' | 'iconColor' | 'labelColor' | 'description' | 'value' | 'control'
> & {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

export function ChoiceRow({ role = 'radio', isSelected, ...props }: Props): ReactNode {
  const icon = INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Row
      role={role}
      aria-checked={isSelected}
      indicator={<Icon name={icon} color={isSelected ? 'accent' : 'outline'} />}
      {...props}
    />
  );
}
