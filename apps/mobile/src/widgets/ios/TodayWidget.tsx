import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetProps } from './timeline';

/** The widget extension evaluates this function alone, so it can use no helper or outer constant. */
export function TodayWidget(
  { snapshot }: WidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const isDark = environment.colorScheme === 'dark';
  if (!snapshot) {
    return (
      <VStack modifiers={[containerBackground(isDark ? 'black' : 'white', 'widget')]}>
        <Text>Open Fernday to see today’s tasks</Text>
      </VStack>
    );
  }

  const colors = isDark ? snapshot.colors.dark : snapshot.colors.light;
  const isLarge = environment.widgetFamily === 'systemLarge';
  // Five rows fill the medium size, so only the large size can follow the system's text size.
  const headingFont = font(
    isLarge ? { textStyle: 'title3', weight: 'bold' } : { size: 16, weight: 'bold' },
  );
  const rowFont = font(isLarge ? { textStyle: 'body' } : { size: 13 });
  const quietText = [rowFont, foregroundStyle(colors.quiet)];

  return (
    <VStack
      alignment="leading"
      spacing={isLarge ? 12 : 3}
      modifiers={[containerBackground(colors.card, 'widget'), widgetURL(snapshot.urls.today)]}
    >
      <HStack spacing={8}>
        <Text modifiers={[headingFont, foregroundStyle(colors.text)]}>Today</Text>
        <Text modifiers={quietText}>{snapshot.openCountText}</Text>
        <Spacer />
        <Link destination={snapshot.urls.add} modifiers={[accessibilityLabel('Add task')]}>
          <Image
            systemName="plus.circle.fill"
            size={isLarge ? 32 : 24}
            color={colors.accent}
            modifiers={[frame({ minWidth: 44, alignment: 'trailing' })]}
          />
        </Link>
      </HStack>
      {snapshot.tasks.length === 0 && <Text modifiers={quietText}>{snapshot.message}</Text>}
      {snapshot.tasks.map((task) => (
        <HStack
          key={task.id}
          spacing={8}
          modifiers={[
            accessibilityElement('ignore'),
            accessibilityLabel(task.detail ? `${task.title}, ${task.detail}` : task.title),
          ]}
        >
          <Image systemName="circle" color={colors.outline} modifiers={[rowFont]} />
          <Text
            modifiers={[
              rowFont,
              foregroundStyle(colors.text),
              lineLimit(isLarge ? 2 : 1),
              privacySensitive(),
            ]}
          >
            {task.title}
          </Text>
          <Spacer />
          <Text
            modifiers={[rowFont, foregroundStyle(task.isOverdue ? colors.danger : colors.quiet)]}
          >
            {task.detail}
          </Text>
        </HStack>
      ))}
      <Spacer minLength={0} />
    </VStack>
  );
}
