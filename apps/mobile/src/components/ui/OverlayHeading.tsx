import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { useOverlayFocus } from './useOverlayFocus';

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'maxScale' | 'numberOfLines'> & {
  title: string;
  style?: StyleProp<ViewStyle>;
};

/** The title of a sheet or dialog, where a screen reader starts. */
export function OverlayHeading({ title, style, ...textProps }: Props): ReactNode {
  const headingRef = useOverlayFocus(title);
  return (
    <View ref={headingRef} accessible role="heading" aria-level={2} style={style}>
      <Text {...textProps}>{title}</Text>
    </View>
  );
}
