import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'label' | 'icon' | 'description' | 'disabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which gives it a larger target than the platform's control. */
export function SwitchRow({ isOn, onChange, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      indicator={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
