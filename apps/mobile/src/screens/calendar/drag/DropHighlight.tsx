import type { CalendarDate } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

import { useIsDropTarget } from './drag-context';

type Props = { kind: 'day' | 'allDay'; date: CalendarDate };

/** Fills its parent while a drop would land there. */
export function DropHighlight({ kind, date }: Props): ReactNode {
  const styles = useStyles();
  const isDropTarget = useIsDropTarget(kind, date);
  return isDropTarget && <View testID="drop-highlight" style={styles.highlight} />;
}

const useStyles = createStyles(({ colors }) => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));
