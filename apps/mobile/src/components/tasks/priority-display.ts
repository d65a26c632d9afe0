import type { Priority } from '@fernday/core/constants';

import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/palettes';

export const PRIORITY_DISPLAY: Record<
  Priority,
  { label: string; icon: IconName; color: ColorName }
> = {
  high: { label: 'High', icon: 'flag', color: 'danger' },
  medium: { label: 'Medium', icon: 'flag', color: 'warning' },
  low: { label: 'Low', icon: 'flag-outline', color: 'accent' },
  none: { label: 'None', icon: 'flag-outline', color: 'quiet' },
};
