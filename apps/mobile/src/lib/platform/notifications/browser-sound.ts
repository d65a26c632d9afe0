import { Asset } from 'expo-asset';

import { TONE_ASSETS } from './tone-assets';
import { ALARM_DURATION_SEC, type NotificationSound } from './tones';

let activeAudio: HTMLAudioElement | undefined;

export function stopBrowserSound(): void {
  activeAudio?.pause();
}

/** An alarm repeats until it times out or the user interacts with the page. */
export function playBrowserSound({ tone, isAlarm }: NotificationSound): void {
  stopBrowserSound();
  const audio = new Audio(Asset.fromModule(TONE_ASSETS[tone]).uri);
  audio.loop = isAlarm;
  activeAudio = audio;
  // A browser refuses playback until the user has interacted with the page.
  audio.play().catch(() => undefined);

  setTimeout(() => audio.pause(), ALARM_DURATION_SEC * 1000);
  addEventListener('pointerdown', stopBrowserSound, { once: true, capture: true });
  addEventListener('keydown', stopBrowserSound, { once: true, capture: true });
}
