import { type Tone, TONES } from '@fernday/core/constants';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/lib/feedback/toast';
import { TONE_ASSETS } from '@/lib/platform/notifications/tone-assets';
import { TONE_LABELS } from '@/lib/platform/notifications/tones';

type Props = { value: Tone; onChange: (tone: Tone) => void };

/** Choosing a tone plays it. */
export function ToneChoices({ value, onChange }: Props): ReactNode {
  const player = useAudioPlayer();

  async function playPreview(tone: Tone): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true });
    player.replace(TONE_ASSETS[tone]);
    player.play();
  }

  function selectTone(tone: Tone): void {
    onChange(tone);
    playPreview(tone).catch(() =>
      showToast({ message: 'The tone could not be played.', isError: true }),
    );
  }

  return (
    <RowGroup role="radiogroup" aria-label="Tone">
      {TONES.map((tone) => (
        <ChoiceRow
          key={tone}
          icon="play-circle-outline"
          label={TONE_LABELS[tone]}
          isSelected={tone === value}
          onPress={() => selectTone(tone)}
        />
      ))}
    </RowGroup>
  );
}
