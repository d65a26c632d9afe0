import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { createStyles } from '@/theme/create-styles';
import { radius } from '@/theme/tokens';

export type AttachmentTileProps = { icon: IconName; imageUri?: string };

const TILE_SIZE = 40;

/** The square that stands for an attachment: its image, or else an icon. */
export function AttachmentTile({ icon, imageUri }: AttachmentTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      {imageUri === undefined ? (
        <Icon name={icon} size={20} />
      ) : (
        <Image
          testID="attachment-thumbnail"
          source={{ uri: imageUri }}
          // Android would otherwise keep the full-size bitmap in memory.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
}));
