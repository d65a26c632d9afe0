import { LIMITS } from '@fernday/core/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { FileSource } from '@/lib/attachments/local-files';
import { useVoiceRecorder } from '@/lib/attachments/useVoiceRecorder';
import { useUnloadWarning } from '@/lib/platform/useUnloadWarning';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import { formatElapsedTime } from './attachment-text';

type Props = { onCapture: (source: FileSource) => void; onClose: () => void };

const LIMIT_MIN = LIMITS.voiceDurationSec / 60;

/** Dismissing the sheet during a recording keeps what has been recorded. */
export function VoiceRecorderSheet({ onCapture, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { phase, elapsedSec, startRecording, stopRecording } = useVoiceRecorder(onCapture);
  const isRecording = phase === 'recording';
  useUnloadWarning(isRecording);

  return (
    <Sheet
      title="Voice memo"
      onClose={() => void stopRecording().then(onClose)}
      footer={
        isRecording ? (
          <Button icon="stop" label="Stop and attach" onPress={stopRecording} />
        ) : (
          <Button
            icon="mic"
            label="Record"
            isBusy={phase === 'starting'}
            onPress={startRecording}
          />
        )
      }
    >
      <View style={styles.status}>
        <View style={[styles.indicator, isRecording && styles.recordingIndicator]}>
          <Icon
            name={isRecording ? 'mic' : 'mic-outline'}
            size={32}
            color={isRecording ? 'danger' : 'accent'}
          />
        </View>
        <Text role="timer" variant="display" style={styles.timer}>
          {formatElapsedTime(elapsedSec)}
        </Text>
        <Text variant="detail" color="quiet" style={styles.hint}>
          {isRecording
            ? `Recording. It stops by itself at ${LIMIT_MIN} minutes.`
            : `A memo can be up to ${LIMIT_MIN} minutes long.`}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { alignItems: 'center', gap: spacing.sm },
  indicator: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.tint },
  recordingIndicator: { backgroundColor: colors.dangerTint },
  timer: { fontVariant: ['tabular-nums'] },
  hint: { textAlign: 'center' },
}));
