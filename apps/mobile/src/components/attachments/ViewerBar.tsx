import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

export type ImageViewerProps = { uri: string; title: string; onClose: () => void };

type Props = Omit<ImageViewerProps, 'uri'> & { children?: ReactNode };

export function ViewerBar({ title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <View onAccessibilityEscape={onClose} style={[styles.bar, { paddingTop }]}>
      <IconButton icon="close" label="Close image" onPress={onClose} />
      <Text variant="heading" maxScale={1.5} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.panel,
  },
  title: { flex: 1 },
}));
