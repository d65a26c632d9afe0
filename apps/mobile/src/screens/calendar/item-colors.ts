import type { Category } from '@fernday/core/records';

import { resolveLabelColor } from '@/lib/labels/colors';
import type { Theme } from '@/theme/ThemeProvider';

/** 12% opacity, at which quiet text keeps a contrast of 4.5:1 on every label color. */
const TINT_ALPHA_HEX = '1F';

export function getCategoryColor(category: Category | undefined, theme: Theme): string {
  return category ? resolveLabelColor(category.color, theme.isDark) : theme.colors.quiet;
}

/** `color` must have the form `#RRGGBB`. */
export function toTint(color: string): string {
  return `${color}${TINT_ALPHA_HEX}`;
}
