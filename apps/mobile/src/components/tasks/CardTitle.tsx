import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTitleLineCount } from '@/theme/useTitleLineCount';

type Props = { title: string; isDone: boolean };

export function CardTitle({ title, isDone }: Props): ReactNode {
  const lineCount = useTitleLineCount();
  return (
    <Text numberOfLines={lineCount} color={isDone ? 'quiet' : 'text'} style={isDone && styles.done}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ done: { textDecorationLine: 'line-through' } });
