import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

type Props = { label: string; doneCount: number; totalCount: number };

const SIZE = 76;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_SCALE = 1.6;

export function ProgressRing({ label, doneCount, totalCount }: Props): ReactNode {
  const { colors, fontScale } = useTheme();
  const size = SIZE * Math.min(Math.max(fontScale, 1), MAX_SCALE);
  const text = totalCount === 0 ? '—' : `${doneCount}/${totalCount}`;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.max(totalCount, 1)}
      aria-valuenow={doneCount}
      aria-valuetext={totalCount === 0 ? 'No tasks' : `${doneCount} of ${totalCount} done`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...circle} fill={colors.tint} stroke={colors.line} />
          {doneCount > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * doneCount) / totalCount, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant={text.length > 6 ? 'label' : 'heading'} color="accent" maxScale={MAX_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
