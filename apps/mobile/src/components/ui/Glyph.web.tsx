import type { ReactNode } from 'react';

import type { GlyphProps } from './Glyph';

/** A month has over a hundred icons, and a `Text` costs several times as much to mount. */
export function Glyph({ character, ...style }: GlyphProps): ReactNode {
  return (
    <span aria-hidden style={{ ...style, userSelect: 'none' }}>
      {character}
    </span>
  );
}
