import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="heading" color="accent" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
