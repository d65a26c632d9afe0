import { mapValues } from 'es-toolkit/object';
import type { TextStyle } from 'react-native';

import { createStyles } from './create-styles';
import { type TextVariant, textVariants } from './tokens';

/** Large type grows less than body text, as it does in the system's own text styles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.9, title: 2.5 };

const useStyles = createStyles(({ fontSizeMultiplier }) =>
  mapValues(textVariants, ({ fontSize, lineHeight, fontFamily }, variant) => {
    const scale = Math.min(fontSizeMultiplier, MAX_FONT_SCALES[variant] ?? Infinity);
    // Without `minWidth`, a browser lets one long word push its neighbors out of a row.
    return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontFamily, minWidth: 0 };
  }),
);

/** A phone scales text itself, so this holds it to the theme's `fontScale`. The minimum is 1. */
export function getMaxFontSizeMultiplier(
  variant: TextVariant,
  fontScale: number,
  maxScale: number = MAX_FONT_SCALES[variant] ?? Infinity,
): number {
  return Math.max(Math.min(fontScale, maxScale), 1);
}

export function useTextStyle(variant: TextVariant): TextStyle {
  return useStyles()[variant];
}
