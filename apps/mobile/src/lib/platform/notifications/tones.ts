import { DEFAULT_TONE, type Tone, TONES } from '@fernday/core/constants';

export type NotificationSound = { tone: Tone; isAlarm: boolean };

/** iOS replaces a sound of 30 seconds or more with its default. */
export const ALARM_DURATION_SEC = 20;

export const TONE_LABELS: Record<Tone, string> = {
  chime: 'Chime',
  marimba: 'Marimba',
  bell: 'Bell',
  pulse: 'Pulse',
};

/** A stored tone can come from a newer release, so an unknown one becomes the default. */
export function getReminderSound(reminder: { tone: string; alarm: boolean }): NotificationSound {
  const tone = TONES.find((knownTone) => knownTone === reminder.tone) ?? DEFAULT_TONE;
  return { tone, isAlarm: reminder.alarm };
}

export function getToneFileName({ tone, isAlarm }: NotificationSound): string {
  return isAlarm ? `${tone}_alarm.wav` : `${tone}.wav`;
}

/** Returns "Chime" or "Chime alarm". */
export function formatSound({ tone, isAlarm }: NotificationSound): string {
  return isAlarm ? `${TONE_LABELS[tone]} alarm` : TONE_LABELS[tone];
}

/** Android freezes a channel's sound and importance at creation: a change needs a new version. */
export function getChannelId({ tone, isAlarm }: NotificationSound): string {
  return `${isAlarm ? 'alarm' : 'reminder'}-${tone}-v1`;
}
