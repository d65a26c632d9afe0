import type { ThemeMode } from '@fernday/core/constants';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export type SystemTheme = {
  mode: ThemeMode;
  isDark: boolean;
  pageColors: { light: string; dark: string };
};

/** Themes what the system draws: the window background, the keyboard and the pickers. */
export function applySystemTheme({ mode, isDark, pageColors }: SystemTheme): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  void setBackgroundColorAsync(isDark ? pageColors.dark : pageColors.light);
}
