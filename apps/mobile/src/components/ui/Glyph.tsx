import type { ReactNode } from 'react';
import { Text } from 'react-native';

export type GlyphProps = { character: string; fontFamily: string; fontSize: number; color: string };

/** One decorative character at a fixed size, such as an icon. */
export function Glyph({ character, ...style }: GlyphProps): ReactNode {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {character}
    </Text>
  );
}
