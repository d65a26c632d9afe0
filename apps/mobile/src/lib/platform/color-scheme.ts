import type { ThemeMode } from '@fernday/core/constants';
import { Appearance } from 'react-native';

/** Makes the UI that the system draws, such as the keyboard and pickers, follow `mode`. */
export function applyColorScheme(mode: ThemeMode): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
}
