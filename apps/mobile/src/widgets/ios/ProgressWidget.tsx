import { Gauge, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps } from './timeline';

/** The widget extension evaluates this function alone, so it can use no helper or outer constant. */
export function ProgressWidget(
  { snapshot }: WidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const isDark = environment.colorScheme === 'dark';
  if (!snapshot) {
    return (
      <VStack modifiers={[containerBackground(isDark ? 'black' : 'white', 'widget')]}>
        <Text>Open Fernday to see your progress</Text>
      </VStack>
    );
  }

  const colors = isDark ? snapshot.colors.dark : snapshot.colors.light;
  const { fraction, text } = snapshot.progress;

  // A widget does not draw the children of a Gauge, so the text is stacked over it.
  return (
    <ZStack
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(snapshot.progress.accessibilityLabel),
        containerBackground(colors.card, 'widget'),
        widgetURL(snapshot.urls.today),
      ]}
    >
      <Gauge
        value={fraction}
        modifiers={[gaugeStyle('circularCapacity'), tint(colors.accent), scaleEffect(1.9)]}
      />
      <VStack spacing={0} modifiers={[frame({ maxWidth: 76 })]}>
        <Text
          modifiers={[
            font({ size: 24, weight: 'bold' }),
            foregroundStyle(colors.accent),
            lineLimit(1),
            minimumScaleFactor(0.5),
          ]}
        >
          {text}
        </Text>
        <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.quiet)]}>Today</Text>
      </VStack>
    </ZStack>
  );
}
