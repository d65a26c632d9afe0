import { mapValues } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { createStyles } from '@/theme/create-styles';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { type TextVariant, textVariants } from '@/theme/tokens';
import { getMaxFontSizeMultiplier, useTextStyle } from '@/theme/useTextStyle';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Caps the user's text size where the layout cannot grow, as in a grid cell. */
  maxScale?: number;
};

export function Text({
  variant = 'body',
  color = 'text',
  maxScale,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const { fontScale, fontSizeMultiplier } = useTheme();
  const variantStyle = useTextStyle(variant);
  const isCapped = maxScale !== undefined && fontSizeMultiplier > maxScale;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(variant, fontScale, maxScale)}
      style={[
        variantStyle,
        colorStyles[color],
        isCapped && getScaledSize(variant, maxScale),
        style,
      ]}
      {...props}
    />
  );
}

function getScaledSize(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight } = textVariants[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

// A browser resolves an inline style on every render.
const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
