import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/lib/navigation/go-back';
import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  /** Replaces the Back button with a Close button. */
  onClose?: () => void;
  /** The actions at the end of the bar. */
  children?: ReactNode;
};

/** The bar at the top of a screen that is pushed over the tabs. */
export function NavigationBar({ title, onClose, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {onClose ? (
        <IconButton icon="close" label="Close" onPress={onClose} />
      ) : (
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      )}
      <Text
        role="heading"
        aria-level={1}
        variant="title"
        maxScale={1.5}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
