import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/palettes';

import type { IconName } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

export type MenuItem = {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  labelColor?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = {
  items: readonly MenuItem[];
  /** Called before the `onPress` of the chosen item. */
  onSelect: () => void;
};

export function Menu({ items, onSelect }: Props): ReactNode {
  return (
    <RowGroup>
      {items.map(({ onPress, ...item }, index) => (
        <Row
          // Two categories can have the same name.
          key={index}
          {...item}
          indicator={null}
          onPress={() => {
            onSelect();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
