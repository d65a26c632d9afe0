import type { Tone } from '@fernday/core/constants';

/** The short tones, for playback inside the app. Notifications use the copies in the native build. */
export const TONE_ASSETS: Record<Tone, number> = {
  chime: require('../../../../assets/tones/chime.wav'),
  marimba: require('../../../../assets/tones/marimba.wav'),
  bell: require('../../../../assets/tones/bell.wav'),
  pulse: require('../../../../assets/tones/pulse.wav'),
};
