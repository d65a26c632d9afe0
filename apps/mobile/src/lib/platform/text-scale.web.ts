import type { TextScale } from './text-scale';

const DEFAULT_FONT_SIZE_PX = 16;

// react-native-web writes font sizes in px, which ignore the browser's text size setting.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
const textScale: TextScale = { fontScale, fontSizeMultiplier: fontScale };

export function useTextScale(): TextScale {
  return textScale;
}
