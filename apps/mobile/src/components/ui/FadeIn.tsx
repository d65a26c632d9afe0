import { type ComponentPropsWithRef, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, type View } from 'react-native';

import { ENTER_DURATION_MS, spacing } from '@/theme/tokens';
import { useReducedMotion } from '@/theme/useReducedMotion';

/** Fades its children in with a short rise on mount. It avoids reanimated, which loads later. */
export function FadeIn({ style, ...props }: ComponentPropsWithRef<typeof View>): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [spacing.sm, 0] });
  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]} {...props} />;
}
