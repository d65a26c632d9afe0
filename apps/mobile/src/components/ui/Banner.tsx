import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { LARGE_TEXT_SCALE, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'accent' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  onDismiss,
}: Props): ReactNode {
  const styles = useStyles();
  const isTextLarge = useTheme().fontScale >= LARGE_TEXT_SCALE;
  return (
    <Card style={[styles.banner, isTextLarge && styles.stacked, styles[tone]]}>
      {!isTextLarge && <Icon name={icon} color={tone} />}
      <View style={!isTextLarge && styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && (
          <Text variant="detail" color="quiet">
            {message}
          </Text>
        )}
        {action && (
          <Button
            variant="text"
            style={isTextLarge ? styles.stackedAction : styles.action}
            {...action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          color="quiet"
          label={`Dismiss: ${title}`}
          onPress={onDismiss}
          style={[styles.dismiss, isTextLarge && styles.stackedDismiss]}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  // Gives large text the whole width, with the Dismiss button above it.
  stacked: {
    flexDirection: 'column-reverse',
    alignItems: 'stretch',
    paddingHorizontal: spacing.sm,
  },
  stackedAction: { paddingHorizontal: 0 },
  stackedDismiss: { alignSelf: 'flex-end', marginRight: -spacing.sm },
  accent: { backgroundColor: colors.panel },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
  dismiss: { margin: -spacing.md },
}));
