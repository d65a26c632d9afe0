import type { Category } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import { Icon, toIconName } from '@/components/ui/Icon';
import { DEFAULT_CATEGORY_ICON } from '@/lib/categories/icons';
import { useTheme } from '@/theme/ThemeProvider';
import { fonts } from '@/theme/tokens';

import { getCategoryColor } from './item-colors';

type Props = { category: Category; size: number; isSolid?: boolean };

/** Identifies a category where its name does not fit: by its own icon, or else by its initial. */
export function CategorySymbol({ category, size, isSolid }: Props): ReactNode {
  const theme = useTheme();
  const outlineName = toIconName(category.icon);
  if (outlineName !== DEFAULT_CATEGORY_ICON) {
    const name = isSolid ? toIconName(outlineName.replace('-outline', '')) : outlineName;
    return <Icon name={name} size={size} labelColor={category.color} />;
  }

  const [initial = ''] = category.name.toUpperCase();
  return (
    <Glyph
      character={initial}
      fontFamily={isSolid ? fonts.bold : fonts.regular}
      fontSize={size}
      color={getCategoryColor(category, theme)}
    />
  );
}
