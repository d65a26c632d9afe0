import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeProvider';

type Props = { title: string; isDone: boolean };

const BASE_LINE_COUNT = 2;

/** Larger text gets more lines, so that about as much of the title is shown. */
export function CardTitle({ title, isDone }: Props): ReactNode {
  const lineCount = Math.round(BASE_LINE_COUNT * Math.max(useTheme().fontScale, 1));
  return (
    <Text numberOfLines={lineCount} color={isDone ? 'quiet' : 'text'} style={isDone && styles.done}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
