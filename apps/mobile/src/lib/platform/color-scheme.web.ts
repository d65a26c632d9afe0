import type { ThemeMode } from '@fernday/core/constants';

export function applyColorScheme(mode: ThemeMode): void {
  document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
}
