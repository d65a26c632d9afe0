import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AttachmentEntry } from '@/lib/attachments/queries';
import { retryUpload } from '@/lib/attachments/uploads';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useAccount } from '@/lib/sync/useSyncClient';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { KIND_NAMES } from './attachment-text';
import { AttachmentTile, type AttachmentTileProps } from './AttachmentTile';

type Props = AttachmentTileProps & {
  attachment: AttachmentEntry;
  title: string;
  details: string;
  /** What a press does, as the start of the accessible name. */
  actionName: string;
  onPress: () => void;
  /** Drawn below the row. */
  children?: ReactNode;
};

export function AttachmentRow(props: Props): ReactNode {
  const { attachment, title, details, actionName, icon, imageUri, onPress, children } = props;
  const styles = useStyles();
  const { runCommand } = useCommandRunner();
  const canRetry = useAccount() !== null && attachment.uploadState === 'failed';

  function deleteAttachment(): void {
    void runCommand(
      (transaction) => transaction.deleteRecords('attachment', [attachment.id]),
      `${KIND_NAMES[attachment.kind]} removed`,
    );
  }

  return (
    <View testID="attachment-row" style={styles.container}>
      <View style={styles.row}>
        <Touchable
          label={`${actionName} ${title}, ${details}`}
          onPress={onPress}
          style={styles.main}
        >
          <AttachmentTile icon={icon} imageUri={imageUri} />
          <View style={styles.texts}>
            <Text numberOfLines={3}>{title}</Text>
            <Text variant="caption" color={canRetry ? 'danger' : 'quiet'}>
              {details}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          iconSize={18}
          color="quiet"
          label={`Remove ${title}`}
          onPress={deleteAttachment}
        />
      </View>
      {children}
      {canRetry && (
        <View style={styles.failure}>
          <Text variant="detail" style={styles.failureText}>
            {attachment.errorMessage}
          </Text>
          <Button
            variant="text"
            label="Retry"
            accessibleName={`Retry uploading ${title}`}
            onPress={() =>
              void runCommand((transaction) => retryUpload(transaction, attachment.id))
            }
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: { borderTopWidth: 1, borderTopColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.sm,
  },
  // Large text wraps below the tile.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 80 * fontScale },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.md,
    padding: spacing.xs,
    backgroundColor: colors.dangerTint,
  },
  failureText: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale },
}));
