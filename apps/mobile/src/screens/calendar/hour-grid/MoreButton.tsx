import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/format/quantities';
import { createStyles } from '@/theme/create-styles';

import { CHIP_RADIUS } from '../chip-metrics';
import { GRID_MAX_TEXT_SCALE } from '../grid-text';

type Props = Pick<TouchableProps, 'onPress' | 'style'> & {
  hiddenCount: number;
  /** Completes the accessible name, such as "on Friday 8 January". */
  description: string;
};

/** Stands in for the items that do not fit on the grid. */
export function MoreButton({ hiddenCount, description, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={`${formatCount(hiddenCount, 'more task')} ${description}`}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Text variant="label" color="accent" maxScale={GRID_MAX_TEXT_SCALE} numberOfLines={1}>
        +{hiddenCount}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CHIP_RADIUS,
    backgroundColor: colors.tint,
  },
}));
