import { type CameraType, CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { FileSource } from '@/lib/attachments/local-files';
import { showToast } from '@/lib/feedback/toast';
import { radius, spacing } from '@/theme/tokens';

type Props = { onCapture: (source: FileSource) => void; onClose: () => void };

/** The share of the window's height that the preview takes. */
const PREVIEW_FRACTION = 0.56;

export function CameraSheet({ onCapture, onClose }: Props): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [phase, setPhase] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const height = useWindowDimensions().height * PREVIEW_FRACTION;

  async function takePhoto(): Promise<void> {
    setPhase('capturing');
    const photo = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    if (photo) return onCapture({ kind: 'image', uri: photo.uri, name: null });
    setPhase('ready');
    showToast({ message: 'The photo could not be taken. Try again.', isError: true });
  }

  const controls = (
    <View style={styles.controls}>
      <Button
        icon="camera"
        label="Take photo"
        isBusy={phase !== 'ready'}
        onPress={takePhoto}
        style={styles.fill}
      />
      <IconButton
        icon="camera-reverse-outline"
        variant="outlined"
        label="Switch camera"
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </View>
  );

  return (
    <Sheet title="Camera" onClose={onClose} footer={phase !== 'failed' && controls}>
      {phase === 'failed' ? (
        <EmptyState
          icon="camera-outline"
          title="The camera could not be started"
          message="Close any other app that is using it, or attach a photo from your library."
          action={{ label: 'Try again', onPress: () => setPhase('starting') }}
        />
      ) : (
        <View style={[styles.preview, { height }]}>
          <CameraView
            ref={cameraRef}
            facing={facing}
            responsiveOrientationWhenOrientationLocked
            // In a browser, expo-camera reports readiness after a mount error too.
            onCameraReady={() => setPhase((current) => (current === 'failed' ? current : 'ready'))}
            onMountError={() => setPhase('failed')}
            style={styles.fill}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radius.lg },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
