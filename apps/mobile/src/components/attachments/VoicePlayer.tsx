import { noop } from 'es-toolkit';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/lib/feedback/toast';
import { spacing } from '@/theme/tokens';

import { formatElapsedTime } from './attachment-text';

type Props = {
  uri: string;
  /** From the record: a browser's WebM recording does not state its own duration. */
  durationSec: number;
  isPaused: boolean;
  onEnded: () => void;
};

/** Plays a voice memo while it is mounted. */
export function VoicePlayer({ uri, durationSec, isPaused, onEnded }: Props): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { currentTime } = useAudioPlayerStatus(player);
  // A phone pauses the player when its screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const startPlayback = useEffectEvent(() => {
    try {
      player.play();
    } catch {
      // iOS refuses the audio session during a call.
      showToast({ message: 'The recording cannot be played just now.', isError: true });
      onEnded();
    }
  });

  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true }).catch(noop);
  }, []);

  useEffect(() => {
    if (isPaused) player.pause();
    else startPlayback();
  }, [player, isPaused]);

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) showToast({ message: 'This device cannot play that recording.', isError: true });
      if (didJustFinish || error) onEnded();
    });
    return () => subscription.remove();
  }, [player, onEnded]);

  return (
    <View style={styles.player}>
      <View style={styles.bar}>
        <ProgressBar label="Playback position" fraction={Math.min(1, currentTime / durationSec)} />
      </View>
      <Text variant="caption" color="quiet" style={styles.time}>
        {formatElapsedTime(currentTime)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  bar: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
