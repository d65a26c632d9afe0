import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { DialogRequest } from '@/lib/feedback/dialog';
import { DialogWindow } from '@/lib/platform/DialogWindow';
import { createStyles } from '@/theme/create-styles';
import { radius, shadows, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { OverlayHeading } from './OverlayHeading';
import { Text } from './Text';

/** Keeps the title's words whole, and the message smaller than the title. */
const MAX_TEXT_SCALE = 2;

export function Dialog({ request }: { request: DialogRequest }): ReactNode {
  const styles = useStyles();
  const { title, message, choices, cancelLabel = 'Cancel', close } = request;
  return (
    <DialogWindow label={title} onRequestClose={() => close(null)}>
      {/* `tabIndex` takes a browser's initial focus, so a repeated Enter chooses nothing. */}
      <View tabIndex={-1} onAccessibilityEscape={() => close(null)} style={styles.backdrop}>
        <FadeIn style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <OverlayHeading title={title} variant="title" maxScale={MAX_TEXT_SCALE} />
            {message !== undefined && (
              <Text color="quiet" maxScale={MAX_TEXT_SCALE}>
                {message}
              </Text>
            )}
            <View style={styles.buttons}>
              {choices.map(({ value, label, variant }) => (
                <Button key={value} label={label} variant={variant} onPress={() => close(value)} />
              ))}
              <Button label={cancelLabel} variant="text" onPress={() => close(null)} />
            </View>
          </ScrollView>
        </FadeIn>
      </View>
    </DialogWindow>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    gap: spacing.sm,
    padding: fontScale < MAX_TEXT_SCALE ? spacing.xl : spacing.md,
    paddingBottom: spacing.md,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
