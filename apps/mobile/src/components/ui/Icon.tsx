import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { resolveLabelColor } from '@/lib/labels/colors';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';

import { Glyph } from './Glyph';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The stored color of a category or tag. It overrides `color`. */
  labelColor?: string;
};

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 22, color = 'accent', labelColor }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  // The font loads before the first screen, so the library's two wrapper components are not needed.
  return (
    <Glyph
      character={String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      fontFamily={Ionicons.getFontFamily()}
      fontSize={size}
      color={labelColor ? resolveLabelColor(labelColor, isDark) : colors[color]}
    />
  );
}

/** A stored icon name can come from a newer release, so an unknown one gets a generic icon. */
export function toIconName(storedName: string): IconName {
  return Object.hasOwn(Ionicons.glyphMap, storedName) ? (storedName as IconName) : 'folder-outline';
}
