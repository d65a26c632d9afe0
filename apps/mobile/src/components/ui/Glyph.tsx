import type { ReactNode } from 'react';
import { Text } from 'react-native';

export type GlyphProps = { character: string; fontFamily: string; fontSize: number; color: string };

/** One decorative character of an icon font. */
export function Glyph({ character, ...style }: GlyphProps): ReactNode {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {character}
    </Text>
  );
}
