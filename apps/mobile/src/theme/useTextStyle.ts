import { mapValues } from 'es-toolkit/object';
import type { TextStyle } from 'react-native';

import { createStyles } from './create-styles';
import { type TextVariant, textVariants } from './tokens';

/** Large type grows less than body text, as it does in the system's own text styles. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.9, title: 2.5 };

const useStyles = createStyles(({ fontSizeMultiplier }) =>
  mapValues(textVariants, ({ fontSize, lineHeight, fontFamily }, variant) => {
    const scale = Math.min(fontSizeMultiplier, MAX_FONT_SCALES[variant] ?? Infinity);
    return { fontSize: fontSize * scale, lineHeight: lineHeight * scale, fontFamily };
  }),
);

export function useTextStyle(variant: TextVariant): TextStyle {
  return useStyles()[variant];
}
