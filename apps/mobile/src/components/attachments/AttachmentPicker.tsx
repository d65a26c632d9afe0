import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

const CHOICES = [
  { key: 'note', text: 'Note', label: 'Add note', icon: 'create-outline' },
  { key: 'voice', text: 'Voice', label: 'Add voice memo', icon: 'mic-outline' },
  { key: 'camera', text: 'Camera', label: 'Use camera', icon: 'camera-outline' },
  { key: 'image', text: 'Image', label: 'Add image', icon: 'image-outline' },
  { key: 'file', text: 'File', label: 'Add file', icon: 'attach-outline' },
] as const;

type Props = { actions: Record<(typeof CHOICES)[number]['key'], () => void> };

export function AttachmentPicker({ actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.choices}>
      {CHOICES.map(({ key, text, label, icon }) => (
        <Touchable key={key} label={label} onPress={actions[key]} style={styles.choice}>
          <Icon name={icon} />
          <Text variant="caption">{text}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: {
    flexGrow: 1,
    flexBasis: 46 * fontScale,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
