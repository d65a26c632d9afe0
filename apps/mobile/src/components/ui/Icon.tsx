import Ionicons from '@expo/vector-icons/Ionicons';
import { memoize } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { resolveLabelColor } from '@/lib/labels/colors';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { useColorStyles } from '@/theme/useColorStyles';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The stored color of a category or tag. It overrides `color`. */
  labelColor?: string;
};

// The font loads before the first screen, so the library's two wrapper components are not needed.
const getGlyphStyle = memoize(
  (fontSize: number): TextStyle =>
    StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), fontSize } }).glyph,
);

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 22, color = 'accent', labelColor }: Props): ReactNode {
  const { isDark } = useTheme();
  const colorStyles = useColorStyles();
  const style = [
    getGlyphStyle(size),
    labelColor ? { color: resolveLabelColor(labelColor, isDark) } : colorStyles[color],
  ];
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

/** A stored icon name can come from a newer release, so an unknown one gets a generic icon. */
export function toIconName(storedName: string): IconName {
  return Object.hasOwn(Ionicons.glyphMap, storedName) ? (storedName as IconName) : 'folder-outline';
}
