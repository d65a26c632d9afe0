import type { SystemTheme } from './color-scheme';

/** `public/launch-theme.js` reads this key. */
const LAUNCH_STYLE_KEY = 'fernday.launchStyle';

export function applySystemTheme({ mode, isDark, pageColors }: SystemTheme): void {
  const style = {
    colorScheme: mode === 'system' ? 'light dark' : mode,
    backgroundColor: `light-dark(${pageColors.light}, ${pageColors.dark})`,
  };
  Object.assign(document.documentElement.style, style);
  localStorage.setItem(LAUNCH_STYLE_KEY, JSON.stringify(style));
  document
    .querySelector('meta[name="theme-color"]')
    ?.setAttribute('content', isDark ? pageColors.dark : pageColors.light);
}
