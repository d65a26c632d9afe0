import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTER_DURATION_MS, spacing } from '@/theme/tokens';
import { useReducedMotion } from '@/theme/useReducedMotion';

/** A CSS animation runs off the main thread, where `Animated` would render every frame. */
export function FadeIn({ style, ...props }: ComponentPropsWithRef<typeof View>): ReactNode {
  return <View style={[style, !useReducedMotion() && styles.animation]} {...props} />;
}

// `animationKeyframes` is specific to react-native-web, and missing from the style types.
const ANIMATION = {
  animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${spacing.sm}px)` } }],
  animationDuration: `${ENTER_DURATION_MS}ms`,
  animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
};

const styles = StyleSheet.create({ animation: ANIMATION });
