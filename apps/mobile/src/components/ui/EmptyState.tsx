import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" color="quiet" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: {
    width: '100%',
    maxWidth: 360 * fontScale,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    marginBottom: spacing.md,
    padding: 20,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: spacing.md },
}));
